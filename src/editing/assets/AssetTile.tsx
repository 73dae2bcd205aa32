import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useAsync } from '../../context/useAsync';
import type { Asset } from '../../domain/asset';
import { Icon } from '../../ui/Icon';
import { colors, layout, radii } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { AssetBadge } from './AssetBadge';

interface AssetTileProps {
  asset: Asset;
  /** Resolves with the URI of the tile's picture. It must be memoized. */
  renderUri: (signal: AbortSignal) => Promise<string>;
  /** Makes the tile a radio button. */
  isSelected?: boolean;
  imageStyle: StyleProp<ViewStyle>;
  onSelect: (assetId: string) => void;
}

export function AssetTile({ asset, renderUri, isSelected, imageStyle, onSelect }: AssetTileProps) {
  const { value: uri, error } = useAsync(renderUri);
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={asset.name}
      aria-checked={isSelected}
      style={[styles.tile, isSelected && styles.selectedTile]}
      onPress={() => onSelect(asset.id)}
    >
      <View style={[layout.centered, styles.image, imageStyle]}>
        {uri !== undefined && <Image source={{ uri }} fadeDuration={0} style={StyleSheet.absoluteFill} />}
        {error !== undefined && <Icon glyph={TriangleAlert} color="textMuted" />}
        <AssetBadge assetId={asset.id} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { padding: 2, borderWidth: 1.5, borderColor: 'transparent', borderRadius: radii.control },
  selectedTile: { borderColor: colors.accent },
  image: { overflow: 'hidden', borderRadius: radii.image, backgroundColor: colors.control },
});
