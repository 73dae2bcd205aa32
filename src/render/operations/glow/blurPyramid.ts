import type { SkShader } from '@shopify/react-native-skia';
import type { Size } from '../../../domain/geometry';
import { renderPass } from '../../passes/pass';
import { createShader } from '../../shader';
import { LIGHT_ENCODING_SKSL } from './highlights';

// A binomial kernel. Each tap is at the center of a texel, so light is averaged only after it is decoded.
const DOWNSAMPLE = `
float3 sum = float3(0.0);
for (float y = -1.5; y < 2.0; y++) {
  for (float x = -1.5; x < 2.0; x++) {
    sum += (2.0 - abs(x)) * (2.0 - abs(y)) * decodeLight(level.eval(2.0 * position + float2(x, y)));
  }
}
return encodeLight(sum / 16.0);`;

// The raster backend renders a pass at its first `eval`. `level` comes first so that the coarser passes find it cached;
// otherwise it nests inside them, which doubles the depth and can overflow CanvasKit's 64 KB stack.
const ADD_COARSER_LEVELS = `
float3 levelLight = decodeLight(level.eval(position));
float3 sum = float3(0.0);
for (float y = -0.5; y < 1.0; y++) {
  for (float x = -0.5; x < 1.0; x++) sum += decodeLight(coarser.eval(0.5 * position + float2(x, y)));
}
return encodeLight(mix(sum / 4.0, levelLight, levelShare));`;

/**
 * Returns the weighted mean of the encoded `light` and its blurs, where each entry of `weights` doubles the radius.
 * Unlike one Gaussian, it has a bright core and a long tail. Evaluate the result only at the centers of its pixels.
 */
export function averageBlurs(light: SkShader, size: Size, weights: number[]): SkShader {
  'worklet';
  if (weights.length === 1) return light;
  const definitions = [LIGHT_ENCODING_SKSL];
  const level = renderPass(light, size, 'nearest');
  const halfSize = { width: Math.ceil(size.width / 2), height: Math.ceil(size.height / 2) };
  const downsampled = createShader([{ children: { level }, definitions }], DOWNSAMPLE);
  const coarser = renderPass(averageBlurs(downsampled, halfSize, weights.slice(1)), halfSize, 'linear');
  const levelShare = weights[0] / weights.reduce((sum, weight) => sum + weight);
  return createShader([{ uniforms: { levelShare }, children: { level, coarser }, definitions }], ADD_COARSER_LEVELS);
}
