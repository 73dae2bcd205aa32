import { Skia, type SkCanvas, type SkPaint } from '@shopify/react-native-skia';
import type { Rect } from '../../domain/geometry';

/** Composites what `draw` draws inside `bounds` as one image with `paint`. Without a paint it draws directly. */
export function drawGroup(canvas: SkCanvas, bounds: Rect, paint: SkPaint | null, draw: () => void): void {
  'worklet';
  if (paint) canvas.saveLayer(paint, Skia.XYWHRect(bounds.x, bounds.y, bounds.width, bounds.height));
  else canvas.save();
  draw();
  canvas.restore();
}
