import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/Text';
import { colors, layout, radii, spacing } from '../../ui/theme';
import { Touchable, type TouchableProps } from '../../ui/Touchable';

interface ToggleProps extends Omit<TouchableProps, 'children'> {
  label: string;
  isOn: boolean;
}

/** A compact switch, which is also legible over the viewfinder. */
export function Toggle({ label, isOn, ...props }: ToggleProps) {
  return (
    <Touchable role="switch" aria-label={label} aria-checked={isOn} style={layout.centered} {...props}>
      <View style={[styles.face, isOn && styles.checkedFace]}>
        <Text variant="label" color={isOn ? 'accent' : 'text'}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  face: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 6,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radii.control,
    backgroundColor: colors.control,
  },
  checkedFace: { borderColor: colors.accent },
});
