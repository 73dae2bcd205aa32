import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/Text';
import { colors, radii, spacing } from '../../ui/theme';

/** A short status or instruction at the top of the canvas. */
export function CanvasLabel({ text }: { text: string }) {
  return (
    <View style={styles.label}>
      <Text variant="label">{text}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    alignSelf: 'center',
    marginTop: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.scrim,
    pointerEvents: 'none',
  },
});
