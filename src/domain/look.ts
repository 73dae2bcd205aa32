import { CAMERA_ENCODING_IDS, type CameraEncodingId } from './color/cameraEncodings';
import type { LutInputSuggestion } from './lut/suggestLutInput';

export interface Look {
  /** `<collection>/<slug>` for a built-in look, and `user/<UserLut id>[@<input encoding>]` for an imported one. */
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
  /** The collection of the LUTs that were imported together. */
  packName: string | null;
  /** The log encoding that the LUT expects, or null for a display image. */
  inputEncoding: CameraEncodingId | null;
  /** Offered to the user until they choose an input. */
  suggestedInput: LutInputSuggestion;
}

export const USER_COLLECTION = 'user';

/** Precedes the user's name of a LUT pack in its collection id. */
export const PACK_PREFIX = 'pack:';

const INPUT_SEPARATOR = '@';

/** The id names the input encoding, so that changing a LUT's input later changes no existing edit. */
export function getUserLookId(userLutId: string, inputEncoding?: CameraEncodingId | null): string {
  return `${USER_COLLECTION}/${userLutId}${inputEncoding ? INPUT_SEPARATOR + inputEncoding : ''}`;
}

export function getLookInputEncoding(lookId: string): CameraEncodingId | undefined {
  return CAMERA_ENCODING_IDS.find((encodingId) => lookId.endsWith(INPUT_SEPARATOR + encodingId));
}

export function isUserLookId(lookId: string): boolean {
  return lookId.startsWith(`${USER_COLLECTION}/`);
}

/** Returns the path of a look's LUT: under the documents directory for a user look, else under the assets. */
export function getLutPath(lookId: string): string {
  return `looks/${lookId.split(INPUT_SEPARATOR)[0]}.lut`;
}

export function toUserLook({ id, name, inputEncoding, packName }: UserLut): Look {
  return {
    id: getUserLookId(id, inputEncoding),
    collection: packName === null ? USER_COLLECTION : PACK_PREFIX + packName,
    name,
    premium: false,
    source: 'user',
  };
}
