import { useCallback } from 'react';
import { useServices } from '../../../context/services';
import type { Asset } from '../../../domain/asset';
import { createTextLayer } from '../../../domain/editStack/textLayer';
import { scaleSize } from '../../../domain/geometry';
import { renderFontPreview } from '../../../jobs/layers/renderAssetPreviews';
import { colors } from '../../../ui/theme';
import { AssetTile } from '../../assets/AssetTile';
import { PIXEL_RATIO } from '../../canvas/PixelCanvas';

const TILE_SIZE = { width: 132, height: 52 };

interface FontTileProps {
  font: Asset;
  selectedId: string;
  onSelect: (fontId: string) => void;
}

/** Shows a font's name in that font. */
export function FontTile({ font, selectedId, onSelect }: FontTileProps) {
  const services = useServices();
  const renderUri = useCallback(
    (signal: AbortSignal) => {
      const layer = createTextLayer({
        text: font.name,
        fontId: font.id,
        color: colors.text,
        backgroundColor: colors.control,
      });
      return renderFontPreview(services, layer, scaleSize(TILE_SIZE, PIXEL_RATIO), signal);
    },
    [services, font],
  );
  return (
    <AssetTile
      asset={font}
      renderUri={renderUri}
      isSelected={font.id === selectedId}
      imageStyle={TILE_SIZE}
      onSelect={onSelect}
    />
  );
}
