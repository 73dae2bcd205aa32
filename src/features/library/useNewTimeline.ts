import { useTranslation } from 'react-i18next';
import { useRootNavigation } from '../../context/routes';
import { useServices } from '../../context/services';
import { useTier } from '../../context/tier';
import { getMaxClipCount } from '../../domain/tier';
import { createTimeline, loadProjectClips } from '../../jobs/createTimeline';

/** Returns a function that opens Studio on a new timeline of some photos and videos, and resolves with whether it did. */
export function useNewTimeline(folderId: string | null): (projectIds: string[]) => Promise<boolean> {
  const { t } = useTranslation();
  const services = useServices();
  const navigation = useRootNavigation();
  const limit = getMaxClipCount(useTier());
  return async (projectIds) => {
    const clips = await loadProjectClips(services, projectIds);
    if (clips.length > limit) {
      navigation.navigate('Paywall', { reason: { kind: 'clipCount', limit } });
      return false;
    }
    const project = await createTimeline(services, { name: t('library.types.timeline'), folderId }, clips);
    navigation.navigate('Studio', { projectId: project.id });
    return true;
  };
}
