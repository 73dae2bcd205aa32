import type { SkCanvas } from '@shopify/react-native-skia';
import { getCroppedSize } from '../../domain/editStack/crop';
import { scaleSize, toPixelRect, type Size } from '../../domain/geometry';
import { drawPositionedFrame } from '../../render/drawFrame';
import type { Frame } from '../../render/frame';
import type { DetailRegion } from './useDetailRegion';
import { getFrameRect, type Viewport } from './viewport';

interface ViewportContent {
  frame: Omit<Frame, 'size'>;
  detail: DetailRegion | null;
  viewport: Viewport;
  /** A clockwise rotation about the center of the view, in degrees. */
  angle?: number;
  /** The view in device pixels. */
  pixelSize: Size;
}

/** Draws a frame as zoomed and panned by `viewport`, with the full-resolution `detail` over it. */
export function drawViewport(canvas: SkCanvas, { frame, detail, viewport, angle, pixelSize }: ViewportContent): void {
  'worklet';
  if (angle) canvas.rotate(angle, pixelSize.width / 2, pixelSize.height / 2);
  const frameRect = getFrameRect(viewport, getCroppedSize(frame.source.sourceSize, frame.editStack.crop), pixelSize);
  const origin = { x: Math.round(frameRect.x), y: Math.round(frameRect.y) };
  const size = scaleSize(frameRect, 1);
  drawPositionedFrame(canvas, { frame: { ...frame, size }, origin, visibleRect: { x: 0, y: 0, ...pixelSize } });
  if (!detail) return;
  const detailRect = toPixelRect(detail.frameBounds, size);
  const visibleRect = { ...detailRect, x: origin.x + detailRect.x, y: origin.y + detailRect.y };
  drawPositionedFrame(canvas, {
    frame: { ...frame, size, source: detail.source, overview: frame.source },
    origin,
    visibleRect,
  });
}
