import type { Point } from '../../src/domain/geometry';
import { FULL_TURN, type Random } from './Random';

export type Attributes = Record<string, string | number>;

export const CENTER: Point = { x: 0.5, y: 0.5 };

export function createElement(name: string, attributes: Attributes, content = ''): string {
  const pairs = Object.entries(attributes).map(([key, value]) => `${key}="${value}"`);
  return `<${name} ${pairs.join(' ')}>${content}</${name}>`;
}

/** `fraction` runs from 0 up to, but not including, 1. */
export function drawRepeated(count: number, draw: (fraction: number, index: number) => string): string {
  return Array.from({ length: count }, (_value, index) => draw(index / count, index)).join('');
}

/** Samples a parametric curve from 0 to 1. */
export function sampleCurve(segmentCount: number, getPoint: (fraction: number, index: number) => Point): Point[] {
  return Array.from({ length: segmentCount + 1 }, (_value, index) => getPoint(index / segmentCount, index));
}

export function movePoint({ x, y }: Point, angle: number, distance: number): Point {
  return { x: x + distance * Math.cos(angle), y: y + distance * Math.sin(angle) };
}

/** Returns a curve of `length` whose direction changes by `turn` radians in all, and by up to `jitter` at each step. */
export function traceCurve(
  random: Random,
  start: Point,
  angle: number,
  length: number,
  turn: number,
  jitter = 0,
): Point[] {
  const stepCount = 32;
  let [point, direction] = [start, angle];
  return sampleCurve(stepCount, (_fraction, index) => {
    direction += turn / stepCount + random.getSigned(jitter);
    if (index > 0) point = movePoint(point, direction, length / stepCount);
    return point;
  });
}

export function listPolygonPoints(center: Point, radius: number, sideCount: number, angle = 0): Point[] {
  return sampleCurve(sideCount, (fraction) => movePoint(center, angle + fraction * FULL_TURN, radius));
}

export function listHeartPoints({ x, y }: Point, radius: number): Point[] {
  return sampleCurve(80, (fraction) => {
    const angle = fraction * FULL_TURN;
    const height = 13 * Math.cos(angle) - 5 * Math.cos(2 * angle) - 2 * Math.cos(3 * angle) - Math.cos(4 * angle);
    return { x: x + radius * Math.sin(angle) ** 3, y: y - (radius * (height + 2)) / 16 };
  });
}

export function formatPath(points: Point[]): string {
  return `M${points.map(({ x, y }) => `${x.toFixed(5)} ${y.toFixed(5)}`).join('L')}`;
}

export function fillPolygon(points: Point[], fill: string, attributes: Attributes = {}): string {
  return createElement('path', { d: `${formatPath(points)}Z`, fill, ...attributes });
}

export function strokeCurve(points: Point[], stroke: string, width: number, opacity = 1): string {
  const caps = { 'stroke-linecap': 'round', 'stroke-linejoin': 'round' };
  return createElement('path', {
    d: formatPath(points),
    fill: 'none',
    stroke,
    'stroke-width': width,
    'stroke-opacity': opacity,
    ...caps,
  });
}

export function fillCircle({ x, y }: Point, radius: number, fill: string, opacity = 1): string {
  return createElement('circle', { cx: x, cy: y, r: radius, fill, 'fill-opacity': opacity });
}

export function fillRect(x: number, y: number, width: number, height: number, fill: string, cornerRadius = 0): string {
  return createElement('rect', { x, y, width, height, fill, rx: cornerRadius });
}

/** A pointed leaf or streak from `start`. */
export function fillBlade(
  start: Point,
  angle: number,
  length: number,
  width: number,
  fill: string,
  opacity = 1,
): string {
  const [middle, tip] = [movePoint(start, angle, length * 0.4), movePoint(start, angle, length)];
  const [left, right] = [-width, width].map((distance) => movePoint(middle, angle + Math.PI / 2, distance));
  const path = `M${start.x} ${start.y}Q${left.x} ${left.y} ${tip.x} ${tip.y}Q${right.x} ${right.y} ${start.x} ${start.y}`;
  return createElement('path', { d: path, fill, 'fill-opacity': opacity });
}

export function applyBlur(deviation: number, content: string): string {
  const id = `blur${Math.round(deviation * 1e6)}`;
  const region = { filterUnits: 'userSpaceOnUse', x: -0.1, y: -0.1, width: 1.2, height: 1.2 };
  const filter = createElement(
    'filter',
    { id, ...region, 'color-interpolation-filters': 'sRGB' },
    createElement('feGaussianBlur', { stdDeviation: deviation }),
  );
  return filter + createElement('g', { filter: `url(#${id})` }, content);
}

/** Applies an SVG `transform` about `origin`. */
export function applyTransform(transform: string, content: string, { x, y } = CENTER): string {
  return createElement('g', { transform: `translate(${x} ${y}) ${transform} translate(${-x} ${-y})` }, content);
}

/** Defines the fill `url(#id)`. Each stop is an offset and an opacity. */
export function defineRadialGradient(id: string, color: string, stops: number[][]): string {
  const elements = stops.map(([offset, opacity]) =>
    createElement('stop', { offset, 'stop-color': color, 'stop-opacity': opacity }),
  );
  return createElement('radialGradient', { id }, elements.join(''));
}

/** Defines the fill `url(#glow)`. */
export function defineGlow(color: string): string {
  return defineRadialGradient(
    'glow',
    color,
    [0, 0.1, 0.2, 0.35, 0.5, 0.75, 1].map((offset) => [offset, (1 - offset) ** 3]),
  );
}
