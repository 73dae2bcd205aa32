import { isOperationActive, type Frame } from '../../frame';
import type { GradeStage } from '../../gradeStage';
import { CHANNELS_SKSL } from '../../sksl/color';

// Every amount is from -1 to 1. Each gain keeps the slope of its curve positive, so their composition is monotonic.
const TONE_SKSL = `
const float MIDDLE_GRAY_SIGNAL = 0.4614;
const float CONTRAST_GAIN = 1.15;
const float ZONE_GAIN = 0.75;
const float ENDPOINT_GAIN = 0.16;

float2 applyContrast(float2 signal, float amount) {
  return signal + amount * CONTRAST_GAIN * signal * (1.0 - signal) * (signal - MIDDLE_GRAY_SIGNAL);
}

// Moves the tones around a quarter of full scale, and keeps black and white.
float2 liftShadows(float2 signal, float amount) {
  float2 darkness = 1.0 - signal;
  return signal + amount * ZONE_GAIN * signal * darkness * darkness * darkness;
}

// Moves black, and keeps white.
float2 liftBlacks(float2 signal, float amount) {
  float2 darkness = saturate(1.0 - signal);
  return signal + amount * ENDPOINT_GAIN * darkness * darkness * darkness;
}

// zones holds the amounts of blacks, shadows, highlights and whites.
float3 applyTone(float3 color, float contrast, float4 zones) {
  color = saturate(color);
  float2 range = getChannelRange(color);
  float2 signal = range;
  // Two gentle passes reach further than one monotonic polynomial can.
  for (int pass = 0; pass < 2; pass++) {
    signal = liftShadows(signal, zones.y);
    signal = 1.0 - liftShadows(1.0 - signal, -zones.z);
    signal = applyContrast(signal, contrast);
  }
  signal = liftBlacks(signal, zones.x);
  signal = 1.0 - liftBlacks(1.0 - signal, -zones.w);
  return remapChannelRange(color, range, saturate(signal));
}`;

export function createToneStage(frame: Frame): GradeStage | null {
  'worklet';
  const { contrast, blacks, shadows, highlights, whites } = frame.editStack.adjustments;
  const zones = [blacks, shadows, highlights, whites];
  if (!isOperationActive(frame, 'tone', [contrast, ...zones])) return null;
  return {
    encoding: 'display',
    uniforms: { toneContrast: contrast / 100, toneZones: zones.map((value) => value / 100) },
    definitions: [CHANNELS_SKSL, TONE_SKSL],
    statement: 'color = applyTone(color, toneContrast, toneZones);',
  };
}
