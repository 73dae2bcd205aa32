import type { SkShader } from '@shopify/react-native-skia';
import { getFxParams, type FxParams, type FxType } from '../domain/editStack/fx';
import { getLongEdge } from '../domain/geometry';
import { getSeededRandom } from '../domain/random';
import { isOperationActive, type Frame } from './frame';
import { createShader, type ShaderCode } from './shader';
import { CHANNELS_SKSL } from './sksl/color';

/** Larger coordinates would cost the noise its precision. */
const MAX_NOISE_OFFSET = 2048;
const RESAMPLING_FX_TYPES: readonly FxType[] = ['gate', 'fisheye', 'prism', 'vhs', 'zoom'];

const FX_SKSL = `
const float PI = 3.14159265;

float3 sampleImage(float2 point) {
  return image.eval((point + halfSize) * longEdge).rgb;
}

float3 blendScreen(float3 base, float3 light) {
  return base + light * (1.0 - base);
}`;

const FX_MAIN = 'return half4(saturate(applyEffect(position / longEdge - halfSize)), 1.0);';

/** A worklet that returns the display-encoded `image` with one effect, or `image` itself if the effect is off. */
export type FxOperation = (image: SkShader, frame: Frame) => SkShader;

/** Returns the parameters of the effect `type`, or null if it is left out of the shader. */
export function getActiveFxParams<Type extends FxType>(frame: Frame, type: Type): FxParams[Type] | null {
  'worklet';
  const params = getFxParams(frame.editStack.fx, type);
  return isOperationActive(frame, type, [params.amount]) ? params : null;
}

/** Returns whether an effect samples the image between its pixels, so that the source must be filtered. */
export function hasResamplingFx(frame: Frame): boolean {
  'worklet';
  return RESAMPLING_FX_TYPES.some((type) => getActiveFxParams(frame, type) !== null);
}

/**
 * Returns the shader of an effect whose `code` defines `float3 applyEffect(float2 point)` and reads `image` with
 * `sampleImage(point)`. Points are measured from the center of the frame in units of its long edge, so no effect
 * depends on the output size. `halfSize` is the bottom right corner, and `longEdge` is in pixels.
 */
export function createEffectShader(image: SkShader, { size }: Frame, code: ShaderCode): SkShader {
  'worklet';
  const longEdge = getLongEdge(size);
  const commonCode = {
    uniforms: { longEdge, halfSize: [size.width / longEdge / 2, size.height / longEdge / 2] },
    children: { image },
    definitions: [CHANNELS_SKSL, FX_SKSL],
  };
  return createShader([commonCode, code], FX_MAIN);
}

/** Returns the source time, which is 0 for a still image. */
export function getTimeSeconds({ time }: Frame): number {
  'worklet';
  return (time?.sourceTimeMs ?? 0) / 1000;
}

export function getFrameIndex(frame: Frame): number {
  'worklet';
  return Math.round(getTimeSeconds(frame) * (frame.time?.frameRate ?? 0));
}

/** Returns a `float2` of integers that selects an unrelated area of noise for each `seed` and `index`. */
export function getNoiseOffset(seed: number, index: number): number[] {
  'worklet';
  return [0, 1].map((axis) => Math.floor(MAX_NOISE_OFFSET * getSeededRandom(seed, index, axis)));
}
