import { getPasteChanges, type CopiedLook } from '../domain/editStack/copiedLook';
import { recordStep, undoStep } from '../domain/history';
import type { Project } from '../domain/project';
import { updateEditHistories } from '../storage/projectBatchRepository';
import type { Storage } from '../storage/Storage';

/** The `updatedAt` that a batch gave to each project that it changed, by project id. */
export type BatchEdit = Record<string, number>;

export function toBatchEdit(projects: Project[]): BatchEdit {
  return Object.fromEntries(projects.map(({ id, updatedAt }) => [id, updatedAt]));
}

/** Pastes `look` onto all of the projects or none. It is one undo step in each of them. */
export async function applyLook(storage: Storage, projectIds: string[], look: CopiedLook): Promise<BatchEdit> {
  const projects = await updateEditHistories(storage, projectIds, (history) =>
    recordStep(history, getPasteChanges(history.present, look)),
  );
  return toBatchEdit(projects);
}

/** Undoes a batch in one transaction. A project that was edited since then is left as it is. */
export async function undoBatchEdit(storage: Storage, batchEdit: BatchEdit): Promise<void> {
  await updateEditHistories(storage, Object.keys(batchEdit), (history, { id, updatedAt }) =>
    updatedAt === batchEdit[id] ? undoStep(history) : history,
  );
}
