import {
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
  useRotationGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import type { Point } from '../../domain/geometry';

/** In points. */
const MAX_TAP_DISTANCE = 4;

/** The movement since the previous change: a translation in points, a scale factor and a clockwise rotation. */
export interface TransformChange extends Point {
  scale: number;
  degrees: number;
}

const NO_CHANGE: TransformChange = { x: 0, y: 0, scale: 1, degrees: 0 };

/** All of them are worklets. */
interface TransformHandlers {
  /** Receives the point at which the first finger touched. */
  onStart: (point: Point) => void;
  onChange: (change: TransformChange) => void;
  onEnd: () => void;
  onTap: (point: Point) => void;
}

/** Joins a drag, a pinch and a rotation into one gesture, which starts with the first of them and ends with the last. */
export function useTransformGesture({ onStart, onChange, onEnd, onTap }: TransformHandlers) {
  const activeCount = useSharedValue(0);
  const touchPoint = useSharedValue<Point>({ x: 0, y: 0 });

  function onActivate() {
    'worklet';
    activeCount.set(activeCount.get() + 1);
    if (activeCount.get() === 1) onStart(touchPoint.get());
  }

  function onDeactivate() {
    'worklet';
    activeCount.set(activeCount.get() - 1);
    if (activeCount.get() === 0) onEnd();
  }

  const pan = usePanGesture({
    minDistance: MAX_TAP_DISTANCE,
    averageTouches: true,
    onBegin: ({ x, y }) => {
      'worklet';
      touchPoint.set({ x, y });
    },
    onActivate,
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      onChange({ ...NO_CHANGE, x: changeX, y: changeY });
    },
    onDeactivate,
  });
  const pinch = usePinchGesture({
    onActivate,
    onUpdate: ({ scaleChange }) => {
      'worklet';
      onChange({ ...NO_CHANGE, scale: scaleChange });
    },
    onDeactivate,
  });
  const rotation = useRotationGesture({
    onActivate,
    onUpdate: ({ rotationChange }) => {
      'worklet';
      onChange({ ...NO_CHANGE, degrees: (rotationChange * 180) / Math.PI });
    },
    onDeactivate,
  });
  const tap = useTapGesture({
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: ({ x, y }) => {
      'worklet';
      onTap({ x, y });
    },
  });
  return useCompetingGestures(useSimultaneousGestures(pan, pinch, rotation), tap);
}
