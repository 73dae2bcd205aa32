import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useObservableValue } from '../../context/useObservableValue';
import { findMainLens, type Lens } from '../../domain/camera/capabilities';
import { isHdrEncoding } from '../../domain/color/cameraEncodings';
import type { LiveCamera } from '../../jobs/capture/LiveCamera';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { colors, MIN_TOUCH_SIZE, spacing } from '../../ui/theme';
import { Toggle } from './Toggle';
import { useCameraSettings } from './useCameraSettings';

interface LensBarProps {
  camera: LiveCamera | undefined;
  lens: Lens;
  lenses: Lens[];
}

function ZoomReset({ camera }: { camera: LiveCamera }) {
  const zoom = useObservableValue(camera.zoom);
  return zoom !== 1 && <Button isCompact label={`${zoom.toFixed(1)}×`} onPress={() => camera.setZoom(1)} />;
}

/** The controls at the bottom of the viewfinder, each of which reopens the session. */
export function LensBar({ camera, lens, lenses }: LensBarProps) {
  const { t } = useTranslation();
  const [{ format }, changeSettings] = useCameraSettings();
  const sameSideLenses = lenses.filter(({ position }) => position === lens.position);
  const oppositeLens = findMainLens(lenses, lens.position === 'back' ? 'front' : 'back');
  const logEncoding = format === 'video' && camera?.session.capabilities.logEncoding;
  const isLog = Boolean(camera?.session.encoding);
  return (
    <View style={styles.bar}>
      {sameSideLenses.length > 1 &&
        sameSideLenses.map(({ id, kind }) => (
          <Toggle
            key={id}
            role="radio"
            label={t(`camera.lenses.${kind}`)}
            isOn={id === lens.id}
            onPress={() => changeSettings({ lensId: id })}
          />
        ))}
      {camera && <ZoomReset camera={camera} />}
      <View style={styles.spacer} />
      {logEncoding && (
        <Toggle
          label={t(isHdrEncoding(logEncoding) ? 'camera.hdr' : 'camera.log')}
          isOn={isLog}
          onPress={() => changeSettings({ prefersLog: !isLog })}
        />
      )}
      {oppositeLens && (
        <IconButton
          icon={SwitchCamera}
          label={t('camera.switchCamera')}
          style={styles.switchButton}
          onPress={() => changeSettings({ lensId: oppositeLens.id })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs, pointerEvents: 'box-none' },
  spacer: { flex: 1, pointerEvents: 'none' },
  switchButton: { borderRadius: MIN_TOUCH_SIZE / 2, backgroundColor: colors.scrim },
});
