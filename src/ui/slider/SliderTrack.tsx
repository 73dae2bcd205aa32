import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { colors } from '../theme';
import { getTrackFraction, type SliderRange } from './sliderRange';

const THUMB_SIZE = 16;
const LINE_HEIGHT = 2;

interface SliderTrackProps {
  range: SliderRange;
  liveValue: SharedValue<number>;
  /** Receives the measured width. */
  trackWidth: SharedValue<number>;
  gradientColors?: readonly string[];
}

function GradientLine({ gradientColors }: { gradientColors: readonly string[] }) {
  const gradientId = useId();
  return (
    <Svg width="100%" height={LINE_HEIGHT}>
      <Defs>
        <LinearGradient id={gradientId}>
          {gradientColors.map((color, index) => (
            <Stop key={index} offset={index / (gradientColors.length - 1)} stopColor={color} />
          ))}
        </LinearGradient>
      </Defs>
      <Rect width="100%" height={LINE_HEIGHT} fill={`url(#${gradientId})`} />
    </Svg>
  );
}

export function SliderTrack({ range, liveValue, trackWidth, gradientColors }: SliderTrackProps) {
  const neutralFraction = getTrackFraction(range.neutral, range);
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: getTrackFraction(liveValue.get(), range) * trackWidth.get() }],
  }));
  // The fill is a full-width line that is scaled and moved, so a drag causes no layout.
  const fillStyle = useAnimatedStyle(() => {
    const fraction = getTrackFraction(liveValue.get(), range);
    const translateX = ((fraction + neutralFraction - 1) / 2) * trackWidth.get();
    return { transform: [{ translateX }, { scaleX: Math.abs(fraction - neutralFraction) }] };
  });

  return (
    <View style={styles.track} onLayout={({ nativeEvent }) => trackWidth.set(nativeEvent.layout.width)}>
      {gradientColors ? (
        <GradientLine gradientColors={gradientColors} />
      ) : (
        <View style={styles.line}>
          <Animated.View style={[styles.fill, fillStyle]} />
        </View>
      )}
      <View style={[styles.neutralMark, { left: `${neutralFraction * 100}%` }]} />
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: THUMB_SIZE, marginHorizontal: THUMB_SIZE / 2, justifyContent: 'center' },
  line: { height: LINE_HEIGHT, backgroundColor: colors.track },
  fill: { height: LINE_HEIGHT, backgroundColor: colors.accent },
  neutralMark: { position: 'absolute', width: 1, height: 10, backgroundColor: colors.textMuted },
  thumb: {
    position: 'absolute',
    left: -THUMB_SIZE / 2,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: THUMB_SIZE / 2,
    borderWidth: 2,
    borderColor: colors.text,
    backgroundColor: colors.background,
  },
});
