import { getEndMs, type Composition, type CompositionClip, type Timing } from '../composition';
import type { Clip } from '../editStack/editStack';
import { isGraphicLayer } from '../editStack/layer';
import { createSelection, type Selection } from '../editStack/selection';

export type SubjectsByClipId = Partial<Record<string, Selection>>;

function hasTimeOverlap(first: Timing | null, second: Timing | null): boolean {
  return !first || !second || (first.startMs < getEndMs(second) && second.startMs < getEndMs(first));
}

/** Returns the clips that are shown at the same time as one of `layers`. */
export function getClipsUnderLayers({ clips, layers }: Pick<Composition, 'clips' | 'layers'>): CompositionClip[] {
  return clips.filter((clip) => layers.some(({ timing }) => hasTimeOverlap(clip.timing, timing)));
}

/** Returns the clips whose `subject` a layer of the composition is behind. */
export function getOccludingClips({ clips, layers }: Composition): CompositionClip[] {
  const occludedLayers = layers.filter(({ layer }) => isGraphicLayer(layer) && layer.behindSubject);
  return getClipsUnderLayers({ clips, layers: occludedLayers });
}

/** Returns the occluding clips that have not been segmented. */
export function getClipsMissingSubject(composition: Composition): CompositionClip[] {
  return getOccludingClips(composition).filter(({ editStack }) => !editStack.subject);
}

/** Unlike a null `subject`, an empty one is not segmented again. */
export function createEmptySubject(): Selection {
  return createSelection({ kind: 'brush' });
}

export function isEmptySubject(subject: Selection | null): boolean {
  return subject?.bitmapUri === null && subject.paintUri === null;
}

export function setClipSubjects(clips: Clip[], subjects: SubjectsByClipId): Clip[] {
  return clips.map((clip) => {
    const subject = subjects[clip.id];
    return subject ? { ...clip, editStack: { ...clip.editStack, subject } } : clip;
  });
}
