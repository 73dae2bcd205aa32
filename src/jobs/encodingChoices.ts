import type { CameraEncodingId } from '../domain/color/cameraEncodings';
import type { MediaSource } from '../domain/project';
import { getRecordingFormat } from '../domain/video/logConversion';
import type { Storage } from '../storage/Storage';

const RECENT_ENCODING_KEY = 'recentSourceEncoding';
const FORMAT_KEY_PREFIX = 'sourceEncoding ';

export function getRecentEncoding({ database }: Storage): Promise<CameraEncodingId | undefined> {
  return database.localStorage.get<CameraEncodingId>(RECENT_ENCODING_KEY);
}

/** Returns the encoding that the user last chose for a clip in the recording format of `source`. */
export async function getFormatEncoding(
  { database }: Storage,
  source: MediaSource,
): Promise<CameraEncodingId | undefined> {
  const format = getRecordingFormat(source);
  return format === null ? undefined : database.localStorage.get<CameraEncodingId>(FORMAT_KEY_PREFIX + format);
}

export async function saveEncodingChoice(
  { database }: Storage,
  source: MediaSource,
  encoding: CameraEncodingId,
): Promise<void> {
  await database.localStorage.set(RECENT_ENCODING_KEY, encoding);
  const format = getRecordingFormat(source);
  if (format !== null) await database.localStorage.set(FORMAT_KEY_PREFIX + format, encoding);
}
