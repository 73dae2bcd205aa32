import type { SkCanvas } from '@shopify/react-native-skia';
import { transformPoint, type AffineTransform } from '../../domain/affineTransform';
import type { Selection } from '../../domain/editStack/selection';
import type { Point } from '../../domain/geometry';
import { getGradientHandles } from '../../domain/selection/gradientHandles';
import { createPaint } from '../../render/paint';
import { runInFrameScope } from '../../render/renderContext';
import { colors } from '../../ui/theme';

const { text: GUIDE_COLOR, scrim: OUTLINE_COLOR } = colors;
const ELLIPSE_SEGMENT_COUNT = 96;
/** Longer than any view, in points. */
const LINE_REACH = 4000;
const HANDLE_RADIUS = 7;

function getEllipsePoints({ start, end }: Selection): Point[] {
  'worklet';
  return Array.from({ length: ELLIPSE_SEGMENT_COUNT + 1 }, (_value, index) => {
    const angle = (2 * Math.PI * index) / ELLIPSE_SEGMENT_COUNT;
    return { x: start.x + (end.x - start.x) * Math.cos(angle), y: start.y + (end.y - start.y) * Math.sin(angle) };
  });
}

/** Returns a line through each of the two `ends`, perpendicular to the direction between them. */
function getBoundaryLines(ends: Point[]): Point[][] {
  'worklet';
  const angle = Math.atan2(ends[1].y - ends[0].y, ends[1].x - ends[0].x);
  return ends.map(({ x, y }) =>
    [-LINE_REACH, LINE_REACH].map((reach) => ({ x: x - reach * Math.sin(angle), y: y + reach * Math.cos(angle) })),
  );
}

/** Draws the outline and the handles of a linear or radial selection, in points of the view. */
export function drawGradientGuides(canvas: SkCanvas, selection: Selection, sourceToView: AffineTransform): void {
  'worklet';
  const handles = getGradientHandles(selection).map((point) => transformPoint(sourceToView, point));
  const polylines =
    selection.kind === 'linear'
      ? getBoundaryLines(handles)
      : [getEllipsePoints(selection).map((point) => transformPoint(sourceToView, point))];
  runInFrameScope(() => {
    const linePaint = createPaint(GUIDE_COLOR, 1);
    for (const points of polylines) {
      points.slice(1).forEach(({ x, y }, index) => canvas.drawLine(points[index].x, points[index].y, x, y, linePaint));
    }
    for (const { x, y } of handles) {
      canvas.drawCircle(x, y, HANDLE_RADIUS + 1, createPaint(OUTLINE_COLOR));
      canvas.drawCircle(x, y, HANDLE_RADIUS, createPaint(GUIDE_COLOR));
    }
  });
}
