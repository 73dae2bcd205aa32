import type { SkShader } from '@shopify/react-native-skia';
import { getLongEdge } from '../../../domain/geometry';
import type { Frame } from '../../frame';
import { createEffectShader, getActiveFxParams, getFrameIndex, getNoiseOffset } from '../../fxOperation';
import { NOISE_SKSL } from '../../sksl/noise';

/** Grains along the long edge of the frame, by film size. */
const GRAIN_COUNTS = { 8: 450, 16: 760, 35: 1250, 65: 2000 };
const GRAINS_PER_CLUMP = 2.3;
const MAX_AMPLITUDE = 0.3;
const MAX_CLUMP_WEIGHT = 0.55;

const GRAIN_SKSL = `
// The lattices are rotated against the pixels and each other, which hides their axes and prevents moire.
const float2x2 GRAIN_ROTATION = float2x2(0.8387, 0.5446, -0.5446, 0.8387);
const float2x2 CLUMP_ROTATION = float2x2(0.9563, -0.2924, 0.2924, 0.9563);
const float BLACK_TAPER_END = 0.06;
const float WHITE_RESPONSE = 0.2;

// Returns independent noise from -1 to 1 for each dye layer.
float3 getLayerNoise(float2 point) {
  float2 cell = floor(point);
  float2 weight = point - cell;
  float3 top = mix(hashCell3(cell), hashCell3(cell + float2(1.0, 0.0)), weight.x);
  float3 bottom = mix(hashCell3(cell + float2(0.0, 1.0)), hashCell3(cell + 1.0), weight.x);
  return 2.0 * mix(top, bottom, weight.y) - 1.0;
}

float3 applyEffect(float2 point) {
  float3 color = sampleImage(point);
  float3 layers = getLayerNoise(GRAIN_ROTATION * point * grainCount + noiseOffset);
  float3 grain = mix(float3(dot(layers, float3(inversesqrt(3.0)))), layers, chroma);
  float clumps = getNoise(CLUMP_ROTATION * point * clumpCount + noiseOffset);
  float luma = getLuma(color);
  float response = min(luma / BLACK_TAPER_END, mix(1.0, WHITE_RESPONSE, luma));
  // A symmetric limit keeps the mean, which clipping at black or white would shift.
  float3 limit = min(color, 1.0 - color);
  return color + clamp(response * (grainAmplitude * grain + clumpAmplitude * clumps), -limit, limit);
}`;

/**
 * Returns the share of the noise's deviation that remains after averaging over a pixel, for cells of `cellPixels`.
 * It is a fit to the spectrum of bilinear noise, integrated up to the Nyquist frequency.
 */
function getPixelAttenuation(cellPixels: number): number {
  'worklet';
  return (1 + (0.75 / cellPixels) ** 2.5) ** -0.4;
}

export function applyGrain(image: SkShader, frame: Frame): SkShader {
  'worklet';
  const params = getActiveFxParams(frame, 'grain');
  if (!params) return image;
  const grainCount = GRAIN_COUNTS[params.filmSize];
  const grainPixels = getLongEdge(frame.size) / grainCount;
  const amplitude = (MAX_AMPLITUDE * params.amount) / 100;
  const clumpWeight = (MAX_CLUMP_WEIGHT * params.roughness) / 100;
  return createEffectShader(image, frame, {
    uniforms: {
      grainCount,
      grainAmplitude: amplitude * Math.sqrt(1 - clumpWeight ** 2) * getPixelAttenuation(grainPixels),
      clumpCount: grainCount / GRAINS_PER_CLUMP,
      clumpAmplitude: amplitude * clumpWeight * getPixelAttenuation(grainPixels * GRAINS_PER_CLUMP),
      chroma: params.chroma / 100,
      noiseOffset: getNoiseOffset(params.seed, getFrameIndex(frame)),
    },
    definitions: [NOISE_SKSL, GRAIN_SKSL],
  });
}
