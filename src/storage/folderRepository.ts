import { Q } from '@nozbe/watermelondb';
import { createChronologicalId } from '../domain/id';
import { parseName } from '../domain/name';
import type { Folder } from '../domain/project';
import { commitBatch } from './commitBatch';
import { FolderModel } from './models/FolderModel';
import { getProjects } from './projectRecords';
import { createLiveQuery, type LiveQuery, type Storage } from './Storage';

function getFolders({ database }: Storage) {
  return database.get<FolderModel>(FolderModel.table);
}

/** Observes every Folder, oldest first. */
export function observeFolders(storage: Storage): LiveQuery<Folder[]> {
  const query = getFolders(storage).query(Q.sortBy('id'));
  return createLiveQuery(query.observeWithColumns(['name']), (records) => records.map((record) => record.toFolder()));
}

export async function createFolder(storage: Storage, text: string): Promise<Folder> {
  const name = parseName(text);
  const folderRecord = await storage.database.write(() =>
    getFolders(storage).create((record) => {
      // The Library pages through projects by `folder_id`, so the id determines the order of the Folders.
      record._raw.id = createChronologicalId();
      record.name = name;
    }),
  );
  return folderRecord.toFolder();
}

export async function renameFolder(storage: Storage, folderId: string, text: string): Promise<void> {
  const name = parseName(text);
  const folderRecord = await getFolders(storage).find(folderId);
  await storage.database.write(() => folderRecord.update((record) => Object.assign(record, { name })));
}

/** Deletes the Folder and keeps its projects, outside any Folder. */
export function deleteFolder(storage: Storage, folderId: string): Promise<void> {
  return storage.database.write(async () => {
    const folderRecord = await getFolders(storage).find(folderId);
    const projectRecords = await getProjects(storage).query(Q.where('folder_id', folderId)).fetch();
    await commitBatch(storage, [
      ...projectRecords.map((record) => record.prepareMove(null)),
      folderRecord.prepareDestroyPermanently(),
    ]);
  });
}
