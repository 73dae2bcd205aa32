import * as v from 'valibot';
import {
  composeTransforms,
  createRotation,
  createScaling,
  createTranslation,
  type AffineTransform,
} from '../affineTransform';
import { scaleSize, type Size } from '../geometry';
import { createRangeField } from './fields';

const MIN_CROP_FRACTION = 0.01;

/**
 * The source is turned clockwise by `quarterTurns`, flipped, and straightened by `angle` degrees about its center.
 * `x`, `y`, `w` and `h` then select a rectangle, in fractions of the turned size.
 */
export const cropSchema = v.strictObject({
  x: createRangeField(0, 1),
  y: createRangeField(0, 1),
  w: createRangeField(MIN_CROP_FRACTION, 1, 1),
  h: createRangeField(MIN_CROP_FRACTION, 1, 1),
  angle: createRangeField(-45, 45),
  quarterTurns: v.optional(v.picklist([0, 1, 2, 3]), 0),
  flipHorizontal: v.optional(v.boolean(), false),
  flipVertical: v.optional(v.boolean(), false),
});

export type Crop = v.InferOutput<typeof cropSchema>;

function getTurnedSize(sourceSize: Size, crop: Crop): Size {
  'worklet';
  return crop.quarterTurns % 2 === 0 ? sourceSize : { width: sourceSize.height, height: sourceSize.width };
}

/** Returns the size of the cropped frame in source pixels. */
export function getCroppedSize(sourceSize: Size, crop: Crop): Size {
  'worklet';
  const { width, height } = getTurnedSize(sourceSize, crop);
  return scaleSize({ width: width * crop.w, height: height * crop.h }, 1);
}

/** Returns the transform from fractions of the source to fractions of the cropped frame. */
export function getCropTransform(sourceSize: Size, crop: Crop): AffineTransform {
  'worklet';
  const turnedSize = getTurnedSize(sourceSize, crop);
  return composeTransforms([
    createTranslation(-0.5, -0.5),
    createScaling(sourceSize.width, sourceSize.height),
    createRotation(crop.quarterTurns * 90),
    createScaling(crop.flipHorizontal ? -1 : 1, crop.flipVertical ? -1 : 1),
    createRotation(crop.angle),
    createScaling(1 / turnedSize.width, 1 / turnedSize.height),
    createTranslation(0.5 - crop.x, 0.5 - crop.y),
    createScaling(1 / crop.w, 1 / crop.h),
  ]);
}
