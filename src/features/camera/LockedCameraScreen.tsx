import { useEffect } from 'react';
import { BackHandler, Linking } from 'react-native';
import { APP_URL_PREFIX } from '../../context/routes';
import { useServices } from '../../context/services';
import { useDialogs } from '../../ui/dialogs/useDialogs';
import { Screen } from '../../ui/Screen';
import { useBackButton } from '../../ui/useBackButton';
import type { CameraHost } from './CameraHost';
import { CameraView } from './CameraView';

function finishActivity(): void {
  BackHandler.exitApp();
}

/** All that Android's lock screen shows. It has no navigator, so everything but shooting needs the phone unlocked. */
export function LockedCameraScreen() {
  const { isLockedCameraOpen, keyguard, webBrowser } = useServices();
  const { showError } = useDialogs();
  // Otherwise the navigator of the main activity, which shares this runtime, would handle the press.
  useBackButton(finishActivity);

  useEffect(() => {
    isLockedCameraOpen.setValue(true);
    return () => isLockedCameraOpen.setValue(false);
  }, [isLockedCameraOpen]);

  function runUnlocked(task: () => Promise<unknown>) {
    keyguard
      .requestUnlock()
      .then((isUnlocked) => (isUnlocked ? task() : undefined))
      .catch(showError);
  }

  const host: CameraHost = {
    isLocked: true,
    isVisible: true,
    openPaywall: () => runUnlocked(() => Linking.openURL(`${APP_URL_PREFIX}paywall`)),
    openProject: (projectId) => runUnlocked(() => Linking.openURL(`${APP_URL_PREFIX}projects/${projectId}`)),
    openUrl: (url) => runUnlocked(() => webBrowser.openUrl(url)),
  };
  return (
    <Screen>
      <CameraView host={host} />
    </Screen>
  );
}
