const BISECTION_STEP_COUNT = 24;

export function clamp(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(max, Math.max(min, value));
}

/** Interpolates linearly from `start` at `fraction` 0 to `end` at `fraction` 1. */
export function mix(start: number, end: number, fraction: number): number {
  'worklet';
  return start + (end - start) * fraction;
}

export function toRadians(degrees: number): number {
  'worklet';
  return (degrees * Math.PI) / 180;
}

/** Returns the largest value from `min` to `max` that `isValid` accepts, or `min`. It must accept every smaller value too. */
export function findLargestValid(min: number, max: number, isValid: (value: number) => boolean): number {
  'worklet';
  if (isValid(max)) return max;
  let lower = min;
  let upper = max;
  for (let step = 0; step < BISECTION_STEP_COUNT; step++) {
    const middle = (lower + upper) / 2;
    if (isValid(middle)) lower = middle;
    else upper = middle;
  }
  return lower;
}
