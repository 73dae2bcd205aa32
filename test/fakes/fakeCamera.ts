import { copyFile, writeFile } from 'node:fs/promises';
import { waitForAbort } from '../../src/domain/async';
import { KELVIN_RANGE } from '../../src/domain/camera/dials';
import type { CameraSession } from '../../src/services/Camera';
import { createCameraJpeg, createDng } from '../support/syntheticRaw';

export const FAKE_CAPABILITIES = {
  dialRanges: {
    iso: { min: 50, max: 3200 },
    exposureSeconds: { min: 1 / 8000, max: 1 },
    exposureBias: { min: -2, max: 2 },
    kelvin: KELVIN_RANGE,
  },
  zoomRange: { min: 1, max: 5 },
  hasFlash: true,
  supportsRaw: true,
  logEncoding: null,
};

export function createFakeSession(format = 'jpeg', overrides = {}): CameraSession {
  return {
    capabilities: FAKE_CAPABILITIES,
    encoding: null,
    frameEncoding: null,
    setFrameCallback: jest.fn(),
    getMeteredExposure: () => ({ iso: 100, exposureSeconds: 1 / 100 }),
    applyControls: jest.fn(async () => {}),
    setZoom: jest.fn(async () => {}),
    setTorch: jest.fn(async () => {}),
    focusAt: jest.fn(async () => {}),
    async capturePhoto(basePath) {
      await writeFile(`${basePath}.jpg`, await createCameraJpeg());
      if (format === 'rawJpeg') await writeFile(`${basePath}.dng`, createDng({}));
    },
    async recordVideo(basePath, stopSignal) {
      await waitForAbort(stopSignal);
      await copyFile('test/fixtures/video/counter.mp4', `${basePath}.mp4`);
    },
    close: jest.fn(async () => {}),
    ...overrides,
  };
}

/** Returns a permitted camera with one lens. `sessionOverrides` replace members of each of its sessions. */
export function createFakeCamera(sessionOverrides = {}) {
  return {
    hasPermission: () => true,
    requestPermission: jest.fn(async () => {}),
    listLenses: async () => [{ id: 'main', position: 'back', kind: 'wide' }],
    openSession: jest.fn(async ({ format }) => createFakeSession(format, sessionOverrides)),
  };
}
