import type { SkShader } from '@shopify/react-native-skia';
import type { Monitoring } from '../../domain/camera/cameraSettings';
import type { Frame } from '../frame';
import { createGradeShader } from '../gradeShader';
import { createShader } from '../shader';

const GET_SIGNAL_LUMA = `
float getSignalLuma(float2 position) {
  const float3 REC709_WEIGHTS = float3(0.2126, 0.7152, 0.0722);
  return dot(float3(signal.eval(position).rgb), REC709_WEIGHTS);
}`;

/** Purple and blue mark crushed shadows, green middle gray, pink one stop above it, yellow and red clipping. */
const GET_FALSE_COLOR = `
float3 getFalseColor(float luma) {
  if (luma < 0.025) return float3(0.5, 0.0, 0.7);
  if (luma < 0.1) return float3(0.0, 0.3, 1.0);
  if (luma > 0.99) return float3(1.0, 0.0, 0.0);
  if (luma > 0.94) return float3(1.0, 1.0, 0.0);
  if (luma > 0.43 && luma < 0.49) return float3(0.0, 0.8, 0.0);
  if (luma > 0.6 && luma < 0.66) return float3(1.0, 0.6, 0.7);
  return float3(luma);
}`;

const DRAW_AIDS = `
const float HALF_CODE_VALUE = 0.5 / 255.0;
const float STRIPE_PERIOD = 16.0;
const float4 STRIPE_COLOR = float4(0.0, 0.0, 0.0, 0.75);
const float MIN_SHARP_LAPLACIAN = 0.14;
const float4 PEAKING_COLOR = float4(0.2, 1.0, 0.2, 1.0);

float luma = getSignalLuma(position);
float4 color = hasFalseColor * float4(getFalseColor(luma), 1.0);
bool isStripe = fract((position.x + position.y + 0.5) / STRIPE_PERIOD) < 0.5;
if (hasZebras > 0.0 && isStripe && luma > zebraThreshold - HALF_CODE_VALUE) {
  color = STRIPE_COLOR + color * (1.0 - STRIPE_COLOR.a);
}
if (hasPeaking > 0.0) {
  // A defocused edge keeps its gradient but loses its second derivative.
  float neighborSum = getSignalLuma(position + float2(1.0, 0.0)) + getSignalLuma(position - float2(1.0, 0.0))
    + getSignalLuma(position + float2(0.0, 1.0)) + getSignalLuma(position - float2(0.0, 1.0));
  if (abs(neighborSum - 4.0 * luma) > MIN_SHARP_LAPLACIAN) color = PEAKING_COLOR;
}
return half4(color);`;

/** Returns false color, zebras and focus peaking of `frame` as one overlay, valid for the current frame scope. */
export function createAidShader(frame: Frame, { aids, zebraThreshold }: Monitoring): SkShader {
  'worklet';
  const code = {
    uniforms: {
      hasFalseColor: Number(aids.includes('falseColor')),
      hasZebras: Number(aids.includes('zebras')),
      hasPeaking: Number(aids.includes('peaking')),
      zebraThreshold: zebraThreshold / 100,
    },
    children: { signal: createGradeShader(frame) },
    definitions: [GET_SIGNAL_LUMA, GET_FALSE_COLOR],
  };
  return createShader([code], DRAW_AIDS);
}
