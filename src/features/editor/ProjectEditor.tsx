import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { NEUTRAL_EDIT_STACK } from '../../domain/editStack/editStack';
import { createHistory } from '../../domain/history';
import { ProjectHeader } from '../../editing/projects/ProjectHeader';
import { RawSwitch } from '../../editing/raw/RawSwitch';
import { EditSessionProvider } from '../../editing/session/EditSessionProvider';
import { useAutosavedHistory } from '../../editing/session/useAutosavedHistory';
import { EDITOR_TOOLS } from '../../editing/tools/editorTools';
import { MediaWorkspace } from '../../editing/workspace/MediaWorkspace';
import type { ToolSelection } from '../../editing/workspace/Workspace';
import type { OpenedProject } from '../../jobs/openProject';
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
  const controls = useAutosavedHistory(project.id, storedHistory ?? createHistory(NEUTRAL_EDIT_STACK));
  const isReadOnly = storedHistory === null;

  return (
    <EditSessionProvider
      editStack={controls.history.present}
      mediaSource={project}
      thumbnailSource={thumbnailSource}
      applyChanges={controls.applyChanges}
    >
      <ProjectHeader project={project} controls={controls} canExport={!isReadOnly}>
        <EditorMenuButton project={project} isReadOnly={isReadOnly} stepper={stepper} />
      </ProjectHeader>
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
  notice: { padding: spacing.xl, textAlign: 'center' },
});
