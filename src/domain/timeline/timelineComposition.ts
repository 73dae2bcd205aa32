import { getEndMs, type CompositionClip, type MotionComposition, type Timing } from '../composition';
import type { Clip, EditStack } from '../editStack/editStack';
import { resolveTrim, type TimeRange } from '../editStack/trim';
import { scaleSize, UNIT_RECT, type Size } from '../geometry';

const DEFAULT_STILL_DURATION_MS = 3000;
const EMPTY_SHORT_EDGE = 1080;
const MAX_SHORT_EDGE = 2160;

export type TimedClip = Clip & CompositionClip & { timing: Timing };

function getClipRange({ source, editStack: { trim } }: Clip): TimeRange {
  return resolveTrim(trim, source.durationMs ?? trim.outMs ?? trim.inMs + DEFAULT_STILL_DURATION_MS);
}

/** Puts clips end to end. A transition overlaps its two clips, by at most half of either, so no three ever overlap. */
export function arrangeClips(clips: Clip[]): TimedClip[] {
  const timedClips: TimedClip[] = [];
  for (const clip of clips) {
    const range = getClipRange(clip);
    const previous = timedClips.at(-1)?.timing ?? { startMs: 0, inMs: 0, outMs: 0 };
    const overlapMs = Math.min(
      clip.transition?.durationMs ?? 0,
      (previous.outMs - previous.inMs) / 2,
      (range.outMs - range.inMs) / 2,
    );
    timedClips.push({
      ...clip,
      bounds: UNIT_RECT,
      timing: { ...range, startMs: getEndMs(previous) - overlapMs },
      transition: clip.transition && overlapMs > 0 ? { ...clip.transition, durationMs: overlapMs } : null,
    });
  }
  return timedClips;
}

/** The short edge is that of the largest source. */
function getTimelineSize({ clips, timeline }: EditStack): Size {
  const [width, height] = timeline.aspectRatio.split(':').map(Number);
  const sourceEdges = clips.map(({ source }) => Math.min(source.width, source.height, MAX_SHORT_EDGE));
  const shortEdge = clips.length > 0 ? Math.max(...sourceEdges) : EMPTY_SHORT_EDGE;
  return scaleSize({ width, height }, shortEdge / Math.min(width, height));
}

/** A timeline ends with its last clip, which cuts off any longer sound or text. */
export function createTimelineComposition(editStack: EditStack): MotionComposition {
  const { lookId, lookStrength, layers, timeline } = editStack;
  const clips = arrangeClips(editStack.clips);
  const clipSounds = clips
    .filter((clip) => clip.source.video?.hasAudio && !clip.editStack.isMuted)
    .map(({ timing, source, volume, fadeInMs, fadeOutMs }) => ({
      ...timing,
      track: 'video' as const,
      sourceUri: source.sourceUri,
      volume,
      fadeInMs,
      fadeOutMs,
    }));
  const lastClip = clips.at(-1);
  const durationMs = lastClip ? getEndMs(lastClip.timing) : 0;
  return {
    size: getTimelineSize(editStack),
    motion: { durationMs, frameRate: timeline.frameRate },
    clips,
    sharedLook: lookId === null ? null : { lookId, lookStrength },
    layers: layers.map((layer) => {
      const { fadeInMs, fadeOutMs, ...timing } = timeline.layerTimings[layer.id];
      return { layer, timing, fadeInMs, fadeOutMs };
    }),
    audioItems: [...clipSounds, ...timeline.audioItems]
      .filter(({ volume, startMs }) => volume > 0 && startMs < durationMs)
      .map((item) => ({ ...item, outMs: Math.min(item.outMs, item.inMs + durationMs - item.startMs) })),
  };
}
