import type { CopiedLook } from '../domain/editStack/copiedLook';
import { getReferencedPaths } from '../domain/editStack/editStack';
import { commitWithFileReferences } from './fileReferences';
import type { Storage } from './Storage';

/** The key of the stored value, and the owner of its file references. */
const COPIED_LOOK_KEY = 'copied_look';

function readCopiedLook({ database }: Storage): Promise<CopiedLook | undefined> {
  return database.localStorage.get<CopiedLook>(COPIED_LOOK_KEY);
}

function setReferences(storage: Storage, looks: CopiedLook[]): Promise<void> {
  const paths = looks.flatMap(({ lookId }) => getReferencedPaths({ lookId }));
  return commitWithFileReferences(storage, new Map([[COPIED_LOOK_KEY, paths]]), () => []);
}

/** Returns the latest copied look, after the writes that are already queued. */
export function getCopiedLook(storage: Storage): Promise<CopiedLook | undefined> {
  return storage.database.read(() => readCopiedLook(storage));
}

/** Replaces the copied look. It holds a reference to its imported LUT, so it can be pasted after the LUT is deleted. */
export function saveCopiedLook(storage: Storage, look: CopiedLook): Promise<void> {
  return storage.database.write(async () => {
    // The value is not part of a transaction, so both looks keep their files until it is written.
    await setReferences(storage, [(await readCopiedLook(storage)) ?? {}, look]);
    await storage.database.localStorage.set(COPIED_LOOK_KEY, look);
    await setReferences(storage, [look]);
  });
}
