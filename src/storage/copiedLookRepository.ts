import type { CopiedLook } from '../domain/editStack/copiedLook';
import { getReferencedPaths } from '../domain/editStack/editStack';
import { getReferencingValue, saveReferencingValue } from './referencingValue';
import type { Storage } from './Storage';

const COPIED_LOOK_KEY = 'copied_look';

export function getCopiedLook(storage: Storage): Promise<CopiedLook | undefined> {
  return getReferencingValue(storage, COPIED_LOOK_KEY);
}

/** Replaces the copied look. It holds a reference to its imported LUT, so it can be pasted after the LUT is deleted. */
export function saveCopiedLook(storage: Storage, look: CopiedLook): Promise<void> {
  return saveReferencingValue(storage, COPIED_LOOK_KEY, look, ({ lookId }) => getReferencedPaths({ lookId }));
}
