import { StyleSheet, View } from 'react-native';
import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';
import { colors, layout, radii, spacing } from './theme';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string; icon?: IconGlyph }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  selectedValue,
  onSelect,
}: SegmentedControlProps<Value>) {
  return (
    <View style={styles.field}>
      <Text variant="label" color="textMuted">
        {label}
      </Text>
      <View role="radiogroup" aria-label={label} style={styles.group}>
        {options.map((option) => {
          const isSelected = option.value === selectedValue;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={isSelected}
              style={[layout.centered, styles.segment, isSelected && styles.selectedSegment]}
              onPress={() => onSelect(option.value)}
            >
              {option.icon && <Icon glyph={option.icon} color="textMuted" size={13} />}
              <Text variant="label" color={isSelected ? 'accent' : 'text'}>
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  group: { flexDirection: 'row', borderRadius: radii.control, backgroundColor: colors.control },
  segment: {
    flex: 1,
    flexDirection: 'row',
    gap: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  selectedSegment: { borderColor: colors.accent },
});
