import type { EditStack } from '../domain/editStack/editStack';
import type { History } from '../domain/history';
import type { Project } from '../domain/project';
import { UserError } from '../domain/userError';
import { commitBatch } from './commitBatch';
import { commitWithFileReferences } from './fileReferences';
import {
  commitHistories,
  fetchProjectRecords,
  getProjectPaths,
  parseHistory,
  prepareProject,
  queryProjectsById,
  type EditedProject,
} from './projectRecords';
import type { Storage } from './Storage';

async function fetchEditableProjects(storage: Storage, projectIds: string[]): Promise<EditedProject[]> {
  return (await fetchProjectRecords(storage, projectIds)).map((records) => {
    const history = parseHistory(records.stackRecord);
    if (!history) throw new UserError('editStackTooNew');
    return { ...records, history };
  });
}

/** Replaces each project's history with the result of `updateHistory`, in one transaction. Returns the changed projects. */
export function updateEditHistories(
  storage: Storage,
  projectIds: string[],
  updateHistory: (history: History<EditStack>, project: Project) => History<EditStack>,
): Promise<Project[]> {
  return storage.database.write(async () => {
    const changedProjects = (await fetchEditableProjects(storage, projectIds)).flatMap((stored) => {
      const history = updateHistory(stored.history, stored.projectRecord.toProject());
      return history === stored.history ? [] : [{ ...stored, history }];
    });
    await commitHistories(storage, changedProjects);
    return changedProjects.map(({ projectRecord }) => projectRecord.toProject());
  });
}

/** Copies each project with its edits and history. A copy shares the files of its original. */
export function duplicateProjects(storage: Storage, projectIds: string[]): Promise<void> {
  return storage.database.write(async () => {
    const copies = (await fetchEditableProjects(storage, projectIds)).map(({ projectRecord, history }) => {
      const { id, editStackId, createdAt, updatedAt, ...fields } = projectRecord.toProject();
      return { ...prepareProject(storage, fields, history), paths: getProjectPaths(fields, history) };
    });
    await commitWithFileReferences(
      storage,
      new Map(copies.map(({ projectRecord, paths }) => [projectRecord.id, paths])),
      () => copies.flatMap(({ projectRecord, stackRecord }) => [projectRecord, stackRecord]),
    );
  });
}

/** A `folderId` of null takes the projects out of their Folders. */
export function moveProjects(storage: Storage, projectIds: string[], folderId: string | null): Promise<void> {
  return storage.database.write(async () => {
    const records = await queryProjectsById(storage, projectIds).fetch();
    await commitBatch(
      storage,
      records.map((record) => record.prepareMove(folderId)),
    );
  });
}
