import { isOperationActive, type Frame } from '../../frame';
import type { GradeStage } from '../../gradeStage';
import { CHANNELS_SKSL } from '../../sksl/color';

// Haze mixes the scene with white: color = mix(scene, 1, veil). The veil is estimated from the darkest channel of the
// surroundings, after the dark channel prior (He, Sun and Tang, 2009).
export const DEHAZE_SKSL = `
const float MAX_REMOVED_FRACTION = 0.55;
const float MAX_DARK_CHANNEL_LOSS = 0.9;
const float2 ADDED_VEIL_RANGE = float2(0.25, 0.55);

// amount is from -1, which adds haze, to 1.
float3 applyDehaze(float3 color, float detail, float amount) {
  color = saturate(color);
  float darkChannel = getChannelRange(color).x;
  float haze = saturate(darkChannel - detail);
  if (amount < 0.0) return mix(color, float3(1.0), -amount * mix(ADDED_VEIL_RANGE.x, ADDED_VEIL_RANGE.y, haze));
  float veil = amount * min(MAX_REMOVED_FRACTION * haze, MAX_DARK_CHANNEL_LOSS * darkChannel);
  return (color - veil) / (1.0 - veil);
}`;

/** It reads `localDetail`. */
export function createDehazeStage(frame: Frame): GradeStage | null {
  'worklet';
  const { dehaze } = frame.editStack.adjustments;
  if (!isOperationActive(frame, 'dehaze', [dehaze])) return null;
  return {
    encoding: 'display',
    uniforms: { dehazeAmount: dehaze / 100 },
    definitions: [CHANNELS_SKSL, DEHAZE_SKSL],
    statement: 'color = applyDehaze(color, localDetail, dehazeAmount);',
  };
}
