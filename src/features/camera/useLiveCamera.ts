import { useCallback, useEffect } from 'react';
import { useServices } from '../../context/services';
import { useLiveQuery, type AsyncResult } from '../../context/useLiveQuery';
import { logRejectedRequest, runCameraSession, type LiveCamera } from '../../jobs/capture/LiveCamera';
import type { LiveQuery } from '../../storage/Storage';
import { useCameraSettings } from './useCameraSettings';
import { useIsForeground, usePermission } from './usePermission';

interface SessionState {
  /** Undefined while the session is closed, opening or interrupted. */
  camera?: LiveCamera;
  isInterrupted?: boolean;
}

interface LiveCameraResult extends SessionState, Omit<AsyncResult<unknown>, 'value'> {
  isMicrophoneDenied: boolean;
}

/** Holds a session for the current settings while the screen `isVisible`. `onCodeScanned` must be memoized. */
export function useLiveCamera(
  lensId: string,
  isVisible: boolean,
  onCodeScanned: (text: string) => void,
): LiveCameraResult {
  const services = useServices();
  const [{ format, prefersLog, flash }] = useCameraSettings();
  const isVideo = format === 'video';
  const microphone = usePermission('microphone', isVideo);
  const hasAudio = isVideo && microphone === 'granted';
  const isActive = useIsForeground() && isVisible && !(isVideo && microphone === 'pending');

  const holdSession = useCallback<LiveQuery<SessionState>>(
    (onState, onError) => {
      const controller = new AbortController();
      let openCamera: LiveCamera | undefined;
      let isInterrupted = false;

      function reportState() {
        if (!controller.signal.aborted) onState({ camera: isInterrupted ? undefined : openCamera, isInterrupted });
      }
      function handleOpen(camera: LiveCamera) {
        openCamera = camera;
        reportState();
      }
      function onInterruptionChange(value: boolean) {
        isInterrupted = value;
        reportState();
      }
      function handleError(error: unknown) {
        if (!controller.signal.aborted) onError(error);
        controller.abort();
      }

      reportState();
      const options = {
        lensId,
        format,
        prefersLog,
        hasAudio,
        onCodeScanned,
        onInterruptionChange,
        onError: handleError,
      };
      if (isActive) runCameraSession(services, options, handleOpen, controller.signal).catch(handleError);
      return () => controller.abort();
    },
    [services, isActive, lensId, format, prefersLog, hasAudio, onCodeScanned],
  );
  const { value: state, error, retry } = useLiveQuery(holdSession);

  const session = state?.camera?.session;
  useEffect(() => {
    if (isVideo && session?.capabilities.hasFlash) session.setTorch(flash === 'on').catch(logRejectedRequest);
  }, [session, isVideo, flash]);

  return { ...state, error, retry, isMicrophoneDenied: isVideo && microphone === 'denied' };
}
