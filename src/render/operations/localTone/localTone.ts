import { isOperationActive, type Frame } from '../../frame';
import type { GradeStage } from '../../gradeStage';
import { CHANNELS_SKSL, GAMUT_SKSL } from '../../sksl/color';

// Every amount is from -1 to 1.
export const LOCAL_TONE_SKSL = `
const float ZONE_GAIN = 0.8;
const float CLARITY_GAIN = 2.0;
const float SOFTENING_GAIN = 0.75;
// Clarity levels off at this amplitude, so that thin high-contrast lines do not clip.
const float CLARITY_DETAIL_LIMIT = 0.1;
// How closely chroma follows a change of luma. At 1, lifted shadows look oversaturated.
const float CHROMA_TRACKING = 0.7;

// Moves the tones around a quarter of full scale, and keeps black and white.
float2 liftShadows(float2 signal, float amount) {
  float2 darkness = 1.0 - signal;
  return signal + amount * ZONE_GAIN * signal * darkness * darkness * darkness;
}

// Two gentle passes reach further than one monotonic polynomial can.
float2 mapZones(float2 signal, float shadows, float highlights) {
  for (int pass = 0; pass < 2; pass++) {
    signal = 1.0 - liftShadows(1.0 - liftShadows(signal, shadows), -highlights);
  }
  return signal;
}

// Maps luma through the zones, and restores the detail that the flat parts of their curve remove.
float mapZonesLocally(float luma, float detail, float shadows, float highlights) {
  float base = saturate(luma - detail);
  float2 mapped = mapZones(float2(luma, base), shadows, highlights);
  // Detail shrinks with the distance to black or white, so that it does not clip.
  float headroom = min(mapped.y / max(base, EPSILON), (1.0 - mapped.y) / max(1.0 - base, EPSILON));
  float restoredAmplitude = abs(luma - base) * min(1.0, 1.5 * headroom);
  return mapped.y + sign(detail) * max(abs(mapped.x - mapped.y), restoredAmplitude);
}

float getClarityOffset(float luma, float detail, float clarity) {
  float midtoneWeight = 4.0 * luma * (1.0 - luma);
  float gain = clarity * (clarity > 0.0 ? CLARITY_GAIN : SOFTENING_GAIN);
  return gain * midtoneWeight * detail / (1.0 + abs(detail) / CLARITY_DETAIL_LIMIT);
}

float3 applyLocalTone(float3 color, float detail, float shadows, float highlights, float clarity) {
  color = saturate(color);
  float luma = getLuma(color);
  float mappedLuma = saturate(mapZonesLocally(luma, detail, shadows, highlights));
  float chromaGain = mix(1.0, mappedLuma / max(luma, EPSILON), CHROMA_TRACKING);
  return fitToGamut(mappedLuma + getClarityOffset(mappedLuma, detail, clarity), (color - luma) * chromaGain);
}`;

/** Shadows, highlights and clarity. It reads `localDetail`. */
export function createLocalToneStage(frame: Frame): GradeStage | null {
  'worklet';
  const { shadows, highlights, clarity } = frame.editStack.adjustments;
  if (!isOperationActive(frame, 'localTone', [shadows, highlights, clarity])) return null;
  return {
    encoding: 'display',
    uniforms: { shadowsAmount: shadows / 100, highlightsAmount: highlights / 100, clarityAmount: clarity / 100 },
    definitions: [CHANNELS_SKSL, GAMUT_SKSL, LOCAL_TONE_SKSL],
    statement: 'color = applyLocalTone(color, localDetail, shadowsAmount, highlightsAmount, clarityAmount);',
  };
}
