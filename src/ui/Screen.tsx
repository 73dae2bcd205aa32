import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { colors } from './theme';

interface ScreenProps {
  /** The tab bar already covers the bottom inset. */
  hasTabBar?: boolean;
  children: ReactNode;
}

export function Screen({ hasTabBar = false, children }: ScreenProps) {
  return (
    <SafeAreaView edges={hasTabBar ? ['top', 'left', 'right'] : undefined} style={styles.screen}>
      {children}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, backgroundColor: colors.background } });
