import { StyleSheet, View } from 'react-native';
import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';
import { colors, layout, radii, spacing } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  primary: { backgroundColor: colors.accent, color: 'onAccent' },
  secondary: { backgroundColor: colors.control, color: 'text' },
  destructive: { backgroundColor: colors.control, color: 'danger' },
  plain: { backgroundColor: 'transparent', color: 'accent' },
} as const;

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconGlyph;
  variant?: keyof typeof VARIANTS;
  /** Draws a smaller button, for headers and tool panels, inside a full-size touch target. */
  isCompact?: boolean;
}

export function Button({ label, icon, variant = 'secondary', isCompact = false, style, ...props }: ButtonProps) {
  const { backgroundColor, color } = VARIANTS[variant];
  return (
    <Touchable aria-label={label} style={[styles.target, style]} {...props}>
      <View style={[layout.row, layout.centered, styles.face, isCompact && styles.compactFace, { backgroundColor }]}>
        {icon && <Icon glyph={icon} color={color} size={isCompact ? 16 : 19} />}
        <Text variant={isCompact ? 'label' : 'button'} color={color} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center' },
  face: { minHeight: 48, paddingHorizontal: spacing.lg, borderRadius: radii.control },
  compactFace: { minHeight: 32, paddingHorizontal: spacing.md },
  label: { flexShrink: 1, textAlign: 'center', fontWeight: '600' },
});
