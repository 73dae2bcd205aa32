import type { SkShader } from '@shopify/react-native-skia';
import { toRadians } from '../../../domain/math';
import type { Frame } from '../../frame';
import { createEffectShader, getActiveFxParams } from '../../fxOperation';

/** Lengths are fractions of the frame's long edge. */
const MAX_DISPLACEMENT = 0.24;
const MAX_DISPERSION = 0.012;
export const MAX_PRISM_OFFSET = MAX_DISPLACEMENT + MAX_DISPERSION;

const PRISM_SKSL = `
const float RAINBOW_POSITION = 0.68;
const float RAINBOW_HALF_WIDTH = 0.13;

// band runs from -1 (red) to 1 (blue).
float3 getSpectralColor(float band) {
  float3 offset = band - float3(-0.9, 0.0, 0.9);
  return exp(-1.6 * offset * offset);
}

// A facet on each side of the frame shows the center again, displaced by a distance that depends on the wavelength.
float3 applyEffect(float2 point) {
  float axisPosition = dot(point, axis) / dot(halfSize, abs(axis));
  float3 sum = float3(0.0);
  float3 weightSum = float3(0.0);
  for (float band = -1.0; band <= 1.0; band += 0.5) {
    float2 refracted = point - sign(axisPosition) * axis * (displacement + band * dispersion);
    sum += getSpectralColor(band) * sampleImage(clamp(refracted, -halfSize, halfSize));
    weightSum += getSpectralColor(band);
  }
  float3 color = sampleImage(point);
  float3 ghost = sum / weightSum;
  color = mix(color, mix(ghost, max(color, ghost), 0.5), amount * smoothstep(0.2, 0.6, abs(axisPosition)));
  float3 rainbow = getSpectralColor((axisPosition - RAINBOW_POSITION) / RAINBOW_HALF_WIDTH);
  return blendScreen(color, rainbowOpacity * rainbow);
}`;

export function applyPrism(image: SkShader, frame: Frame): SkShader {
  'worklet';
  const params = getActiveFxParams(frame, 'prism');
  if (!params) return image;
  const amount = params.amount / 100;
  const dispersion = params.dispersion / 100;
  return createEffectShader(image, frame, {
    uniforms: {
      amount,
      axis: [Math.cos(toRadians(params.angle)), Math.sin(toRadians(params.angle))],
      displacement: (MAX_DISPLACEMENT * params.distance) / 100,
      dispersion: MAX_DISPERSION * dispersion,
      rainbowOpacity: (amount * dispersion) / 2,
    },
    definitions: [PRISM_SKSL],
  });
}
