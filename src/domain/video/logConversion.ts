import type { CameraEncodingId } from '../color/cameraEncodings';
import type { EditChanges, EditStack } from '../editStack/editStack';
import { getLongEdge } from '../geometry';
import type { MediaSource } from '../project';

/** The encoding that the user assigns to a source. `srgb` means that it is not log. */
export type EncodingChoice = CameraEncodingId | 'srgb';

/** Many cameras and every transcoder tag log footage as BT.709, so a clip that declares no encoding can be log too. */
export function canBeLogClip({ video, colorSpace, sourceEncoding }: MediaSource): boolean {
  return video !== undefined && (colorSpace === 'log' || sourceEncoding === null);
}

/** Returns a key that the clips of one camera in one mode share, in either orientation. It is null for a photo. */
export function getRecordingFormat(source: MediaSource): string | null {
  const { width, height, video, signalRange, sourceUri } = source;
  if (!video) return null;
  const extension = sourceUri.split('.').at(-1);
  return [getLongEdge(source), Math.min(width, height), video.frameRate, signalRange, extension].join(' ');
}

export function getEncodingChanges({ sourceOverride }: EditStack, choice: EncodingChoice): EditChanges {
  const encoding = choice === 'srgb' ? null : choice;
  return { logTo709: encoding !== null, sourceOverride: { ...sourceOverride, encoding } };
}
