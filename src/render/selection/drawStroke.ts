import { BlurStyle, PaintStyle, Skia, StrokeCap, StrokeJoin, type SkCanvas } from '@shopify/react-native-skia';
import { getLongEdge, type Size } from '../../domain/geometry';
import type { Stroke } from '../../domain/selection/stroke';
import { disposeAfterFrame } from '../renderContext';

/** The gray of a paint image that neither adds to a selection nor removes from it. */
export const NEUTRAL_PAINT_COLOR = '#808080';

/** Draws `stroke` in white, or in black if it erases, on a source of `size` pixels. Call it inside a frame scope. */
export function drawStroke(canvas: SkCanvas, stroke: Stroke, size: Size): void {
  'worklet';
  const coordinates = stroke.points.map(({ x, y }) => `${(x * size.width).toFixed(2)} ${(y * size.height).toFixed(2)}`);
  const path = Skia.Path.MakeFromSVGString(`M${coordinates[0]}L${coordinates.join(' ')}`);
  if (!path) throw new Error(`Invalid stroke points: ${coordinates.join(', ')}`);
  const radius = stroke.radiusFraction * getLongEdge(size);
  const fadeWidth = radius * stroke.softness;
  const paint = disposeAfterFrame(Skia.Paint());
  paint.setColor(Skia.Color(stroke.isErasing ? 'black' : 'white'));
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeCap(StrokeCap.Round);
  paint.setStrokeJoin(StrokeJoin.Round);
  paint.setStrokeWidth(2 * radius - fadeWidth);
  // The fade spans two standard deviations on each side of the outline.
  if (fadeWidth > 0)
    paint.setMaskFilter(disposeAfterFrame(Skia.MaskFilter.MakeBlur(BlurStyle.Normal, fadeWidth / 4, true)));
  canvas.drawPath(disposeAfterFrame(path), paint);
}
