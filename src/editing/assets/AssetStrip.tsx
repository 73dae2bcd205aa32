import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import type { Asset } from '../../domain/asset';
import { spacing } from '../../ui/theme';

/** A row of tiles that mounts, and so loads, only those near the screen. */
export function AssetStrip({ assets, renderTile }: { assets: Asset[]; renderTile: (asset: Asset) => ReactElement }) {
  return (
    <FlatList
      horizontal
      role="radiogroup"
      data={assets}
      initialNumToRender={6}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.content}
      renderItem={({ item }) => renderTile(item)}
    />
  );
}

const styles = StyleSheet.create({ content: { alignItems: 'flex-start', paddingHorizontal: spacing.md } });
