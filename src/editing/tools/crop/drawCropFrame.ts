import { ClipOp, type SkCanvas } from '@shopify/react-native-skia';
import type { Rect } from '../../../domain/geometry';
import { runInFrameScope } from '../../../render/renderContext';
import { colors } from '../../../ui/theme';
import { createPaint } from '../../../render/paint';
import { drawGrid } from '../../canvas/guides';

const GRID_COLOR = 'rgba(255, 255, 255, 0.55)';
const HANDLE_LENGTH = 18;
const HANDLE_WIDTH = 3;

/** Dims everything outside `rect`, and marks its thirds, corners and edges. */
export function drawCropFrame(canvas: SkCanvas, rect: Rect): void {
  'worklet';
  runInFrameScope(() => {
    canvas.save();
    canvas.clipRect(rect, ClipOp.Difference, false);
    canvas.drawPaint(createPaint(colors.scrim));
    canvas.restore();
    drawGrid(canvas, rect, 3, createPaint(GRID_COLOR, 0.75));

    const paint = createPaint(colors.text, HANDLE_WIDTH);
    const length = Math.min(HANDLE_LENGTH, rect.width / 4, rect.height / 4);
    for (const fraction of [0, 0.5, 1]) {
      const startX = rect.x + (rect.width - length) * fraction;
      const startY = rect.y + (rect.height - length) * fraction;
      for (const y of [rect.y, rect.y + rect.height]) canvas.drawLine(startX, y, startX + length, y, paint);
      for (const x of [rect.x, rect.x + rect.width]) canvas.drawLine(x, startY, x, startY + length, paint);
    }
  });
}
