import { Q } from '@nozbe/watermelondb';
import type { UserLut } from '../domain/look';
import { parseName } from '../domain/name';
import { commitWithFileReferences } from './fileReferences';
import { UserLutModel } from './models/UserLutModel';
import { createLiveQuery, type LiveQuery, type Storage } from './Storage';

function getUserLuts({ database }: Storage) {
  return database.get<UserLutModel>(UserLutModel.table);
}

export function createUserLut(storage: Storage, { id, ...fields }: UserLut): Promise<void> {
  return storage.database.write(() =>
    commitWithFileReferences(storage, new Map([[id, [fields.fileUri]]]), () => [
      getUserLuts(storage).prepareCreate((record) => {
        record._raw.id = id;
        Object.assign(record, fields);
      }),
    ]),
  );
}

/** Observes the imported LUTs, newest first. */
export function observeUserLuts(storage: Storage): LiveQuery<UserLut[]> {
  const query = getUserLuts(storage).query(Q.sortBy('imported_at', Q.desc));
  return createLiveQuery(query.observeWithColumns(['name']), (records) => records.map((record) => record.toUserLut()));
}

function updateUserLut(storage: Storage, userLutId: string, fields: Partial<UserLut>): Promise<void> {
  return storage.database.write(async () => {
    const userLut = await getUserLuts(storage).find(userLutId);
    await userLut.update((record) => Object.assign(record, fields));
  });
}

export async function renameUserLut(storage: Storage, userLutId: string, text: string): Promise<void> {
  await updateUserLut(storage, userLutId, { name: parseName(text) });
}

export function setUserLutInput(
  storage: Storage,
  userLutId: string,
  inputEncoding: UserLut['inputEncoding'],
): Promise<void> {
  return updateUserLut(storage, userLutId, { inputEncoding, suggestedInput: null });
}

/** Removes the LUT from the lists. Its file stays for as long as a project uses it. */
export function deleteUserLut(storage: Storage, userLutId: string): Promise<void> {
  return storage.database.write(async () => {
    const record = await getUserLuts(storage).find(userLutId);
    await commitWithFileReferences(storage, new Map([[userLutId, []]]), () => [record.prepareDestroyPermanently()]);
  });
}
