import { ClipOp, type SkCanvas } from '@shopify/react-native-skia';
import type { FramingGuide } from '../../domain/camera/cameraSettings';
import { getContainScale, scaleSize, type Rect, type Size } from '../../domain/geometry';
import { createPaint } from '../paint';

const LINE_COLOR = 'rgba(255, 255, 255, 0.55)';
const LINE_WIDTH = 2;
const MATTE_COLOR = 'rgba(0, 0, 0, 0.4)';

const ASPECT_RATIOS = {
  '1:1': { width: 1, height: 1 },
  '4:5': { width: 4, height: 5 },
  '9:16': { width: 9, height: 16 },
};

function getCenteredRect(aspectRatio: Size, size: Size): Rect {
  'worklet';
  const { width, height } = scaleSize(aspectRatio, getContainScale(aspectRatio, size));
  return { x: (size.width - width) / 2, y: (size.height - height) / 2, width, height };
}

/** Outlines each aspect ratio and dims what it leaves out. Thirds divide a single ratio, and otherwise the frame. */
export function drawFramingGuides(canvas: SkCanvas, guides: FramingGuide[], size: Size): void {
  'worklet';
  const linePaint = createPaint(LINE_COLOR, LINE_WIDTH);
  const rects = guides
    .filter((guide) => guide !== 'thirds')
    .map((guide) => getCenteredRect(ASPECT_RATIOS[guide], size));
  for (const rect of rects) {
    canvas.save();
    canvas.clipRect(rect, ClipOp.Difference, false);
    canvas.drawRect({ x: 0, y: 0, ...size }, createPaint(MATTE_COLOR));
    canvas.drawRect(rect, linePaint);
    canvas.restore();
  }
  if (!guides.includes('thirds')) return;
  const { x, y, width, height } = rects.length === 1 ? rects[0] : { x: 0, y: 0, ...size };
  for (const fraction of [1 / 3, 2 / 3]) {
    canvas.drawLine(x + width * fraction, y, x + width * fraction, y + height, linePaint);
    canvas.drawLine(x, y + height * fraction, x + width, y + height * fraction, linePaint);
  }
}
