import { useCallback } from 'react';
import type { ScreenProps } from '../../context/routes';
import { useServices } from '../../context/services';
import { useAsync } from '../../context/useAsync';
import { UserError } from '../../domain/userError';
import { getStoredProject } from '../../storage/projectRepository';
import { PendingState } from '../../ui/PendingState';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { TimelineEditor } from './TimelineEditor';

export function StudioScreen({ route, navigation }: ScreenProps<'Studio'>) {
  const services = useServices();
  const { projectId } = route.params;
  const loadTimeline = useCallback(async () => {
    const { project, history } = await getStoredProject(services, projectId);
    if (!history) throw new UserError('editStackTooNew');
    return { project, initialHistory: history };
  }, [services, projectId]);
  const stored = useAsync(loadTimeline);
  return (
    <Screen>
      {stored.value ? (
        <TimelineEditor {...stored.value} />
      ) : (
        <>
          <ScreenHeader title="" onBack={() => navigation.goBack()} />
          <PendingState result={stored} />
        </>
      )}
    </Screen>
  );
}
