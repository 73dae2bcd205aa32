import type { SkShader } from '@shopify/react-native-skia';
import { mix } from '../../../domain/math';
import type { Frame } from '../../frame';
import { createEffectShader, getActiveFxParams } from '../../fxOperation';
import { createGlowCode } from './glowPass';

const HALATION_SKSL = `
// The share of each primary that passes through the emulsion and is reflected by the film base.
const float3 PENETRATION = float3(0.55, 0.35, 0.1);

float3 applyEffect(float2 point) {
  float3 color = sampleImage(point);
  // Film that is already well exposed hardly responds, so a bright sky keeps its color.
  float response = 1.0 - smoothstep(0.35, 0.9, getLuma(color));
  return addLight(color, response * haloColor * dot(sampleGlow(point), PENETRATION));
}`;

/** Light that the film base reflects exposes the red layer from behind, and the green layer less. */
export function applyHalation(image: SkShader, frame: Frame): SkShader {
  'worklet';
  const params = getActiveFxParams(frame, 'halation');
  if (!params) return image;
  const levelRatio = mix(0.55, 1.5, params.radius / 100);
  const glow = createGlowCode(frame, params, { passEdge: 448, levelCount: 5, levelRatio, maxGain: 2.4 });
  return createEffectShader(image, frame, {
    uniforms: { ...glow.uniforms, haloColor: [1, mix(0.02, 0.24, params.warmth / 100), 0.008] },
    children: glow.children,
    definitions: [...glow.definitions, HALATION_SKSL],
  });
}
