import type { CameraController, CameraDevice, ListenerSubscription, MeteringMode } from 'react-native-vision-camera';
import type { DialRanges } from '../../domain/camera/capabilities';
import type { CameraEncodingId } from '../../domain/color/cameraEncodings';
import type { CameraSession, CameraSessionOptions, SensorControls } from '../../services/Camera';
import { createPhotoOutputs, createVideoOutputs } from './captureOutputs';
import { findLogRange, getRangeEncoding } from './dynamicRange';
import type { FrameStream } from './frameStream';
import type { NativeCamera } from './NativeCamera';

const MAX_ZOOM = 10;

function getMeteringModes(device: CameraDevice, { focus, exposure }: SensorControls): MeteringMode[] {
  const modes: MeteringMode[] = [];
  if (device.supportsFocusMetering && focus === undefined) modes.push('AF');
  if (device.supportsExposureMetering && exposure === undefined) modes.push('AE');
  return modes;
}

function limitExposureRange(ranges: DialRanges, maxSeconds: number): DialRanges {
  const range = ranges.exposureSeconds;
  return { ...ranges, exposureSeconds: range && { min: range.min, max: Math.min(range.max, maxSeconds) } };
}

export async function openCameraSession(
  native: NativeCamera,
  device: CameraDevice,
  stream: FrameStream,
  options: CameraSessionOptions,
): Promise<CameraSession> {
  const { factory } = native;
  const { outputs, constraints, scanPixels, maxExposureSeconds, getSupportsRaw, ...captureMethods } =
    options.format === 'video'
      ? createVideoOutputs(native, device, options)
      : createPhotoOutputs(native, device, options);
  const session = await factory.createCameraSession(false);
  const subscriptions: ListenerSubscription[] = [
    session.addOnErrorListener(options.onError),
    session.addOnInterruptionStartedListener(() => options.onInterruptionChange(true)),
    session.addOnInterruptionEndedListener(() => options.onInterruptionChange(false)),
  ];

  // Captures follow gravity, and the viewfinder follows the interface.
  const deviceOrientation = factory.createOrientationManager('device');
  const interfaceOrientation = factory.createOrientationManager('interface');
  deviceOrientation.startOrientationUpdates((orientation) => {
    for (const output of outputs) output.outputOrientation = orientation;
  });
  interfaceOrientation.startOrientationUpdates((orientation) => {
    stream.output.outputOrientation = orientation;
  });

  async function closeSession(): Promise<void> {
    for (const subscription of subscriptions) subscription.remove();
    deviceOrientation.stopOrientationUpdates();
    interfaceOrientation.stopOrientationUpdates();
    stream.setCallback(undefined);
    await session.stop();
    // This frees the frame output for the next session.
    await session.configure([]);
    // On Android the React context retains a session's lifecycle until then.
    session.dispose();
  }

  let encoding = null as CameraEncodingId | null;
  let controller: CameraController;
  try {
    [controller] = await session.configure([
      {
        input: device,
        outputs: [
          { output: stream.output, mirrorMode: device.position === 'front' ? 'on' : 'off' },
          ...outputs.map((output) => ({ output, mirrorMode: 'off' as const })),
        ],
        constraints: [...constraints, { resolutionBias: stream.output }],
        initialZoom: 1,
        onSessionConfigSelected: (config) => {
          encoding = getRangeEncoding(config.selectedVideoDynamicRange);
        },
      },
    ]);
    await session.start();
  } catch (error) {
    await closeSession();
    throw error;
  }

  const manualControls = native.createControls(controller);
  const supportsRaw = getSupportsRaw();
  // A DNG always holds the whole sensor, and iOS raises an exception for a zoomed Bayer capture.
  const isZoomFixed = options.format === 'rawJpeg' && supportsRaw;
  let appliedControls: SensorControls = {};
  return {
    ...captureMethods,
    capabilities: {
      dialRanges: limitExposureRange(manualControls.dialRanges, maxExposureSeconds),
      zoomRange: isZoomFixed
        ? { min: 1, max: 1 }
        : { min: controller.minZoom, max: Math.min(controller.maxZoom, MAX_ZOOM) },
      hasFlash: options.format === 'video' ? device.hasTorch : device.hasFlash,
      supportsRaw,
      logEncoding: getRangeEncoding(findLogRange(device)),
    },
    encoding,
    frameEncoding: native.hasLogFrames ? encoding : null,
    setFrameCallback: (onFrame) => stream.setCallback(onFrame, scanPixels),
    // Android reports an ISO of 0.
    getMeteredExposure: () =>
      controller.iso > 0 ? { iso: controller.iso, exposureSeconds: controller.exposureDuration } : undefined,
    applyControls(controls) {
      appliedControls = controls;
      return manualControls.applyControls(controls);
    },
    setZoom: (zoom) => controller.setZoom(zoom),
    setTorch: (isOn) => controller.setTorchMode(isOn ? 'on' : 'off'),
    async focusAt({ x, y }) {
      const modes = getMeteringModes(device, appliedControls);
      // The automatic reset would also release the manual dials.
      if (modes.length > 0)
        await controller.focusTo(factory.createNormalizedMeteringPoint(x, y), { modes, autoResetAfter: null });
    },
    close: closeSession,
  };
}
