import { getAssetIds, type EditStack } from '../domain/editStack/editStack';
import type { History } from '../domain/history';
import { EditStackModel } from './models/EditStackModel';
import { ProjectModel } from './models/ProjectModel';
import type { Storage } from './Storage';

export function getAllProjectIds({ database }: Storage): Promise<string[]> {
  return database.get<ProjectModel>(ProjectModel.table).query().fetchIds();
}

/** Returns the ids of the assets that any project uses, including those that only an undo or a redo would bring back. */
export async function getUsedAssetIds({ database }: Storage): Promise<Set<string>> {
  const records = await database.get<EditStackModel>(EditStackModel.table).query().fetch();
  return new Set(
    records.flatMap((record) => {
      const { present, undoSteps, redoSteps } = JSON.parse(record.historyJson) as History<EditStack>;
      return [present, ...undoSteps, ...redoSteps].flatMap(getAssetIds);
    }),
  );
}
