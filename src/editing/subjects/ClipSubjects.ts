import { createContext } from 'react';
import type { Composition } from '../../domain/composition';

/** What the Depth tab needs for a layer over a whole timeline or template. */
export interface ClipSubjects {
  composition: Composition;
  /** Opens the brush and the magic wand on the subject of a clip. */
  refineSubject: (clipId: string) => void;
}

/** Null where layers cover a single photo or clip. */
export const ClipSubjectsContext = createContext<ClipSubjects | null>(null);
