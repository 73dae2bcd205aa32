import { getExposureName } from '../../domain/raw/rawSource';
import type { CameraFile } from '../../services/ExternalCamera';

/** The files of one shutter press, which the picker shows as one cell. */
export interface CameraShot {
  id: string;
  files: CameraFile[];
}

/** Groups adjacent files of the same name. `files` are in time order, so a reused name stays a separate shot. */
export function groupCameraFiles(files: CameraFile[]): CameraShot[] {
  const shots: CameraShot[] = [];
  for (const file of files) {
    const previous = shots.at(-1);
    if (previous && getExposureName(previous.files[0].name) === getExposureName(file.name)) previous.files.push(file);
    else shots.push({ id: file.id, files: [file] });
  }
  return shots;
}
