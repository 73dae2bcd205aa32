import { PixelRatio } from 'react-native';
import {
  useLongPressGesture,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { getContainScale, type Point, type Size } from '../../domain/geometry';
import { clamp } from '../../domain/math';
import { changeViewport, type Viewport } from './viewport';

const HOLD_DURATION_MS = 200;
const MIN_DOUBLE_TAP_ZOOM = 2;
/** The zoom limit, as a multiple of the double tap's zoom. */
const MAX_MAGNIFICATION = 3;
const ORIGIN: Point = { x: 0, y: 0 };

interface CanvasGestureOptions {
  viewport: SharedValue<Viewport>;
  /** The cropped frame in source pixels. */
  frameSize: Size;
  viewSize: Size;
  onViewportSettled: (viewport: Viewport) => void;
  onHoldChange: (isHeld: boolean) => void;
}

/** Returns the canvas gestures: pinch to zoom, drag to pan, double tap for real pixels, and hold for the original. */
export function useCanvasGesture({
  viewport,
  frameSize,
  viewSize,
  onViewportSettled,
  onHoldChange,
}: CanvasGestureOptions) {
  const realPixelZoom = 1 / (getContainScale(frameSize, viewSize) * PixelRatio.get());
  const doubleTapZoom = Math.max(MIN_DOUBLE_TAP_ZOOM, realPixelZoom);

  function moveViewport(zoom: number, focus: Point, translation: Point) {
    'worklet';
    const change = { zoom: clamp(zoom, 1, doubleTapZoom * MAX_MAGNIFICATION), focus, translation };
    viewport.set(changeViewport(viewport.get(), change, frameSize, viewSize));
  }

  function reportViewport() {
    'worklet';
    scheduleOnRN(onViewportSettled, viewport.get());
  }

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      moveViewport(viewport.get().zoom * scaleChange, { x: focalX, y: focalY }, ORIGIN);
    },
    onDeactivate: reportViewport,
  });
  const pan = usePanGesture({
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      moveViewport(viewport.get().zoom, ORIGIN, { x: changeX, y: changeY });
    },
    onDeactivate: reportViewport,
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: 20,
    onActivate: ({ x, y }) => {
      'worklet';
      moveViewport(viewport.get().zoom > 1 ? 1 : doubleTapZoom, { x, y }, ORIGIN);
      reportViewport();
    },
  });
  const hold = useLongPressGesture({
    minDuration: HOLD_DURATION_MS,
    onActivate: () => {
      'worklet';
      scheduleOnRN(onHoldChange, true);
    },
    onDeactivate: () => {
      'worklet';
      scheduleOnRN(onHoldChange, false);
    },
  });
  return useSimultaneousGestures(pinch, pan, doubleTap, hold);
}
