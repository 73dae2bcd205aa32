import { StyleSheet } from 'react-native';
import { formatDuration } from '../../../domain/video/frameRate';
import { Text } from '../../../ui/Text';
import { colors, spacing } from '../../../ui/theme';
import type { TimelineWindow } from './trackStyles';

const TICK_INTERVALS_MS = [1000, 2000, 5000, 10_000];
const LONGEST_TICK_INTERVAL_MS = 30_000;
const MIN_TICK_DISTANCE = 56;

export function Ruler({ timelineWindow: { pointsPerMs, startMs, endMs } }: { timelineWindow: TimelineWindow }) {
  const intervalMs =
    TICK_INTERVALS_MS.find((candidate) => candidate * pointsPerMs >= MIN_TICK_DISTANCE) ?? LONGEST_TICK_INTERVAL_MS;
  const timesMs = [];
  for (let timeMs = Math.max(0, Math.ceil(startMs / intervalMs)) * intervalMs; timeMs < endMs; timeMs += intervalMs)
    timesMs.push(timeMs);
  return timesMs.map((timeMs) => (
    <Text
      key={timeMs}
      aria-hidden
      variant="caption"
      color="textMuted"
      selectable={false}
      style={[styles.tick, { left: timeMs * pointsPerMs }]}
    >
      {formatDuration(timeMs)}
    </Text>
  ));
}

const styles = StyleSheet.create({
  tick: { position: 'absolute', paddingLeft: spacing.xs, borderLeftWidth: 1, borderLeftColor: colors.track },
});
