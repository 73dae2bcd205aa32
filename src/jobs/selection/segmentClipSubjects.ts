import type { TaskOptions } from '../../domain/async';
import type { CompositionClip } from '../../domain/composition';
import { createSelection } from '../../domain/editStack/selection';
import type { SubjectsByClipId } from '../../domain/layers/clipSubjects';
import { hasErrorCode } from '../../domain/userError';
import type { AppServices } from '../AppServices';
import { createSegmentedSelection } from './createSegmentedSelection';

/** Selects the subject of each clip. A clip without one gets an empty brush selection, so it is not segmented again. */
export async function segmentClipSubjects(
  services: AppServices,
  clips: CompositionClip[],
  { signal, onProgress }: TaskOptions = {},
): Promise<SubjectsByClipId> {
  const subjects: SubjectsByClipId = {};
  for (const [index, { id, source, editStack }] of clips.entries()) {
    const options = { signal, onProgress: (progress: number) => onProgress?.((index + progress) / clips.length) };
    try {
      subjects[id] = await createSegmentedSelection(services, { mediaSource: source, editStack }, 'subject', options);
    } catch (error) {
      if (!hasErrorCode(error, 'noSubjectFound')) throw error;
      subjects[id] = createSelection({ kind: 'brush' });
    }
  }
  return subjects;
}
