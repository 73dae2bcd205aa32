// The fast guided filter (He and Sun, 2015), with luma as its own guide. Its output, a * luma + b, is written here as
// luma - flatness * (luma - mean), where flatness = 1 - a, because that form tolerates 8-bit passes.
import type { SkShader } from '@shopify/react-native-skia';
import type { Size } from '../../../domain/geometry';
import { getBlurSksl } from '../../passes/blur';
import { renderPass } from '../../passes/pass';
import { createShader } from '../../shader';
import { CHANNELS_SKSL } from '../../sksl/color';

const WINDOW_RADIUS = 4;

export const COEFFICIENTS_SKSL = `
// The mean takes two channels, because 8 bits would show as contours in a clear sky.
half4 packCoefficients(float mean, float flatness) {
  float code = saturate(mean) * 255.0;
  return half4(floor(code) / 255.0, fract(code), flatness, 1.0);
}

// Returns the mean and the flatness of an unfiltered texel.
float2 unpackCoefficients(float3 texel) {
  return float2((floor(texel.r * 255.0 + 0.5) + texel.g) / 255.0, texel.b);
}`;

const MOMENTS_SKSL = `
// A window whose luma varies by much more than this holds an edge and not texture.
const float EDGE_VARIANCE = 0.05 * 0.05;

float3 sampleMoments(float2 position) {
  float luma = getLuma(previousPass.eval(position).rgb);
  return float3(luma, luma * luma, 0.0);
}
${getBlurSksl('blurMoments', 'sampleMoments', WINDOW_RADIUS)}`;

const FIT_WINDOW = `
float3 moments = blurMoments(position);
float variance = max(moments.y - moments.x * moments.x, 0.0);
return packCoefficients(moments.x, EDGE_VARIANCE / (variance + EDGE_VARIANCE));`;

const WINDOWS_SKSL = `
float3 sampleWindow(float2 position) {
  float2 coefficients = unpackCoefficients(previousPass.eval(position).rgb);
  return float3(coefficients.x * coefficients.y, coefficients.y, 0.0);
}
${getBlurSksl('blurWindows', 'sampleWindow', WINDOW_RADIUS)}`;

const AVERAGE_WINDOWS = `
float3 average = blurWindows(position);
return packCoefficients(average.x / max(average.y, EPSILON), average.y);`;

function renderFilterPass(previousPass: SkShader, size: Size, definition: string, mainBody: string): SkShader {
  'worklet';
  const code = { children: { previousPass }, definitions: [CHANNELS_SKSL, COEFFICIENTS_SKSL, definition] };
  return renderPass(createShader([code], mainBody), size, 'nearest');
}

/** Returns a pass of `size` with the packed coefficients of the display-encoded `image`. */
export function renderGuidedCoefficients(image: SkShader, size: Size): SkShader {
  'worklet';
  const windows = renderFilterPass(renderPass(image, size, 'nearest'), size, MOMENTS_SKSL, FIT_WINDOW);
  return renderFilterPass(windows, size, WINDOWS_SKSL, AVERAGE_WINDOWS);
}
