import {
  Skia,
  TileMode,
  type SkCanvas,
  type SkImageFilter,
  type SkPaint,
  type SkParagraph,
} from '@shopify/react-native-skia';
import type { TextLayer } from '../../domain/editStack/textLayer';
import { expandRect, type Rect } from '../../domain/geometry';
import { FONT_SIZE } from '../../domain/layers/layerGeometry';
import { createPaint } from '../paint';
import { disposeAfterFrame } from '../renderContext';
import { drawGroup } from './drawGroup';
import type { LoadedFont } from './layerResources';
import { getParagraph } from './paragraph';
import { layOutText, type TextLayout } from './textLayout';

/** How far swashes, the outline, the shadow and the feather can reach beyond the text's bounds. */
export const TEXT_OVERFLOW = 2 * FONT_SIZE;

/** From the top of a line. It centers capital letters. */
const BASELINE_OFFSET = FONT_SIZE;
const BACKGROUND_PADDING = 0.2 * FONT_SIZE;

/** Layer units per step of each 0 to 100 field. */
const OUTLINE_STEP = 0.0025 * FONT_SIZE;
const SHADOW_STEP = 0.0025 * FONT_SIZE;
const FEATHER_STEP = 0.001 * FONT_SIZE;
const RADIUS_STEP = 0.005 * FONT_SIZE;

function createFilterPaint(filter: SkImageFilter): SkPaint {
  'worklet';
  const paint = disposeAfterFrame(Skia.Paint());
  paint.setImageFilter(disposeAfterFrame(filter));
  return paint;
}

function createShadowPaint(layer: TextLayer): SkPaint | null {
  'worklet';
  if (layer.shadowOpacity === 0) return null;
  const [red, green, blue] = Skia.Color(layer.shadowColor);
  const color = Float32Array.of(red, green, blue, layer.shadowOpacity / 100);
  const offset = layer.shadowDistance * SHADOW_STEP;
  const sigma = layer.shadowBlur * SHADOW_STEP;
  return createFilterPaint(Skia.ImageFilter.MakeDropShadow(offset, offset, sigma, sigma, color));
}

function createFeatherPaint({ feather }: TextLayer): SkPaint | null {
  'worklet';
  if (feather === 0) return null;
  return createFilterPaint(Skia.ImageFilter.MakeBlur(feather * FEATHER_STEP, feather * FEATHER_STEP, TileMode.Decal));
}

/** The boxes form one group, so that they are not darker where they overlap. */
function drawBackground(canvas: SkCanvas, layer: TextLayer, { lines, bounds }: TextLayout): void {
  'worklet';
  const groupPaint = disposeAfterFrame(Skia.Paint());
  groupPaint.setAlphaf(layer.backgroundOpacity / 100);
  const radius = layer.backgroundRadius * RADIUS_STEP;
  drawGroup(canvas, expandRect(bounds, TEXT_OVERFLOW), groupPaint, () => {
    for (const line of lines) {
      const { x, y, width, height } = line.bounds;
      const rect = Skia.XYWHRect(x - BACKGROUND_PADDING, y, width + 2 * BACKGROUND_PADDING, height);
      canvas.drawRRect(Skia.RRectXY(rect, radius, radius), createPaint(layer.backgroundColor));
    }
  });
}

function drawLine(canvas: SkCanvas, paragraph: SkParagraph, { x, y }: Rect): void {
  'worklet';
  const baseline = paragraph.getLineMetrics().at(0)?.baseline ?? 0;
  paragraph.paint(canvas, x, y + BASELINE_OFFSET - baseline);
}

/** Draws glyph outlines in layer units, so text is sharp at any output size. Call it inside a frame scope. */
export function drawText(canvas: SkCanvas, layer: TextLayer, font: LoadedFont): void {
  'worklet';
  const layout = layOutText(layer, font);
  const paintBounds = expandRect(layout.bounds, TEXT_OVERFLOW);
  const { letterSpacing, outlineColor, outlineWidth } = layer;
  const outlineStyle = { font, letterSpacing, color: outlineColor, strokeWidth: outlineWidth * OUTLINE_STEP };
  drawGroup(canvas, paintBounds, createFeatherPaint(layer), () => {
    if (layer.backgroundOpacity > 0) drawBackground(canvas, layer, layout);
    drawGroup(canvas, paintBounds, createShadowPaint(layer), () => {
      if (outlineWidth > 0) {
        for (const line of layout.lines) drawLine(canvas, getParagraph(line.text, outlineStyle), line.bounds);
      }
      for (const line of layout.lines) drawLine(canvas, line.paragraph, line.bounds);
    });
  });
}
