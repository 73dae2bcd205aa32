import { createCamera } from './camera';
import { createAndroidControls, createIosControls } from './manualControls';

const APPLE_LOG = { bitDepth: 'hdr-10-bit', colorSpace: 'apple-log', colorRange: 'video' };
const DEVICE = {
  id: 'wide',
  type: 'wide-angle',
  position: 'back',
  supportedVideoDynamicRanges: [APPLE_LOG],
  supportsFocusMetering: true,
  supportsExposureMetering: true,
  supportsExposureBias: true,
};

function createMocks(...names) {
  return Object.fromEntries(names.map((name) => [name, jest.fn()]));
}

function createController() {
  return {
    device: DEVICE,
    minZoom: 1,
    maxZoom: 8,
    ...createMocks('focusTo', 'resetFocus', 'setFocusLocked', 'setExposureLocked', 'setExposureBias'),
  };
}

function createAdapter({ controller = createController(), cameraDevices = [DEVICE], selectedVideoDynamicRange } = {}) {
  const session = {
    ...createMocks('start', 'addOnErrorListener', 'addOnInterruptionStartedListener', 'addOnInterruptionEndedListener'),
    async configure([connection]) {
      connection.onSessionConfigSelected({ selectedVideoDynamicRange });
      return [controller];
    },
  };
  return createCamera({
    factory: {
      ...createMocks('createVideoOutput', 'createNormalizedMeteringPoint'),
      createDeviceFactory: async () => ({ cameraDevices, getCameraForId: () => DEVICE }),
      createCameraSession: async () => session,
      createFrameOutput: () => ({}),
      createObjectOutput: () => createMocks('setOnObjectsScannedCallback'),
      createOrientationManager: () => createMocks('startOrientationUpdates'),
    },
    runtimeProvider: createMocks('createRuntimeForThread'),
    createPhotoCapture: () => ({ supportsRaw: true, ...createMocks('createOutput') }),
    createControls: createIosControls,
  });
}

test('a physical lens is preferred to a combined device', async () => {
  const cameraDevices = [{ ...DEVICE, id: 'triple', type: 'triple' }, DEVICE];
  expect(await createAdapter({ cameraDevices }).listLenses()).toEqual([{ id: 'wide', position: 'back', kind: 'wide' }]);
});

test.each([
  ['apple-log', 'apple_log'],
  ['srgb', null],
])('a session that preferred log and was given %s reports %s', async (colorSpace, expectedEncoding) => {
  const camera = createAdapter({ selectedVideoDynamicRange: { colorSpace } });
  expect((await camera.openSession({ format: 'video', prefersLog: true })).encoding).toBe(expectedEncoding);
});

test('a RAW session does not zoom', async () => {
  expect((await createAdapter().openSession({ format: 'rawJpeg' })).capabilities.zoomRange).toEqual({ min: 1, max: 1 });
});

test('a tap leaves manual focus alone', async () => {
  const controller = createController();
  const session = await createAdapter({ controller }).openSession({ format: 'jpeg' });
  await session.applyControls({ focus: 0.5 });
  await session.focusAt({ x: 0.5, y: 0.5 });
  expect(controller.focusTo.mock.lastCall[1].modes).toEqual(['AE']);
});

test('on iOS, returning one dial to Auto locks the others again after the reset', async () => {
  const controller = createController();
  const controls = createIosControls(controller);
  await controls.applyControls({ focus: 0.5, exposure: { iso: 100, exposureSeconds: 0.01 } });
  await controls.applyControls({ focus: 0.5 });
  expect(controller.setFocusLocked.mock.invocationCallOrder[1]).toBeGreaterThan(
    controller.resetFocus.mock.invocationCallOrder[1],
  );
});

test('on Android, controls are converted to diopters and compensation steps', async () => {
  const controller = createController();
  const camera2 = {
    getSensorInfo: () => ({ maxFocusDiopters: 10, exposureBiasStep: 1 / 6 }),
    setSensorRequest: jest.fn(),
  };
  await createAndroidControls(controller, camera2).applyControls({ focus: 0.75, exposureBias: -1 });
  expect(camera2.setSensorRequest).toHaveBeenCalledWith(controller, { focusDiopters: 2.5 });
  expect(controller.setExposureBias).toHaveBeenCalledWith(-6);
});
