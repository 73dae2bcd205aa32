import { throwIfAborted, type TaskOptions } from '../domain/async';
import { createBatchComposition, type ExportJob } from '../domain/batchExport';
import { DEFAULT_PHOTO_EXPORT_SETTINGS } from '../domain/photoExport';
import { removePremiumItems, type Tier } from '../domain/tier';
import { UserError } from '../domain/userError';
import { DEFAULT_VIDEO_EXPORT_SETTINGS } from '../domain/video/videoExport';
import { getNextExportJob, updatePendingJobs } from '../storage/exportJobRepository';
import { getProjectsById, getStoredProject } from '../storage/projectRepository';
import type { AppServices } from './AppServices';
import type { ExportTask } from './exportFile';
import { createPhotoExportTask } from './exportPhoto';
import { createVideoExportTask } from './exportVideo';
import { runWhileAwake } from './runWhileAwake';

interface QueueOptions extends TaskOptions {
  tier: Tier;
  describeError: (error: unknown) => string;
}

async function createJobTask(
  services: AppServices,
  { projectId, settings }: ExportJob,
  tier: Tier,
): Promise<ExportTask> {
  if ((await getProjectsById(services, [projectId])).length === 0) throw new UserError('projectDeleted');
  const { project, history } = await getStoredProject(services, projectId);
  if (!history) throw new UserError('editStackTooNew');
  const editStack = settings.omitsPremiumItems ? removePremiumItems(history.present) : history.present;
  const composition = createBatchComposition(project, editStack, settings);
  const { motion } = composition;
  if (!motion)
    return createPhotoExportTask(services, {
      project,
      editStack,
      composition,
      settings: DEFAULT_PHOTO_EXPORT_SETTINGS,
      tier,
    });
  return createVideoExportTask(services, {
    name: project.name,
    composition: { ...composition, motion },
    settings: DEFAULT_VIDEO_EXPORT_SETTINGS,
    tier,
  });
}

async function runJob(services: AppServices, job: ExportJob, options: QueueOptions): Promise<void> {
  await updatePendingJobs(services, job.id, { state: 'rendering' });
  try {
    const file = await (await createJobTask(services, job, options.tier)).renderFile(options);
    await services.gallery.saveFile(file.path).finally(() => services.fileSystem.deletePath(file.path));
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
