import { isOperationActive, type Frame } from '../../frame';
import type { GradeStage } from '../../gradeStage';
import { CHANNELS_SKSL } from '../../sksl/color';

// Every amount is from -1 to 1. Each gain keeps the slope of its curve positive, so their composition is monotonic.
export const TONE_SKSL = `
const float MIDDLE_GRAY_SIGNAL = 0.4614;
const float CONTRAST_GAIN = 1.15;
const float ENDPOINT_GAIN = 0.16;

float2 applyContrast(float2 signal, float amount) {
  return signal + amount * CONTRAST_GAIN * signal * (1.0 - signal) * (signal - MIDDLE_GRAY_SIGNAL);
}

// Moves black, and keeps white.
float2 liftBlacks(float2 signal, float amount) {
  float2 darkness = saturate(1.0 - signal);
  return signal + amount * ENDPOINT_GAIN * darkness * darkness * darkness;
}

float3 applyTone(float3 color, float contrast, float blacks, float whites) {
  color = saturate(color);
  float2 range = getChannelRange(color);
  float2 signal = range;
  // Two gentle passes reach further than one monotonic polynomial can.
  signal = applyContrast(applyContrast(signal, contrast), contrast);
  signal = liftBlacks(signal, blacks);
  signal = 1.0 - liftBlacks(1.0 - signal, -whites);
  return remapChannelRange(color, range, saturate(signal));
}`;

export function createToneStage(frame: Frame): GradeStage | null {
  'worklet';
  const { contrast, blacks, whites } = frame.editStack.adjustments;
  if (!isOperationActive(frame, 'tone', [contrast, blacks, whites])) return null;
  return {
    encoding: 'display',
    uniforms: { toneContrast: contrast / 100, toneBlacks: blacks / 100, toneWhites: whites / 100 },
    definitions: [CHANNELS_SKSL, TONE_SKSL],
    statement: 'color = applyTone(color, toneContrast, toneBlacks, toneWhites);',
  };
}
