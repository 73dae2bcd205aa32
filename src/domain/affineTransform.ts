import type { Point, Rect } from './geometry';
import { toRadians } from './math';

/** The first two rows of a row-major 3×3 matrix. */
export type AffineTransform = readonly [number, number, number, number, number, number];

export function createTranslation(x: number, y: number): AffineTransform {
  'worklet';
  return [1, 0, x, 0, 1, y];
}

export function createScaling(x: number, y: number): AffineTransform {
  'worklet';
  return [x, 0, 0, 0, y, 0];
}

/** Returns a clockwise rotation, with the y axis pointing down. */
export function createRotation(degrees: number): AffineTransform {
  'worklet';
  const cosine = Math.cos(toRadians(degrees));
  const sine = Math.sin(toRadians(degrees));
  return [cosine, -sine, 0, sine, cosine, 0];
}

/** Returns the transform that applies `transforms` from first to last. */
export function composeTransforms(transforms: AffineTransform[]): AffineTransform {
  'worklet';
  return transforms.reduce((inner, outer) => [
    outer[0] * inner[0] + outer[1] * inner[3],
    outer[0] * inner[1] + outer[1] * inner[4],
    outer[0] * inner[2] + outer[1] * inner[5] + outer[2],
    outer[3] * inner[0] + outer[4] * inner[3],
    outer[3] * inner[1] + outer[4] * inner[4],
    outer[3] * inner[2] + outer[4] * inner[5] + outer[5],
  ]);
}

/** Returns a clockwise rotation about the center of the unit square. */
export function createUnitRotation(degrees: number): AffineTransform {
  'worklet';
  return composeTransforms([createTranslation(-0.5, -0.5), createRotation(degrees), createTranslation(0.5, 0.5)]);
}

export function invertTransform(transform: AffineTransform): AffineTransform {
  'worklet';
  const [scaleX, skewX, translateX, skewY, scaleY, translateY] = transform;
  const determinant = scaleX * scaleY - skewX * skewY;
  return composeTransforms([
    createTranslation(-translateX, -translateY),
    [scaleY / determinant, -skewX / determinant, 0, -skewY / determinant, scaleX / determinant, 0],
  ]);
}

export function transformPoint(transform: AffineTransform, point: Point): Point {
  'worklet';
  return {
    x: transform[0] * point.x + transform[1] * point.y + transform[2],
    y: transform[3] * point.x + transform[4] * point.y + transform[5],
  };
}

/** Returns the bounding box of `rect` after `transform`. */
export function transformRect(transform: AffineTransform, rect: Rect): Rect {
  'worklet';
  const center = transformPoint(transform, { x: rect.x + rect.width / 2, y: rect.y + rect.height / 2 });
  const width = Math.abs(transform[0]) * rect.width + Math.abs(transform[1]) * rect.height;
  const height = Math.abs(transform[3]) * rect.width + Math.abs(transform[4]) * rect.height;
  return { x: center.x - width / 2, y: center.y - height / 2, width, height };
}
