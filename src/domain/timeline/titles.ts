import { isClipVisible } from '../composition';
import type { EditChanges, EditStack } from '../editStack/editStack';
import type { Layer } from '../editStack/layer';

const DEFAULT_TITLE_TIMING = { inMs: 0, outMs: 3000, fadeInMs: 0, fadeOutMs: 0 };

export function getTitlesAt({ layers, timeline }: EditStack, timeMs: number): Layer[] {
  return layers.filter(({ id }) => isClipVisible({ timing: timeline.layerTimings[id] }, timeMs));
}

/** Replaces the titles shown at `timeMs`. A new one starts there, unless it replaces another, as the parts of a broken text do. */
export function setTitlesAt(editStack: EditStack, timeMs: number, titles: Layer[]): EditChanges {
  const { timeline } = editStack;
  const previousTitles = getTitlesAt(editStack, timeMs);
  const replacedTitle = previousTitles.find((previous) => titles.every(({ id }) => id !== previous.id));
  const newTiming = replacedTitle
    ? timeline.layerTimings[replacedTitle.id]
    : { ...DEFAULT_TITLE_TIMING, startMs: timeMs };
  const layers = [...editStack.layers.filter((layer) => !previousTitles.includes(layer)), ...titles];
  const layerTimings = Object.fromEntries(layers.map(({ id }) => [id, timeline.layerTimings[id] ?? newTiming]));
  return { layers, timeline: { ...timeline, layerTimings } };
}
