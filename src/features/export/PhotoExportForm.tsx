import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRootNavigation } from '../../context/routes';
import { useServices } from '../../context/services';
import { useTier } from '../../context/tier';
import type { EditStack } from '../../domain/editStack/editStack';
import { getLongEdge } from '../../domain/geometry';
import {
  DEFAULT_PHOTO_EXPORT_SETTINGS,
  getPhotoEdgeOptions,
  getPhotoExportSize,
  type PhotoExportSettings,
} from '../../domain/photoExport';
import type { Project } from '../../domain/project';
import { createProjectComposition } from '../../domain/projectComposition';
import { getMaxPhotoEdge } from '../../domain/tier';
import { formatByteCount } from '../../i18n/formatByteCount';
import { createPhotoExportTask } from '../../jobs/exportPhoto';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Slider } from '../../ui/slider/Slider';
import { SwitchRow } from '../../ui/SwitchRow';
import { Text } from '../../ui/Text';
import { ExportControls } from './ExportControls';

const QUALITY_RANGE = { min: 50, max: 100, step: 1, neutral: 50, resetValue: DEFAULT_PHOTO_EXPORT_SETTINGS.quality };

export function PhotoExportForm({ project, editStack }: { project: Project; editStack: EditStack }) {
  const { t, i18n } = useTranslation();
  const services = useServices();
  const tier = useTier();
  const navigation = useRootNavigation();
  const [settings, setSettings] = useState(DEFAULT_PHOTO_EXPORT_SETTINGS);
  const changeSettings = (changes: Partial<PhotoExportSettings>) => setSettings({ ...settings, ...changes });

  const fullSize = createProjectComposition(project, editStack).size;
  const size = getPhotoExportSize(fullSize, settings.maxEdge, tier);
  const task = createPhotoExportTask(services, { project, editStack, settings, tier });
  const tierMaxEdge = getMaxPhotoEdge(tier);
  const formatOptions = services.imageCodec
    .getEncodableFormats()
    .map((value) => ({ value, label: value.toUpperCase() }));
  const edgeOptions = getPhotoEdgeOptions(fullSize).map((edge) => ({
    value: edge,
    label: edge === getLongEdge(fullSize) ? t('exporting.fullSize') : t('exporting.edge', { edge }),
    icon: edge > tierMaxEdge ? Lock : undefined,
  }));

  function selectEdge(maxEdge: number) {
    if (maxEdge <= tierMaxEdge) changeSettings({ maxEdge });
    else navigation.navigate('Paywall', { reason: { kind: 'photoSize', limit: tierMaxEdge } });
  }

  return (
    <>
      <SegmentedControl
        label={t('exporting.format')}
        options={formatOptions}
        selectedValue={settings.format}
        onSelect={(format) => changeSettings({ format })}
      />
      <SegmentedControl
        label={t('exporting.resolution')}
        options={edgeOptions}
        selectedValue={getLongEdge(size)}
        onSelect={selectEdge}
      />
      {settings.format !== 'png' && (
        <Slider
          label={t('exporting.quality')}
          range={QUALITY_RANGE}
          value={settings.quality}
          onCommit={(quality) => changeSettings({ quality })}
        />
      )}
      {project.metadata.location && (
        <SwitchRow
          label={t('exporting.includeLocation')}
          value={settings.includesLocation}
          onChange={(includesLocation) => changeSettings({ includesLocation })}
        />
      )}
      <Text variant="readout" color="textMuted">
        {t('exporting.summary', { ...size, fileSize: formatByteCount(task.estimatedByteCount, i18n.language) })}
      </Text>
      <ExportControls task={task} />
    </>
  );
}
