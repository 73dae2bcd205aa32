import { mix } from './math';

/** Returns a number from 0 to 1 that depends only on the integers `keys`. It uses the finalizer of MurmurHash3. */
export function getSeededRandom(...keys: number[]): number {
  'worklet';
  let hash = 0x9e3779b9;
  for (const key of keys) {
    hash ^= key;
    hash = Math.imul(hash ^ (hash >>> 16), 0x85ebca6b);
    hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
    hash ^= hash >>> 16;
  }
  return (hash >>> 0) / 2 ** 32;
}

/** Returns noise from -1 to 1 that changes smoothly with `position`. Each `channel` is independent. */
export function getSmoothNoise(seed: number, channel: number, position: number): number {
  'worklet';
  const index = Math.floor(position);
  const fraction = position - index;
  const weight = fraction * fraction * (3 - 2 * fraction);
  return 2 * mix(getSeededRandom(seed, channel, index), getSeededRandom(seed, channel, index + 1), weight) - 1;
}
