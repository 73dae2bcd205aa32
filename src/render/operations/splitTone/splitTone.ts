import { getHueColor } from '../../../domain/color/hue';
import { mapVector, type Vector3 } from '../../../domain/color/matrix';
import { isOperationActive, type Frame } from '../../frame';
import type { GradeStage } from '../../gradeStage';
import { CHANNELS_SKSL, GAMUT_SKSL } from '../../sksl/color';

/** Balance ±100 moves the crossover from a luma of 1/2 to 1/5 or 4/5. */
const MAX_HIGHLIGHT_BIAS = 4;

const SPLIT_TONE_SKSL = `
const float MAX_TINT_CHROMA = 0.35;

// Adds chroma and keeps luma. The tint tapers toward black and white, which stay neutral.
float3 applySplitTone(float3 color, float3 shadowTint, float3 highlightTint, float highlightBias) {
  color = saturate(color);
  float luma = getLuma(color);
  float biasedLuma = luma * highlightBias / (luma * highlightBias + 1.0 - luma);
  float3 tint = mix(shadowTint, highlightTint, smoothstep(0.2, 0.8, biasedLuma));
  float midtoneWeight = 4.0 * luma * (1.0 - luma);
  return fitToGamut(luma, color - luma + MAX_TINT_CHROMA * midtoneWeight * (tint - getLuma(tint)));
}`;

function getTint(hueDegrees: number, saturation: number): Vector3 {
  'worklet';
  return mapVector(getHueColor(hueDegrees), (channel) => (channel * saturation) / 100);
}

export function createSplitToneStage(frame: Frame): GradeStage | null {
  'worklet';
  const { shadowHue, shadowSaturation, highlightHue, highlightSaturation, balance } = frame.editStack.splitTone;
  if (!isOperationActive(frame, 'splitTone', [shadowSaturation, highlightSaturation])) return null;
  return {
    encoding: 'display',
    uniforms: {
      splitShadowTint: getTint(shadowHue, shadowSaturation),
      splitHighlightTint: getTint(highlightHue, highlightSaturation),
      splitHighlightBias: MAX_HIGHLIGHT_BIAS ** (balance / 100),
    },
    definitions: [CHANNELS_SKSL, GAMUT_SKSL, SPLIT_TONE_SKSL],
    statement: 'color = applySplitTone(color, splitShadowTint, splitHighlightTint, splitHighlightBias);',
  };
}
