import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { layout, spacing } from './theme';

/** The padded, scrolling body of a screen. It stays above the keyboard. */
export function ScrollContent({ children }: { children: ReactNode }) {
  return (
    <KeyboardAvoidingView behavior="padding" style={layout.fill}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignSelf: 'center', width: '100%', maxWidth: 560, gap: spacing.lg, padding: spacing.lg },
});
