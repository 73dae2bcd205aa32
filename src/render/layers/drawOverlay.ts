import { Skia, type SkCanvas, type SkImage } from '@shopify/react-native-skia';
import type { Rect } from '../../domain/geometry';
import { createImageShader } from '../image';
import { disposeAfterFrame } from '../renderContext';
import { createShader } from '../shader';

// Nine-slice scaling: in bounds that are not square, the outer quarters keep their proportions and the middle stretches.
const OVERLAY_SKSL = `
float border = 0.5 * min(halfSize.x, halfSize.y);
float2 middle = halfSize - border;
float2 inner = clamp(position, -middle, middle);
float2 fade = smoothstep(0.0, featherWidth, halfSize - abs(position));
return overlay.eval(inner * border / middle + position - inner) * half(fade.x * fade.y);`;

/** Fills the centered `bounds` with a square `image`. At `feather` 100 its edges fade all the way to the center. */
export function drawOverlay(canvas: SkCanvas, image: SkImage, bounds: Rect, feather: number): void {
  'worklet';
  const halfEdge = Math.min(bounds.width, bounds.height) / 2;
  const scale = (2 * halfEdge) / image.width();
  const code = {
    uniforms: {
      halfSize: [bounds.width / 2, bounds.height / 2],
      featherWidth: Math.max(0.01, (halfEdge * feather) / 100),
    },
    children: { overlay: createImageShader(image, 'mipmap', [scale, 0, -halfEdge, 0, scale, -halfEdge]) },
  };
  const paint = disposeAfterFrame(Skia.Paint());
  paint.setShader(createShader([code], OVERLAY_SKSL));
  canvas.drawRect(bounds, paint);
}
