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
  supportsExposureLocking: true,
};

function createMocks(...names) {
  return Object.fromEntries(names.map((name) => [name, jest.fn()]));
}

function createController() {
  return {
    device: DEVICE,
    minZoom: 1,
    maxZoom: 8,
    maxExposureDuration: 1,
    ...createMocks('focusTo', 'resetFocus', 'setFocusLocked', 'setExposureLocked', 'setExposureBias'),
  };
}

function createAdapter({
  controller = createController(),
  cameraDevices = [DEVICE],
  selectedVideoDynamicRange,
  videoOutput = {},
  ...overrides
} = {}) {
  const session = {
    ...createMocks('start', 'addOnErrorListener', 'addOnInterruptionStartedListener', 'addOnInterruptionEndedListener'),
    async configure([connection]) {
      connection.onSessionConfigSelected({ selectedVideoDynamicRange });
      return [controller];
    },
  };
  return createCamera({
    factory: {
      ...createMocks('createNormalizedMeteringPoint'),
      createVideoOutput: () => videoOutput,
      createDeviceFactory: async () => ({ cameraDevices, getCameraForId: () => DEVICE }),
      createCameraSession: async () => session,
      createFrameOutput: () => ({}),
      createObjectOutput: () => createMocks('setOnObjectsScannedCallback'),
      createOrientationManager: () => createMocks('startOrientationUpdates'),
    },
    runtimeProvider: createMocks('createRuntimeForThread'),
    createPhotoCapture: () => ({ supportsRaw: true, ...createMocks('createOutput') }),
    createControls: createIosControls,
    ...overrides,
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

test.each([
  [true, 'bt2100_hlg'],
  [false, null],
])(
  'with hasLogFrames %s, the frames of an HLG session have the encoding %s',
  async (hasLogFrames, expectedEncoding) => {
    const camera = createAdapter({ hasLogFrames, selectedVideoDynamicRange: { colorSpace: 'hlg-bt2020' } });
    expect((await camera.openSession({ format: 'video', prefersLog: true })).frameEncoding).toBe(expectedEncoding);
  },
);

test.each([
  ['jpeg', 1],
  ['video', 1 / 30],
])('the longest exposure of a %s session is %f s', async (format, expectedSeconds) => {
  const { capabilities } = await createAdapter().openSession({ format });
  expect(capabilities.dialRanges.exposureSeconds.max).toBe(expectedSeconds);
});

test('a recording uses HEVC where the default codec is ProRes', async () => {
  const videoOutput = {
    getSupportedVideoCodecs: () => ['pro-res-422', 'h265'],
    setOutputSettings: jest.fn(),
    createRecorder: async () => ({ startRecording: async (onFinished) => onFinished() }),
  };
  const session = await createAdapter({ videoOutput }).openSession({ format: 'video' });
  await session.recordVideo('/movie', new AbortController().signal);
  expect(videoOutput.setOutputSettings).toHaveBeenCalledWith({ codec: 'h265' });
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
