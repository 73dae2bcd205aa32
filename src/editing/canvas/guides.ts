import type { SkCanvas, SkPaint } from '@shopify/react-native-skia';
import type { Rect } from '../../domain/geometry';

/** Outlines `rect` and divides it into `cellCount` rows and columns. */
export function drawGrid(canvas: SkCanvas, { x, y, width, height }: Rect, cellCount: number, paint: SkPaint): void {
  'worklet';
  for (let index = 0; index <= cellCount; index++) {
    const fraction = index / cellCount;
    canvas.drawLine(x + width * fraction, y, x + width * fraction, y + height, paint);
    canvas.drawLine(x, y + height * fraction, x + width, y + height * fraction, paint);
  }
}
