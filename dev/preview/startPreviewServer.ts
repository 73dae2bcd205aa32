import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { loadConfig, runServer, type Reporter } from 'metro';

const errorReporter: Reporter = {
  update(event) {
    if (event.type === 'bundling_error') console.error(event.error.message);
  },
};

/** Serves the preview on `port`, or on a free port for 0, until the process exits. Returns its address. */
export async function startPreviewServer(port: number): Promise<string> {
  const config = await loadConfig({ config: path.join(__dirname, 'metro.config.js') });
  const { httpServer } = await runServer(
    { ...config, reporter: errorReporter, server: { ...config.server, port } },
    { host: '127.0.0.1' },
  );
  return `http://localhost:${(httpServer.address() as AddressInfo).port}`;
}
