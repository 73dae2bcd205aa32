export interface Look {
  /** `<collection>/<slug>` for a built-in look, and `user/<UserLut id>` for an imported one. */
  id: string;
  collection: string;
  name: string;
  premium: boolean;
  source: 'builtin' | 'user';
}

export interface UserLut {
  id: string;
  name: string;
  /** Relative to the documents directory. */
  fileUri: string;
  /** Points per axis of the 3D table, or entries of the 1D table in a file without one. */
  size: number;
  importedAt: number;
}

export const USER_COLLECTION = 'user';

export function getUserLookId(userLutId: string): string {
  return `${USER_COLLECTION}/${userLutId}`;
}

export function isUserLookId(lookId: string): boolean {
  return lookId.startsWith(`${USER_COLLECTION}/`);
}

/** Returns the path of a look's LUT: under the documents directory for a user look, else under the assets. */
export function getLutPath(lookId: string): string {
  return `looks/${lookId}.lut`;
}

export function toUserLook({ id, name }: UserLut): Look {
  return { id: getUserLookId(id), collection: USER_COLLECTION, name, premium: false, source: 'user' };
}
