import { useTranslation } from 'react-i18next';
import { useRootNavigation } from '../../context/routes';
import { useServices } from '../../context/services';
import { useEncodingRequest } from '../../editing/tools/source/useEncodingRequest';
import { convertLogProjects, loadLogClips, planLogConversion } from '../../jobs/convertLogClips';
import { useDialogs } from '../../ui/dialogs/useDialogs';

/** Returns a function that switches Log→709 on for the clips among some projects. */
export function useLogConversion(): (projectIds: string[]) => Promise<void> {
  const { t } = useTranslation();
  const services = useServices();
  const navigation = useRootNavigation();
  const { showMessage } = useDialogs();
  const requestEncoding = useEncodingRequest();
  return async (projectIds) => {
    const clips = await loadLogClips(services, projectIds);
    if (clips.length === 0) {
      await showMessage(t('video.logTo709'), t('organize.noLogClips'));
      return;
    }
    const conversion = await planLogConversion(services, clips, requestEncoding);
    if (!conversion) return;
    const edit = await convertLogProjects(services, conversion);
    navigation.navigate('Tabs', { screen: 'Library', params: { batch: { projectIds, edit } } });
  };
}
