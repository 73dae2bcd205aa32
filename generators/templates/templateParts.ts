import type { TemplateShape } from '../../src/domain/editStack/template';
import type { TextLayerInput } from '../../src/domain/editStack/textLayer';
import type { Point, Rect, Size } from '../../src/domain/geometry';

export const PAGE_WIDTH = 1080;
export const CENTER_X = PAGE_WIDTH / 2;

/** Text whose center and `fontSize` are in template units. */
export interface PlacedText extends Point, Omit<TextLayerInput, 'kind' | 'transform'> {
  fontSize: number;
  rot?: number;
}

/** A piece of a template. The pieces of a design are joined in order. */
export interface TemplatePart {
  background?: TemplateShape[];
  slots?: Rect[];
  foreground?: TemplateShape[];
  labels?: PlacedText[];
  captions?: PlacedText[];
}

/** By name. Each lays itself out on a page of `PAGE_WIDTH` by `height` units. */
export type TemplateDesigns = Record<string, (height: number) => TemplatePart[]>;

export function formatRectPath({ x, y, width, height }: Rect, radius = 0): string {
  if (radius === 0) return `M${x} ${y}h${width}v${height}h${-width}Z`;
  const formatCorner = (xSign: number, ySign: number) =>
    `a${radius} ${radius} 0 0 1 ${xSign * radius} ${ySign * radius}`;
  const [innerWidth, innerHeight] = [width - 2 * radius, height - 2 * radius];
  return [
    `M${x + radius} ${y}h${innerWidth}${formatCorner(1, 1)}v${innerHeight}${formatCorner(-1, 1)}`,
    `h${-innerWidth}${formatCorner(-1, -1)}v${-innerHeight}${formatCorner(1, -1)}Z`,
  ].join('');
}

export function centerRect({ width, height }: Size, centerY: number): Rect {
  return { x: CENTER_X - width / 2, y: centerY - height / 2, width, height };
}

/** Returns the page inside margins at its sides, top and bottom. */
export function getPageRect(height: number, side = 0, top = side, bottom = top): Rect {
  return { x: side, y: top, width: PAGE_WIDTH - 2 * side, height: height - top - bottom };
}

export function fillPage(height: number, color: string): TemplatePart {
  return { background: [{ path: formatRectPath(getPageRect(height)), color }] };
}

/** A card with a soft shadow. */
export function createCard(rect: Rect, color: string, radius = 4): TemplatePart {
  const shadow = { path: formatRectPath({ ...rect, y: rect.y + 10 }, radius), color: '#00000040', blurSigma: 14 };
  return { background: [shadow, { path: formatRectPath(rect, radius), color }] };
}

export function splitGrid(rect: Rect, columnCount: number, rowCount: number, gap: number, rowGap = gap): Rect[] {
  const width = (rect.width - gap * (columnCount - 1)) / columnCount;
  const height = (rect.height - rowGap * (rowCount - 1)) / rowCount;
  return Array.from({ length: columnCount * rowCount }, (_value, index) => ({
    x: rect.x + (index % columnCount) * (width + gap),
    y: rect.y + Math.floor(index / columnCount) * (height + rowGap),
    width,
    height,
  }));
}

export function isStory(height: number): boolean {
  return height > 1.5 * PAGE_WIDTH;
}
