import { Q, type Model } from '@nozbe/watermelondb';
import { commitBatch } from './commitBatch';
import { getDocumentPath, getFileCacheDirectory } from './files';
import { FileReferenceModel } from './models/FileReferenceModel';
import type { Storage } from './Storage';
import { listStoredFiles } from './storedFiles';

function getReferences({ database }: Storage) {
  return database.get<FileReferenceModel>(FileReferenceModel.table);
}

async function fetchReferencedPaths(storage: Storage, ...clauses: Q.Clause[]): Promise<string[]> {
  const rows = (await getReferences(storage).query(clauses).unsafeFetchRaw()) as { path: string }[];
  return rows.map(({ path }) => path);
}

async function deleteUnreferencedFiles(storage: Storage, candidatePaths: string[]): Promise<void> {
  if (candidatePaths.length === 0) return;
  const unreferencedPaths = new Set(candidatePaths);
  const referencedPaths = await fetchReferencedPaths(storage, Q.where('path', Q.oneOf([...unreferencedPaths])));
  for (const path of referencedPaths) unreferencedPaths.delete(path);
  for (const path of unreferencedPaths) {
    await storage.fileSystem.deletePath(getDocumentPath(storage.fileSystem, path));
    await storage.fileSystem.deletePath(getFileCacheDirectory(storage.fileSystem, path));
  }
}

/** Deletes the files that interrupted work stored but no row refers to. Call it at launch, before any job starts. */
export async function deleteOrphanedFiles(storage: Storage): Promise<void> {
  // Nearly every file is referenced, so reading all rows is faster than a query that lists every path.
  const orphanedPaths = new Set(await listStoredFiles(storage.fileSystem));
  for (const path of await fetchReferencedPaths(storage)) orphanedPaths.delete(path);
  await deleteUnreferencedFiles(storage, [...orphanedPaths]);
}

/**
 * Commits the records of `prepareRecords` in one transaction with each owner's complete list of needed files, then
 * deletes the files that lost their last reference. Must be called inside `database.write`.
 */
export async function commitWithFileReferences(
  storage: Storage,
  pathsByOwnerId: Map<string, string[]>,
  prepareRecords: () => Model[],
): Promise<void> {
  const references = await getReferences(storage)
    .query(Q.where('owner_id', Q.oneOf([...pathsByOwnerId.keys()])))
    .fetch();
  const unrecordedPaths = new Map([...pathsByOwnerId].map(([ownerId, paths]) => [ownerId, new Set(paths)]));
  const staleReferences: FileReferenceModel[] = [];
  for (const reference of references) {
    const isNeeded = unrecordedPaths.get(reference.ownerId)?.delete(reference.path);
    if (!isNeeded) staleReferences.push(reference);
  }
  const newReferences = [...unrecordedPaths].flatMap(([ownerId, paths]) =>
    [...paths].map((path) => ({ ownerId, path })),
  );

  await commitBatch(storage, [
    ...prepareRecords(),
    ...newReferences.map((fields) => getReferences(storage).prepareCreate((record) => Object.assign(record, fields))),
    ...staleReferences.map((reference) => reference.prepareDestroyPermanently()),
  ]);
  await deleteUnreferencedFiles(
    storage,
    staleReferences.map(({ path }) => path),
  );
}
