import type { Timing } from '../composition';
import type { EditChanges, EditStack } from '../editStack/editStack';
import { arrangeClips } from './timelineComposition';

export const TRACKS = ['video', 'text', 'music', 'sfx', 'voice'] as const;

export type Track = (typeof TRACKS)[number];

/** A clip, a title or a sound, in the one shape on which timeline edits work. */
export interface TimelineItem extends Timing {
  id: string;
  track: Track;
  /** Null for a title or a photo, which can have any length. */
  sourceDurationMs: number | null;
  volume: number;
  fadeInMs: number;
  fadeOutMs: number;
}

export function getTimelineItems({ clips, layers, timeline }: EditStack): TimelineItem[] {
  return [
    ...arrangeClips(clips).map(({ id, source, timing, volume, fadeInMs, fadeOutMs }) => ({
      ...timing,
      id,
      track: 'video' as const,
      sourceDurationMs: source.durationMs,
      volume,
      fadeInMs,
      fadeOutMs,
    })),
    ...layers.map(({ id }) => ({
      ...timeline.layerTimings[id],
      id,
      track: 'text' as const,
      sourceDurationMs: null,
      volume: 0,
    })),
    ...timeline.audioItems,
  ];
}

/**
 * Returns the changes that substitute `replacements` for `item`. Each has the content of `item` with its own id, timing
 * and levels. Clips follow one another, so their `startMs` is ignored.
 */
export function replaceItem(
  { clips, layers, timeline }: EditStack,
  item: TimelineItem,
  replacements: TimelineItem[],
): EditChanges {
  function replaceEntry<Entry extends { id: string }>(
    entries: Entry[],
    createEntry: (entry: Entry, replacement: TimelineItem) => Entry,
  ): Entry[] {
    return entries.flatMap((entry) =>
      entry.id === item.id ? replacements.map((replacement) => createEntry(entry, replacement)) : entry,
    );
  }

  if (item.track === 'video') {
    return {
      clips: replaceEntry(clips, (clip, { id, inMs, outMs, volume, fadeInMs, fadeOutMs }) => ({
        ...clip,
        id,
        volume,
        fadeInMs,
        fadeOutMs,
        transition: id === clip.id ? clip.transition : null,
        editStack: { ...clip.editStack, trim: { inMs, outMs } },
      })),
    };
  }
  if (item.track === 'text') {
    const { [item.id]: replacedTiming, ...layerTimings } = timeline.layerTimings;
    for (const { id, startMs, inMs, outMs, fadeInMs, fadeOutMs } of replacements)
      layerTimings[id] = { startMs, inMs, outMs, fadeInMs, fadeOutMs };
    return {
      layers: replaceEntry(layers, (layer, { id }) => ({ ...layer, id })),
      timeline: { ...timeline, layerTimings },
    };
  }
  const audioItems = replaceEntry(timeline.audioItems, (audio, { track, sourceDurationMs, ...fields }) => ({
    ...audio,
    ...fields,
  }));
  return { timeline: { ...timeline, audioItems } };
}
