import type { SkShader } from '@shopify/react-native-skia';
import { getLongEdge } from '../../../domain/geometry';
import { getSeededRandom } from '../../../domain/random';
import type { Frame } from '../../frame';
import {
  createEffectShader,
  getActiveFxParams,
  getFrameIndex,
  getNoiseOffset,
  getTimeSeconds,
} from '../../fxOperation';
import { MAX_PASS_EDGE, renderPass } from '../../passes/pass';
import { NOISE_SKSL } from '../../sksl/noise';

/** Lengths are fractions of the frame's long edge. */
const MAX_BLEED = 0.016;
const MAX_LINE_SHIFT = 0.03;
export const MAX_VHS_OFFSET = MAX_BLEED + MAX_LINE_SHIFT;
const BAND_ROLL_SECONDS = 9;
/** A thumbnail is fast without a pass, and its few pixels would show the pass's interpolation. */
const MIN_PASS_EDGE = 512;

const VHS_SKSL = `
const float LINE_COUNT = 200.0;
const float BAND_HALF_HEIGHT = 0.035;
const float HEAD_SWITCH_START = 0.965;
const float LINE_JITTER = 0.05;
const float3 TAPE_BLACK = float3(0.06, 0.05, 0.085);
const float3 TAPE_WHITE = float3(0.96, 0.97, 0.93);

// Tape records chroma with far less bandwidth than luma, so color trails to the right of an edge.
float3 sampleTape(float2 point) {
  float3 sharp = sampleImage(point);
  float3 trail = float3(0.0);
  for (float tap = 0.25; tap <= 1.0; tap += 0.25) trail += 0.25 * sampleImage(point - float2(tap * bleed, 0.0));
  float3 neighbor = sampleImage(point + float2(0.0014 * amount, 0.0));
  return trail - getLuma(trail) + getLuma(sharp + neighbor) / 2.0;
}

float3 applyEffect(float2 point) {
  float line = point.y * LINE_COUNT;
  float heightFraction = 0.5 + 0.5 * point.y / halfSize.y;
  float band = 1.0 - smoothstep(0.0, BAND_HALF_HEIGHT, abs(heightFraction - bandPosition));
  float damage = max(band, smoothstep(HEAD_SWITCH_START, 1.0, heightFraction));
  float jitter = getNoise(float2(0.0, line) + noiseOffset);
  float shift = tracking * ${MAX_LINE_SHIFT} * mix(LINE_JITTER * jitter, 0.6 + 0.4 * jitter, damage);
  float3 color = sampleTape(point - float2(shift, 0.0));
  color = mix(color, mix(TAPE_BLACK, TAPE_WHITE, color), amount);

  float streaks = getNoise(float2(point.x * 45.0, line * 1.5) + noiseOffset);
  color += amount * streaks * float3(0.025, -0.005, 0.035);
  color = mix(color, TAPE_WHITE, sqrt(tracking) * damage * smoothstep(0.5, 0.85, streaks));

  // Lines less than a few pixels apart would alias, so they fade to their mean.
  float lineContrast = smoothstep(2.0, 3.2, longEdge / LINE_COUNT);
  return color * (1.0 + 0.22 * scanLines * (lineContrast * cos(2.0 * PI * line) - 0.4));
}`;

export function applyVhs(image: SkShader, frame: Frame): SkShader {
  'worklet';
  const params = getActiveFxParams(frame, 'vhs');
  if (!params) return image;
  const amount = params.amount / 100;
  // The band starts in the lower part of the frame, clear of most faces.
  const bandStart = 0.72 + 0.15 * getSeededRandom(params.seed);
  const longEdge = getLongEdge(frame.size);
  // Both effects sample six times per pixel. Without a pass between them, the grade would run 36 times.
  const usesPass = getActiveFxParams(frame, 'prism') !== null && longEdge >= MIN_PASS_EDGE && longEdge <= MAX_PASS_EDGE;
  return createEffectShader(usesPass ? renderPass(image, frame.size, 'linear') : image, frame, {
    uniforms: {
      amount,
      bleed: (amount * MAX_BLEED * params.bleed) / 100,
      tracking: (amount * params.tracking) / 100,
      scanLines: (amount * params.scanLines) / 100,
      bandPosition: (bandStart + getTimeSeconds(frame) / BAND_ROLL_SECONDS) % 1,
      noiseOffset: getNoiseOffset(params.seed, getFrameIndex(frame)),
    },
    definitions: [NOISE_SKSL, VHS_SKSL],
  });
}
