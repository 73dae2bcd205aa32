import type { SkShader } from '@shopify/react-native-skia';
import { mix } from '../../../domain/math';
import type { Frame } from '../../frame';
import { createEffectShader, getActiveFxParams } from '../../fxOperation';
import { createGlowCode } from './glowPass';

const BLOOM_SKSL = `
float3 applyEffect(float2 point) {
  return addLight(sampleImage(point), sampleGlow(point));
}`;

/** Spreads highlights widely in their own color, as a diffusion filter does. */
export function applyBloom(image: SkShader, frame: Frame): SkShader {
  'worklet';
  const params = getActiveFxParams(frame, 'bloom');
  if (!params) return image;
  const levelRatio = mix(0.9, 1.7, params.radius / 100);
  const glow = createGlowCode(frame, params, { passEdge: 320, levelCount: 6, levelRatio, maxGain: 1.1 });
  return createEffectShader(image, frame, { ...glow, definitions: [...glow.definitions, BLOOM_SKSL] });
}
