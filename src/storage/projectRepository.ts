import { Q, type Query } from '@nozbe/watermelondb';
import { EDIT_STACK_FORMAT_VERSION, type EditStack } from '../domain/editStack/editStack';
import { createHistory, type History } from '../domain/history';
import type { Project, ProjectFilter } from '../domain/project';
import { UserError } from '../domain/userError';
import { commitWithFileReferences } from './fileReferences';
import { getProjectCacheDirectory } from './files';
import type { ProjectModel } from './models/ProjectModel';
import {
  commitHistories,
  fetchProjectRecords,
  getEditStacks,
  getProjectPaths,
  getProjects,
  parseHistory,
  prepareProject,
  queryProjectsById,
} from './projectRecords';
import { createLiveQuery, type LiveQuery, type Storage } from './Storage';

export type NewProject = Omit<Project, 'id' | 'editStackId' | 'createdAt' | 'updatedAt'> &
  Partial<Pick<ProjectModel, 'contentHash' | 'exposureKey'>>;

export interface StoredProject {
  project: Project;
  /** Null if a newer release wrote the edit stack, which makes the project read-only. */
  history: History<EditStack> | null;
}

export function createProject(storage: Storage, fields: NewProject, editStack: EditStack): Promise<Project> {
  return storage.database.write(async () => {
    const history = createHistory(editStack);
    const { projectRecord, stackRecord } = prepareProject(storage, fields, history);
    const paths = new Map([[projectRecord.id, getProjectPaths(fields, history)]]);
    await commitWithFileReferences(storage, paths, () => [stackRecord, projectRecord]);
    return projectRecord.toProject();
  });
}

/** The Library's order: the projects in no Folder and then each Folder's, newest first within a group. */
function queryProjects(storage: Storage, { folderId, type, hasOriginal }: ProjectFilter): Query<ProjectModel> {
  return getProjects(storage).query(
    ...(folderId === undefined ? [] : [Q.where('folder_id', folderId)]),
    ...(type === undefined ? [] : [Q.where('type', type)]),
    ...(hasOriginal ? [Q.where('source_uri', Q.notEq(''))] : []),
    Q.sortBy('folder_id'),
    Q.sortBy('created_at', Q.desc),
    Q.sortBy('id'),
  );
}

/** Observes the first `limit` projects that match `filter`, in the Library's order. */
export function observeProjects(storage: Storage, limit: number, filter: ProjectFilter = {}): LiveQuery<Project[]> {
  const query = queryProjects(storage, filter).extend(Q.take(limit));
  return createLiveQuery(query.observeWithColumns(['edited_at', 'folder_id']), (records) =>
    records.map((record) => record.toProject()),
  );
}

/** Returns the ids of all projects that match `filter`, in the Library's order. */
export function getProjectIds(storage: Storage, filter: ProjectFilter): Promise<string[]> {
  return queryProjects(storage, filter).fetchIds();
}

/** Returns the projects in the order of `projectIds`, without those that no longer exist. */
export async function getProjectsById(storage: Storage, projectIds: string[]): Promise<Project[]> {
  const records = new Map((await queryProjectsById(storage, projectIds).fetch()).map((record) => [record.id, record]));
  return projectIds.flatMap((id) => records.get(id)?.toProject() ?? []);
}

/** Returns a project's edit stack with its undo history, or null if a newer release wrote it. */
export async function getEditHistory(storage: Storage, project: Project): Promise<History<EditStack> | null> {
  return parseHistory(await getEditStacks(storage).find(project.editStackId));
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
    await commitHistories(storage, [{ projectRecord, stackRecord, history }]);
  });
}

/** Deletes the projects with their edit stacks, their cached files and the files that nothing else uses. */
export async function deleteProjects(storage: Storage, projectIds: string[]): Promise<void> {
  await storage.database.write(async () => {
    const projects = await fetchProjectRecords(storage, projectIds);
    const records = projects.flatMap(({ projectRecord, stackRecord }) => [projectRecord, stackRecord]);
    await commitWithFileReferences(storage, new Map(projectIds.map((id) => [id, []])), () =>
      records.map((record) => record.prepareDestroyPermanently()),
    );
  });
  for (const id of projectIds) await storage.fileSystem.deletePath(getProjectCacheDirectory(storage.fileSystem, id));
}
