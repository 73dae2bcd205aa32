import type { SkShader } from '@shopify/react-native-skia';
import type { FxParams } from '../../../domain/editStack/fx';
import { getLongEdge, scaleSize, type Size } from '../../../domain/geometry';
import type { Frame } from '../../frame';
import { renderPass } from '../../passes/pass';
import { getReducedFrame, getReductionMatrix } from '../../passes/reducedFrame';
import { createShader, type ShaderCode } from '../../shader';
import { createHighlightShader, LIGHT_ENCODING_SKSL } from './highlights';

// A binomial kernel. Each tap is at the center of a texel, so light is averaged only after it is decoded.
const DOWNSAMPLE = `
float3 sum = float3(0.0);
for (float y = -1.5; y < 2.0; y++) {
  for (float x = -1.5; x < 2.0; x++) {
    sum += (2.0 - abs(x)) * (2.0 - abs(y)) * decodeLight(finer.eval(2.0 * position + float2(x, y)));
  }
}
return encodeLight(sum / 16.0);`;

const ADD_COARSER_LEVEL = `
float3 sum = float3(0.0);
for (float y = -0.5; y < 1.0; y++) {
  for (float x = -0.5; x < 1.0; x++) sum += decodeLight(coarser.eval(0.5 * position + float2(x, y)));
}
return encodeLight(weight * decodeLight(level.eval(position)) + coarserWeight * sum / 4.0);`;

const GLOW_SKSL = `
float3 sampleGlow(float2 point) {
  return decodeLight(glow.eval((glowReduction * float3((point + halfSize) * longEdge, 1.0)).xy));
}

// Adds linear light to a display color, approaching white without clipping. Squaring approximates the sRGB curve.
float3 addLight(float3 color, float3 light) {
  return sqrt(blendScreen(color * color, light / (1.0 + getChannelRange(light).y)));
}`;

/** Returns the weighted sum of `level` and its blurs. Each entry of `weights` doubles the radius. */
function sumBlurs(level: SkShader, size: Size, weights: number[]): SkShader {
  'worklet';
  const definitions = [LIGHT_ENCODING_SKSL];
  const levels = [{ pass: level, size }];
  while (levels.length < weights.length) {
    const finer = levels[levels.length - 1];
    const halfSize = { width: Math.ceil(finer.size.width / 2), height: Math.ceil(finer.size.height / 2) };
    const shader = createShader([{ children: { finer: finer.pass }, definitions }], DOWNSAMPLE);
    levels.push({ pass: renderPass(shader, halfSize, 'linear'), size: halfSize });
  }
  const lastIndex = levels.length - 1;
  let sum = levels[lastIndex].pass;
  for (let index = lastIndex - 1; index >= 0; index--) {
    const uniforms = { weight: weights[index], coarserWeight: index + 1 === lastIndex ? weights[lastIndex] : 1 };
    const children = { level: levels[index].pass, coarser: sum };
    sum = renderPass(
      createShader([{ uniforms, children, definitions }], ADD_COARSER_LEVEL),
      levels[index].size,
      'linear',
    );
  }
  return sum;
}

export interface GlowProfile {
  /** The long edge of the finest level, in pixels. */
  passEdge: number;
  levelCount: number;
  /** The ratio of each level's weight to that of the next finer one. */
  levelRatio: number;
  /** The share of the highlights that is spread at an `amount` of 100. */
  maxGain: number;
}

/** Returns the code of `sampleGlow` and `addLight`. A sum of blurs has a bright core and a long tail, unlike one Gaussian. */
export function createGlowCode(frame: Frame, params: FxParams['bloom'], profile: GlowProfile): Required<ShaderCode> {
  'worklet';
  const { sourceSize } = frame.source;
  // A small source is enlarged, so that the radius is the same fraction of every source.
  const size = scaleSize(sourceSize, profile.passEdge / getLongEdge(sourceSize));
  const reducedFrame = { ...getReducedFrame(frame, profile.passEdge), size };
  const highlights = renderPass(createHighlightShader(reducedFrame, params.threshold), size, 'linear');
  const ratios = Array.from({ length: profile.levelCount }, (_value, index) => profile.levelRatio ** index);
  const gain = (profile.maxGain * params.amount) / 100 / ratios.reduce((sum, ratio) => sum + ratio);
  const weights = ratios.map((ratio) => gain * ratio);
  return {
    uniforms: { glowReduction: getReductionMatrix(frame, reducedFrame) },
    children: { glow: sumBlurs(highlights, size, weights) },
    definitions: [LIGHT_ENCODING_SKSL, GLOW_SKSL],
  };
}
