import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';
import { layout, spacing } from './theme';

interface EmptyStateProps {
  icon: IconGlyph;
  title: string;
  message: string;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps) {
  return (
    <ScrollView contentContainerStyle={[layout.centered, styles.content]}>
      <Icon glyph={icon} color="textMuted" size={40} />
      <Text role="heading" variant="title" style={styles.text}>
        {title}
      </Text>
      <Text color="textMuted" style={styles.text}>
        {message}
      </Text>
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.xl },
  text: { maxWidth: 300, textAlign: 'center' },
  actions: { minWidth: 220, gap: spacing.sm, marginTop: spacing.md },
});
