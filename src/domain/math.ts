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
