import { isOperationActive, type Frame } from '../../frame';
import type { GradeStage } from '../../gradeStage';
import { CHANNELS_SKSL } from '../../sksl/color';

export const SATURATION_SKSL = `
// The direction from gray toward typical skin, as a unit RGB offset.
const float3 SKIN_DIRECTION = float3(0.7494, -0.1579, -0.6431);
const float SKIN_COSINE_THRESHOLD = 0.75;
const float SKIN_PROTECTION = 0.65;

// Both amounts are from -1 to 1. Vibrance favors muted colors and, when positive, spares skin.
float3 applySaturation(float3 color, float saturation, float vibrance) {
  color = saturate(color);
  float luma = getLuma(color);
  float3 chroma = color - luma;
  float2 range = getChannelRange(color);

  float mutedWeight = range.x / max(range.y, EPSILON);
  float skinWeight = smoothstep(SKIN_COSINE_THRESHOLD, 1.0, dot(chroma, SKIN_DIRECTION) / max(length(chroma), EPSILON));
  float vibranceWeight = vibrance > 0.0 ? mutedWeight * (1.0 - SKIN_PROTECTION * skinWeight) : mix(0.5, 1.0, mutedWeight);
  float gain = (1.0 + saturation) * (1.0 + vibrance * vibranceWeight);

  // An increase approaches the gamut boundary and never crosses it, because a clipped channel would change the hue.
  float gamutFraction = max((luma - range.x) / max(luma, EPSILON), (range.y - luma) / max(1.0 - luma, EPSILON));
  float limitedGain = gain > 1.0 ? gain / (1.0 + (gain - 1.0) * gamutFraction * gamutFraction) : gain;
  return luma + chroma * min(limitedGain, 1.0 / max(gamutFraction, EPSILON));
}`;

export function createSaturationStage(frame: Frame): GradeStage | null {
  'worklet';
  const { saturation, vibrance } = frame.editStack.adjustments;
  if (!isOperationActive(frame, 'saturation', [saturation, vibrance])) return null;
  return {
    encoding: 'display',
    uniforms: { saturationAmount: saturation / 100, vibranceAmount: vibrance / 100 },
    definitions: [CHANNELS_SKSL, SATURATION_SKSL],
    statement: 'color = applySaturation(color, saturationAmount, vibranceAmount);',
  };
}
