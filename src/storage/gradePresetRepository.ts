import { Q } from '@nozbe/watermelondb';
import { getReferencedPaths, type EditStack } from '../domain/editStack/editStack';
import { getPresetGrade, type GradePreset } from '../domain/editStack/gradePreset';
import { parseName } from '../domain/name';
import { commitWithFileReferences } from './fileReferences';
import { GradePresetModel } from './models/GradePresetModel';
import { createLiveQuery, type LiveQuery, type Storage } from './Storage';

export function getGradePresets({ database }: Storage) {
  return database.get<GradePresetModel>(GradePresetModel.table);
}

export async function createGradePreset(storage: Storage, text: string, editStack: EditStack): Promise<void> {
  const fields = { name: parseName(text), grade: getPresetGrade(editStack) };
  await storage.database.write(() => {
    const preset = getGradePresets(storage).prepareCreate((record) => Object.assign(record, fields));
    return commitWithFileReferences(storage, new Map([[preset.id, getReferencedPaths(fields.grade)]]), () => [preset]);
  });
}

/** Observes every preset, newest first. */
export function observeGradePresets(storage: Storage): LiveQuery<GradePreset[]> {
  const query = getGradePresets(storage).query(Q.sortBy('created_at', Q.desc));
  return createLiveQuery(query.observeWithColumns(['name']), (records) =>
    records.map((record) => record.toGradePreset()),
  );
}

export async function renameGradePreset(storage: Storage, presetId: string, text: string): Promise<void> {
  const name = parseName(text);
  await storage.database.write(async () => {
    const preset = await getGradePresets(storage).find(presetId);
    await preset.update((record) => Object.assign(record, { name }));
  });
}

export function deleteGradePreset(storage: Storage, presetId: string): Promise<void> {
  return storage.database.write(async () => {
    const preset = await getGradePresets(storage).find(presetId);
    await commitWithFileReferences(storage, new Map([[presetId, []]]), () => [preset.prepareDestroyPermanently()]);
  });
}
