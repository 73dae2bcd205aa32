import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { layout, MIN_TOUCH_SIZE, spacing } from '../../ui/theme';

/** A scrolling row of compact buttons in a tool panel. */
export function ButtonRow({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={[layout.row, styles.content]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  content: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.lg },
});
