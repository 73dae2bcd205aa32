import { Q } from '@nozbe/watermelondb';
import type { Folder } from '../domain/project';
import { FolderModel } from './models/FolderModel';
import { createLiveQuery, type LiveQuery, type Storage } from './Storage';

/** Observes every Folder, newest first. */
export function observeFolders({ database }: Storage): LiveQuery<Folder[]> {
  const query = database.get<FolderModel>(FolderModel.table).query(Q.sortBy('created_at', Q.desc));
  return createLiveQuery(query.observeWithColumns(['name']), (records) => records.map((record) => record.toFolder()));
}
