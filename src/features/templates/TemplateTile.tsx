import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../context/services';
import type { Asset } from '../../domain/asset';
import { AssetTile } from '../../editing/assets/AssetTile';
import { renderTemplatePreview } from '../../jobs/templates/renderTemplatePreview';
import type { SourceImage } from '../../render/frame';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';

interface TemplateTileProps {
  asset: Asset;
  sources: SourceImage[];
  onSelect: () => void;
}

export function TemplateTile({ asset, sources, onSelect }: TemplateTileProps) {
  const services = useServices();
  const renderUri = useCallback(
    (signal: AbortSignal) => renderTemplatePreview(services, asset.id, sources, signal),
    [services, asset, sources],
  );
  return (
    <View style={styles.tile}>
      <AssetTile
        asset={asset}
        renderUri={renderUri}
        imageStyle={asset.templateFormat === '9:16' ? styles.story : styles.post}
        onSelect={onSelect}
      />
      <Text aria-hidden variant="label" numberOfLines={1} style={styles.name}>
        {asset.name}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: '50%', padding: 2, paddingBottom: spacing.md },
  story: { aspectRatio: 9 / 16 },
  post: { aspectRatio: 4 / 5 },
  name: { padding: spacing.xs },
});
