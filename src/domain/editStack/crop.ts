import * as v from 'valibot';
import {
  composeTransforms,
  createRotation,
  createScaling,
  createTranslation,
  transformRect,
  type AffineTransform,
} from '../affineTransform';
import { getContainScale, scaleSize, toPixelRect, type Size } from '../geometry';
import { mix } from '../math';
import { createRangeField } from './fields';

export const MIN_CROP_FRACTION = 0.01;
export const MAX_CROP_ANGLE = 45;

/**
 * The source is turned clockwise by `quarterTurns`, flipped, and straightened by `angle` degrees about its center.
 * `x`, `y`, `w` and `h` then select a rectangle, in fractions of the turned size.
 */
export const cropSchema = v.strictObject({
  x: createRangeField(0, 1),
  y: createRangeField(0, 1),
  w: createRangeField(MIN_CROP_FRACTION, 1, 1),
  h: createRangeField(MIN_CROP_FRACTION, 1, 1),
  angle: createRangeField(-MAX_CROP_ANGLE, MAX_CROP_ANGLE),
  quarterTurns: v.optional(v.picklist([0, 1, 2, 3]), 0),
  flipHorizontal: v.optional(v.boolean(), false),
  flipVertical: v.optional(v.boolean(), false),
});

export type Crop = v.InferOutput<typeof cropSchema>;

export function getTurnedSize({ width, height }: Size, crop: Crop): Size {
  'worklet';
  return crop.quarterTurns % 2 === 0 ? { width, height } : { width: height, height: width };
}

/** Returns the largest scaling of the crop's rectangle, about the center of the source, that stays inside the source. */
export function getCropFitScale(sourceSize: Size, crop: Crop): number {
  'worklet';
  const size = getTurnedSize(sourceSize, crop);
  const centeredRect = toPixelRect({ x: crop.x - 0.5, y: crop.y - 0.5, width: crop.w, height: crop.h }, size);
  const { x, y, width, height } = transformRect(createRotation(-crop.angle), centeredRect);
  return getContainScale({ width: 2 * Math.max(-x, x + width), height: 2 * Math.max(-y, y + height) }, size);
}

/**
 * Returns the crop as it is rendered: shrunk until it has no empty corner. The stored rectangle keeps its size, so
 * reducing the angle again restores it.
 */
export function fitCrop(sourceSize: Size, crop: Crop): Crop {
  'worklet';
  const scale = getCropFitScale(sourceSize, crop);
  if (scale >= 1) return crop;
  return { ...crop, x: mix(0.5, crop.x, scale), y: mix(0.5, crop.y, scale), w: crop.w * scale, h: crop.h * scale };
}

/** Returns the size of the cropped frame in source pixels. */
export function getCroppedSize(sourceSize: Size, crop: Crop): Size {
  'worklet';
  const { width, height } = getTurnedSize(sourceSize, crop);
  const { w, h } = fitCrop(sourceSize, crop);
  return scaleSize({ width: width * w, height: height * h }, 1);
}

/** Returns the transform from fractions of the source to fractions of the cropped frame. */
export function getCropTransform(sourceSize: Size, crop: Crop): AffineTransform {
  'worklet';
  const { width, height } = getTurnedSize(sourceSize, crop);
  const { x, y } = fitCrop(sourceSize, crop);
  const croppedSize = getCroppedSize(sourceSize, crop);
  return composeTransforms([
    createTranslation(-0.5, -0.5),
    createScaling(sourceSize.width, sourceSize.height),
    createRotation(crop.quarterTurns * 90),
    createScaling(crop.flipHorizontal ? -1 : 1, crop.flipVertical ? -1 : 1),
    createRotation(crop.angle),
    // The rectangle starts on a whole pixel, so that a crop without an angle is not resampled.
    createTranslation(width / 2 - Math.round(x * width), height / 2 - Math.round(y * height)),
    createScaling(1 / croppedSize.width, 1 / croppedSize.height),
  ]);
}
