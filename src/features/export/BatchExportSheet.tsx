import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../context/routes';
import { useServices } from '../../context/services';
import { useAsync } from '../../context/useAsync';
import { BATCH_BORDERS, BATCH_PRESET_SIZES, type BatchSettings } from '../../domain/batchExport';
import { NEUTRAL_EDIT_STACK } from '../../domain/editStack/editStack';
import { getPremiumItems } from '../../domain/tier';
import { ExportGate } from '../../editing/premium/ExportGate';
import { getEditHistory, getProjectsById } from '../../storage/projectRepository';
import { PendingState } from '../../ui/PendingState';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { BatchExportControls } from './BatchExportControls';
import { BatchPreview } from './BatchPreview';

const PRESETS = Object.keys(BATCH_PRESET_SIZES) as BatchSettings['preset'][];

export function BatchExportSheet({ route, navigation }: ScreenProps<'BatchExport'>) {
  const { t } = useTranslation();
  const services = useServices();
  const { projectIds, omitsPremiumItems = false } = route.params;
  const [preset, setPreset] = useState<BatchSettings['preset']>('portrait');
  const [border, setBorder] = useState<BatchSettings['border']>('none');
  const loadSelection = useCallback(async () => {
    const projects = await getProjectsById(services, projectIds);
    const histories = await Promise.all(projects.map((project) => getEditHistory(services, project)));
    const items = projects.map((project, index) => ({
      project,
      editStack: histories[index]?.present ?? NEUTRAL_EDIT_STACK,
    }));
    return { items, premiumItems: getPremiumItems(items.map(({ editStack }) => editStack)) };
  }, [services, projectIds]);
  const { value: selection, ...pendingResult } = useAsync(loadSelection);
  const settings = { preset, border, omitsPremiumItems };

  return (
    <Sheet title={t('exporting.title')} onClose={() => navigation.goBack()}>
      {selection ? (
        <ExportGate items={selection.premiumItems}>
          {() => (
            <>
              <BatchPreview items={selection.items} settings={settings} />
              <SegmentedControl
                label={t('exporting.format')}
                options={PRESETS.map((value) => ({ value, label: t(`shoot.batch.presets.${value}`) }))}
                selectedValue={preset}
                onSelect={setPreset}
              />
              <SegmentedControl
                label={t('shoot.batch.border')}
                options={BATCH_BORDERS.map((value) => ({ value, label: t(`shoot.batch.borders.${value}`) }))}
                selectedValue={border}
                onSelect={setBorder}
              />
              <Text color="textMuted">{t('shoot.batch.hint')}</Text>
              <BatchExportControls key={preset} items={selection.items} settings={settings} />
            </>
          )}
        </ExportGate>
      ) : (
        <PendingState result={pendingResult} />
      )}
    </Sheet>
  );
}
