import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useRootNavigation } from '../../context/routes';
import type { EditStack } from '../../domain/editStack/editStack';
import type { Project } from '../../domain/project';
import { Button } from '../../ui/Button';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { spacing } from '../../ui/theme';
import { HistoryButtons } from '../session/HistoryButtons';
import type { HistoryControls } from '../session/useAutosavedHistory';

interface ProjectHeaderProps {
  project: Project;
  controls: HistoryControls<EditStack>;
  canExport?: boolean;
  /** Runs in place of opening the Export sheet. */
  onExport?: () => void;
  children?: ReactNode;
}

/** The header of every editor: Back, the project's name, Undo, Redo and Export. */
export function ProjectHeader({ project, controls, canExport = true, onExport, children }: ProjectHeaderProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  return (
    <ScreenHeader title={project.name} onBack={() => navigation.goBack()}>
      <HistoryButtons controls={controls} />
      {children}
      <Button
        isCompact
        variant="primary"
        label={t('exporting.title')}
        disabled={!canExport}
        style={styles.exportButton}
        onPress={onExport ?? (() => navigation.navigate('Export', { projectId: project.id }))}
      />
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({ exportButton: { marginHorizontal: spacing.sm } });
