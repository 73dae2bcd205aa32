import { throwIfAborted, type TaskOptions } from '../domain/async';
import { createBatchComposition, type ExportJob } from '../domain/batchExport';
import { removePremiumItems, type Tier } from '../domain/tier';
import { UserError } from '../domain/userError';
import { getNextExportJob, updatePendingJobs } from '../storage/exportJobRepository';
import { getProjectsById, getStoredProject } from '../storage/projectRepository';
import type { AppServices } from './AppServices';
import { exportToGallery, type GalleryExportRequest } from './exportToGallery';
import { runWhileAwake } from './runWhileAwake';

interface QueueOptions extends TaskOptions {
  tier: Tier;
  describeError: (error: unknown) => string;
}

async function createJobRequest(
  services: AppServices,
  { projectId, settings }: ExportJob,
  tier: Tier,
): Promise<GalleryExportRequest> {
  if ((await getProjectsById(services, [projectId])).length === 0) throw new UserError('projectDeleted');
  const { project, history } = await getStoredProject(services, projectId);
  if (!history) throw new UserError('editStackTooNew');
  const editStack = settings.omitsPremiumItems ? removePremiumItems(history.present) : history.present;
  const composition = createBatchComposition(project, editStack, settings);
  return { project, editStack, composition, tier };
}

async function runJob(services: AppServices, job: ExportJob, options: QueueOptions): Promise<void> {
  await updatePendingJobs(services, job.id, { state: 'rendering' });
  try {
    await exportToGallery(services, await createJobRequest(services, job, options.tier), options);
    await updatePendingJobs(services, job.id, { state: 'done' });
  } catch (error) {
    throwIfAborted(options.signal);
    await updatePendingJobs(services, job.id, { state: 'failed', error: options.describeError(error) });
  }
  options.onProgress?.(0);
}

/**
 * Saves the pending export jobs to the gallery, in order, and continues past failures. `onProgress` is that of the
 * current job. Aborting leaves the jobs pending, and a later call, also after a restart, resumes them.
 */
export function runExportQueue(services: AppServices, options: QueueOptions): Promise<void> {
  async function runJobs() {
    for (let job = await getNextExportJob(services); job; job = await getNextExportJob(services)) {
      throwIfAborted(options.signal);
      await runJob(services, job, options);
    }
  }
  return services.batchQueue.runTask('export', () => runWhileAwake(services.screenLock, runJobs), options.signal);
}
