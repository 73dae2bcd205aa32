import Lock from 'lucide-react-native/icons/lock';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRootNavigation } from '../../context/routes';
import { useServices } from '../../context/services';
import { useTier } from '../../context/tier';
import { useAsync } from '../../context/useAsync';
import type { MotionComposition } from '../../domain/composition';
import { getMaxVideoResolution } from '../../domain/tier';
import {
  DEFAULT_VIDEO_EXPORT_SETTINGS,
  getEncoderConfig,
  getVideoResolutionOptions,
  VIDEO_CODECS,
  VIDEO_QUALITIES,
  type VideoExportSettings,
  type VideoResolution,
} from '../../domain/video/videoExport';
import { formatByteCount } from '../../i18n/formatByteCount';
import { createVideoExportTask } from '../../jobs/exportVideo';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Text } from '../../ui/Text';
import { ExportControls } from './ExportControls';

const CODEC_LABELS = { h264: 'H.264', hevc: 'HEVC' };
const RESOLUTION_LABELS = { 720: '720p', 1080: '1080p', 2160: '4K' };

export function VideoExportForm({ name, composition }: { name: string; composition: MotionComposition }) {
  const { t, i18n } = useTranslation();
  const services = useServices();
  const tier = useTier();
  const navigation = useRootNavigation();
  const [settings, setSettings] = useState(DEFAULT_VIDEO_EXPORT_SETTINGS);
  const changeSettings = (changes: Partial<VideoExportSettings>) => setSettings({ ...settings, ...changes });

  const loadEncodableCodecs = useCallback(async () => {
    const configs = VIDEO_CODECS.map((codec) =>
      getEncoderConfig(composition, { codec, resolution: 720, quality: 'standard' }),
    );
    const supportFlags = await Promise.all(configs.map((config) => services.videoCodec.supportsEncoderConfig(config)));
    return VIDEO_CODECS.filter((_codec, index) => supportFlags[index]);
  }, [services, composition]);
  const codecs = useAsync(loadEncodableCodecs).value ?? [settings.codec];

  const task = createVideoExportTask(services, { name, composition, settings, tier });
  const tierResolution = getMaxVideoResolution(tier);
  const resolutions = getVideoResolutionOptions(composition.size);
  const selectedResolution = resolutions
    .filter((value) => value <= Math.min(settings.resolution, tierResolution))
    .at(-1);

  function selectResolution(resolution: VideoResolution) {
    if (resolution <= tierResolution) changeSettings({ resolution });
    else navigation.navigate('Paywall', { reason: { kind: 'videoSize', limit: tierResolution } });
  }

  return (
    <>
      <SegmentedControl
        label={t('exporting.format')}
        options={codecs.map((value) => ({ value, label: CODEC_LABELS[value] }))}
        selectedValue={settings.codec}
        onSelect={(codec) => changeSettings({ codec })}
      />
      {resolutions.length > 1 && (
        <SegmentedControl
          label={t('exporting.resolution')}
          options={resolutions.map((value) => ({
            value,
            label: RESOLUTION_LABELS[value],
            icon: value > tierResolution ? Lock : undefined,
          }))}
          selectedValue={selectedResolution ?? resolutions[0]}
          onSelect={selectResolution}
        />
      )}
      <SegmentedControl
        label={t('exporting.quality')}
        options={VIDEO_QUALITIES.map((value) => ({ value, label: t(`video.qualities.${value}`) }))}
        selectedValue={settings.quality}
        onSelect={(quality) => changeSettings({ quality })}
      />
      <Text variant="readout" color="textMuted">
        {t('exporting.summary', { ...task.config, fileSize: formatByteCount(task.estimatedByteCount, i18n.language) })}
      </Text>
      <ExportControls task={task} />
    </>
  );
}
