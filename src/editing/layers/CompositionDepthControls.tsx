import Brush from 'lucide-react-native/icons/brush';
import { useTranslation } from 'react-i18next';
import type { CompositionClip } from '../../domain/composition';
import type { GraphicLayer } from '../../domain/editStack/layer';
import { getClipsUnderLayers } from '../../domain/layers/clipSubjects';
import { updateLayer } from '../../domain/layers/layerEditing';
import { Button } from '../../ui/Button';
import { useDialogs } from '../../ui/dialogs/useDialogs';
import { SwitchRow } from '../../ui/SwitchRow';
import { Text } from '../../ui/Text';
import { useRequiredContext } from '../../ui/useRequiredContext';
import { useEditSession } from '../session/EditSession';
import { ClipSubjectsContext } from '../subjects/ClipSubjects';
import { PanelHeader } from '../tools/PanelHeader';
import { SliderList } from '../tools/SliderList';

function hasEmptySubject({ editStack: { subject } }: CompositionClip): boolean {
  return subject?.bitmapUri === null && subject.paintUri === null;
}

/** The Depth tab of a layer over a whole timeline or template, where each clip has its own subject. */
export function CompositionDepthControls({ layer }: { layer: GraphicLayer }) {
  const { t } = useTranslation();
  const { showMenu } = useDialogs();
  const { editStack, applyChanges } = useEditSession();
  const { composition, refineSubject } = useRequiredContext(ClipSubjectsContext);
  const layers = composition.layers.filter((item) => item.layer.id === layer.id);
  const clips = getClipsUnderLayers({ ...composition, layers });

  function chooseClip() {
    const items = clips.map((clip) => ({
      label: t(composition.template ? 'templates.slot' : 'layers.clip', {
        number: composition.clips.indexOf(clip) + 1,
      }),
      children: hasEmptySubject(clip) && <Text color="textMuted">{t('errors.noSubjectFound')}</Text>,
      onSelect: () => refineSubject(clip.id),
    }));
    if (items.length === 1) items[0].onSelect();
    else showMenu(t('layers.refine'), items);
  }

  const canRefine = layer.behindSubject && clips.length > 0;
  const isSubjectMissing = clips.every(hasEmptySubject);
  return (
    <>
      <SliderList>
        <SwitchRow
          label={t('layers.behindSubject')}
          value={layer.behindSubject}
          onChange={(behindSubject) => applyChanges(updateLayer(editStack, layer.id, { behindSubject }))}
        />
        {canRefine && !isSubjectMissing && (
          <Button isCompact icon={Brush} label={t('layers.refine')} onPress={chooseClip} />
        )}
      </SliderList>
      {canRefine && isSubjectMissing && (
        <PanelHeader text={t('errors.noSubjectFound')}>
          <Button isCompact icon={Brush} label={t('masks.useBrush')} onPress={chooseClip} />
        </PanelHeader>
      )}
    </>
  );
}
