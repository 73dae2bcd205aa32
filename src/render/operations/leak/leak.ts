import type { SkShader } from '@shopify/react-native-skia';
import { mix } from '../../../domain/math';
import { getSeededRandom, getSmoothNoise } from '../../../domain/random';
import type { Frame } from '../../frame';
import { createEffectShader, getActiveFxParams, getNoiseOffset, getTimeSeconds } from '../../fxOperation';
import { NOISE_SKSL } from '../../sksl/noise';

const MAX_EXPOSURE = 5;
const MAX_FREQUENCY_HZ = 2;
const MAX_TILT_RADIANS = 0.45;
const PULSE_DEPTH = 0.55;

const LEAK_SKSL = `
// The weaker channels are not zero, so that a strong leak burns through its hue to white.
float3 getLayerSensitivity(float hueTurns) {
  float3 pureColor = saturate(abs(fract(hueTurns + float3(0.0, 2.0, 1.0) / 3.0) * 6.0 - 3.0) - 1.0);
  return mix(float3(0.09), float3(1.0), pureColor * pureColor);
}

float3 applyEffect(float2 point) {
  float2 offset = (point - center * halfSize) / radius;
  // x runs across the streaks and y along them.
  float2 local = float2x2(cos(tilt), sin(tilt), -sin(tilt), cos(tilt)) * offset;
  float clouds = getNoise(local * float2(0.9, 0.7) + noiseOffset + float2(0.0, phase));
  float streaks = getNoise(local * float2(3.5, 0.2) + noiseOffset.yx + float2(phase, 0.0));
  float spread = length(local * float2(1.0, 0.5)) * (1.0 + 0.3 * clouds);
  float core = 1.8 * exp(-7.0 * spread * spread) * (1.0 + 0.3 * streaks);
  float veil = 0.3 * exp(-0.9 * spread * spread) * (1.0 + 0.7 * streaks);
  // The veil has crossed more of the film base, which shifts its hue.
  float3 light = core * getLayerSensitivity(hue + 0.02) + veil * getLayerSensitivity(hue - 0.025 + 0.025 * clouds);
  return blendScreen(sampleImage(point), 1.0 - exp(-exposure * light));
}`;

export function applyLeak(image: SkShader, frame: Frame): SkShader {
  'worklet';
  const params = getActiveFxParams(frame, 'leak');
  if (!params) return image;
  const phase = (getTimeSeconds(frame) * MAX_FREQUENCY_HZ * params.speed) / 100;
  const pulse = frame.time ? 1 + PULSE_DEPTH * getSmoothNoise(params.seed, 0, phase) : 1;
  return createEffectShader(image, frame, {
    uniforms: {
      exposure: (pulse * MAX_EXPOSURE * params.amount) / 100,
      center: [params.x / 50 - 1, params.y / 50 - 1],
      radius: mix(0.08, 0.48, params.size / 100),
      hue: params.hue / 360,
      tilt: mix(-MAX_TILT_RADIANS, MAX_TILT_RADIANS, getSeededRandom(params.seed)),
      phase,
      noiseOffset: getNoiseOffset(params.seed, 0),
    },
    definitions: [NOISE_SKSL, LEAK_SKSL],
  });
}
