import { waitForDuration } from '../../domain/async';
import { toSampleFrames } from '../../domain/audio/audioFormat';
import { AudioResampler } from '../../domain/audio/AudioResampler';
import { toFileName } from '../../domain/name';
import type { AudioSource } from '../../domain/timeline/timelineEditing';
import type { FileSystem } from '../../services/FileSystem';
import type { MusicTrack } from '../../services/MusicCatalog';
import { getBaseName, publishFile, runWithTemporaryPath } from '../../storage/files';
import type { AppServices } from '../AppServices';
import { AudioClock } from '../playback/AudioClock';
import { getAudioExtension, importAudio } from './importAudio';

export function getTrackCacheDirectory(fileSystem: FileSystem): string {
  return `${fileSystem.cacheDirectory}/music`;
}

/** Returns the path of a track in the cache, so that adding it after a preview downloads nothing. */
async function getCachedTrack(
  { fileSystem, musicCatalog }: AppServices,
  track: MusicTrack,
  signal: AbortSignal,
): Promise<string> {
  const file = musicCatalog.getTrackFile(track, signal);
  const path = `${getTrackCacheDirectory(fileSystem)}/${toFileName(track.id, getAudioExtension(file))}`;
  if (await fileSystem.hasPath(path)) return path;
  await runWithTemporaryPath(fileSystem, async (temporaryPath) => {
    await file.copyTo(temporaryPath);
    if (!(await fileSystem.hasPath(path))) await publishFile(fileSystem, temporaryPath, path);
  });
  return path;
}

export async function importCatalogTrack(
  services: AppServices,
  track: MusicTrack,
  signal: AbortSignal,
): Promise<AudioSource> {
  const path = await getCachedTrack(services, track, signal);
  const source = await importAudio(services, {
    name: getBaseName(path),
    copyTo: (destinationPath) => services.fileSystem.copyFile(path, destinationPath),
  });
  return { ...source, name: track.title, credit: `${track.artist} · ${track.license}` };
}

/** Plays a track, and resolves at its end or when `signal` aborts. */
export async function previewCatalogTrack(
  services: AppServices,
  track: MusicTrack,
  signal: AbortSignal,
): Promise<void> {
  const decoder = await services.videoCodec.openAudioDecoder(await getCachedTrack(services, track, signal), 0);
  const resampler = new AudioResampler(() => decoder.readChunk(), 0);
  let positionMs = 0;
  function readSamplesUntil(endMs: number) {
    const frameCount = toSampleFrames(endMs - positionMs);
    positionMs = endMs;
    return resampler.readSamples(frameCount);
  }
  try {
    const queue = await services.audioOutput.openQueue();
    const clock = new AudioClock(queue, { readSamplesUntil }, 0, track.durationMs);
    await clock
      .feedQueue(signal)
      .then(() => waitForDuration(track.durationMs - clock.getTimeMs(), signal))
      .finally(() => queue.close());
  } finally {
    decoder.close();
  }
}
