import { useCallback } from 'react';
import type { ScreenProps } from '../../context/routes';
import { useServices } from '../../context/services';
import { useAsync } from '../../context/useAsync';
import { getProjectIds } from '../../storage/projectRepository';

/** An `offset` of 1 is the next project and -1 the previous one. */
export interface ProjectStepper {
  hasProject: (offset: number) => boolean;
  stepToProject: (offset: number) => void;
}

/** Steps the Editor through the photos and videos that the Library showed when it opened. */
export function useProjectStepper({ route, navigation }: ScreenProps<'Editor'>): ProjectStepper {
  const services = useServices();
  const { projectId, filter } = route.params;
  const projectIds =
    useAsync(useCallback(() => getProjectIds(services, { ...filter, hasOriginal: true }), [services, filter])).value ??
    [];
  const index = projectIds.indexOf(projectId);
  const hasProject = (offset: number) => index >= 0 && index + offset >= 0 && index + offset < projectIds.length;
  return {
    hasProject,
    stepToProject(offset) {
      if (hasProject(offset)) navigation.setParams({ projectId: projectIds[index + offset] });
    },
  };
}
