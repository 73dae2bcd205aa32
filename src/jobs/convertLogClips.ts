import type { CameraEncodingId } from '../domain/color/cameraEncodings';
import { recordStep } from '../domain/history';
import type { Project } from '../domain/project';
import { updateEditHistories } from '../storage/projectBatchRepository';
import type { Storage } from '../storage/Storage';
import { toBatchEdit, type BatchEdit } from './applyLook';

/** Many cameras and every transcoder tag log footage as BT.709, so a clip that declares no encoding can be log too. */
export function canBeLogClip({ type, colorSpace, sourceEncoding }: Project): boolean {
  return type === 'video' && (colorSpace === 'log' || sourceEncoding === null);
}

/** Switches Log→709 on for the clips among `projectIds`. Those that declare no encoding get `fallbackEncoding`. */
export async function convertLogClips(
  storage: Storage,
  projectIds: string[],
  fallbackEncoding: CameraEncodingId | null,
): Promise<BatchEdit> {
  const projects = await updateEditHistories(storage, projectIds, (history, project) => {
    if (!canBeLogClip(project)) return history;
    const { sourceOverride } = history.present;
    const encoding = project.sourceEncoding ? sourceOverride.encoding : fallbackEncoding;
    return recordStep(history, { logTo709: true, sourceOverride: { ...sourceOverride, encoding } });
  });
  return toBatchEdit(projects);
}
