import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../context/services';
import { getAssets, type Asset } from '../../../domain/asset';
import { OVERLAY_CATEGORIES } from '../../../domain/layers/layerAssets';
import { renderOverlayPreview } from '../../../jobs/layers/renderAssetPreviews';
import { ChipRow } from '../../../ui/ChipRow';
import { AssetStrip } from '../../assets/AssetStrip';
import { AssetTile } from '../../assets/AssetTile';
import { useAssetSelection } from '../../assets/useAssetSelection';
import { useEditSession } from '../../session/EditSession';

interface TileOptions {
  /** In points. */
  tileEdge: number;
  selectedId: string | undefined;
  onSelect: (assetId: string) => void;
}

interface OverlayPickerProps extends TileOptions {
  category: string;
  onCategoryChange: (category: string) => void;
}

function OverlayTile({ asset, tileEdge, selectedId, onSelect }: TileOptions & { asset: Asset }) {
  const services = useServices();
  const { editStack, thumbnailSource } = useEditSession();
  const { logTo709, sourceOverride } = editStack;
  const renderUri = useCallback(
    (signal: AbortSignal) =>
      renderOverlayPreview(services, asset, thumbnailSource, { logTo709, sourceOverride }, signal),
    [services, asset, thumbnailSource, logTo709, sourceOverride],
  );
  return (
    <AssetTile
      asset={asset}
      renderUri={renderUri}
      isSelected={asset.id === selectedId}
      imageStyle={{ width: tileEdge, height: tileEdge }}
      onSelect={onSelect}
    />
  );
}

/** Shows each overlay on the user's own image, and downloads the chosen one if necessary. */
export function OverlayPicker({ category, onCategoryChange, onSelect, ...tileOptions }: OverlayPickerProps) {
  const { t } = useTranslation();
  const selectWhenAvailable = useAssetSelection(onSelect);
  return (
    <>
      <ChipRow
        options={OVERLAY_CATEGORIES.map((value) => ({ value, label: t(`overlays.categories.${value}`) }))}
        selectedValue={category}
        onSelect={onCategoryChange}
      />
      <AssetStrip
        key={category}
        assets={getAssets('overlay').filter((asset) => asset.category === category)}
        renderTile={(asset) => <OverlayTile {...tileOptions} asset={asset} onSelect={selectWhenAvailable} />}
      />
    </>
  );
}
