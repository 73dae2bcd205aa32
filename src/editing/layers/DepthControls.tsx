import Brush from 'lucide-react-native/icons/brush';
import { useTranslation } from 'react-i18next';
import type { GraphicLayer } from '../../domain/editStack/layer';
import { getSelections } from '../../domain/editStack/stackSelections';
import { updateLayer } from '../../domain/layers/layerEditing';
import { Button } from '../../ui/Button';
import { Progress } from '../../ui/Progress';
import { SwitchRow } from '../../ui/SwitchRow';
import { useSegmentation } from '../selection/useSegmentation';
import { useEditSession } from '../session/EditSession';
import { SliderList } from '../tools/SliderList';

export function DepthControls({ layer, onRefine }: { layer: GraphicLayer; onRefine: () => void }) {
  const { t } = useTranslation();
  const { editStack, liveStack, applyChanges } = useEditSession();
  const { progress, requestSelection, cancelTask } = useSegmentation();

  async function setBehindSubject(behindSubject: boolean) {
    if (!behindSubject || layer.occlusionMaskUri || layer.occlusionPaintUri) {
      applyChanges(updateLayer(editStack, layer.id, { behindSubject }));
      return;
    }
    const storedSubject = getSelections(editStack).find(({ kind, bitmapUri }) => kind === 'subject' && bitmapUri);
    const subject = storedSubject ?? (await requestSelection('subject'));
    if (!subject) return;
    applyChanges(updateLayer(liveStack.get(), layer.id, { behindSubject, occlusionMaskUri: subject.bitmapUri }));
    if (subject.kind === 'brush') onRefine();
  }

  return (
    <SliderList>
      {progress === null ? (
        <SwitchRow
          label={t('layers.behindSubject')}
          value={layer.behindSubject}
          onChange={(value) => void setBehindSubject(value)}
        />
      ) : (
        <Progress label={t('masks.analyzing')} progress={progress} onCancel={cancelTask} />
      )}
      {layer.behindSubject && <Button isCompact icon={Brush} label={t('layers.refine')} onPress={onRefine} />}
    </SliderList>
  );
}
