import type {
  CameraDevice,
  CameraOutput,
  CameraVideoOutput,
  Constraint,
  ScannedCode,
} from 'react-native-vision-camera';
import { waitForAbort } from '../../domain/async';
import type { CameraSession, CameraSessionOptions } from '../../services/Camera';
import { findLogRange, SDR_RANGE } from './dynamicRange';
import type { PixelScanner } from './frameStream';
import type { NativeCamera } from './NativeCamera';

const VIDEO_SIZE = { width: 2160, height: 3840 };
const VIDEO_FRAME_RATE = 30;

/** What a photo session or a video session adds to its frame stream. */
interface CaptureOutputs extends Pick<CameraSession, 'capturePhoto' | 'recordVideo'> {
  outputs: CameraOutput[];
  /** From the most to the least important. */
  constraints: Constraint[];
  scanPixels?: PixelScanner;
  /** A longer exposure would lower the frame rate of a recording. */
  maxExposureSeconds: number;
  getSupportsRaw: () => boolean | undefined;
}

function createCodeOutput({ factory }: NativeCamera, onCodeScanned: (text: string) => void): CameraOutput {
  const output = factory.createObjectOutput({ enabledObjectTypes: ['qr'] });
  output.setOnObjectsScannedCallback((codes) => {
    const text = (codes as ScannedCode[]).at(0)?.value;
    if (text) onCodeScanned(text);
  });
  return output;
}

function createPixelScanner(
  scanCode: Required<NativeCamera>['scanCode'],
  onCodeScanned: (text: string) => void,
): PixelScanner {
  return (pixels) => {
    scanCode(pixels)
      .then((text) => text && onCodeScanned(text))
      .catch((error: unknown) => console.warn('A frame was not scanned for QR codes', error));
  };
}

export function createPhotoOutputs(
  native: NativeCamera,
  device: CameraDevice,
  { format, onCodeScanned }: CameraSessionOptions,
): CaptureOutputs {
  const photoCapture = native.createPhotoCapture();
  const output = photoCapture.createOutput(device, format === 'rawJpeg');
  const scanPixels = native.scanCode && createPixelScanner(native.scanCode, onCodeScanned);
  return {
    outputs: scanPixels ? [output] : [output, createCodeOutput(native, onCodeScanned)],
    // Without a dynamic range iOS selects Display P3, and the viewfinder reads its frames as sRGB.
    constraints: [{ resolutionBias: output }, { videoDynamicRange: SDR_RANGE }],
    scanPixels,
    maxExposureSeconds: Infinity,
    getSupportsRaw: () => photoCapture.supportsRaw,
    capturePhoto: (basePath, flash) => photoCapture.capturePhoto(basePath, flash),
    recordVideo: () => Promise.reject(new Error('recordVideo requires a video session')),
  };
}

async function recordMovie(output: CameraVideoOutput, filePath: string, stopSignal: AbortSignal): Promise<void> {
  // Apple Log uses the 4:2:2 formats of ProRes, which takes gigabytes per minute. Android lists no codecs.
  if (output.getSupportedVideoCodecs().includes('h265')) await output.setOutputSettings({ codec: 'h265' });
  const recorder = await output.createRecorder({ filePath });
  await new Promise((resolve, reject) => {
    recorder
      .startRecording(resolve, reject)
      .then(() => waitForAbort(stopSignal))
      .then(() => (recorder.isRecording ? recorder.stopRecording() : undefined))
      .catch(reject);
  });
}

export function createVideoOutputs(
  { factory, movieFileType }: NativeCamera,
  device: CameraDevice,
  { hasAudio, prefersLog }: CameraSessionOptions,
): CaptureOutputs {
  const output = factory.createVideoOutput({
    targetResolution: VIDEO_SIZE,
    enableAudio: hasAudio,
    fileType: movieFileType,
  });
  return {
    outputs: [output],
    constraints: [
      { videoDynamicRange: (prefersLog ? findLogRange(device) : undefined) ?? SDR_RANGE },
      { fps: VIDEO_FRAME_RATE },
      { resolutionBias: output },
    ],
    maxExposureSeconds: 1 / VIDEO_FRAME_RATE,
    getSupportsRaw: () => undefined,
    capturePhoto: () => Promise.reject(new Error('capturePhoto requires a photo session')),
    recordVideo: (basePath, stopSignal) => recordMovie(output, `${basePath}.${movieFileType}`, stopSignal),
  };
}
