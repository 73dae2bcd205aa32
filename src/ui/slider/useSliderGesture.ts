import { useContext } from 'react';
import { useCompetingGestures, usePanGesture, useTapGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { HapticTickContext } from '../HapticTickContext';
import { reachesDetent, snapToRange, type SliderRange } from './sliderRange';

const ACTIVATION_DISTANCE = 4;
/** A drag that first moves this far vertically scrolls the panel instead. */
const SCROLL_DISTANCE = 10;

export interface SliderHandlers {
  /** A worklet, called on the UI thread with each value during a drag. */
  onDrag?: (value: number) => void;
  /** Called once at the end of a drag, a reset or an accessibility action. */
  onCommit: (value: number) => void;
}

interface SliderGestureOptions extends SliderHandlers {
  range: SliderRange;
  liveValue: SharedValue<number>;
  trackWidth: SharedValue<number>;
}

/** Returns a gesture that drags `liveValue` relative to where it was, and resets it on a double tap. */
export function useSliderGesture({ range, liveValue, trackWidth, onDrag, onCommit }: SliderGestureOptions) {
  const playTick = useContext(HapticTickContext);
  const startValue = useSharedValue(0);

  const drag = usePanGesture({
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetY: [-SCROLL_DISTANCE, SCROLL_DISTANCE],
    onActivate: () => {
      'worklet';
      startValue.set(liveValue.get());
    },
    onUpdate: ({ translationX }) => {
      'worklet';
      const value = snapToRange(startValue.get() + (translationX / trackWidth.get()) * (range.max - range.min), range);
      if (value === liveValue.get()) return;
      if (reachesDetent(liveValue.get(), value, range)) scheduleOnRN(playTick);
      liveValue.set(value);
      onDrag?.(value);
    },
    onDeactivate: () => {
      'worklet';
      scheduleOnRN(onCommit, liveValue.get());
    },
  });

  const reset = useTapGesture({
    numberOfTaps: 2,
    onActivate: () => {
      'worklet';
      scheduleOnRN(playTick);
      scheduleOnRN(onCommit, range.resetValue ?? range.neutral);
    },
  });

  return useCompetingGestures(drag, reset);
}
