import { useCallback, type ComponentType } from 'react';
import { useRootNavigation } from '../../context/routes';
import { useServices } from '../../context/services';
import { useAsync } from '../../context/useAsync';
import type { EditStack } from '../../domain/editStack/editStack';
import type { History } from '../../domain/history';
import type { Project } from '../../domain/project';
import { UserError } from '../../domain/userError';
import { getStoredProject } from '../../storage/projectRepository';
import { PendingState } from '../../ui/PendingState';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';

export interface LoadedProject {
  project: Project;
  initialHistory: History<EditStack>;
}

/** A screen that loads a timeline or a template and then shows `Editor` on it. */
export function ProjectScreen({ projectId, Editor }: { projectId: string; Editor: ComponentType<LoadedProject> }) {
  const services = useServices();
  const navigation = useRootNavigation();
  const loadProject = useCallback(async () => {
    const { project, history } = await getStoredProject(services, projectId);
    if (!history) throw new UserError('editStackTooNew');
    return { project, initialHistory: history };
  }, [services, projectId]);
  const stored = useAsync(loadProject);
  return (
    <Screen>
      {stored.value ? (
        <Editor {...stored.value} />
      ) : (
        <>
          <ScreenHeader title="" onBack={() => navigation.goBack()} />
          <PendingState result={stored} />
        </>
      )}
    </Screen>
  );
}
