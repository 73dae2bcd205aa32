import type { SkShader } from '@shopify/react-native-skia';
import { scaleSize } from '../../../domain/geometry';
import { mix } from '../../../domain/math';
import type { Frame } from '../../frame';
import { fuseOperations, type GradeStage } from '../../gradeStage';
import { createShader } from '../../shader';
import { CHANNELS_SKSL } from '../../sksl/color';
import { createExposureStage } from '../exposure/exposure';
import { createSourceStage } from '../source/source';
import { getSourceEncoding } from '../source/sourceEncoding';
import { createWhiteBalanceStage } from '../whiteBalance/whiteBalance';

/** In linear light. Both lie above middle gray, which therefore never glows. */
const MIN_THRESHOLD = 0.2;
const MAX_THRESHOLD = 0.8;
/** An sRGB source has compressed its lights. This estimates how much brighter its white was in the scene. */
const SRGB_WHITE_GAIN = 2;

/** Stores unbounded linear light in the 8 bits of a pass, with the most precision near black. */
export const LIGHT_ENCODING_SKSL = `
const float MAX_LIGHT = 64.0;

half4 encodeLight(float3 light) {
  return half4(sqrt(light / (1.0 + light)), 1.0);
}

float3 decodeLight(float4 texel) {
  float3 compressed = texel.rgb * texel.rgb;
  return compressed / max(1.0 - compressed, 1.0 / MAX_LIGHT);
}`;

const HIGHLIGHTS_SKSL = `
const float ONSET_WIDTH = 0.3;

// Scales all channels alike, which keeps the hue. The onset is gradual, so the threshold leaves no contour.
float3 extractHighlights(float3 color) {
  float peak = getChannelRange(color).y;
  float onset = smoothstep(highlightThreshold, highlightThreshold + ONSET_WIDTH, peak);
  return max(color, 0.0) * onset * mix(1.0, whiteGain, smoothstep(0.8, 1.0, peak));
}`;

const AVERAGE_SAMPLES = `
float3 sum = float3(0.0);
for (float y = -0.5; y < 1.0; y++) {
  for (float x = -0.5; x < 1.0; x++) sum += decodeLight(samples.eval(2.0 * position + float2(x, y)));
}
return encodeLight(sum / 4.0);`;

/** Returns the encoded scene light of `frame` above `threshold`, from 0 to 100, as it is before tone mapping. */
export function createHighlightShader(frame: Frame, threshold: number): SkShader {
  'worklet';
  const extraction: GradeStage = {
    encoding: 'linear',
    uniforms: {
      highlightThreshold: mix(MIN_THRESHOLD, MAX_THRESHOLD, threshold / 100),
      whiteGain: getSourceEncoding(frame) === 'srgb' ? SRGB_WHITE_GAIN : 1,
    },
    definitions: [CHANNELS_SKSL, LIGHT_ENCODING_SKSL, HIGHLIGHTS_SKSL],
    // Returning here skips the sRGB encoding and clipping that end a fused shader.
    statement: 'return encodeLight(extractHighlights(color));',
  };
  // At twice the size, because averaging first would take small lights below the threshold.
  const samples = fuseOperations({ ...frame, size: scaleSize(frame.size, 2) }, [
    createSourceStage,
    createWhiteBalanceStage,
    createExposureStage,
    () => extraction,
  ]);
  return createShader([{ children: { samples }, definitions: [LIGHT_ENCODING_SKSL] }], AVERAGE_SAMPLES);
}
