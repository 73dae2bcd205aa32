import { PaintStyle, Skia, type SkCanvas } from '@shopify/react-native-skia';
import { createScaling } from '../../domain/affineTransform';
import type { Size } from '../../domain/geometry';
import { toRadians } from '../../domain/math';
import { getVectorscopePoint, SCOPE_PLOT_SIZE, type ScopePlot, type ScopeType } from '../../domain/scopes';
import { createImageShader, createRasterImage } from '../../render/image';
import { disposeAfterFrame, runInFrameScope } from '../../render/renderContext';
import { drawShader } from '../../render/shader';
import { colors } from '../../ui/theme';

const GRATICULE_COLOR = 'rgba(255, 255, 255, 0.55)';
/** Counterclockwise from the Cb axis. Skin of every complexion lies near this line. */
const SKIN_LINE_RADIANS = toRadians(123);
/** The primaries and secondaries of 75% color bars. */
const TARGET_POINTS = [1, 2, 3, 4, 5, 6].map((bits) =>
  getVectorscopePoint(bits & 4 ? 191 : 0, bits & 2 ? 191 : 0, bits & 1 ? 191 : 0),
);
const MARK_SIZE = 3;

/** Draws in plot pixels. */
function drawGraticule(canvas: SkCanvas, type: ScopeType, { clipsShadows, clipsHighlights }: ScopePlot): void {
  'worklet';
  const { width, height } = SCOPE_PLOT_SIZE;
  const paint = disposeAfterFrame(Skia.Paint());
  paint.setColor(Skia.Color(colors.danger));
  if (clipsShadows) canvas.drawCircle(MARK_SIZE + 1, MARK_SIZE + 1, MARK_SIZE - 1, paint);
  if (clipsHighlights) canvas.drawCircle(width - MARK_SIZE - 1, MARK_SIZE + 1, MARK_SIZE - 1, paint);
  if (type === 'histogram') return;

  paint.setColor(Skia.Color(GRATICULE_COLOR));
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeWidth(0.35);
  if (type !== 'vectorscope') {
    for (const level of [0.25, 0.5, 0.75]) canvas.drawLine(0, level * height, width, level * height, paint);
    return;
  }
  const radius = height / 2;
  canvas.drawCircle(width / 2, radius, radius - 1, paint);
  canvas.drawLine(
    width / 2,
    radius,
    width / 2 + radius * Math.cos(SKIN_LINE_RADIANS),
    radius - radius * Math.sin(SKIN_LINE_RADIANS),
    paint,
  );
  for (const [x, y] of TARGET_POINTS)
    canvas.drawRect({ x: x - MARK_SIZE / 2, y: y - MARK_SIZE / 2, width: MARK_SIZE, height: MARK_SIZE }, paint);
}

export function drawScope(canvas: SkCanvas, type: ScopeType, plot: ScopePlot | null, size: Size): void {
  'worklet';
  if (!plot) return;
  const scale = size.width / SCOPE_PLOT_SIZE.width;
  runInFrameScope(() => {
    const image = disposeAfterFrame(createRasterImage(plot.pixels, SCOPE_PLOT_SIZE, 'rgba8'));
    drawShader(canvas, createImageShader(image, 'linear', createScaling(scale, scale)), size);
    canvas.scale(scale, scale);
    drawGraticule(canvas, type, plot);
  });
}
