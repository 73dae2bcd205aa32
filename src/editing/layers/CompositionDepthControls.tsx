import Brush from 'lucide-react-native/icons/brush';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { CompositionClip } from '../../domain/composition';
import type { GraphicLayer } from '../../domain/editStack/layer';
import { getClipsUnderLayers, isEmptySubject } from '../../domain/layers/clipSubjects';
import { updateLayer } from '../../domain/layers/layerEditing';
import { Button } from '../../ui/Button';
import { useDialogs } from '../../ui/dialogs/useDialogs';
import { SwitchRow } from '../../ui/SwitchRow';
import { Text } from '../../ui/Text';
import { layout } from '../../ui/theme';
import { useRequiredContext } from '../../ui/useRequiredContext';
import { useEditSession } from '../session/EditSession';
import { ClipSubjectsContext } from '../subjects/ClipSubjects';
import { SubjectClipSheet } from '../subjects/SubjectClipSheet';
import { SliderList } from '../tools/SliderList';

/** The Depth tab of a layer over a whole timeline or template, where each clip has its own subject. */
export function CompositionDepthControls({ layer }: { layer: GraphicLayer }) {
  const { t } = useTranslation();
  const { showDialog } = useDialogs();
  const { editStack, applyChanges } = useEditSession();
  const { composition, refineSubject, clearReturnLayer } = useRequiredContext(ClipSubjectsContext);
  const layers = composition.layers.filter((item) => item.layer.id === layer.id);
  const clips = getClipsUnderLayers({ ...composition, layers });
  useEffect(clearReturnLayer, [clearReturnLayer]);

  async function chooseClip() {
    const clip =
      clips.length === 1
        ? clips[0]
        : await showDialog<CompositionClip | null>((close) => (
            <SubjectClipSheet composition={composition} clips={clips} onClose={close} />
          ));
    if (clip) refineSubject(clip.id, layer.id);
  }

  const refineControls = clips.every((clip) => isEmptySubject(clip.editStack.subject)) ? (
    <View style={layout.row}>
      <Text variant="label" color="textMuted" style={layout.fill}>
        {t('errors.noSubjectFound')}
      </Text>
      <Button isCompact icon={Brush} label={t('masks.useBrush')} onPress={() => void chooseClip()} />
    </View>
  ) : (
    <Button isCompact icon={Brush} label={t('layers.refine')} onPress={() => void chooseClip()} />
  );
  return (
    <SliderList>
      <SwitchRow
        label={t('layers.behindSubject')}
        value={layer.behindSubject}
        onChange={(behindSubject) => applyChanges(updateLayer(editStack, layer.id, { behindSubject }))}
      />
      {layer.behindSubject && clips.length > 0 && refineControls}
    </SliderList>
  );
}
