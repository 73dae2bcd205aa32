import { useEffect, useEffectEvent } from 'react';
import { Linking } from 'react-native';
import { APP_URL_PREFIX, useRootNavigation } from '../context/routes';
import { useServices } from '../context/services';
import { useDialogs } from '../ui/dialogs/useDialogs';

/** Opens the screen that an address of the app's own scheme names, at launch and afterwards. Others are ignored. */
export function useAppLinks(): void {
  const navigation = useRootNavigation();
  const { appLinks } = useServices();
  const { showError } = useDialogs();
  const openUrl = useEffectEvent((url: string | null) => {
    if (!url?.startsWith(APP_URL_PREFIX)) return;
    const [screen, projectId] = url.slice(APP_URL_PREFIX.length).split('/');
    if (screen === 'camera') navigation.navigate('Tabs', { screen: 'Camera' }, { pop: true });
    if (screen === 'paywall') navigation.navigate('Paywall');
    if (screen === 'projects' && projectId) navigation.navigate('Editor', { projectId });
  });
  const reportError = useEffectEvent(showError);

  useEffect(() => {
    appLinks.getLaunchUrl().then(
      (url) => openUrl(url),
      (error: unknown) => reportError(error),
    );
    const subscription = Linking.addEventListener('url', ({ url }) => openUrl(url));
    return () => subscription.remove();
  }, [appLinks]);
}
