import { invertTransform, transformRect } from '../domain/affineTransform';
import { getCroppedSize, getCropTransform } from '../domain/editStack/crop';
import type { EditStack } from '../domain/editStack/editStack';
import {
  expandRect,
  getLongEdge,
  intersectRects,
  limitLongEdge,
  scaleSize,
  toFractionRect,
  toPixelRect,
  UNIT_RECT,
  type Rect,
  type Size,
} from '../domain/geometry';
import { getFxInputRect, usesGlow } from './fxShader';
import { getDetailMargin } from './operations/detail/detail';
import { usesLocalDetail } from './operations/localDetail/localDetail';

/** Bilinear filtering reads the neighbors of the outermost pixels. */
const FILTER_MARGIN = 2;
const OVERVIEW_MAX_EDGE = 1024;
/** An effect can sample far beyond its tile. The region, with its margins, must still fit a 4096 px texture. */
const MAX_REGION_EDGE = 4040;

/** A `region` of the source scaled to `scaledSize`, both in pixels. */
export interface SourceRegion {
  scaledSize: Size;
  region: Rect;
}

export function getWholeRegion(sourceSize: Size, maxEdge: number): SourceRegion {
  const scaledSize = limitLongEdge(sourceSize, maxEdge);
  return { scaledSize, region: { x: 0, y: 0, ...scaledSize } };
}

/** Returns the source pixels that `drawFrame` samples for `visibleRect` of a frame of `frameSize`. */
export function getSourceRegion(
  sourceSize: Size,
  editStack: EditStack,
  frameSize: Size,
  visibleRect: Rect,
): SourceRegion {
  const scale = getLongEdge(frameSize) / getLongEdge(getCroppedSize(sourceSize, editStack.crop));
  const frameToSource = invertTransform(getCropTransform(sourceSize, editStack.crop));
  const inputRect = getFxInputRect(editStack.fx, frameSize, visibleRect);
  const sourceBounds = transformRect(frameToSource, toFractionRect(inputRect, frameSize));
  const regionEdge = getLongEdge(toPixelRect(intersectRects(sourceBounds, UNIT_RECT) ?? UNIT_RECT, sourceSize));
  const scaledSize = scaleSize(sourceSize, Math.min(1, scale, MAX_REGION_EDGE / regionEdge));
  const margin = FILTER_MARGIN + getDetailMargin(sourceSize);
  const paddedRegion = expandRect(toPixelRect(sourceBounds, scaledSize), margin);
  const region = intersectRects(paddedRegion, { x: 0, y: 0, ...scaledSize });
  if (!region) throw new Error(`The crop ${JSON.stringify(editStack.crop)} lies outside the source`);
  return { scaledSize, region };
}

/** Returns the region to decode as `Frame.overview`, or null if `editStack` has no low-resolution pass. */
export function getOverviewRegion(sourceSize: Size, editStack: EditStack): SourceRegion | null {
  if (!usesLocalDetail(editStack) && !usesGlow(editStack.fx)) return null;
  return getWholeRegion(sourceSize, OVERVIEW_MAX_EDGE);
}
