import { Q } from '@nozbe/watermelondb';
import type { BatchSettings, ExportJob } from '../domain/batchExport';
import type { Project } from '../domain/project';
import { commitBatch } from './commitBatch';
import { ExportJobModel } from './models/ExportJobModel';
import { createLiveQuery, type LiveQuery, type Storage } from './Storage';

/** A job that was rendering when the app was terminated is still pending. */
const PENDING_STATES: ExportJob['state'][] = ['queued', 'rendering'];

function getJobs({ database }: Storage) {
  return database.get<ExportJobModel>(ExportJobModel.table);
}

function queryPendingJobs(storage: Storage) {
  return getJobs(storage).query(Q.where('state', Q.oneOf(PENDING_STATES)), Q.sortBy('queue_index'));
}

/** Appends a job for each project, and removes the jobs that have ended. */
export function enqueueExportJobs(storage: Storage, projects: Project[], settings: BatchSettings): Promise<void> {
  return storage.database.write(async () => {
    const firstIndex = ((await queryPendingJobs(storage).fetch()).at(-1)?.queueIndex ?? 0) + 1;
    await getJobs(storage)
      .query(Q.where('state', Q.notIn(PENDING_STATES)))
      .destroyAllPermanently();
    const records = projects.map(({ id, name }, index) =>
      getJobs(storage).prepareCreate((record) =>
        Object.assign(record, {
          projectId: id,
          projectName: name,
          queueIndex: firstIndex + index,
          settings,
          state: 'queued',
        }),
      ),
    );
    await commitBatch(storage, records);
  });
}

export function observeExportJobs(storage: Storage): LiveQuery<ExportJob[]> {
  const query = getJobs(storage).query(Q.sortBy('queue_index'));
  return createLiveQuery(query.observeWithColumns(['state']), (records) =>
    records.map((record) => record.toExportJob()),
  );
}

export async function getNextExportJob(storage: Storage): Promise<ExportJob | undefined> {
  return (await queryPendingJobs(storage).extend(Q.take(1)).fetch()).at(0)?.toExportJob();
}

/** Updates the pending job `jobId`, or every pending job if it is null. */
export function updatePendingJobs(
  storage: Storage,
  jobId: string | null,
  fields: Partial<Pick<ExportJob, 'state' | 'error'>>,
): Promise<void> {
  return storage.database.write(async () => {
    const records = await queryPendingJobs(storage)
      .extend(jobId === null ? [] : [Q.where('id', jobId)])
      .fetch();
    await commitBatch(
      storage,
      records.map((record) => record.prepareUpdate(() => Object.assign(record, fields))),
    );
  });
}

export function deleteExportJobs(storage: Storage): Promise<void> {
  return storage.database.write(() => getJobs(storage).query().destroyAllPermanently());
}
