import Plus from 'lucide-react-native/icons/plus';
import SunDim from 'lucide-react-native/icons/sun-dim';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { findAsset } from '../../../domain/asset';
import { createOverlayLayer } from '../../../domain/editStack/overlayLayer';
import { OVERLAY_CATEGORIES } from '../../../domain/layers/layerAssets';
import { updateLayer } from '../../../domain/layers/layerEditing';
import { Button } from '../../../ui/Button';
import { IconButton } from '../../../ui/IconButton';
import { LayerEditor } from '../../layers/LayerEditor';
import { useLayerSelection } from '../../layers/useLayerSelection';
import { useEditSession } from '../../session/EditSession';
import { PanelHeader } from '../PanelHeader';
import type { Tool } from '../Tool';
import { OverlayPicker } from './OverlayPicker';

/** In points. The picker has less room beside the controls of a layer. */
const LARGE_TILE_EDGE = 96;
const SMALL_TILE_EDGE = 56;

/** A chosen overlay replaces the selected one, or becomes a new layer if none is selected. */
function OverlaysPanel() {
  const { t } = useTranslation();
  const { editStack, applyChanges } = useEditSession();
  const { layers, layer, selectLayer } = useLayerSelection('overlay');
  const [category, setCategory] = useState(findAsset(layer?.assetId ?? null)?.category ?? OVERLAY_CATEGORIES[0]);
  const topLayer = layers.at(-1);

  function applyOverlay(assetId: string) {
    const fields = { assetId, blendMode: findAsset(assetId)?.overlay?.blendMode ?? 'normal' };
    if (layer) {
      applyChanges(updateLayer(editStack, layer.id, fields));
      return;
    }
    const newLayer = createOverlayLayer(fields);
    applyChanges({ layers: [...editStack.layers, newLayer] });
    selectLayer(newLayer.id);
  }

  const picker = (
    <OverlayPicker
      category={category}
      onCategoryChange={setCategory}
      tileEdge={layer ? SMALL_TILE_EDGE : LARGE_TILE_EDGE}
      selectedId={layer?.assetId}
      onSelect={applyOverlay}
    />
  );
  if (layer) {
    return (
      <LayerEditor
        layers={layers}
        layer={layer}
        selectLayer={selectLayer}
        tabs={[{ label: t('overlays.tab'), content: picker }]}
        buttons={<IconButton label={t('overlays.add')} icon={Plus} onPress={() => selectLayer(null)} />}
      />
    );
  }
  return (
    <>
      <PanelHeader text={t('overlays.add')}>
        {topLayer && <Button isCompact label={t('common.cancel')} onPress={() => selectLayer(topLayer.id)} />}
      </PanelHeader>
      {picker}
    </>
  );
}

export const overlaysTool: Tool = {
  labelKey: 'overlays.title',
  icon: SunDim,
  Panel: OverlaysPanel,
  hasChanges: ({ layers }) => layers.some((layer) => layer.kind === 'overlay'),
};
