import { useEffect, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../../context/services';
import type { CameraPermission } from '../../services/Camera';
import { useDialogs } from '../../ui/dialogs/useDialogs';

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

export function useIsForeground(): boolean {
  return useSyncExternalStore(subscribeToAppState, () => AppState.currentState !== 'background');
}

/**
 * Asks for `permission` when it is first needed, and afterwards only reads it on each return to the app. On Android
 * a request itself backgrounds the app, so asking on each return would never end.
 */
export function usePermission(permission: CameraPermission, isNeeded: boolean): 'granted' | 'pending' | 'denied' {
  const { camera } = useServices();
  const { showError } = useDialogs();
  const [hasAsked, setHasAsked] = useState(false);
  const isGranted = useSyncExternalStore(subscribeToAppState, () => camera.hasPermission(permission));
  const shouldAsk = isNeeded && !isGranted && !hasAsked;

  useEffect(() => {
    if (shouldAsk)
      camera
        .requestPermission(permission)
        .finally(() => setHasAsked(true))
        .catch(showError);
  }, [camera, permission, shouldAsk, showError]);

  if (isGranted) return 'granted';
  return hasAsked ? 'denied' : 'pending';
}
