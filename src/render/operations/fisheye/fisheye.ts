import type { SkShader } from '@shopify/react-native-skia';
import type { Rect, Size } from '../../../domain/geometry';
import { clamp } from '../../../domain/math';
import type { Frame } from '../../frame';
import { createEffectShader, getActiveFxParams } from '../../fxOperation';

/** Half the diagonal angle of view, in radians. */
const MAX_HALF_ANGLE = 1.2;
/** Up to this `amount` the vignette fades in. */
const OPAQUE_AMOUNT = 20;

const FISHEYE_SKSL = `
const float OPEN_CIRCLE_RADIUS = 1.25;

// Reprojects a rectilinear image as an equidistant one. The corners stay where they are.
float3 applyEffect(float2 point) {
  float radius = clamp(length(point) / length(halfSize), EPSILON, 1.0);
  float scale = halfAngle > 0.0 ? tan(radius * halfAngle) / (radius * tan(halfAngle)) : 1.0;
  float3 color = sampleImage(point * scale);
  float circleRadius = mix(OPEN_CIRCLE_RADIUS, min(halfSize.x, halfSize.y) / length(halfSize), vignette);
  float falloff = 1.0 - 0.55 * smoothstep(0.8, 1.0, radius / circleRadius);
  float barrel = 1.0 - smoothstep(0.96, 1.0, radius / circleRadius);
  return color * mix(1.0, falloff * barrel, vignetteOpacity);
}`;

function getHalfAngle(amount: number): number {
  'worklet';
  // The distortion grows with the square of the angle.
  return MAX_HALF_ANGLE * Math.sqrt(amount / 100);
}

export function applyFisheye(image: SkShader, frame: Frame): SkShader {
  'worklet';
  const params = getActiveFxParams(frame, 'fisheye');
  if (!params) return image;
  return createEffectShader(image, frame, {
    uniforms: {
      halfAngle: getHalfAngle(params.amount),
      vignette: params.vignette / 100,
      vignetteOpacity: Math.min(1, params.amount / OPAQUE_AMOUNT),
    },
    definitions: [FISHEYE_SKSL],
  });
}

/** Returns the bounds of the pixels that are sampled for `rect`. Its extremes are at a corner or on an axis of the frame. */
export function getFisheyeInputRect(amount: number, frameSize: Size, rect: Rect): Rect {
  const halfAngle = getHalfAngle(amount);
  const center = { x: frameSize.width / 2, y: frameSize.height / 2 };
  const getOffsets = (start: number, length: number) => [start, clamp(0, start, start + length), start + length];
  const points = getOffsets(rect.x - center.x, rect.width).flatMap((offsetX) =>
    getOffsets(rect.y - center.y, rect.height).map((offsetY) => {
      const radius = clamp(Math.hypot(offsetX, offsetY) / Math.hypot(center.x, center.y), Number.EPSILON, 1);
      const scale = Math.tan(radius * halfAngle) / (radius * Math.tan(halfAngle));
      return { x: center.x + offsetX * scale, y: center.y + offsetY * scale };
    }),
  );
  const xValues = points.map((point) => point.x);
  const yValues = points.map((point) => point.y);
  const x = Math.min(...xValues);
  const y = Math.min(...yValues);
  return { x, y, width: Math.max(...xValues) - x, height: Math.max(...yValues) - y };
}
