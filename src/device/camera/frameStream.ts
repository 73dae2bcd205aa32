import { Skia } from '@shopify/react-native-skia';
import type { RawPixelData } from 'react-native-nitro-image';
import type { CameraFrameOutput, Frame } from 'react-native-vision-camera';
import { scheduleOnRN } from 'react-native-worklets';
import type { CameraFrame } from '../../services/Camera';
import type { NativeCamera } from './NativeCamera';
import { readScanPixels } from './readScanPixels';

const PHOTO_FRAME_SIZE = { width: 960, height: 1280 };
const VIDEO_FRAME_SIZE = { width: 720, height: 1280 };
const SCAN_INTERVAL_FRAMES = 15;
/** The clockwise rotation that cancels each orientation of a frame. */
const ROTATION_DEGREES = { up: 0, left: 90, down: 180, right: 270 };

export type StreamKind = 'photo' | 'video' | 'logVideo';

/** Called on the JavaScript thread, so that scanning never blocks the viewfinder. */
export type PixelScanner = (pixels: RawPixelData) => void;

export interface FrameStream {
  output: CameraFrameOutput;
  setCallback(onFrame: ((frame: CameraFrame) => void) | undefined, scanPixels?: PixelScanner): void;
}

function deliverFrame(
  frame: Frame,
  index: number,
  onFrame: (frame: CameraFrame) => void,
  scanPixels?: PixelScanner,
): void {
  'worklet';
  const buffer = frame.getNativeBuffer();
  let image: CameraFrame['image'] | undefined;
  try {
    image = Skia.Image.MakeImageFromNativeBuffer(buffer.pointer);
    onFrame({ image, index, rotationDegrees: ROTATION_DEGREES[frame.orientation], isMirrored: frame.isMirrored });
    if (scanPixels && index % SCAN_INTERVAL_FRAMES === 0) scheduleOnRN(scanPixels, readScanPixels(image));
  } finally {
    image?.dispose();
    buffer.release();
  }
}

function createFrameProcessor(
  onFrame: (frame: CameraFrame) => void,
  scanPixels?: PixelScanner,
): (frame: Frame) => void {
  // A worklet cannot assign to a captured variable, but it keeps its own copy of a captured object.
  const counter = { frameCount: 0 };
  return (frame) => {
    'worklet';
    try {
      deliverFrame(frame, counter.frameCount++, onFrame, scanPixels);
    } finally {
      // The camera stalls once its few buffers are all held.
      frame.dispose();
    }
  };
}

/** Returns a frame output with its own thread and worklet runtime. */
export function createFrameStream(
  { factory, runtimeProvider, pixelFormat }: NativeCamera,
  kind: StreamKind,
): FrameStream {
  const output = factory.createFrameOutput({
    targetResolution: kind === 'photo' ? PHOTO_FRAME_SIZE : VIDEO_FRAME_SIZE,
    pixelFormat: kind === 'logVideo' ? 'native' : pixelFormat,
    enablePreviewSizedOutputBuffers: true,
    enablePhysicalBufferRotation: false,
    enableCameraMatrixDelivery: false,
    allowDeferredStart: false,
    dropFramesWhileBusy: true,
  });
  const runtime = runtimeProvider.createRuntimeForThread(output.thread);
  return {
    output,
    setCallback: (onFrame, scanPixels) =>
      runtime.setOnFrameCallback(output, onFrame && createFrameProcessor(onFrame, scanPixels)),
  };
}
