import type { SkShader } from '@shopify/react-native-skia';
import type { FxParams } from '../../../domain/editStack/fx';
import { resolveTrim } from '../../../domain/editStack/trim';
import { clamp, mix } from '../../../domain/math';
import type { Frame } from '../../frame';
import { createEffectShader, getActiveFxParams } from '../../fxOperation';

const ZOOM_SKSL = `
// A framing is its fixed point, from -1 to 1 on each axis, and its scale.
float2 applyFraming(float2 point, float3 framing) {
  return mix(framing.xy * halfSize, point, 1.0 / framing.z);
}

float3 applyEffect(float2 point) {
  return sampleImage(mix(applyFraming(point, startFraming), applyFraming(point, endFraming), progress));
}`;

function applyEasing(easing: FxParams['zoom']['easing'], progress: number): number {
  'worklet';
  switch (easing) {
    case 'linear':
      return progress;
    case 'easeIn':
      return progress ** 2;
    case 'easeOut':
      return 1 - (1 - progress) ** 2;
    case 'easeInOut':
      return progress ** 2 * (3 - 2 * progress);
  }
}

/** Moves from the start framing to the end framing over the trimmed clip. A frame without a time is unchanged. */
export function applyZoom(image: SkShader, frame: Frame): SkShader {
  'worklet';
  const params = getActiveFxParams(frame, 'zoom');
  if (!params || !frame.time) return image;
  const { inMs, outMs } = resolveTrim(frame.editStack.trim, frame.time.sourceDurationMs);
  const progress = clamp((frame.time.sourceTimeMs - inMs) / Math.max(1, outMs - inMs), 0, 1);
  const toFraming = (x: number, y: number, scale: number) => [
    x / 50 - 1,
    y / 50 - 1,
    mix(1, scale / 100, params.amount / 100),
  ];
  return createEffectShader(image, frame, {
    uniforms: {
      startFraming: toFraming(params.startX, params.startY, params.startScale),
      endFraming: toFraming(params.endX, params.endY, params.endScale),
      progress: applyEasing(params.easing, progress),
    },
    definitions: [ZOOM_SKSL],
  });
}
