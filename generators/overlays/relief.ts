import type { Field } from './fields';

const SLOPE_STEP = 0.0004;

/** Returns the slope of `height` in the direction `angle`, which is how bright it looks in grazing light from there. */
export function createSlope(height: Field, angle: number): Field {
  const [xStep, yStep] = [SLOPE_STEP * Math.cos(angle), SLOPE_STEP * Math.sin(angle)];
  return (x, y) => (height(x + xStep, y + yStep) - height(x, y)) / SLOPE_STEP;
}
