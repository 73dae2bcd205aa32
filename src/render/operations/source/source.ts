import {
  composeTransforms,
  createScaling,
  createTranslation,
  createUnitRotation,
  type AffineTransform,
} from '../../../domain/affineTransform';
import { getCropTransform } from '../../../domain/editStack/crop';
import type { Frame } from '../../frame';
import { hasResamplingFx } from '../../fxOperation';
import type { GradeStage } from '../../gradeStage';
import { createImageShader, type Sampling } from '../../image';
import { applyPatches } from '../patches/patches';
import { getDecodeStage } from './decodeSource';

const ALIGNMENT_TOLERANCE = 1e-6;
/** Below this scale bilinear filtering skips texels and aliases. */
const MIN_BILINEAR_SCALE = 0.7;
/** Samplers have half precision, whose error a steep LUT or log curve would amplify. */
const RESTORE_CODE_VALUES = 'color = floor(color * 255.0 + 0.5) / 255.0;';

/** Returns the transform from pixels of the source image to pixels of the frame. */
function getImageTransform({ source, editStack, size }: Frame): AffineTransform {
  'worklet';
  const { image, bounds, sourceSize } = source;
  return composeTransforms([
    createScaling(1 / image.width(), 1 / image.height()),
    createUnitRotation(source.rotationDegrees ?? 0),
    createScaling(bounds.width, bounds.height),
    createTranslation(bounds.x, bounds.y),
    getCropTransform(sourceSize, editStack.crop),
    createScaling(size.width, size.height),
  ]);
}

function selectSampling(transform: AffineTransform, frame: Frame): Sampling {
  'worklet';
  const scale = Math.hypot(transform[0], transform[3]);
  const isIntegral = transform.every((value) => Math.abs(value - Math.round(value)) < ALIGNMENT_TOLERANCE);
  if (isIntegral && Math.round(scale) === 1 && !hasResamplingFx(frame)) return 'nearest';
  return scale < MIN_BILINEAR_SCALE ? 'mipmap' : 'linear';
}

/** Samples the patched source through the crop, and decodes it, unless `decodeStage` replaces that. */
export function createSourceStage(frame: Frame, decodeStage?: GradeStage): GradeStage {
  'worklet';
  const transform = getImageTransform(frame);
  const sampling = selectSampling(transform, frame);
  const hasExactCodes = sampling === 'nearest' && !frame.source.hasHighBitDepth && frame.source.encoding !== 'linear';
  const decode = decodeStage ?? getDecodeStage(frame);
  return {
    ...decode,
    children: { sourceImage: applyPatches(frame, createImageShader(frame.source.image, sampling, transform)) },
    statement: `color = sourceImage.eval(position).rgb; ${hasExactCodes ? RESTORE_CODE_VALUES : ''} ${decode.statement}`,
  };
}
