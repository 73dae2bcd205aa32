import { getCroppedSize } from '../../../domain/editStack/crop';
import { getLongEdge, type Size } from '../../../domain/geometry';
import { isOperationActive, type Frame } from '../../frame';
import { getConversionStatement, type GradeStage } from '../../gradeStage';
import { CHANNELS_SKSL } from '../../sksl/color';
import { createSourceStage } from '../source/source';

const KERNEL_RADIUS = 2;
/** The standard deviation of the unsharp mask, as a fraction of the source's long edge. */
const SIGMA_FRACTION = 1 / 3000;
const MIN_SIGMA_PIXELS = 0.8;

// One neighborhood serves a bilateral filter, which reduces noise, and an unsharp mask on the luma of its result.
const DETAIL_SKSL = `
const float SHARPENING_GAIN = 2.5;
// Sharpening levels off at this amplitude, which limits the overshoot at strong edges.
const float SHARPENING_DETAIL_LIMIT = 0.06;
const float MAX_NOISE_SIGMA = 0.07;
// The bilateral filter is twice as wide as the unsharp mask.
const float NOISE_FALLOFF_RATIO = 0.25;
// Color noise is smoothed across larger differences than luma noise.
const float CHROMA_DISTANCE_WEIGHT = 0.1;

float getNoiseDistanceSquared(float3 difference) {
  float luma = getLuma(difference);
  float3 chroma = difference - luma;
  return luma * luma + CHROMA_DISTANCE_WEIGHT * dot(chroma, chroma);
}

// Returns the change to the display-encoded source at position. Both amounts are from 0 to 1.
float3 getDetailOffset(float2 position, float sharpening, float noiseReduction) {
  float3 center = sampleDisplaySource(position);
  float rangeFalloff = 0.5 / (MAX_NOISE_SIGMA * MAX_NOISE_SIGMA * max(noiseReduction * noiseReduction, EPSILON));
  float4 blurred = float4(0.0);
  float4 denoised = float4(0.0);
  for (int y = -${KERNEL_RADIUS}; y <= ${KERNEL_RADIUS}; y++) {
    for (int x = -${KERNEL_RADIUS}; x <= ${KERNEL_RADIUS}; x++) {
      float2 offset = float2(x, y) * detailTapSpacing;
      float3 difference = sampleDisplaySource(position + offset) - center;
      float spatialTerm = detailFalloff * dot(offset, offset);
      float rangeTerm = rangeFalloff * getNoiseDistanceSquared(difference);
      blurred += exp(-spatialTerm) * float4(difference, 1.0);
      denoised += exp(-NOISE_FALLOFF_RATIO * spatialTerm - rangeTerm) * float4(difference, 1.0);
    }
  }
  float3 noiseOffset = denoised.rgb / denoised.a;
  float detail = getLuma(noiseOffset - blurred.rgb / blurred.a);
  return noiseOffset + sharpening * SHARPENING_GAIN * detail / (1.0 + abs(detail) / SHARPENING_DETAIL_LIMIT);
}`;

/** Returns the standard deviation of the unsharp mask in source pixels. */
function getSourceSigma(sourceSize: Size): number {
  'worklet';
  return Math.max(MIN_SIGMA_PIXELS, getLongEdge(sourceSize) * SIGMA_FRACTION);
}

/** Returns how many source pixels beyond a tile the kernel can reach, at any angle of the crop. */
export function getDetailMargin(sourceSize: Size): number {
  return Math.ceil(KERNEL_RADIUS * Math.SQRT2 * Math.ceil(getSourceSigma(sourceSize)));
}

/** Wraps the source stage, whose uniforms the fused shader already has, in a function of the position. */
function getSourceFunctionSksl(frame: Frame): string {
  'worklet';
  const { statement, encoding } = createSourceStage(frame);
  return `
float3 sampleDisplaySource(float2 position) {
  float3 color;
  ${statement}
  ${getConversionStatement(encoding, 'display')}
  return color;
}`;
}

/** Sharpening and noise reduction. */
export function createDetailStage(frame: Frame): GradeStage | null {
  'worklet';
  const { sharpening, noiseReduction } = frame.editStack.adjustments;
  if (!isOperationActive(frame, 'detail', [sharpening, noiseReduction])) return null;
  const { sourceSize } = frame.source;
  const scale = getLongEdge(frame.size) / getLongEdge(getCroppedSize(sourceSize, frame.editStack.crop));
  const sigma = getSourceSigma(sourceSize) * scale;
  return {
    encoding: 'display',
    uniforms: {
      sharpeningAmount: sharpening / 100,
      noiseReductionAmount: noiseReduction / 100,
      // Whole pixels, because the source may be sampled without filtering.
      detailTapSpacing: Math.max(1, Math.round(sigma)),
      detailFalloff: 0.5 / (sigma * sigma),
    },
    definitions: [CHANNELS_SKSL, getSourceFunctionSksl(frame), DETAIL_SKSL],
    statement: 'color += getDetailOffset(position, sharpeningAmount, noiseReductionAmount);',
    isSpatial: true,
  };
}
