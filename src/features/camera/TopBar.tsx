import Timer from 'lucide-react-native/icons/timer';
import Zap from 'lucide-react-native/icons/zap';
import ZapOff from 'lucide-react-native/icons/zap-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CAPTURE_FORMATS, FLASH_MODES, TIMER_SECONDS, type FlashMode } from '../../domain/camera/cameraSettings';
import type { CameraCapabilities } from '../../domain/camera/capabilities';
import { ChipRow } from '../../ui/ChipRow';
import { layout, spacing } from '../../ui/theme';
import { CaptionedButton } from './CaptionedButton';
import { RecordingClock } from './RecordingClock';
import { TrialCounter } from './TrialCounter';
import { useCameraSettings } from './useCameraSettings';

const TORCH_MODES: FlashMode[] = ['off', 'on'];

function getNextOption<Value>(options: readonly Value[], value: Value): Value {
  return options[(options.indexOf(value) + 1) % options.length];
}

interface TopBarProps {
  capabilities: CameraCapabilities | undefined;
  /** The format cannot change during a countdown or a capture. */
  isBusy: boolean;
  isRecording: boolean;
  /** Infinity for Pro. */
  remainingCaptureCount: number;
}

/** The format switch, the recording time, the trial counter, the flash and the timer. */
export function TopBar({ capabilities, isBusy, isRecording, remainingCaptureCount }: TopBarProps) {
  const { t } = useTranslation();
  const [{ format, timerSeconds, ...settings }, changeSettings] = useCameraSettings();
  // Only an open photo session knows, so its answer is kept.
  const [supportsRaw, setSupportsRaw] = useState(format === 'rawJpeg');
  if (capabilities?.supportsRaw === !supportsRaw) setSupportsRaw(capabilities.supportsRaw);
  const formats = CAPTURE_FORMATS.filter((option) => option !== 'rawJpeg' || supportsRaw);
  const selectedFormat = formats.includes(format) ? format : 'jpeg';
  const flashModes = format === 'video' ? TORCH_MODES : FLASH_MODES;
  const flash = flashModes.includes(settings.flash) ? settings.flash : 'off';
  return (
    <View style={styles.bar}>
      <View style={layout.fill}>
        <ChipRow
          options={(isBusy ? [selectedFormat] : formats).map((value) => ({
            value,
            label: t(`camera.formats.${value}`),
          }))}
          selectedValue={selectedFormat}
          onSelect={(value) => changeSettings({ format: value })}
        />
      </View>
      {isRecording && <RecordingClock />}
      {remainingCaptureCount < Infinity && <TrialCounter remainingCount={remainingCaptureCount} />}
      {capabilities?.hasFlash && (
        <CaptionedButton
          icon={flash === 'off' ? ZapOff : Zap}
          aria-label={t('camera.flash', { value: t(`camera.${flash}`) })}
          caption={t(`camera.${flash}`)}
          isHighlighted={flash !== 'off'}
          onPress={() => changeSettings({ flash: getNextOption(flashModes, flash) })}
        />
      )}
      <CaptionedButton
        icon={Timer}
        aria-label={t('camera.timer', { seconds: timerSeconds })}
        caption={timerSeconds === 0 ? t('camera.off') : t('camera.seconds', { seconds: timerSeconds })}
        isHighlighted={timerSeconds > 0}
        onPress={() => changeSettings({ timerSeconds: getNextOption<number>(TIMER_SECONDS, timerSeconds) })}
      />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs } });
