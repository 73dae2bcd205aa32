import { getContainScale, type Point, type Rect, type Size } from '../../domain/geometry';
import { clamp } from '../../domain/math';

/** `zoom` 1 fits the frame in the view. `center` is the frame point, in fractions, at the center of the view. */
export interface Viewport {
  zoom: number;
  center: Point;
}

export const FITTED_VIEWPORT: Viewport = { zoom: 1, center: { x: 0.5, y: 0.5 } };

/** Centers an axis on which the frame fits, and otherwise keeps the frame's edges outside the view. */
function getFrameOffset(viewLength: number, frameLength: number, centerFraction: number): number {
  'worklet';
  const slack = viewLength - frameLength;
  return slack >= 0 ? slack / 2 : clamp(viewLength / 2 - centerFraction * frameLength, slack, 0);
}

/** Returns the rectangle of the whole frame, in the units of `viewSize`. */
export function getFrameRect({ zoom, center }: Viewport, frameSize: Size, viewSize: Size): Rect {
  'worklet';
  const scale = getContainScale(frameSize, viewSize) * zoom;
  const width = frameSize.width * scale;
  const height = frameSize.height * scale;
  return {
    x: getFrameOffset(viewSize.width, width, center.x),
    y: getFrameOffset(viewSize.height, height, center.y),
    width,
    height,
  };
}

export interface ViewportChange {
  zoom: number;
  /** The view point that stays fixed while the zoom changes. */
  focus: Point;
  translation: Point;
}

export function changeViewport(
  viewport: Viewport,
  { zoom, focus, translation }: ViewportChange,
  frameSize: Size,
  viewSize: Size,
): Viewport {
  'worklet';
  const rect = getFrameRect(viewport, frameSize, viewSize);
  const ratio = zoom / viewport.zoom;
  const x = focus.x + (rect.x - focus.x) * ratio + translation.x;
  const y = focus.y + (rect.y - focus.y) * ratio + translation.y;
  return {
    zoom,
    center: {
      x: (viewSize.width / 2 - x) / (rect.width * ratio),
      y: (viewSize.height / 2 - y) / (rect.height * ratio),
    },
  };
}
