import type { Point, Size } from '../geometry';
import { clamp, findLargestValid, mix } from '../math';
import { fitCrop, getCropFitScale, getTurnedSize, MIN_CROP_FRACTION, type Crop } from './crop';

/** The edges that a drag moves on each axis: -1 is left or top, 1 is right or bottom. Zero on both moves the rectangle. */
export type CropHandle = Point;

const MIN_DRAGGED_FRACTION = 0.05;
const FIT_TOLERANCE = 1e-9;

/** Removes the rounding errors that would put a field outside the range of its schema. */
function clampCrop(crop: Crop): Crop {
  'worklet';
  const w = clamp(crop.w, MIN_CROP_FRACTION, 1);
  const h = clamp(crop.h, MIN_CROP_FRACTION, 1);
  return { ...crop, x: clamp(crop.x, 0, 1 - w), y: clamp(crop.y, 0, 1 - h), w, h };
}

function isInsideSource(sourceSize: Size, crop: Crop): boolean {
  'worklet';
  return [crop.angle, 0].every((angle) => getCropFitScale(sourceSize, { ...crop, angle }) >= 1 - FIT_TOLERANCE);
}

function mixCrops(start: Crop, end: Crop, fraction: number): Crop {
  'worklet';
  const mixed = { ...start };
  for (const field of ['x', 'y', 'w', 'h'] as const) mixed[field] = mix(start[field], end[field], fraction);
  return mixed;
}

/** Moves from `start` toward `target` until the rectangle meets the edge of the source. */
function approachCrop(sourceSize: Size, start: Crop, target: Crop): Crop {
  'worklet';
  const fraction = findLargestValid(0, 1, (value) => isInsideSource(sourceSize, mixCrops(start, target, value)));
  return clampCrop(mixCrops(start, target, fraction));
}

/** Keeps the side opposite to `handle` fixed. */
function resizeCrop(crop: Crop, handle: CropHandle, w: number, h: number): Crop {
  'worklet';
  const x = crop.x + ((crop.w - w) * (1 - handle.x)) / 2;
  const y = crop.y + ((crop.h - h) * (1 - handle.y)) / 2;
  return { ...crop, x, y, w, h };
}

function findEdge(position: number, start: number, length: number, tolerance: number): number {
  'worklet';
  // The middle third of a small rectangle still moves it.
  const innerTolerance = Math.min(tolerance, length / 3);
  if (position < start + innerTolerance) return -1;
  return position > start + length - innerTolerance ? 1 : 0;
}

/** Returns the handle for a touch at `point`. Both `point` and `tolerance` are in the units of the crop's rectangle. */
export function findCropHandle(crop: Crop, point: Point, tolerance: Size): CropHandle {
  'worklet';
  return {
    x: findEdge(point.x, crop.x, crop.w, tolerance.width),
    y: findEdge(point.y, crop.y, crop.h, tolerance.height),
  };
}

export interface CropDrag {
  handle: CropHandle;
  translation: Point;
  keepsRatio: boolean;
}

/** Returns the fitted `crop` after a drag. Each axis moves separately, so the rectangle slides along an edge. */
export function dragCrop(sourceSize: Size, crop: Crop, { handle, translation, keepsRatio }: CropDrag): Crop {
  'worklet';
  if (handle.x === 0 && handle.y === 0) {
    const moved = approachCrop(sourceSize, crop, { ...crop, x: crop.x + translation.x });
    return approachCrop(sourceSize, moved, { ...moved, y: crop.y + translation.y });
  }
  const w = Math.max(Math.min(MIN_DRAGGED_FRACTION, crop.w), crop.w + handle.x * translation.x);
  const h = Math.max(Math.min(MIN_DRAGGED_FRACTION, crop.h), crop.h + handle.y * translation.y);
  if (!keepsRatio) {
    const widened = approachCrop(sourceSize, crop, resizeCrop(crop, handle, w, crop.h));
    return approachCrop(sourceSize, widened, resizeCrop(widened, handle, widened.w, h));
  }
  const meanGrowth = (w / crop.w - 1 + (h / crop.h - 1)) / (Math.abs(handle.x) + Math.abs(handle.y));
  const scale = Math.max(1 + meanGrowth, Math.min(1, MIN_DRAGGED_FRACTION / Math.min(crop.w, crop.h)));
  return approachCrop(sourceSize, crop, resizeCrop(crop, handle, crop.w * scale, crop.h * scale));
}

/** Returns the width of the cropped frame divided by its height. */
export function getCropRatio(sourceSize: Size, crop: Crop): number {
  const { width, height } = getTurnedSize(sourceSize, crop);
  return (width * crop.w) / (height * crop.h);
}

/** Returns the largest crop of `ratio`, as close as possible to the center of `crop`. */
export function setCropRatio(sourceSize: Size, crop: Crop, ratio: number): Crop {
  const relativeRatio = ratio / getCropRatio(sourceSize, { ...crop, w: 1, h: 1 });
  const center = { x: 0, y: 0 };
  return clampCrop(
    resizeCrop(fitCrop(sourceSize, crop), center, Math.min(1, relativeRatio), Math.min(1, 1 / relativeRatio)),
  );
}

/** Turns the cropped frame a quarter clockwise. */
export function rotateCrop(crop: Crop): Crop {
  return clampCrop({
    x: 1 - crop.y - crop.h,
    y: crop.x,
    w: crop.h,
    h: crop.w,
    angle: crop.angle,
    quarterTurns: ([1, 2, 3, 0] as const)[crop.quarterTurns],
    flipHorizontal: crop.flipVertical,
    flipVertical: crop.flipHorizontal,
  });
}

export function flipCropHorizontally(crop: Crop): Crop {
  return clampCrop({ ...crop, x: 1 - crop.x - crop.w, angle: 0 - crop.angle, flipHorizontal: !crop.flipHorizontal });
}

export function flipCropVertically(crop: Crop): Crop {
  return clampCrop({ ...crop, y: 1 - crop.y - crop.h, angle: 0 - crop.angle, flipVertical: !crop.flipVertical });
}
