import { createVideoComposition, type Composition } from '../composition';
import type { EditStack } from '../editStack/editStack';
import type { Template } from '../editStack/template';
import { scaleSize, toFractionRect, type Rect } from '../geometry';

/** Templates are 1080 units wide, so a story exports at 2160×3840. */
const PIXELS_PER_UNIT = 2;

/** Returns the slots in fractions of the template. */
export function getSlotBounds({ slots, size }: Template): Rect[] {
  return slots.map((slot) => toFractionRect(slot, size));
}

/** Clips fill the slots in order. Videos play together, and the longest one sets the duration. */
export function createTemplateComposition({ template, clips, layers, lookId, lookStrength }: EditStack): Composition {
  if (!template) throw new Error('The edit stack of a template project must have a template');
  const slotBounds = getSlotBounds(template);
  const videos = clips
    .filter(({ source }) => source.video)
    .map(({ source, editStack }) => createVideoComposition(source, editStack));
  const motion = {
    durationMs: Math.max(...videos.map((video) => video.motion.durationMs)),
    frameRate: Math.max(...videos.map((video) => video.motion.frameRate)),
  };
  return {
    size: scaleSize(template.size, PIXELS_PER_UNIT),
    motion: videos.length > 0 ? motion : null,
    clips: clips.map((clip, index) => ({ ...clip, bounds: slotBounds[index], timing: null })),
    sharedLook: lookId === null ? null : { lookId, lookStrength },
    layers: layers.map((layer) => ({ layer, timing: null, fadeInMs: 0, fadeOutMs: 0 })),
    template,
    audioItems: videos.flatMap((video) => video.audioItems),
  };
}
