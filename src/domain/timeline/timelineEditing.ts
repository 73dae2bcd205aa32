import { getEndMs } from '../composition';
import type { Clip, EditChanges, EditStack } from '../editStack/editStack';
import type { AudioItem } from '../editStack/timeline';
import { createId } from '../id';
import { clamp } from '../math';
import { snapToFrame } from '../video/frameRate';
import { arrangeClips } from './timelineComposition';
import { replaceItem, type TimelineItem } from './timelineItems';

export const MIN_ITEM_DURATION_MS = 100;

const DEFAULT_MUSIC_FADE_OUT_MS = 1500;

export type ItemEdge = 'start' | 'end';

/** An audio file in the app's storage. */
export type AudioSource = Pick<AudioItem, 'name' | 'credit' | 'sourceUri' | 'sourceDurationMs'>;

/** Returns the smallest and the largest distance in time by which an edge of `item` can move. */
export function getTrimLimits(
  { track, startMs, inMs, outMs, sourceDurationMs }: TimelineItem,
  edge: ItemEdge,
): [number, number] {
  const spareMs = Math.max(0, outMs - inMs - MIN_ITEM_DURATION_MS);
  if (edge === 'end') return [-spareMs, (sourceDurationMs ?? Infinity) - outMs];
  return [-Math.min(sourceDurationMs === null ? Infinity : inMs, track === 'video' ? Infinity : startMs), spareMs];
}

export function trimItem(
  editStack: EditStack,
  item: TimelineItem,
  edge: ItemEdge,
  requestedOffsetMs: number,
): EditChanges {
  const offsetMs = clamp(snapToFrame(requestedOffsetMs, editStack.timeline.frameRate), ...getTrimLimits(item, edge));
  if (edge === 'end') return replaceItem(editStack, item, [{ ...item, outMs: item.outMs + offsetMs }]);
  const range = item.sourceDurationMs === null ? { outMs: item.outMs - offsetMs } : { inMs: item.inMs + offsetMs };
  return replaceItem(editStack, item, [{ ...item, ...range, startMs: item.startMs + offsetMs }]);
}

export function reorderClip({ clips }: EditStack, clipId: string, index: number): EditChanges {
  const reordered = clips.filter(({ id }) => id !== clipId);
  reordered.splice(index, 0, ...clips.filter(({ id }) => id === clipId));
  return { clips: reordered };
}

/** A clip changes its index in the sequence. Any other item moves freely. */
export function moveItem(editStack: EditStack, item: TimelineItem, offsetMs: number): EditChanges {
  if (item.track !== 'video')
    return replaceItem(editStack, item, [{ ...item, startMs: Math.max(0, item.startMs + offsetMs) }]);
  const leadingEdgeMs = (offsetMs < 0 ? item.startMs : getEndMs(item)) + offsetMs;
  const earlierClips = arrangeClips(editStack.clips).filter(
    ({ id, timing }) => id !== item.id && (timing.startMs + getEndMs(timing)) / 2 < leadingEdgeMs,
  );
  return reorderClip(editStack, item.id, earlierClips.length);
}

/** Returns null if either part would be too short. */
export function splitItem(editStack: EditStack, item: TimelineItem, timeMs: number): EditChanges | null {
  if (Math.min(timeMs - item.startMs, getEndMs(item) - timeMs) < MIN_ITEM_DURATION_MS) return null;
  const sourceTimeMs = item.inMs + timeMs - item.startMs;
  return replaceItem(editStack, item, [
    { ...item, outMs: sourceTimeMs, fadeOutMs: 0 },
    { ...item, id: createId(), startMs: timeMs, inMs: sourceTimeMs, fadeInMs: 0 },
  ]);
}

export function duplicateItem(editStack: EditStack, item: TimelineItem): EditChanges {
  return replaceItem(editStack, item, [item, { ...item, id: createId(), startMs: getEndMs(item) }]);
}

export function updateClip({ clips }: EditStack, clipId: string, fields: Partial<Clip>): EditChanges {
  return { clips: clips.map((clip) => (clip.id === clipId ? { ...clip, ...fields } : clip)) };
}

/** New audio starts at the playhead, except for the first music, and for audio that the timeline's end would cut off. */
export function getNewAudioStartMs(
  { clips, timeline }: EditStack,
  track: AudioItem['track'],
  playheadMs: number,
): number {
  const isFirstMusic = track === 'music' && !timeline.audioItems.some((item) => item.track === 'music');
  const isAtEnd = arrangeClips(clips).every(({ timing }) => getEndMs(timing) - playheadMs < MIN_ITEM_DURATION_MS);
  return isFirstMusic || isAtEnd ? 0 : playheadMs;
}

export function addAudioItem(
  { timeline }: EditStack,
  track: AudioItem['track'],
  source: AudioSource,
  startMs: number,
): EditChanges {
  const levels = { volume: 1, fadeInMs: 0, fadeOutMs: track === 'music' ? DEFAULT_MUSIC_FADE_OUT_MS : 0 };
  const item = { ...source, ...levels, id: createId(), track, startMs, inMs: 0, outMs: source.sourceDurationMs };
  return { timeline: { ...timeline, audioItems: [...timeline.audioItems, item] } };
}

/** Returns `offsetMs`, adjusted by at most `toleranceMs` so that one of the moved `edgesMs` meets one of `targetsMs`. */
export function snapOffset(offsetMs: number, edgesMs: number[], targetsMs: number[], toleranceMs: number): number {
  'worklet';
  let snappedMs = offsetMs;
  let distanceMs = toleranceMs;
  for (const candidateMs of edgesMs.flatMap((edgeMs) => targetsMs.map((targetMs) => targetMs - edgeMs))) {
    if (Math.abs(candidateMs - offsetMs) > distanceMs) continue;
    snappedMs = candidateMs;
    distanceMs = Math.abs(candidateMs - offsetMs);
  }
  return snappedMs;
}
