import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import type { MotionComposition } from '../../domain/composition';
import type { TimeRange } from '../../domain/editStack/trim';
import type { MediaSource } from '../../domain/project';
import { formatTimecode } from '../../domain/video/frameRate';
import { MeasuredView } from '../../ui/MeasuredView';
import { colors, MIN_TOUCH_SIZE, radii, spacing } from '../../ui/theme';
import type { PlayerState } from '../playback/usePlayer';
import { Filmstrip } from './Filmstrip';
import { moveTrimTarget, type TrimPosition, type TrimTarget } from './trimDrag';
import { HANDLE_WIDTH, useTrimGesture } from './useTrimGesture';

const ACCESSIBILITY_STEP_MS = 500;

interface TrimBarProps {
  source: MediaSource;
  motion: MotionComposition['motion'];
  range: TimeRange;
  playerState: PlayerState;
  onTrim: (range: TimeRange) => void;
}

function TrimTrack({
  source,
  motion,
  range,
  playerState: { player, scene },
  onTrim,
  width,
}: TrimBarProps & { width: number }) {
  const { t } = useTranslation();
  const { inMs, outMs } = range;
  const liveRange = useSharedValue(range);
  const pointsPerMs = (width - 2 * HANDLE_WIDTH) / motion.durationMs;

  useEffect(() => liveRange.set({ inMs, outMs }), [liveRange, inMs, outMs]);

  function commitPosition(target: TrimTarget, position: TrimPosition) {
    player.seekTo(position.timeMs);
    if (target !== 'playhead') onTrim(position.range);
  }

  function getHandleProps(target: keyof TimeRange): ViewProps {
    return {
      accessible: true,
      role: 'slider',
      'aria-label': t(`video.trim.${target}`),
      'aria-valuetext': formatTimecode(range[target], motion.frameRate),
      accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
      onAccessibilityAction: ({ nativeEvent }) => {
        const offsetMs = nativeEvent.actionName === 'increment' ? ACCESSIBILITY_STEP_MS : -ACCESSIBILITY_STEP_MS;
        commitPosition(target, moveTrimTarget(range, target, range[target] + offsetMs, motion));
      },
    };
  }

  const gesture = useTrimGesture({
    liveRange,
    motion,
    pointsPerMs,
    onScrub: (timeMs) => player.scrubTo(timeMs),
    onRelease: commitPosition,
  });
  const inStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: HANDLE_WIDTH + liveRange.get().inMs * pointsPerMs - width }],
  }));
  const outStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: HANDLE_WIDTH + liveRange.get().outMs * pointsPerMs }],
  }));
  const playheadStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: HANDLE_WIDTH + scene.get().timeMs * pointsPerMs }],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View style={styles.track}>
        <Filmstrip source={source} durationMs={motion.durationMs} />
        <Animated.View style={[StyleSheet.absoluteFill, styles.shade, styles.inShade, inStyle]}>
          <View {...getHandleProps('inMs')} style={[styles.handle, styles.inHandle]} />
        </Animated.View>
        <Animated.View style={[StyleSheet.absoluteFill, styles.shade, outStyle]}>
          <View {...getHandleProps('outMs')} style={[styles.handle, styles.outHandle]} />
        </Animated.View>
        <Animated.View style={[styles.playhead, playheadStyle]} />
      </View>
    </GestureDetector>
  );
}

/** A filmstrip with a handle at each end of the kept range. Dragging between them scrubs. */
export function TrimBar(props: TrimBarProps) {
  return <MeasuredView style={styles.bar}>{({ width }) => <TrimTrack {...props} width={width} />}</MeasuredView>;
}

const styles = StyleSheet.create({
  bar: { height: MIN_TOUCH_SIZE, marginHorizontal: spacing.lg },
  track: { flex: 1, paddingHorizontal: HANDLE_WIDTH, paddingVertical: 2, overflow: 'hidden' },
  shade: { backgroundColor: colors.scrim },
  inShade: { alignItems: 'flex-end' },
  handle: { flex: 1, width: HANDLE_WIDTH, backgroundColor: colors.text },
  inHandle: { borderTopLeftRadius: radii.control, borderBottomLeftRadius: radii.control },
  outHandle: { borderTopRightRadius: radii.control, borderBottomRightRadius: radii.control },
  playhead: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 2, backgroundColor: colors.accent },
});
