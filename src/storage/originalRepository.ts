import { Q } from '@nozbe/watermelondb';
import type { Project } from '../domain/project';
import type { RawSource } from '../domain/raw/rawSource';
import { commitBatch } from './commitBatch';
import { FileReferenceModel } from './models/FileReferenceModel';
import { ProjectModel } from './models/ProjectModel';
import { getEditHistory, type NewProject } from './projectRepository';
import type { Storage } from './Storage';

function getProjects({ database }: Storage) {
  return database.get<ProjectModel>(ProjectModel.table);
}

/** The RAW and the JPEG differ in size, and the project has that of the selected one. */
function setRawSource(record: ProjectModel, raw: RawSource): void {
  Object.assign(record, { raw }, raw.isSelected ? raw.size : raw.jpegSize);
  record.editedAt = Math.max(Date.now(), record.editedAt + 1);
}

/** Returns whether a project holds an original with the content of `contentHash`. */
export async function hasImportedContent(storage: Storage, contentHash: string): Promise<boolean> {
  const condition = Q.or(Q.where('content_hash', contentHash), Q.where('paired_content_hash', contentHash));
  return (await getProjects(storage).query(condition).fetchCount()) > 0;
}

export async function findProjectByExposure(storage: Storage, exposureKey: string): Promise<Project | null> {
  const records = await getProjects(storage).query(Q.where('exposure_key', exposureKey)).fetch();
  return records.at(0)?.toProject() ?? null;
}

/** Adds the file of `added` to the project that has only the other half of its exposure. Returns null without one. */
export function completeRawPair(storage: Storage, added: NewProject): Promise<Project | null> {
  return storage.database.write(async () => {
    if (!added.exposureKey) return null;
    const candidates = await getProjects(storage)
      .query(Q.where('exposure_key', added.exposureKey), Q.where('paired_content_hash', null))
      .fetch();
    const record = candidates.find((candidate) => Boolean(candidate.raw) !== Boolean(added.raw));
    const raw = added.raw ?? record?.raw;
    if (!record || !raw) return null;

    const { sourceUri, width, height, metadata } = added.raw ? record : added;
    // A RAW that arrives later must not change a JPEG that the user has already graded.
    const isEdited = (await getEditHistory(storage, record.toProject()))?.undoSteps.length !== 0;
    const isSelected = !added.raw || !isEdited;
    await commitBatch(storage, [
      record.prepareUpdate(() => {
        const rawUri = added.rawUri ?? record.rawUri;
        Object.assign(record, { sourceUri, rawUri, metadata, pairedContentHash: added.contentHash });
        setRawSource(record, { ...raw, isSelected, jpegSize: { width, height } });
      }),
      storage.database
        .get<FileReferenceModel>(FileReferenceModel.table)
        .prepareCreate((reference) => Object.assign(reference, { ownerId: record.id, path: added.sourceUri })),
    ]);
    return record.toProject();
  });
}

/** Switches a RAW+JPEG project to its RAW or its JPEG. The edit stack applies to both. */
export function selectRawSource(storage: Storage, projectId: string, isSelected: boolean): Promise<void> {
  return storage.database.write(async () => {
    const record = await getProjects(storage).find(projectId);
    const { raw } = record;
    if (!raw?.jpegSize) throw new Error(`Project ${projectId} is not a RAW+JPEG pair`);
    await commitBatch(storage, [record.prepareUpdate(() => setRawSource(record, { ...raw, isSelected }))]);
  });
}
