import { useRef } from 'react';
import { StyleSheet, View, type LayoutChangeEvent, type ScrollView } from 'react-native';
import { ChangeDot } from './ChangeDot';
import { Icon, type IconGlyph } from './Icon';
import { ScrollRow } from './ScrollRow';
import { Text } from './Text';
import { colors, layout, radii, spacing } from './theme';
import { Touchable } from './Touchable';

const MAX_SELECTED_CHIP_X = 160;

interface ChipRowProps<Value> {
  options: readonly { value: Value; label: string; icon?: IconGlyph; hasChanges?: boolean }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

/** A scrolling row of tabs or filters, of which one is selected. */
export function ChipRow<Value extends string | number>({ options, selectedValue, onSelect }: ChipRowProps<Value>) {
  const scrollView = useRef<ScrollView>(null);

  // The row can mount with a selection that lies beyond its right edge.
  function revealSelectedChip({ nativeEvent }: LayoutChangeEvent) {
    scrollView.current?.scrollTo({ x: Math.max(0, nativeEvent.layout.x - MAX_SELECTED_CHIP_X), animated: false });
  }

  return (
    <ScrollRow
      ref={scrollView}
      role="tablist"
      endPadding={spacing.lg + spacing.md}
      contentContainerStyle={styles.content}
    >
      {options.map(({ value, label, icon, hasChanges }) => (
        <Touchable
          key={value}
          role="tab"
          aria-selected={value === selectedValue}
          style={layout.centered}
          onLayout={value === selectedValue ? revealSelectedChip : undefined}
          onPress={() => onSelect(value)}
        >
          <View style={[styles.chip, value === selectedValue && styles.selectedChip]}>
            {icon && <Icon glyph={icon} color="textMuted" size={12} />}
            <View>
              <Text variant="label" color={value === selectedValue ? 'text' : 'textMuted'}>
                {label}
              </Text>
              {hasChanges && <ChangeDot />}
            </View>
          </View>
        </Touchable>
      ))}
    </ScrollRow>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.control,
  },
  selectedChip: { backgroundColor: colors.control },
});
