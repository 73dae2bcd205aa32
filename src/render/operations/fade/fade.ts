import { isOperationActive, type Frame } from '../../frame';
import type { GradeStage } from '../../gradeStage';
import { CHANNELS_SKSL } from '../../sksl/color';

const FADE_SKSL = `
const float FADE_BLACK_LIFT = 0.2;
const float FADE_WHITE_DROP = 0.06;

// amount is from 0 to 1. Both ends of the tone scale move inward, and the midtones barely move.
float3 applyFade(float3 color, float amount) {
  color = saturate(color);
  float2 range = getChannelRange(color);
  float2 darkness = 1.0 - range;
  float2 shift = FADE_BLACK_LIFT * darkness * darkness * darkness - FADE_WHITE_DROP * range * range * range;
  return remapChannelRange(color, range, range + amount * shift);
}`;

export function createFadeStage(frame: Frame): GradeStage | null {
  'worklet';
  const { fade } = frame.editStack.adjustments;
  if (!isOperationActive(frame, 'fade', [fade])) return null;
  return {
    encoding: 'display',
    uniforms: { fadeAmount: fade / 100 },
    definitions: [CHANNELS_SKSL, FADE_SKSL],
    statement: 'color = applyFade(color, fadeAmount);',
  };
}
