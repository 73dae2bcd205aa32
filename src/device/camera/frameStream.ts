import { Skia } from '@shopify/react-native-skia';
import type { CameraFrameOutput, Frame } from 'react-native-vision-camera';
import type { BarcodeScanner } from 'react-native-vision-camera-barcode-scanner';
import { scheduleOnRN } from 'react-native-worklets';
import type { CameraFrame } from '../../services/Camera';
import type { NativeCamera } from './NativeCamera';

const PHOTO_FRAME_SIZE = { width: 960, height: 1280 };
const VIDEO_FRAME_SIZE = { width: 720, height: 1280 };
const SCAN_INTERVAL_FRAMES = 15;
/** The clockwise rotation that cancels each orientation of a frame. */
const ROTATION_DEGREES = { up: 0, left: 90, down: 180, right: 270 };

export type StreamKind = 'photo' | 'video' | 'logVideo';

export interface CodeScanning {
  scanner: BarcodeScanner;
  onCodeScanned: (text: string) => void;
}

export interface FrameStream {
  output: CameraFrameOutput;
  setCallback(onFrame: ((frame: CameraFrame) => void) | undefined, scanning?: CodeScanning): void;
}

function deliverFrame(frame: Frame, index: number, onFrame: (frame: CameraFrame) => void): void {
  'worklet';
  const buffer = frame.getNativeBuffer();
  let image: CameraFrame['image'] | undefined;
  try {
    image = Skia.Image.MakeImageFromNativeBuffer(buffer.pointer);
    onFrame({ image, index, rotationDegrees: ROTATION_DEGREES[frame.orientation], isMirrored: frame.isMirrored });
  } finally {
    image?.dispose();
    buffer.release();
  }
}

function createFrameProcessor(onFrame: (frame: CameraFrame) => void, scanning?: CodeScanning): (frame: Frame) => void {
  // A worklet cannot assign to a captured variable, but it keeps its own copy of a captured object.
  const counter = { frameCount: 0 };
  return (frame) => {
    'worklet';
    const index = counter.frameCount++;
    try {
      deliverFrame(frame, index, onFrame);
      if (!scanning || index % SCAN_INTERVAL_FRAMES !== 0) return;
      const text = scanning.scanner.scanCodes(frame).at(0)?.rawValue;
      if (text) scheduleOnRN(scanning.onCodeScanned, text);
    } finally {
      // The camera stalls once its few buffers are all held.
      frame.dispose();
    }
  };
}

/** Returns a frame output with its own thread and worklet runtime. */
export function createFrameStream({ factory, runtimeProvider }: NativeCamera, kind: StreamKind): FrameStream {
  const output = factory.createFrameOutput({
    targetResolution: kind === 'photo' ? PHOTO_FRAME_SIZE : VIDEO_FRAME_SIZE,
    pixelFormat: kind === 'logVideo' ? 'native' : 'yuv',
    enablePreviewSizedOutputBuffers: true,
    enablePhysicalBufferRotation: false,
    enableCameraMatrixDelivery: false,
    allowDeferredStart: false,
    dropFramesWhileBusy: true,
  });
  const runtime = runtimeProvider.createRuntimeForThread(output.thread);
  return {
    output,
    setCallback: (onFrame, scanning) =>
      runtime.setOnFrameCallback(output, onFrame && createFrameProcessor(onFrame, scanning)),
  };
}
