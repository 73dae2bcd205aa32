import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Rows3 from 'lucide-react-native/icons/rows-3';
import Type from 'lucide-react-native/icons/type';
import WholeWord from 'lucide-react-native/icons/whole-word';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { TextLayer } from '../../../domain/editStack/textLayer';
import { countTextParts } from '../../../render/layers/breakText';
import { Button } from '../../../ui/Button';
import { IconButton } from '../../../ui/IconButton';
import { Text } from '../../../ui/Text';
import { layout, spacing } from '../../../ui/theme';
import { LayerEditor } from '../../layers/LayerEditor';
import { useLayerSelection, type LayerSelection } from '../../layers/useLayerSelection';
import type { Tool } from '../Tool';
import { useTextActions, type TextActions } from './useTextActions';
import { useTextTabs } from './useTextTabs';

function TextEditor({ actions, ...selection }: LayerSelection & { layer: TextLayer; actions: TextActions }) {
  const { t } = useTranslation();
  const { layer } = selection;
  const tabs = useTextTabs(layer);
  const menuItems = (['words', 'lines'] as const).map((unit) => ({
    label: t(`text.breakInto.${unit}`),
    icon: unit === 'words' ? WholeWord : Rows3,
    disabled: countTextParts(layer.text, unit) < 2,
    onSelect: () => actions.breakApart(layer, unit),
  }));
  const buttons = (
    <>
      <IconButton label={t('text.add')} icon={Plus} onPress={actions.addText} />
      <IconButton label={t('text.edit')} icon={Pencil} onPress={() => actions.editText(layer)} />
    </>
  );
  return <LayerEditor {...selection} tabs={tabs} buttons={buttons} menuItems={menuItems} />;
}

function TextPanel() {
  const { t } = useTranslation();
  const selection = useLayerSelection('text');
  const actions = useTextActions(selection.selectLayer);
  if (selection.layer) return <TextEditor {...selection} layer={selection.layer} actions={actions} />;
  return (
    <View style={[layout.fill, layout.centered, styles.empty]}>
      <Text variant="label" color="textMuted" style={styles.hint}>
        {t('text.empty')}
      </Text>
      <Button icon={Plus} label={t('text.add')} onPress={actions.addText} />
    </View>
  );
}

export const textTool: Tool = {
  labelKey: 'text.title',
  icon: Type,
  Panel: TextPanel,
  hasChanges: ({ layers }) => layers.some((layer) => layer.kind === 'text'),
};

const styles = StyleSheet.create({ empty: { gap: spacing.md, padding: spacing.lg }, hint: { textAlign: 'center' } });
