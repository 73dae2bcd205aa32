import { usePanGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { MotionComposition } from '../../domain/composition';
import type { TimeRange } from '../../domain/editStack/trim';
import { findTrimTarget, moveTrimTarget, type TrimPosition, type TrimTarget } from './trimDrag';

export const HANDLE_WIDTH = 14;

const HANDLE_TOLERANCE = 14;
/** Each such distance between the finger and the bar slows the drag tenfold, to reach single frames of a long clip. */
const FINE_DRAG_DISTANCE = 90;
const FULL_SPEED_DISTANCE = 30;

interface TrimGestureOptions {
  liveRange: SharedValue<TimeRange>;
  motion: MotionComposition['motion'];
  pointsPerMs: number;
  onScrub: (timeMs: number) => void;
  onRelease: (target: TrimTarget, position: TrimPosition) => void;
}

export function useTrimGesture({ liveRange, motion, pointsPerMs, onScrub, onRelease }: TrimGestureOptions) {
  const target = useSharedValue<TrimTarget>('playhead');
  const dragTimeMs = useSharedValue(0);

  function getPosition(): TrimPosition {
    'worklet';
    return moveTrimTarget(liveRange.get(), target.get(), dragTimeMs.get(), motion);
  }

  return usePanGesture({
    minDistance: 1,
    onBegin: ({ x }) => {
      'worklet';
      const timeMs = (x - HANDLE_WIDTH) / pointsPerMs;
      const grabbedTarget = findTrimTarget(liveRange.get(), timeMs, HANDLE_TOLERANCE / pointsPerMs);
      target.set(grabbedTarget);
      dragTimeMs.set(grabbedTarget === 'playhead' ? timeMs : liveRange.get()[grabbedTarget]);
    },
    onUpdate: ({ changeX, translationY }) => {
      'worklet';
      const speed = 10 ** (-Math.max(0, Math.abs(translationY) - FULL_SPEED_DISTANCE) / FINE_DRAG_DISTANCE);
      dragTimeMs.set(dragTimeMs.get() + (changeX * speed) / pointsPerMs);
      const { range, timeMs } = getPosition();
      liveRange.set(range);
      scheduleOnRN(onScrub, timeMs);
    },
    onFinalize: () => {
      'worklet';
      scheduleOnRN(onRelease, target.get(), getPosition());
    },
  });
}
