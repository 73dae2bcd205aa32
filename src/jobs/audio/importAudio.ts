import { createId } from '../../domain/id';
import { getNameFromFileName } from '../../domain/name';
import type { AudioSource } from '../../domain/timeline/timelineEditing';
import { getErrorMessage, UserError } from '../../domain/userError';
import type { PickedFile } from '../../services/PickedFile';
import { getDocumentPath, publishFile, runWithTemporaryPath } from '../../storage/files';
import type { AppServices } from '../AppServices';

export function getAudioExtension({ name }: PickedFile): string {
  return /\.([a-z\d]{2,4})$/.exec(name.toLowerCase())?.[1] ?? 'm4a';
}

/** Copies an audio file into the app's storage. The timeline to which it is then added keeps it there. */
export function importAudio({ fileSystem, videoCodec }: AppServices, file: PickedFile): Promise<AudioSource> {
  const extension = getAudioExtension(file);
  return runWithTemporaryPath(fileSystem, async (temporaryPath) => {
    const path = `${temporaryPath}.${extension}`;
    await file.copyTo(path);
    if ((await fileSystem.getFileByteCount(path)) === 0) throw new UserError('fileEmpty');
    const { audio, durationMs } = await videoCodec.probeMedia(path).catch((error: unknown) => {
      throw new UserError('fileUnreadable', { cause: getErrorMessage(error) });
    });
    if (!audio?.isDecodable || !(durationMs > 0)) throw new UserError('audioTrackMissing');
    const sourceUri = `audio/${createId()}.${extension}`;
    await publishFile(fileSystem, path, getDocumentPath(fileSystem, sourceUri));
    return { name: getNameFromFileName(file.name), sourceUri, sourceDurationMs: durationMs };
  });
}
