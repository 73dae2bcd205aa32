import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconGlyph } from './Icon';
import { colors, radii, spacing } from './theme';

interface BadgeProps {
  icon: IconGlyph;
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** A small icon that stays legible over any image. */
export function Badge({ icon, label, style }: BadgeProps) {
  return (
    <View role="img" aria-label={label} style={[styles.badge, style]}>
      <Icon glyph={icon} size={12} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { padding: spacing.xs, borderRadius: radii.image, backgroundColor: colors.scrim },
});
