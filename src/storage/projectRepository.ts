import { Q } from '@nozbe/watermelondb';
import {
  EDIT_STACK_FORMAT_VERSION,
  getReferencedPaths,
  parseEditStack,
  type EditStack,
} from '../domain/editStack/editStack';
import { createHistory, type History } from '../domain/history';
import type { MediaSource, Project } from '../domain/project';
import { UserError } from '../domain/userError';
import { commitWithFileReferences } from './fileReferences';
import { getProjectCacheDirectory } from './files';
import { EditStackModel } from './models/EditStackModel';
import { ProjectModel } from './models/ProjectModel';
import { createLiveQuery, type LiveQuery, type Storage } from './Storage';

export type NewProject = Omit<Project, 'id' | 'editStackId' | 'createdAt' | 'updatedAt'> &
  Partial<Pick<ProjectModel, 'contentHash' | 'exposureKey'>>;

export interface StoredProject {
  project: Project;
  /** Null if a newer release wrote the edit stack, which makes the project read-only. */
  history: History<EditStack> | null;
}

function getProjects({ database }: Storage) {
  return database.get<ProjectModel>(ProjectModel.table);
}

function getEditStacks({ database }: Storage) {
  return database.get<EditStackModel>(EditStackModel.table);
}

/** Returns every file that a project needs, including those that only an undo or a redo would bring back. */
function getProjectPaths({ sourceUri, rawUri }: MediaSource, history: History<EditStack>): string[] {
  const editPaths = [history.present, ...history.undoSteps, ...history.redoSteps].flatMap(getReferencedPaths);
  return [sourceUri, rawUri, ...editPaths].filter((path) => path !== null);
}

function setHistory(record: EditStackModel, history: History<EditStack>): void {
  record.formatVersion = EDIT_STACK_FORMAT_VERSION;
  record.historyJson = JSON.stringify(history);
}

export function createProject(storage: Storage, fields: NewProject, editStack: EditStack): Promise<Project> {
  return storage.database.write(async () => {
    const history = createHistory(editStack);
    const stackRecord = getEditStacks(storage).prepareCreate((record) => setHistory(record, history));
    const projectRecord = getProjects(storage).prepareCreate((record) =>
      Object.assign(record, fields, { editStackId: stackRecord.id, editedAt: Date.now() }),
    );
    const paths = new Map([[projectRecord.id, getProjectPaths(fields, history)]]);
    await commitWithFileReferences(storage, paths, () => [stackRecord, projectRecord]);
    return projectRecord.toProject();
  });
}

/** Observes the first `limit` projects: those in no Folder and then each Folder's, newest first within a group. */
export function observeProjects(storage: Storage, limit: number): LiveQuery<Project[]> {
  const query = getProjects(storage).query(Q.sortBy('folder_id'), Q.sortBy('created_at', Q.desc), Q.take(limit));
  return createLiveQuery(query.observeWithColumns(['edited_at']), (records) =>
    records.map((record) => record.toProject()),
  );
}

/** Returns a project's edit stack with its undo history, or null if a newer release wrote it. */
export async function getEditHistory(storage: Storage, project: Project): Promise<History<EditStack> | null> {
  const record = await getEditStacks(storage).find(project.editStackId);
  if (record.formatVersion > EDIT_STACK_FORMAT_VERSION) return null;
  const history = JSON.parse(record.historyJson) as History<EditStack>;
  return { ...history, present: parseEditStack(history.present) };
}

/** Reads a project after the writes that are already queued. */
export function getStoredProject(storage: Storage, projectId: string): Promise<StoredProject> {
  return storage.database.read(async () => {
    const project = (await getProjects(storage).find(projectId)).toProject();
    return { project, history: await getEditHistory(storage, project) };
  });
}

export function saveEditHistory(storage: Storage, projectId: string, history: History<EditStack>): Promise<void> {
  return storage.database.write(async () => {
    const projectRecord = await getProjects(storage).find(projectId);
    const stackRecord = await getEditStacks(storage).find(projectRecord.editStackId);
    if (stackRecord.formatVersion > EDIT_STACK_FORMAT_VERSION) throw new UserError('editStackTooNew');
    await commitWithFileReferences(storage, new Map([[projectId, getProjectPaths(projectRecord, history)]]), () => [
      stackRecord.prepareUpdate((record) => setHistory(record, history)),
      projectRecord.prepareUpdate((record) => {
        record.editedAt = Math.max(Date.now(), record.editedAt + 1);
      }),
    ]);
  });
}

/** Deletes the projects with their edit stacks, their cached files and the files that nothing else uses. */
export async function deleteProjects(storage: Storage, projectIds: string[]): Promise<void> {
  await storage.database.write(async () => {
    const projectRecords = await getProjects(storage)
      .query(Q.where('id', Q.oneOf(projectIds)))
      .fetch();
    const stackIds = projectRecords.map((record) => record.editStackId);
    const stackRecords = await getEditStacks(storage)
      .query(Q.where('id', Q.oneOf(stackIds)))
      .fetch();
    await commitWithFileReferences(storage, new Map(projectIds.map((id) => [id, []])), () =>
      [...projectRecords, ...stackRecords].map((record) => record.prepareDestroyPermanently()),
    );
  });
  for (const id of projectIds) await storage.fileSystem.deletePath(getProjectCacheDirectory(storage.fileSystem, id));
}
