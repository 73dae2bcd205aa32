import { PaintStyle, Skia, StrokeCap, type SkPaint } from '@shopify/react-native-skia';
import { disposeAfterFrame } from './renderContext';

/** Returns a paint, valid for the current frame scope, that strokes if it has a `strokeWidth` and otherwise fills. */
export function createPaint(color: string, strokeWidth?: number): SkPaint {
  'worklet';
  const paint = disposeAfterFrame(Skia.Paint());
  paint.setColor(Skia.Color(color));
  if (strokeWidth !== undefined) {
    paint.setStyle(PaintStyle.Stroke);
    paint.setStrokeCap(StrokeCap.Round);
    paint.setStrokeWidth(strokeWidth);
  }
  return paint;
}
