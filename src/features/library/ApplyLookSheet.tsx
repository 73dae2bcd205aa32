import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ScreenProps } from '../../context/routes';
import { useServices } from '../../context/services';
import { useAsync } from '../../context/useAsync';
import type { CopiedLook } from '../../domain/editStack/copiedLook';
import { NEUTRAL_EDIT_STACK } from '../../domain/editStack/editStack';
import type { PresetGrade } from '../../domain/editStack/gradePreset';
import { LookPicker } from '../../editing/looks/LookPicker';
import { STRENGTH_RANGE } from '../../editing/tools/looks/looksTool';
import { applyLook } from '../../jobs/applyLook';
import type { AppServices } from '../../jobs/AppServices';
import { loadSampleFrame } from '../../jobs/renderPreview';
import { loadSourceImage } from '../../jobs/sourceReader';
import { getCopiedLook } from '../../storage/copiedLookRepository';
import { getStoredProject } from '../../storage/projectRepository';
import { Button } from '../../ui/Button';
import { useDialogs } from '../../ui/dialogs/useDialogs';
import { PendingState } from '../../ui/PendingState';
import { Sheet } from '../../ui/Sheet';
import { Slider } from '../../ui/slider/Slider';
import { spacing } from '../../ui/theme';

const SOURCE_MAX_EDGE = 384;

async function loadSheetContent(services: AppServices, projectId: string) {
  const { project, history } = await getStoredProject(services, projectId);
  const source = history?.present.clips.at(0)?.source ?? project;
  return {
    source: await (source.sourceUri === ''
      ? loadSampleFrame(services)
      : loadSourceImage(services, source, SOURCE_MAX_EDGE)),
    editStack: history?.present ?? NEUTRAL_EDIT_STACK,
    copiedLook: await getCopiedLook(services),
  };
}

/** Applies a look, a preset or the copied look to several projects. Its thumbnails show the first of them. */
export function ApplyLookSheet({ route, navigation }: ScreenProps<'ApplyLook'>) {
  const { t } = useTranslation();
  const services = useServices();
  const { showError } = useDialogs();
  const { projectIds } = route.params;
  const content = useAsync(useCallback(() => loadSheetContent(services, projectIds[0]), [services, projectIds]));
  const [chosenLook, setChosenLook] = useState<Partial<PresetGrade>>({});
  const [isApplying, setIsApplying] = useState(false);

  function submitLook(look: CopiedLook) {
    setIsApplying(true);
    applyLook(services, projectIds, look).then(
      (edit) => navigation.popTo('Tabs', { screen: 'Library', params: { batch: { projectIds, edit } } }),
      (error: unknown) => {
        setIsApplying(false);
        showError(error);
      },
    );
  }

  function renderContent() {
    if (!content.value) return <PendingState result={content} />;
    const { source, editStack, copiedLook } = content.value;
    const chosenStack = { ...editStack, ...chosenLook };
    const { lookId, lookStrength } = chosenStack;
    return (
      <>
        {copiedLook && (
          <Button
            icon={ClipboardPaste}
            label={t('copyLook.paste')}
            disabled={isApplying}
            onPress={() => submitLook(copiedLook)}
          />
        )}
        <View style={styles.picker}>
          <LookPicker
            source={source}
            onSelectPreset={setChosenLook}
            editStack={chosenStack}
            onSelect={(id) => setChosenLook({ lookId: id, lookStrength })}
          />
        </View>
        <Slider
          label={t('looks.strength')}
          range={STRENGTH_RANGE}
          value={lookStrength}
          onCommit={(value) => setChosenLook({ ...chosenLook, lookStrength: value })}
        />
        <Button
          variant="primary"
          label={t('organize.applyTo', { count: projectIds.length })}
          disabled={isApplying}
          onPress={() => submitLook({ ...chosenLook, lookId, lookStrength })}
        />
      </>
    );
  }

  return (
    <Sheet title={t('organize.applyLook')} onClose={() => navigation.goBack()}>
      {renderContent()}
    </Sheet>
  );
}

const styles = StyleSheet.create({ picker: { marginHorizontal: -spacing.lg } });
