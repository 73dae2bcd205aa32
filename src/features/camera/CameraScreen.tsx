import { useIsFocused } from '@react-navigation/native';
import { useRootNavigation } from '../../context/routes';
import { useServices } from '../../context/services';
import { useObservableValue } from '../../context/useObservableValue';
import { getMaxCaptureCount } from '../../domain/tier';
import { useDialogs } from '../../ui/dialogs/useDialogs';
import { Screen } from '../../ui/Screen';
import type { CameraHost } from './CameraHost';
import { CameraView } from './CameraView';

export function CameraScreen() {
  const navigation = useRootNavigation();
  const services = useServices();
  const { showError } = useDialogs();
  const isFocused = useIsFocused();
  const isLockedCameraOpen = useObservableValue(services.isLockedCameraOpen);
  const host: CameraHost = {
    isLocked: false,
    isVisible: isFocused && !isLockedCameraOpen,
    openPaywall: () =>
      navigation.navigate('Paywall', { reason: { kind: 'captureCount', limit: getMaxCaptureCount('free') } }),
    openProject: (projectId) => navigation.navigate('Editor', { projectId }),
    openUrl: (url) => void services.webBrowser.openUrl(url).catch(showError),
  };
  return (
    <Screen hasTabBar>
      <CameraView host={host} />
    </Screen>
  );
}
