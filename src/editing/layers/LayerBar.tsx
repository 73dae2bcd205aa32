import Check from 'lucide-react-native/icons/check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Layers from 'lucide-react-native/icons/layers';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { findAsset } from '../../domain/asset';
import type { GraphicLayer } from '../../domain/editStack/layer';
import { replaceLayer, updateLayer } from '../../domain/layers/layerEditing';
import { useDialogs, type MenuItem } from '../../ui/dialogs/useDialogs';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { layout, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useEditSession } from '../session/EditSession';
import { useArrangeItems } from './useArrangeItems';
import type { LayerSelection } from './useLayerSelection';

export interface LayerBarProps extends LayerSelection {
  layer: GraphicLayer;
  /** The tool's own buttons and menu items. */
  buttons: ReactNode;
  menuItems?: MenuItem[];
}

function getLayerName(layer: GraphicLayer): string {
  return layer.kind === 'text' ? layer.text.replaceAll('\n', ' ') : (findAsset(layer.assetId)?.name ?? layer.assetId);
}

/** The selected layer's name, which opens the list of layers, and its actions. */
export function LayerBar({ layers, layer, selectLayer, buttons, menuItems = [] }: LayerBarProps) {
  const { t } = useTranslation();
  const { showMenu } = useDialogs();
  const { editStack, applyChanges } = useEditSession();
  const arrangeItems = useArrangeItems(layer);
  const { id, isHidden } = layer;

  function showLayerList() {
    const items = layers.map((other) => ({
      label: getLayerName(other),
      icon: other.isHidden ? EyeOff : Eye,
      children: other === layer && <Icon glyph={Check} color="accent" />,
      onSelect: () => selectLayer(other.id),
    }));
    showMenu(t('layers.title'), items.reverse());
  }

  return (
    <View style={styles.bar}>
      <Touchable
        aria-label={t('layers.title')}
        aria-valuetext={getLayerName(layer)}
        style={[layout.row, layout.fill]}
        onPress={showLayerList}
      >
        <Icon glyph={Layers} color="textMuted" size={18} />
        <Text variant="label" numberOfLines={1} style={layout.fill}>
          {getLayerName(layer)}
        </Text>
      </Touchable>
      {buttons}
      <IconButton
        label={t(isHidden ? 'layers.show' : 'layers.hide')}
        icon={isHidden ? EyeOff : Eye}
        onPress={() => applyChanges(updateLayer(editStack, id, { isHidden: !isHidden }))}
      />
      <IconButton
        label={t('layers.delete')}
        icon={Trash}
        onPress={() => applyChanges(replaceLayer(editStack, id, []))}
      />
      <IconButton
        label={t('layers.actions')}
        icon={Ellipsis}
        onPress={() => showMenu(getLayerName(layer), [...menuItems, ...arrangeItems])}
      />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { flexDirection: 'row', paddingLeft: spacing.lg, paddingRight: spacing.xs } });
