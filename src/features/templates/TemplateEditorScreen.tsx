import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useRootNavigation, type ScreenProps } from '../../context/routes';
import { useServices } from '../../context/services';
import type { EditStack } from '../../domain/editStack/editStack';
import type { History } from '../../domain/history';
import { ProjectScreen, type LoadedProject } from '../../editing/projects/ProjectScreen';
import { HistoryButtons } from '../../editing/session/HistoryButtons';
import { useAutosavedHistory } from '../../editing/session/useAutosavedHistory';
import { ClipEditor } from '../../editing/workspace/ClipEditor';
import { saveEditHistory } from '../../storage/projectRepository';
import { Button } from '../../ui/Button';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { spacing } from '../../ui/theme';
import { SlotSelectionContext } from './SlotSelection';
import { TemplateWorkspace } from './TemplateWorkspace';

function TemplateEditor({ project, initialHistory }: LoadedProject) {
  const { t } = useTranslation();
  const services = useServices();
  const navigation = useRootNavigation();
  const projectId = project.id;
  const saveHistory = useCallback(
    (history: History<EditStack>) => saveEditHistory(services, projectId, history),
    [services, projectId],
  );
  const controls = useAutosavedHistory(initialHistory, saveHistory);
  const [selectedIndex, selectSlot] = useState(0);
  const [isGrading, setIsGrading] = useState(false);
  const { clips } = controls.history.present;
  // An undo can empty the selected slot.
  const slotIndex = Math.min(selectedIndex, clips.length - 1);
  const clip = clips[slotIndex];

  if (isGrading)
    return <ClipEditor key={clip.id} clip={clip} controls={controls} onClose={() => setIsGrading(false)} />;
  return (
    <SlotSelectionContext value={{ slotIndex, selectSlot, gradeSlot: () => setIsGrading(true) }}>
      <ScreenHeader title={project.name} onBack={() => navigation.goBack()}>
        <HistoryButtons controls={controls} />
        <Button
          isCompact
          variant="primary"
          label={t('exporting.title')}
          style={styles.exportButton}
          onPress={() => navigation.navigate('Export', { projectId })}
        />
      </ScreenHeader>
      <TemplateWorkspace project={project} controls={controls} />
    </SlotSelectionContext>
  );
}

export function TemplateEditorScreen({ route }: ScreenProps<'TemplateEditor'>) {
  return <ProjectScreen projectId={route.params.projectId} Editor={TemplateEditor} />;
}

const styles = StyleSheet.create({ exportButton: { marginHorizontal: spacing.sm } });
