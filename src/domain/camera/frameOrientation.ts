import { createUnitRotation, invertTransform, transformPoint } from '../affineTransform';
import type { Point } from '../geometry';

/** How a sensor image becomes the viewfinder's: a clockwise rotation, and then a horizontal flip. */
export interface FrameOrientation {
  rotationDegrees: number;
  isMirrored: boolean;
}

/** Converts a point from fractions of the viewfinder to fractions of the sensor image. */
export function toSensorPoint({ x, y }: Point, { rotationDegrees, isMirrored }: FrameOrientation): Point {
  return transformPoint(invertTransform(createUnitRotation(rotationDegrees)), { x: isMirrored ? 1 - x : x, y });
}
