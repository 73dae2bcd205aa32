import CameraOff from 'lucide-react-native/icons/camera-off';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useServices } from '../../context/services';
import { useAsync } from '../../context/useAsync';
import { selectLens } from '../../domain/camera/capabilities';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { PendingState } from '../../ui/PendingState';
import type { CameraHost } from './CameraHost';
import { CameraWorkspace } from './CameraWorkspace';
import { useCameraSettings } from './useCameraSettings';
import { useCounterSync } from './useCounterSync';
import { usePermission } from './usePermission';

function PermittedCamera({ host }: { host: CameraHost }) {
  const { t } = useTranslation();
  const { camera } = useServices();
  const [{ lensId }] = useCameraSettings();
  const lenses = useAsync(useCallback(() => camera.listLenses(), [camera]));
  useCounterSync();
  if (!lenses.value) return <PendingState result={lenses} />;
  const lens = selectLens(lenses.value, lensId);
  if (!lens)
    return <EmptyState icon={CameraOff} title={t('camera.missingTitle')} message={t('camera.missingMessage')} />;
  return <CameraWorkspace host={host} lens={lens} lenses={lenses.value} />;
}

/** The camera, or the explainer while its permission is denied. */
export function CameraView({ host }: { host: CameraHost }) {
  const { t } = useTranslation();
  const permission = usePermission('camera', true);
  if (permission === 'pending') return null;
  if (permission === 'granted') return <PermittedCamera host={host} />;
  return (
    <EmptyState icon={CameraOff} title={t('camera.permissionTitle')} message={t('camera.permissionMessage')}>
      <Button variant="primary" label={t('common.openSettings')} onPress={() => void Linking.openSettings()} />
    </EmptyState>
  );
}
