import jsQR from 'jsqr';
import type { CameraCapabilities } from '../../../src/domain/camera/capabilities';
import { FOCUS_RANGE, INITIAL_DIALS, KELVIN_RANGE } from '../../../src/domain/camera/dials';
import { getCoverScale, scaleSize } from '../../../src/domain/geometry';
import { createRasterImage } from '../../../src/render/image';
import type { CameraFrame, CameraSession, CameraSessionOptions, SensorControls } from '../../../src/services/Camera';
import { browserFileSystem } from '../fileSystem';
import { closeStream } from '../microphone';
import { openFrameSource } from './frameSource';
import { recordTracks } from './recordTracks';

const FRAME_INTERVAL_MS = 33;
const SCAN_INTERVAL_FRAMES = 10;
const DISPLAY_GAMMA = 2.2;
const MAX_DEFOCUS_PIXELS = 10;

/** A browser has no RAW, log or flash. The dials are imitated with canvas filters. */
const CAPABILITIES: CameraCapabilities = {
  dialRanges: {
    iso: { min: 50, max: 3200 },
    exposureSeconds: { min: 1 / 4000, max: 1 / 4 },
    exposureBias: { min: -3, max: 3 },
    kelvin: KELVIN_RANGE,
    focus: FOCUS_RANGE,
  },
  zoomRange: { min: 1, max: 4 },
  hasFlash: false,
  supportsRaw: false,
  logEncoding: null,
};

function getCanvasFilter({
  exposure,
  exposureBias = 0,
  focus = INITIAL_DIALS.focus,
  kelvin = 0,
}: SensorControls): string {
  const gain = exposure
    ? (exposure.iso * exposure.exposureSeconds) / (INITIAL_DIALS.iso * INITIAL_DIALS.exposureSeconds)
    : 2 ** exposureBias;
  const blurPixels = Math.abs(focus - INITIAL_DIALS.focus) * MAX_DEFOCUS_PIXELS;
  const warmth = Math.max(0, kelvin / INITIAL_DIALS.kelvin - 1);
  if (gain === 1 && blurPixels === 0 && warmth === 0) return 'none';
  return `brightness(${gain ** (1 / DISPLAY_GAMMA)}) blur(${blurPixels}px) sepia(${warmth})`;
}

export async function openSession(options: CameraSessionOptions): Promise<CameraSession> {
  const { image, imageSize, frameSize, stream } = await openFrameSource(options);
  const canvas = Object.assign(document.createElement('canvas'), frameSize);
  const context = canvas.getContext('2d', { alpha: false, willReadFrequently: true });
  if (!context) throw new Error(`Cannot create a ${frameSize.width}×${frameSize.height} canvas`);
  let onFrame: ((frame: CameraFrame) => void) | undefined;
  let zoom = 1;
  let index = 0;
  let timeout: ReturnType<typeof setTimeout> | undefined;

  const deliverFrame = () => {
    const startMs = performance.now();
    const { width, height } = scaleSize(imageSize, getCoverScale(imageSize, frameSize) * zoom);
    context.drawImage(image, (canvas.width - width) / 2, (canvas.height - height) / 2, width, height);
    const { data } = context.getImageData(0, 0, canvas.width, canvas.height);
    const isScanDue = options.format !== 'video' && index % SCAN_INTERVAL_FRAMES === 0;
    const code = isScanDue && jsQR(data, canvas.width, canvas.height, { inversionAttempts: 'dontInvert' });
    if (code && code.data !== '') options.onCodeScanned(code.data);
    const frameImage = createRasterImage(data.buffer, frameSize, 'rgba8');
    onFrame?.({ image: frameImage, index: index++, rotationDegrees: 0, isMirrored: false });
    frameImage.dispose();
    // Frames render on the page's only thread, so they leave it at least half of the time.
    timeout = setTimeout(deliverFrame, Math.max(FRAME_INTERVAL_MS, performance.now() - startMs));
  };
  deliverFrame();

  return {
    capabilities: CAPABILITIES,
    encoding: null,
    frameEncoding: null,
    setFrameCallback: (callback) => void (onFrame = callback),
    getMeteredExposure: () => undefined,
    applyControls: (controls) => Promise.resolve(void (context.filter = getCanvasFilter(controls))),
    setZoom: (value) => Promise.resolve(void (zoom = value)),
    setTorch: () => Promise.resolve(),
    focusAt: () => Promise.resolve(),
    async capturePhoto(basePath) {
      const response = await fetch(canvas.toDataURL('image/jpeg'));
      await browserFileSystem.writeBytes(`${basePath}.jpg`, await response.arrayBuffer());
    },
    async recordVideo(basePath, stopSignal) {
      const tracks = [...canvas.captureStream().getTracks(), ...stream.getAudioTracks()];
      await recordTracks(tracks, `${basePath}.mp4`, stopSignal);
    },
    close() {
      clearTimeout(timeout);
      closeStream(stream);
      return Promise.resolve();
    },
  };
}
