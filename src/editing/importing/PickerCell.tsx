import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/Text';
import { colors, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

export const PICKER_COLUMN_COUNT = 3;

interface PickerCellProps {
  label: string;
  /** The cell's index in the selection, or -1. */
  selectionIndex: number;
  onToggle: () => void;
  children: ReactNode;
}

export function PickerCell({ label, selectionIndex, onToggle, children }: PickerCellProps) {
  const isSelected = selectionIndex >= 0;
  return (
    <Touchable role="checkbox" aria-label={label} aria-checked={isSelected} style={styles.cell} onPress={onToggle}>
      {children}
      {isSelected && (
        <View style={[StyleSheet.absoluteFill, styles.selection]}>
          <Text variant="readout" color="onAccent" style={styles.selectionNumber}>
            {selectionIndex + 1}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { aspectRatio: 1, margin: 1, backgroundColor: colors.surface },
  selection: { alignItems: 'flex-end', borderWidth: 2, borderColor: colors.accent },
  selectionNumber: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs, backgroundColor: colors.accent },
});
