import { createContext } from 'react';
import type { Composition } from '../../domain/composition';

/** What the Depth tab needs for a layer over a whole timeline or template. */
export interface ClipSubjects {
  composition: Composition;
  /** Opens the brush and the magic wand on the subject of a clip, from the Depth tab of a layer. */
  refineSubject: (clipId: string, layerId: string) => void;
  /** A refinement unmounts the layer's panel, which then reopens on this layer's Depth tab. */
  returnLayerId: string | undefined;
  clearReturnLayer: () => void;
}

/** Null where layers cover a single photo or clip. */
export const ClipSubjectsContext = createContext<ClipSubjects | null>(null);
