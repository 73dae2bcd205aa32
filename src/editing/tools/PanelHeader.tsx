import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/Text';
import { layout, MIN_TOUCH_SIZE, spacing } from '../../ui/theme';

/** A line of guidance in a tool panel, with buttons at its trailing edge. */
export function PanelHeader({ text, children }: { text: string; children?: ReactNode }) {
  return (
    <View style={[layout.row, styles.header]}>
      <Text variant="label" color="textMuted" style={layout.fill}>
        {text}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ header: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.lg } });
