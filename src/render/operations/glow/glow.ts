import type { SkShader } from '@shopify/react-native-skia';
import type { FxParams } from '../../../domain/editStack/fx';
import { getLongEdge, scaleSize } from '../../../domain/geometry';
import { mix } from '../../../domain/math';
import type { Frame } from '../../frame';
import { createEffectShader, getActiveFxParams } from '../../fxOperation';
import { renderPass } from '../../passes/pass';
import { getReducedFrame, getReductionMatrix } from '../../passes/reducedFrame';
import { createShader, type ShaderCode } from '../../shader';
import { CHANNELS_SKSL } from '../../sksl/color';
import { averageBlurs } from './blurPyramid';
import { createHighlightShader, LIGHT_ENCODING_SKSL } from './highlights';

/** Halation's finest pass is twice as large. */
const BLOOM_PASS_EDGE = 200;
const LEVEL_COUNT = 5;
const MAX_HALATION_GAIN = 2.4;
const MAX_BLOOM_GAIN = 1.1;
/** The share of each primary that passes through the emulsion and is reflected by the film base. */
const PENETRATION = [0.55, 0.35, 0.1];

/** Compresses all channels alike, which keeps the hue. */
const ENCODE_GLOW = 'return half4(sqrt(light / (1.0 + getChannelRange(light).y)), 1.0);';

const GLOW_SKSL = `
float3 applyEffect(float2 point) {
  float3 color = sampleImage(point);
  float3 light = glow.eval((glowReduction * float3((point + halfSize) * longEdge, 1.0)).xy).rgb;
  // Film that is already well exposed hardly responds, so a bright sky keeps its color.
  float response = 1.0 - smoothstep(0.4, 0.95, getLuma(color));
  // Squaring approximates the conversion to linear light.
  return sqrt(blendScreen(color * color, response * light * light));
}`;

interface GlowCode extends ShaderCode {
  /** SkSL that adds to `float3 light`, in linear light. */
  statement: string;
}

/** `levelRatio` is the weight of each blur relative to the next narrower one. */
function spreadHighlights(passFrame: Frame, threshold: number, levelRatio: number): SkShader {
  'worklet';
  const weights = Array.from({ length: LEVEL_COUNT }, (_value, index) => levelRatio ** index);
  return averageBlurs(createHighlightShader(passFrame, threshold), passFrame.size, weights);
}

/** Light that the film base reflects exposes the red layer from behind, and the green layer less. */
function createHalationCode(passFrame: Frame, params: FxParams['halation']): GlowCode {
  'worklet';
  const gain = (MAX_HALATION_GAIN * params.amount) / 100;
  const haloColor = [1, mix(0.02, 0.24, params.warmth / 100), 0.008].map((channel) => gain * channel);
  return {
    uniforms: { haloColor, penetration: PENETRATION },
    children: {
      halation: spreadHighlights(
        passFrame,
        params.threshold,

        mix(0.4, 1.35, params.radius / 100),
      ),
    },
    statement: 'light += haloColor * dot(decodeLight(halation.eval(position)), penetration);',
  };
}

/** Spreads highlights widely in their own color, as a diffusion filter does. */
function createBloomCode(passFrame: Frame, params: FxParams['bloom']): GlowCode {
  'worklet';
  const light = spreadHighlights(passFrame, params.threshold, mix(0.9, 2.7, params.radius / 100));
  return {
    uniforms: { bloomGain: (MAX_BLOOM_GAIN * params.amount) / 100 },
    children: { bloom: renderPass(light, passFrame.size, 'linear') },
    statement: 'light += bloomGain * decodeLight(bloom.eval(position / 2.0));',
  };
}

/** Applies halation and bloom. They are summed in one reduced pass, so each output pixel takes a single sample. */
export function applyGlow(image: SkShader, frame: Frame): SkShader {
  'worklet';
  const halation = getActiveFxParams(frame, 'halation');
  const bloom = getActiveFxParams(frame, 'bloom');
  if (!halation && !bloom) return image;
  const { sourceSize } = frame.source;
  // A small source is enlarged, so that the radius is the same fraction of every source.
  const bloomSize = scaleSize(sourceSize, BLOOM_PASS_EDGE / getLongEdge(sourceSize));
  const bloomFrame = { ...getReducedFrame(frame, BLOOM_PASS_EDGE), size: bloomSize };
  const passFrame = { ...bloomFrame, size: scaleSize(bloomSize, 2) };
  const codes = [
    halation && createHalationCode(passFrame, halation),
    bloom && createBloomCode(bloomFrame, bloom),
  ].filter((code) => code !== null);
  const statements = ['float3 light = float3(0.0);', ...codes.map((code) => code.statement), ENCODE_GLOW];
  const glow = createShader([{ definitions: [CHANNELS_SKSL, LIGHT_ENCODING_SKSL] }, ...codes], statements.join('\n'));
  return createEffectShader(image, frame, {
    uniforms: { glowReduction: getReductionMatrix(frame, passFrame) },
    children: { glow: renderPass(glow, passFrame.size, 'linear') },
    definitions: [GLOW_SKSL],
  });
}
