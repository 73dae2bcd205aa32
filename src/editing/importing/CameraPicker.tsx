import Usb from 'lucide-react-native/icons/usb';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import { useLiveQuery } from '../../context/useLiveQuery';
import type { CameraBrowser, CameraFile, CameraState } from '../../services/ExternalCamera';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { PendingState } from '../../ui/PendingState';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { spacing } from '../../ui/theme';
import { CameraGrid } from './CameraGrid';
import { groupCameraFiles } from './groupCameraFiles';

interface CameraSelectionProps {
  camera: CameraState;
  onClose: (files: CameraFile[]) => void;
}

function CameraSelection({ camera, onClose }: CameraSelectionProps) {
  const { t } = useTranslation();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const shots = groupCameraFiles(camera.files);
  const selectedIdSet = new Set(selectedIds);
  const selectedShots = shots.filter(({ id }) => selectedIdSet.has(id));
  const isAllSelected = selectedShots.length === shots.length;

  function toggleShot(shotId: string) {
    setSelectedIds((ids) => (ids.includes(shotId) ? ids.filter((id) => id !== shotId) : [...ids, shotId]));
  }

  return (
    <>
      <ScreenHeader title={camera.cameraName ?? t('usbCamera.title')} onBack={() => onClose([])}>
        <Button
          isCompact
          variant="plain"
          label={t(isAllSelected ? 'usbCamera.selectNone' : 'usbCamera.selectAll')}
          onPress={() => setSelectedIds(isAllSelected ? [] : shots.map(({ id }) => id))}
        />
      </ScreenHeader>
      <CameraGrid shots={shots} selectedIds={selectedIds} onToggle={toggleShot} />
      {selectedShots.length > 0 && (
        <Button
          variant="primary"
          label={t('importing.confirm', { count: selectedShots.length })}
          style={styles.confirmButton}
          onPress={() => onClose(selectedShots.flatMap(({ files }) => files).reverse())}
        />
      )}
    </>
  );
}

interface CameraPickerProps extends Pick<CameraSelectionProps, 'onClose'> {
  browser: CameraBrowser;
}

/** A full-screen picker of the files on a connected camera. It closes with the chosen files, from oldest to newest. */
export function CameraPicker({ browser, onClose }: CameraPickerProps) {
  const { t } = useTranslation();
  const camera = useLiveQuery(browser.observeCamera);
  const status = camera.value?.status ?? 'loading';

  return (
    <View role="dialog" aria-modal aria-label={t('usbCamera.title')} style={StyleSheet.absoluteFill}>
      <Screen>
        {camera.value?.files.length ? (
          <CameraSelection camera={camera.value} onClose={onClose} />
        ) : (
          <>
            <ScreenHeader title={t('usbCamera.title')} onBack={() => onClose([])} />
            {status === 'loading' ? (
              <PendingState result={camera} />
            ) : (
              <EmptyState
                icon={Usb}
                title={t(`usbCamera.empty.${status}.title`)}
                message={t(`usbCamera.empty.${status}.message`)}
              >
                {status === 'denied' && (
                  <Button
                    variant="primary"
                    label={t('common.openSettings')}
                    onPress={() => void Linking.openSettings()}
                  />
                )}
              </EmptyState>
            )}
          </>
        )}
      </Screen>
    </View>
  );
}

const styles = StyleSheet.create({ confirmButton: { margin: spacing.lg } });
