import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getRemainingCaptureCount } from '../../api/CaptureTrial';
import { useServices } from '../../context/services';
import { useTier } from '../../context/tier';
import { useObservableValue } from '../../context/useObservableValue';
import type { Lens } from '../../domain/camera/capabilities';
import { CanvasLabel } from '../../editing/canvas/CanvasLabel';
import { describeError } from '../../i18n/describeError';
import { ErrorState } from '../../ui/ErrorState';
import { MeasuredView } from '../../ui/MeasuredView';
import { PermissionNotice } from '../../ui/PermissionNotice';
import { Text } from '../../ui/Text';
import { colors, layout, spacing } from '../../ui/theme';
import type { CameraHost } from './CameraHost';
import { CodeBanner, useScannedCode } from './CodeBanner';
import { ControlDeck } from './ControlDeck';
import { LensBar } from './LensBar';
import { Notice } from './Notice';
import { PictureOverlay } from './PictureOverlay';
import { ShutterButton } from './ShutterButton';
import { TopBar } from './TopBar';
import { useCameraSettings } from './useCameraSettings';
import { useCapture } from './useCapture';
import { useLiveCamera } from './useLiveCamera';
import { useViewfinder } from './useViewfinder';
import { Viewfinder } from './Viewfinder';

export function CameraWorkspace({ host, lens, lenses }: { host: CameraHost; lens: Lens; lenses: Lens[] }) {
  const { t } = useTranslation();
  const [settings] = useCameraSettings();
  const [scannedText, reportCode] = useScannedCode();
  const { camera, isInterrupted, isMicrophoneDenied, error, retry } = useLiveCamera(
    lens.id,
    host.isVisible,
    reportCode,
  );
  const feed = useViewfinder(camera);
  const { actor, state, latestCapture } = useCapture(camera, host.openPaywall);
  const counter = useObservableValue(useServices().captureTrial.counter);
  const remainingCaptureCount = getRemainingCaptureCount(counter, useTier());
  const isIdle = state.matches('idle');
  const isVideo = settings.format === 'video';
  const galleryError = latestCapture?.galleryError;
  const pressShutter =
    camera && (() => actor.send({ type: 'pressShutter', request: { camera, settings, remainingCaptureCount } }));

  return (
    <>
      <TopBar
        capabilities={camera?.session.capabilities}
        isBusy={!isIdle}
        isRecording={state.matches({ capturing: 'recording' })}
        remainingCaptureCount={remainingCaptureCount}
      />
      <View style={styles.stage}>
        {error === undefined ? (
          <MeasuredView style={[layout.fill, state.matches({ capturing: 'exposing' }) && styles.exposing]}>
            {(viewSize) => <Viewfinder camera={camera} feed={feed} viewSize={viewSize} />}
          </MeasuredView>
        ) : (
          <ErrorState error={error} onRetry={retry} />
        )}
        <PictureOverlay isVideo={isVideo}>
          {isInterrupted && <CanvasLabel text={t('camera.interrupted')} />}
          <View style={styles.footer}>
            {isMicrophoneDenied && (
              <Notice>
                <PermissionNotice message={t('camera.microphoneDenied')} />
              </Notice>
            )}
            {galleryError !== undefined && (
              <Notice>
                <Text role="alert">{t('camera.galleryFailed', { reason: describeError(t, galleryError) })}</Text>
              </Notice>
            )}
            {scannedText !== null && <CodeBanner text={scannedText} onOpenUrl={host.openUrl} />}
            {isIdle && <LensBar camera={camera} lens={lens} lenses={lenses} />}
          </View>
        </PictureOverlay>
      </View>
      <ControlDeck
        host={host}
        camera={camera}
        feed={feed}
        latestProject={latestCapture?.project}
        shutter={<ShutterButton state={state} isVideo={isVideo} onPress={pressShutter} />}
      />
    </>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: 'hidden', backgroundColor: colors.canvas },
  exposing: { opacity: 0.5 },
  footer: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    bottom: spacing.sm,
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
});
