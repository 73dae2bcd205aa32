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

/** Steps the Editor through the projects that the Library showed when it opened. */
export function useProjectStepper({ route, navigation }: ScreenProps<'Editor'>): ProjectStepper {
  const services = useServices();
  const { projectId, filter } = route.params;
  const projectIds = useAsync(
    useCallback(() => getProjectIds(services, { ...filter, hasOriginal: true }), [services, filter]),
  ).value;
  const getAdjacentId = (offset: number) => projectIds?.[projectIds.indexOf(projectId) + offset];
  return {
    hasProject: (offset) => getAdjacentId(offset) !== undefined,
    stepToProject(offset) {
      const adjacentId = getAdjacentId(offset);
      if (adjacentId) navigation.setParams({ projectId: adjacentId });
    },
  };
}
