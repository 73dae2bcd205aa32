import { StyleSheet, View } from 'react-native';
import { Icon, type IconGlyph } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { colors, layout, radii, spacing } from '../../ui/theme';
import { Touchable, type TouchableProps } from '../../ui/Touchable';

interface ToggleProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconGlyph;
  isOn: boolean;
}

/** A compact switch, which is also legible over the viewfinder. */
export function Toggle({ label, icon, isOn, ...props }: ToggleProps) {
  return (
    <Touchable role="switch" aria-label={label} aria-checked={isOn} style={layout.centered} {...props}>
      <View style={[styles.face, isOn && styles.checkedFace]}>
        {icon && <Icon glyph={icon} color="textMuted" size={12} />}
        <Text variant="label" color={isOn ? 'accent' : 'text'}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  face: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 6,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radii.control,
    backgroundColor: colors.control,
  },
  checkedFace: { borderColor: colors.accent },
});
