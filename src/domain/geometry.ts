export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Rect extends Point, Size {}

/** A whole image or frame, in fractions of its size. */
export const UNIT_RECT: Rect = { x: 0, y: 0, width: 1, height: 1 };

export function getLongEdge(size: Size): number {
  'worklet';
  return Math.max(size.width, size.height);
}

/** Returns `size` times `scale` in whole pixels, at least 1×1. */
export function scaleSize(size: Size, scale: number): Size {
  'worklet';
  return {
    width: Math.max(1, Math.round(size.width * scale)),
    height: Math.max(1, Math.round(size.height * scale)),
  };
}

/** Returns `size` with its long edge limited to `maxEdge`. Never upscales. */
export function limitLongEdge(size: Size, maxEdge: number): Size {
  'worklet';
  return scaleSize(size, Math.min(1, maxEdge / getLongEdge(size)));
}

/** Returns the largest scale at which `content` fits inside `container`. */
export function getContainScale(content: Size, container: Size): number {
  'worklet';
  return Math.min(container.width / content.width, container.height / content.height);
}

/** Returns the smallest scale at which `content` covers `container`. */
export function getCoverScale(content: Size, container: Size): number {
  'worklet';
  return Math.max(container.width / content.width, container.height / content.height);
}

/** Converts `fractionRect` from fractions of `size` to pixels. */
export function toPixelRect(fractionRect: Rect, size: Size): Rect {
  'worklet';
  return {
    x: fractionRect.x * size.width,
    y: fractionRect.y * size.height,
    width: fractionRect.width * size.width,
    height: fractionRect.height * size.height,
  };
}

/** Converts `pixelRect` from pixels to fractions of `size`. */
export function toFractionRect(pixelRect: Rect, size: Size): Rect {
  'worklet';
  return toPixelRect(pixelRect, { width: 1 / size.width, height: 1 / size.height });
}

/** Returns the overlap of two rectangles, or null if they do not overlap. */
export function intersectRects(first: Rect, second: Rect): Rect | null {
  'worklet';
  const x = Math.max(first.x, second.x);
  const y = Math.max(first.y, second.y);
  const width = Math.min(first.x + first.width, second.x + second.width) - x;
  const height = Math.min(first.y + first.height, second.y + second.height) - y;
  return width > 0 && height > 0 ? { x, y, width, height } : null;
}

/** Returns the smallest integer rectangle that contains `rect` with `margin` on each side. */
export function expandRect(rect: Rect, margin: number): Rect {
  'worklet';
  const x = Math.floor(rect.x - margin);
  const y = Math.floor(rect.y - margin);
  return {
    x,
    y,
    width: Math.ceil(rect.x + rect.width + margin) - x,
    height: Math.ceil(rect.y + rect.height + margin) - y,
  };
}

/** Returns tiles of at most `tileEdge` pixels per side that cover `size`, in row-major order. */
export function splitIntoTiles(size: Size, tileEdge: number): Rect[] {
  const tiles: Rect[] = [];
  for (let y = 0; y < size.height; y += tileEdge) {
    for (let x = 0; x < size.width; x += tileEdge) {
      tiles.push({ x, y, width: Math.min(tileEdge, size.width - x), height: Math.min(tileEdge, size.height - y) });
    }
  }
  return tiles;
}

/** Returns `size` after a rotation by a multiple of 90 degrees. */
export function turnSize({ width, height }: Size, degrees: number): Size {
  'worklet';
  return degrees % 180 === 0 ? { width, height } : { width: height, height: width };
}

/** Returns the smallest rectangle that contains all of `rects`, of which there must be at least one. */
export function getBoundingRect(rects: Rect[]): Rect {
  'worklet';
  const x = Math.min(...rects.map((rect) => rect.x));
  const y = Math.min(...rects.map((rect) => rect.y));
  const width = Math.max(...rects.map((rect) => rect.x + rect.width)) - x;
  const height = Math.max(...rects.map((rect) => rect.y + rect.height)) - y;
  return { x, y, width, height };
}
