import { getAssetIds } from '../domain/editStack/editStack';
import { getGradePresets } from './gradePresetRepository';
import { EditStackModel } from './models/EditStackModel';
import { ProjectModel } from './models/ProjectModel';
import { parseHistory } from './projectRecords';
import type { Storage } from './Storage';

export function getAllProjectIds({ database }: Storage): Promise<string[]> {
  return database.get<ProjectModel>(ProjectModel.table).query().fetchIds();
}

/** Returns the ids of the assets that any project or preset uses, including those that only an undo or a redo would bring back. */
export async function getUsedAssetIds(storage: Storage): Promise<Set<string>> {
  const records = await storage.database.get<EditStackModel>(EditStackModel.table).query().fetch();
  const edits = records.flatMap((record) => {
    const history = parseHistory(record);
    return history ? [history.present, ...history.undoSteps, ...history.redoSteps] : [];
  });
  const presets = await getGradePresets(storage).query().fetch();
  return new Set([...edits, ...presets.map(({ grade }) => grade)].flatMap(getAssetIds));
}
