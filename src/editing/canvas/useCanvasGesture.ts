import { PixelRatio } from 'react-native';
import {
  useLongPressGesture,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { getContainScale, type Point, type Size } from '../../domain/geometry';
import { clamp } from '../../domain/math';
import type { CanvasOverlay } from './CanvasOverlay';
import { changeViewport, type Viewport } from './viewport';

const HOLD_DURATION_MS = 200;
const MIN_DOUBLE_TAP_ZOOM = 2;
/** The zoom limit, as a multiple of the double tap's zoom. */
const MAX_MAGNIFICATION = 3;
const MIN_SWIPE_DISTANCE = 80;
const ORIGIN: Point = { x: 0, y: 0 };

interface CanvasGestureOptions {
  viewport: SharedValue<Viewport>;
  /** The cropped frame in source pixels. */
  frameSize: Size;
  viewSize: Size;
  overlay: CanvasOverlay | null;
  onViewportSettled: (viewport: Viewport) => void;
  onHoldChange: (isHeld: boolean) => void;
  onSwipe?: (offset: number) => void;
}

/** Returns the canvas gestures: pinch to zoom, drag to pan or swipe, double tap for real pixels, and hold for the original. */
export function useCanvasGesture({
  viewport,
  frameSize,
  viewSize,
  overlay,
  onViewportSettled,
  onHoldChange,
  onSwipe,
}: CanvasGestureOptions) {
  const realPixelZoom = 1 / (getContainScale(frameSize, viewSize) * PixelRatio.get());
  const doubleTapZoom = Math.max(MIN_DOUBLE_TAP_ZOOM, realPixelZoom);
  const isZoomable = !overlay?.showsWholeSource && !overlay?.handlesPinch;
  const hasOverlay = overlay !== null;
  const isSwipePossible = useSharedValue(false);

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
    enabled: isZoomable,
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      isSwipePossible.set(false);
      moveViewport(viewport.get().zoom * scaleChange, { x: focalX, y: focalY }, ORIGIN);
    },
    onDeactivate: reportViewport,
  });
  const pan = usePanGesture({
    enabled: isZoomable,
    minPointers: hasOverlay ? 2 : 1,
    averageTouches: true,
    onBegin: () => {
      'worklet';
      isSwipePossible.set(!hasOverlay && viewport.get().zoom === 1);
    },
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      moveViewport(viewport.get().zoom, ORIGIN, { x: changeX, y: changeY });
    },
    onDeactivate: ({ translationX, translationY, canceled }) => {
      'worklet';
      reportViewport();
      const isSwipe = !canceled && Math.abs(translationX) > Math.max(MIN_SWIPE_DISTANCE, 2 * Math.abs(translationY));
      if (onSwipe && isSwipe && isSwipePossible.get()) scheduleOnRN(onSwipe, -Math.sign(translationX));
    },
  });
  const doubleTap = useTapGesture({
    enabled: !hasOverlay,
    numberOfTaps: 2,
    maxDistance: 20,
    onActivate: ({ x, y }) => {
      'worklet';
      moveViewport(viewport.get().zoom > 1 ? 1 : doubleTapZoom, { x, y }, ORIGIN);
      reportViewport();
    },
  });
  const hold = useLongPressGesture({
    enabled: !hasOverlay,
    minDuration: HOLD_DURATION_MS,
    onActivate: () => {
      'worklet';
      isSwipePossible.set(false);
      scheduleOnRN(onHoldChange, true);
    },
    onDeactivate: () => {
      'worklet';
      scheduleOnRN(onHoldChange, false);
    },
  });
  return useSimultaneousGestures(pinch, pan, doubleTap, hold);
}
