import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRootNavigation } from '../../context/routes';
import { useServices } from '../../context/services';
import { useTier } from '../../context/tier';
import { useAction } from '../../context/useAction';
import { createBatchComposition, type BatchSettings } from '../../domain/batchExport';
import { estimateGalleryByteCount } from '../../jobs/exportToGallery';
import { enqueueExportJobs } from '../../storage/exportJobRepository';
import { Button } from '../../ui/Button';
import { ErrorText } from '../../ui/ErrorText';
import type { BatchItem } from './BatchPreview';
import { LowSpaceWarning, type SpaceEstimate } from './LowSpaceWarning';

/** The button that queues a batch, replaced by a warning if the batch may not fit. */
export function BatchExportControls({ items, settings }: { items: BatchItem[]; settings: BatchSettings }) {
  const { t } = useTranslation();
  const services = useServices();
  const navigation = useRootNavigation();
  const tier = useTier();
  const { runTask, isPending, error } = useAction();
  const [shortage, setShortage] = useState<SpaceEstimate>();

  async function enqueueBatch() {
    await enqueueExportJobs(
      services,
      items.map(({ project }) => project),
      settings,
    );
    // The queue's bar replaces that of a batch edit, whose Export button would save everything a second time.
    navigation.popTo('Tabs', { screen: 'Library', params: { batch: undefined } });
  }

  async function checkSpaceAndEnqueue() {
    const requests = items.map(({ project, editStack }) => ({
      project,
      editStack,
      tier,
      composition: createBatchComposition(project, editStack, settings),
    }));
    const requiredByteCount = estimateGalleryByteCount(services, requests);
    const freeByteCount = await services.fileSystem.getFreeByteCount();
    if (freeByteCount < requiredByteCount) setShortage({ requiredByteCount, freeByteCount });
    else await enqueueBatch();
  }

  return (
    <>
      <ErrorText error={error} />
      {shortage ? (
        <LowSpaceWarning {...shortage} onCancel={() => setShortage(undefined)} onIgnore={() => runTask(enqueueBatch)} />
      ) : (
        <Button
          variant="primary"
          label={t('shoot.batch.start', { total: items.length })}
          disabled={isPending}
          onPress={() => runTask(checkSpaceAndEnqueue)}
        />
      )}
    </>
  );
}
