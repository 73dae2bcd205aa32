import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Copy from 'lucide-react-native/icons/copy';
import FlipVertical from 'lucide-react-native/icons/triangles-centerline-dashed-horizontal';
import FlipHorizontal from 'lucide-react-native/icons/triangles-centerline-dashed-vertical';
import { useTranslation } from 'react-i18next';
import type { GraphicLayer } from '../../domain/editStack/layer';
import { duplicateLayer, reorderLayer, updateLayer } from '../../domain/layers/layerEditing';
import type { MenuItem } from '../../ui/dialogs/useDialogs';
import { useEditSession } from '../session/EditSession';

/** Returns the menu items that duplicate, reorder and flip `layer`. */
export function useArrangeItems(layer: GraphicLayer): MenuItem[] {
  const { t } = useTranslation();
  const { editStack, applyChanges } = useEditSession();

  function getReorderAction(offset: 1 | -1) {
    const changes = reorderLayer(editStack, layer, offset);
    return { disabled: !changes, onSelect: () => changes && applyChanges(changes) };
  }

  function toggleFlip(field: 'flipHorizontal' | 'flipVertical') {
    applyChanges(updateLayer(editStack, layer.id, { [field]: !layer[field] }));
  }

  return [
    { label: t('layers.duplicate'), icon: Copy, onSelect: () => applyChanges(duplicateLayer(editStack, layer)) },
    { label: t('layers.forward'), icon: ArrowUp, ...getReorderAction(1) },
    { label: t('layers.backward'), icon: ArrowDown, ...getReorderAction(-1) },
    { label: t('crop.flipHorizontal'), icon: FlipHorizontal, onSelect: () => toggleFlip('flipHorizontal') },
    { label: t('crop.flipVertical'), icon: FlipVertical, onSelect: () => toggleFlip('flipVertical') },
  ];
}
