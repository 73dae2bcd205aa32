import type { TaskOptions } from '../../domain/async';
import type { CompositionClip } from '../../domain/composition';
import { isPatchLayer } from '../../domain/editStack/patchLayer';
import { createSelection, type Selection } from '../../domain/editStack/selection';
import { resolveTrim } from '../../domain/editStack/trim';
import { createEmptySubject, type SubjectsByClipId } from '../../domain/layers/clipSubjects';
import { readLayout } from '../../domain/segmentation/segmentationFile';
import { getSampleTimes, STILL_SAMPLE_TIMES, type SampleTimes } from '../../domain/segmentation/sequence';
import { hasErrorCode } from '../../domain/userError';
import { readEditFile } from '../../storage/editFiles';
import type { AppServices } from '../AppServices';
import { createSegmentedSelection } from './createSegmentedSelection';

export interface SubjectRequest {
  clips: CompositionClip[];
  /** All clips of the composition. Their stored segmentations are reused where they apply. */
  allClips: CompositionClip[];
}

/** Clips with equal keys, such as the parts of a split clip, give the model the same pixels. */
function getSignalKey({ source, editStack }: CompositionClip): string {
  const patches = editStack.layers.filter(isPatchLayer);
  return JSON.stringify([source.sourceUri, source.raw, editStack.sourceOverride, patches]);
}

function getRequiredTimes({ source: { video, durationMs }, editStack }: CompositionClip): SampleTimes {
  if (!video || durationMs === null) return STILL_SAMPLE_TIMES;
  return getSampleTimes(durationMs, video.frameRate, resolveTrim(editStack.trim, durationMs));
}

function getSegmentationKey(clip: CompositionClip, times = getRequiredTimes(clip)): string {
  return [getSignalKey(clip), times.startMs, times.intervalMs, times.sampleCount].join();
}

/** The sample times are read from each file, because its clip may have been trimmed since it was segmented. */
async function loadStoredSubjects(
  { fileSystem }: AppServices,
  { clips, allClips }: SubjectRequest,
): Promise<Record<string, Selection>> {
  const signalKeys = clips.map(getSignalKey);
  const subjectsByKey: Record<string, Selection> = {};
  for (const clip of allClips) {
    const bitmapUri = clip.editStack.subject?.bitmapUri;
    if (!bitmapUri || !signalKeys.includes(getSignalKey(clip))) continue;
    const times = readLayout(await readEditFile(fileSystem, bitmapUri));
    subjectsByKey[getSegmentationKey(clip, times)] = createSelection({ kind: 'subject', bitmapUri });
  }
  return subjectsByKey;
}

async function segmentSubject(
  services: AppServices,
  { source, editStack }: CompositionClip,
  options: TaskOptions,
): Promise<Selection> {
  try {
    return await createSegmentedSelection(services, { mediaSource: source, editStack }, 'subject', options);
  } catch (error) {
    if (!hasErrorCode(error, 'noSubjectFound')) throw error;
    return createEmptySubject();
  }
}

/** Selects the subject of each of `request.clips`. Clips that show the same frames share one segmentation. */
export async function segmentClipSubjects(
  services: AppServices,
  request: SubjectRequest,
  { signal, onProgress }: TaskOptions = {},
): Promise<SubjectsByClipId> {
  const subjectsByKey = await loadStoredSubjects(services, request);
  const clipsByKey = new Map(request.clips.map((clip) => [getSegmentationKey(clip), clip]));
  const pendingEntries = [...clipsByKey].filter(([key]) => !(key in subjectsByKey));
  for (const [index, [key, clip]] of pendingEntries.entries()) {
    subjectsByKey[key] = await segmentSubject(services, clip, {
      signal,
      onProgress: (progress) => onProgress?.((index + progress) / pendingEntries.length),
    });
  }
  return Object.fromEntries(request.clips.map((clip) => [clip.id, subjectsByKey[getSegmentationKey(clip)]]));
}
