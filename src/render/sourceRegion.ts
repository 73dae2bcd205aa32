import { invertTransform, transformRect } from '../domain/affineTransform';
import { getCroppedSize, getCropTransform } from '../domain/editStack/crop';
import type { EditStack } from '../domain/editStack/editStack';
import {
  expandRect,
  getLongEdge,
  intersectRects,
  scaleSize,
  toFractionRect,
  toPixelRect,
  type Rect,
  type Size,
} from '../domain/geometry';

/** Bilinear filtering reads the neighbors of the outermost pixels. */
const FILTER_MARGIN = 2;

/** A `region` of the source scaled to `scaledSize`, both in pixels. */
export interface SourceRegion {
  scaledSize: Size;
  region: Rect;
}

/** Returns the source pixels that `drawFrame` samples for `visibleRect` of a frame of `frameSize`. */
export function getSourceRegion(
  sourceSize: Size,
  editStack: EditStack,
  frameSize: Size,
  visibleRect: Rect,
): SourceRegion {
  const scale = getLongEdge(frameSize) / getLongEdge(getCroppedSize(sourceSize, editStack.crop));
  const scaledSize = scaleSize(sourceSize, Math.min(1, scale));
  const frameToSource = invertTransform(getCropTransform(sourceSize, editStack.crop));
  const sourceBounds = transformRect(frameToSource, toFractionRect(visibleRect, frameSize));
  const paddedRegion = expandRect(toPixelRect(sourceBounds, scaledSize), FILTER_MARGIN);
  const region = intersectRects(paddedRegion, { x: 0, y: 0, ...scaledSize });
  if (!region) throw new Error(`The crop ${JSON.stringify(editStack.crop)} lies outside the source`);
  return { scaledSize, region };
}
