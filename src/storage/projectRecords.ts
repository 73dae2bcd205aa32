// The record-level steps that the project repositories share.
import { Q, type Collection, type Query } from '@nozbe/watermelondb';
import { EDIT_STACK_FORMAT_VERSION, getReferencedPaths, type EditStack } from '../domain/editStack/editStack';
import { formatHistoryJson, parseHistoryJson } from '../domain/editStack/historyJson';
import type { History } from '../domain/history';
import type { MediaSource } from '../domain/project';
import { createProjectComposition, describeComposition } from '../domain/projectComposition';
import { commitWithFileReferences } from './fileReferences';
import { EditStackModel } from './models/EditStackModel';
import { ProjectModel } from './models/ProjectModel';
import type { Storage } from './Storage';

interface ProjectRecords {
  projectRecord: ProjectModel;
  stackRecord: EditStackModel;
}

export interface EditedProject extends ProjectRecords {
  history: History<EditStack>;
}

export function getProjects({ database }: Storage): Collection<ProjectModel> {
  return database.get(ProjectModel.table);
}

export function getEditStacks({ database }: Storage): Collection<EditStackModel> {
  return database.get(EditStackModel.table);
}

export function queryProjectsById(storage: Storage, projectIds: string[]): Query<ProjectModel> {
  return getProjects(storage).query(Q.where('id', Q.oneOf(projectIds)));
}

/** Skips the ids of projects that no longer exist. */
export async function fetchProjectRecords(storage: Storage, projectIds: string[]): Promise<ProjectRecords[]> {
  const projectRecords = await queryProjectsById(storage, projectIds).fetch();
  const projectsByStackId = Object.fromEntries(projectRecords.map((record) => [record.editStackId, record]));
  const stackRecords = await getEditStacks(storage)
    .query(Q.where('id', Q.oneOf(Object.keys(projectsByStackId))))
    .fetch();
  return stackRecords.map((stackRecord) => ({ projectRecord: projectsByStackId[stackRecord.id], stackRecord }));
}

/** Returns every file that a project needs, including those that only an undo or a redo would bring back. */
export function getProjectPaths({ sourceUri, rawUri }: MediaSource, history: History<EditStack>): string[] {
  const editPaths = [history.present, ...history.undoSteps, ...history.redoSteps].flatMap(getReferencedPaths);
  return [sourceUri, rawUri, ...editPaths].filter((path): path is string => path !== null && path !== '');
}

/** Returns null if a newer release wrote the record. */
export function parseHistory(record: EditStackModel): History<EditStack> | null {
  if (record.formatVersion > EDIT_STACK_FORMAT_VERSION) return null;
  return parseHistoryJson(record.historyJson);
}

function setHistory(record: EditStackModel, history: History<EditStack>): void {
  record.formatVersion = EDIT_STACK_FORMAT_VERSION;
  record.historyJson = formatHistoryJson(history);
}

export function prepareProject(
  storage: Storage,
  fields: Partial<ProjectModel>,
  history: History<EditStack>,
): ProjectRecords {
  const stackRecord = getEditStacks(storage).prepareCreate((record) => setHistory(record, history));
  const projectRecord = getProjects(storage).prepareCreate((record) =>
    Object.assign(record, fields, { editStackId: stackRecord.id, editedAt: Date.now() }),
  );
  return { projectRecord, stackRecord };
}

/** Writes the history of each project in one transaction. Must be called inside `database.write`. */
export function commitHistories(storage: Storage, projects: EditedProject[]): Promise<void> {
  const paths = new Map(
    projects.map(({ projectRecord, history }) => [projectRecord.id, getProjectPaths(projectRecord, history)]),
  );
  return commitWithFileReferences(storage, paths, () =>
    projects.flatMap(({ projectRecord, stackRecord, history }) => [
      stackRecord.prepareUpdate((record) => setHistory(record, history)),
      projectRecord.prepareUpdate((record) => {
        record.editedAt = Math.max(Date.now(), record.editedAt + 1);
        if (record.sourceUri === '')
          Object.assign(record, describeComposition(createProjectComposition(record, history.present)));
      }),
    ]),
  );
}
