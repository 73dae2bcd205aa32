import type { Connectivity } from '../../src/services/Connectivity';

export const browserConnectivity: Connectivity = {
  observeIsOnline(listener) {
    const controller = new AbortController();
    const reportState = () => listener(navigator.onLine);
    for (const type of ['online', 'offline']) addEventListener(type, reportState, { signal: controller.signal });
    reportState();
    return () => controller.abort();
  },
};
