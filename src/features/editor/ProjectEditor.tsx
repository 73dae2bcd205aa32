import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useRootNavigation } from '../../context/routes';
import { useServices } from '../../context/services';
import { NEUTRAL_EDIT_STACK, type EditStack } from '../../domain/editStack/editStack';
import { createHistory, type History } from '../../domain/history';
import { RawSwitch } from '../../editing/raw/RawSwitch';
import { EditSessionProvider } from '../../editing/session/EditSessionProvider';
import { HistoryButtons } from '../../editing/session/HistoryButtons';
import { useAutosavedHistory } from '../../editing/session/useAutosavedHistory';
import { EDITOR_TOOLS } from '../../editing/tools/editorTools';
import { MediaWorkspace } from '../../editing/workspace/MediaWorkspace';
import type { ToolSelection } from '../../editing/workspace/Workspace';
import type { OpenedProject } from '../../jobs/openProject';
import { saveEditHistory } from '../../storage/projectRepository';
import { Button } from '../../ui/Button';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { EditorMenuButton } from './EditorMenuButton';
import type { ProjectStepper } from './useProjectStepper';

interface ProjectEditorProps extends ToolSelection {
  opened: OpenedProject;
  stepper: ProjectStepper;
  onSourceChange: () => void;
}

/** Connects a workspace to a project: its header, its undo history and its saving. */
export function ProjectEditor({ opened, stepper, onSourceChange, ...toolSelection }: ProjectEditorProps) {
  const { project, history: storedHistory, preview, thumbnailSource } = opened;
  const { t } = useTranslation();
  const services = useServices();
  const navigation = useRootNavigation();
  const saveHistory = useCallback(
    (history: History<EditStack>) => saveEditHistory(services, project.id, history),
    [services, project.id],
  );
  const controls = useAutosavedHistory(storedHistory ?? createHistory(NEUTRAL_EDIT_STACK), saveHistory);
  const isReadOnly = storedHistory === null;

  return (
    <EditSessionProvider
      editStack={controls.history.present}
      mediaSource={project}
      thumbnailSource={thumbnailSource}
      applyChanges={controls.applyChanges}
    >
      <ScreenHeader title={project.name} onBack={() => navigation.goBack()}>
        <HistoryButtons controls={controls} />
        <EditorMenuButton project={project} isReadOnly={isReadOnly} stepper={stepper} />
        <Button
          isCompact
          variant="primary"
          label={t('exporting.title')}
          disabled={isReadOnly}
          style={styles.exportButton}
          onPress={() => navigation.navigate('Export', { projectId: project.id })}
        />
      </ScreenHeader>
      <MediaWorkspace
        {...toolSelection}
        tools={isReadOnly ? [] : EDITOR_TOOLS}
        canvas={{ mediaSource: project, preview, onSwipe: stepper.stepToProject }}
      >
        <RawSwitch project={project} onSwitch={onSourceChange} />
        {isReadOnly && (
          <Text role="alert" style={styles.notice}>
            {t('errors.editStackTooNew')}
          </Text>
        )}
      </MediaWorkspace>
    </EditSessionProvider>
  );
}

const styles = StyleSheet.create({
  exportButton: { marginHorizontal: spacing.sm },
  notice: { padding: spacing.xl, textAlign: 'center' },
});
