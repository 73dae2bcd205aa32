import { composeTransforms, createScaling, invertTransform } from '../../domain/affineTransform';
import { getCropTransform } from '../../domain/editStack/crop';
import { NEUTRAL_EDIT_STACK } from '../../domain/editStack/editStack';
import { limitLongEdge } from '../../domain/geometry';
import type { Frame } from '../frame';

const NEUTRAL_CROP = NEUTRAL_EDIT_STACK.crop;

/** Returns the whole uncropped source as a frame of at most `maxEdge` pixels. It is the same for every tile and zoom. */
export function getReducedFrame(frame: Omit<Frame, 'size'>, maxEdge: number): Frame {
  'worklet';
  return {
    ...frame,
    size: limitLongEdge(frame.source.sourceSize, maxEdge),
    source: frame.overview ?? frame.source,
    editStack: { ...frame.editStack, crop: NEUTRAL_CROP },
  };
}

/** Returns the `float3x3` uniform that converts pixels of `frame` to pixels of its `reducedFrame`. */
export function getReductionMatrix(frame: Frame, reducedFrame: Pick<Frame, 'size'>): number[] {
  'worklet';
  const [scaleX, skewX, translateX, skewY, scaleY, translateY] = composeTransforms([
    createScaling(1 / frame.size.width, 1 / frame.size.height),
    invertTransform(getCropTransform(frame.source.sourceSize, frame.editStack.crop)),
    createScaling(reducedFrame.size.width, reducedFrame.size.height),
  ]);
  return [scaleX, skewY, 0, skewX, scaleY, 0, translateX, translateY, 1];
}
