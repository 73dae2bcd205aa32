import { ScrollView, StyleSheet, View } from 'react-native';
import { ChangeDot } from './ChangeDot';
import { Text } from './Text';
import { colors, layout, radii, spacing } from './theme';
import { Touchable } from './Touchable';

interface ChipRowProps<Value> {
  options: readonly { value: Value; label: string; hasChanges?: boolean }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

/** A scrolling row of tabs or filters, of which one is selected. */
export function ChipRow<Value extends string | number>({ options, selectedValue, onSelect }: ChipRowProps<Value>) {
  return (
    <ScrollView
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {options.map(({ value, label, hasChanges }) => (
        <Touchable
          key={value}
          role="tab"
          aria-selected={value === selectedValue}
          style={layout.centered}
          onPress={() => onSelect(value)}
        >
          <View style={[styles.chip, value === selectedValue && styles.selectedChip]}>
            <View>
              <Text variant="label" color={value === selectedValue ? 'text' : 'textMuted'}>
                {label}
              </Text>
              {hasChanges && <ChangeDot />}
            </View>
          </View>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  content: { paddingHorizontal: spacing.lg },
  chip: { paddingHorizontal: spacing.md, paddingVertical: 6, borderRadius: radii.control },
  selectedChip: { backgroundColor: colors.control },
});
