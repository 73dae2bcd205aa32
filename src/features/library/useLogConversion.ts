import { useTranslation } from 'react-i18next';
import { useRootNavigation } from '../../context/routes';
import { useServices } from '../../context/services';
import { useEncodingRequest } from '../../editing/tools/source/useEncodingRequest';
import { canBeLogClip, convertLogClips } from '../../jobs/convertLogClips';
import { THUMBNAIL_SOURCE_MAX_EDGE } from '../../jobs/openProject';
import { loadSourceImage } from '../../jobs/sourceReader';
import { getProjectsById } from '../../storage/projectRepository';
import { useDialogs } from '../../ui/dialogs/useDialogs';

/** Returns a function that converts the clips among some projects, and asks once for an encoding that they do not declare. */
export function useLogConversion(): (projectIds: string[]) => Promise<void> {
  const { t } = useTranslation();
  const services = useServices();
  const navigation = useRootNavigation();
  const { showMessage } = useDialogs();
  const requestEncoding = useEncodingRequest();
  return async (projectIds) => {
    const clips = (await getProjectsById(services, projectIds)).filter(canBeLogClip);
    if (clips.length === 0) {
      await showMessage(t('video.logTo709'), t('organize.noLogClips'));
      return;
    }
    const untaggedClip = clips.find(({ sourceEncoding }) => sourceEncoding === null);
    let encoding = null;
    if (untaggedClip) {
      encoding = await requestEncoding(
        await loadSourceImage(services, untaggedClip, THUMBNAIL_SOURCE_MAX_EDGE),
        'srgb',
      );
      if (!encoding) return;
    }
    const edit = await convertLogClips(services, projectIds, encoding);
    navigation.navigate('Tabs', { screen: 'Library', params: { batch: { projectIds, edit } } });
  };
}
