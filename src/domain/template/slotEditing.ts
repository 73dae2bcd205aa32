import { getClipFrameRect } from '../composition';
import { MAX_FRAMING_ZOOM, type Framing } from '../editStack/clip';
import type { Clip } from '../editStack/editStack';
import { toPixelRect, type Point, type Rect, type Size } from '../geometry';
import { clamp } from '../math';
import { UserError } from '../userError';

/** Each video holds a hardware decoder while the template plays. */
const MAX_VIDEO_COUNT = 4;

/** Puts `newClips` into the slots from `startIndex` on, and drops those for which there is no slot. */
export function fillSlots(clips: Clip[], startIndex: number, newClips: Clip[], slotCount: number): Clip[] {
  const filledClips = [...clips.slice(0, startIndex), ...newClips, ...clips.slice(startIndex + newClips.length)].slice(
    0,
    slotCount,
  );
  if (filledClips.filter(({ source }) => source.video).length > MAX_VIDEO_COUNT) {
    throw new UserError('templateClipLimit', { limit: MAX_VIDEO_COUNT });
  }
  return filledClips;
}

export function swapSlots(clips: Clip[], firstIndex: number, secondIndex: number): Clip[] {
  const swappedClips = [...clips];
  swappedClips[firstIndex] = clips[secondIndex];
  swappedClips[secondIndex] = clips[firstIndex];
  return swappedClips;
}

export function setSlotFraming(clips: Clip[], slotIndex: number, changes: Partial<Framing>): Clip[] {
  'worklet';
  return clips.map((clip, index) =>
    index === slotIndex ? { ...clip, framing: { ...clip.framing, ...changes } } : clip,
  );
}

/** Returns the index of the slot that contains `point`, or -1. */
export function findSlotIndex(slotBounds: Rect[], point: Point): number {
  'worklet';
  return slotBounds.findIndex(
    ({ x, y, width, height }) => point.x >= x && point.x <= x + width && point.y >= y && point.y <= y + height,
  );
}

/** Returns the framing after a pan, in pixels of `size`, and a pinch. The clip always covers `bounds`. */
export function dragFraming(clip: Clip, bounds: Rect, size: Size, change: Point & { scale: number }): Framing {
  'worklet';
  const slotRect = toPixelRect(bounds, size);
  const frameRect = getClipFrameRect({ size }, { ...clip, bounds, timing: null }, size);
  const panAxis = (position: number, distance: number, overflow: number) =>
    overflow < 1 ? position : clamp(position - distance / overflow, 0, 1);
  return {
    x: panAxis(clip.framing.x, change.x, frameRect.width - slotRect.width),
    y: panAxis(clip.framing.y, change.y, frameRect.height - slotRect.height),
    zoom: clamp(clip.framing.zoom * change.scale, 1, MAX_FRAMING_ZOOM),
  };
}
