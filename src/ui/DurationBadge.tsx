import { StyleSheet } from 'react-native';
import { formatDuration } from '../domain/video/frameRate';
import { Text } from './Text';
import { colors, radii, spacing } from './theme';

/** A shorter clip would read as 0:00. */
const MIN_SHOWN_DURATION_MS = 1000;

/** The length of a clip, at the bottom right of its thumbnail. */
export function DurationBadge({ durationMs }: { durationMs: number }) {
  return (
    <Text variant="caption" style={styles.badge}>
      {formatDuration(Math.max(MIN_SHOWN_DURATION_MS, durationMs))}
    </Text>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    right: spacing.xs,
    bottom: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: 3,
    borderRadius: radii.image,
    backgroundColor: colors.scrim,
  },
});
