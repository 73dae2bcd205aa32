import { useCallback } from 'react';
import type { ScreenProps } from '../../context/routes';
import { useServices } from '../../context/services';
import { useAsync } from '../../context/useAsync';
import { openProject } from '../../jobs/openProject';
import { PendingState } from '../../ui/PendingState';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { ProjectEditor } from './ProjectEditor';

export function EditorScreen({ route, navigation }: ScreenProps<'Editor'>) {
  const services = useServices();
  const { projectId } = route.params;
  const opened = useAsync(useCallback(() => openProject(services, projectId), [services, projectId]));
  return (
    <Screen>
      {opened.value ? (
        <ProjectEditor key={opened.value.project.id} {...opened.value} />
      ) : (
        <>
          <ScreenHeader title="" onBack={() => navigation.goBack()} />
          <PendingState result={opened} />
        </>
      )}
    </Screen>
  );
}
