import { useEffect } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';
import { LiveText } from '../LiveText';
import { Text } from '../Text';
import { layout, MIN_TOUCH_SIZE } from '../theme';
import { formatSliderValue, snapToRange, type SliderRange } from './sliderRange';
import { SliderTrack } from './SliderTrack';
import { useSliderGesture, type SliderHandlers } from './useSliderGesture';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const ACCESSIBILITY_STEP_COUNT = 20;

export interface SliderProps extends SliderHandlers {
  label: string;
  value: number;
  range: SliderRange;
  /** Colors the track from minimum to maximum, in place of the fill. */
  gradientColors?: readonly string[];
  /** A worklet that returns the readout, in place of the plain number. */
  formatValue?: (value: number, range: SliderRange) => string;
}

export function Slider({
  label,
  value,
  range,
  gradientColors,
  formatValue = formatSliderValue,
  onDrag,
  onCommit,
}: SliderProps) {
  const liveValue = useSharedValue(value);
  const trackWidth = useSharedValue(0);
  const liveText = useDerivedValue(() => formatValue(liveValue.get(), range));
  const gesture = useSliderGesture({ range, liveValue, trackWidth, onDrag, onCommit });
  const valueText = formatValue(value, range);

  useEffect(() => liveValue.set(value), [liveValue, value]);

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent) {
    const increment = Math.max(range.step, (range.max - range.min) / ACCESSIBILITY_STEP_COUNT);
    onCommit(snapToRange(value + (nativeEvent.actionName === 'increment' ? increment : -increment), range));
  }

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        role="slider"
        aria-label={label}
        aria-valuetext={valueText}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        style={styles.slider}
      >
        <View style={layout.row}>
          <Text variant="label" color="textMuted" selectable={false} style={layout.fill}>
            {label}
          </Text>
          <LiveText text={liveText} renderedText={valueText} style={styles.readout} />
        </View>
        <SliderTrack range={range} liveValue={liveValue} trackWidth={trackWidth} gradientColors={gradientColors} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  slider: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', gap: 2 },
  readout: { width: 72, textAlign: 'right' },
});
