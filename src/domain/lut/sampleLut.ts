import type { Vector3 } from '../color/matrix';
import { TimeSlice } from '../TimeSlice';
import type { Lut } from './lut';

/** Returns the 3D LUT of `size` points per axis that samples `mapColor` over the unit cube. */
export async function sampleLut(size: number, mapColor: (color: Vector3) => Vector3): Promise<Lut> {
  const values = new Float32Array(size ** 3 * 3);
  const step = 1 / (size - 1);
  const slice = new TimeSlice();
  for (let index = 0; index < size ** 3; index++) {
    if (slice.hasExpired()) await slice.waitForNext();
    const color = [
      (index % size) * step,
      (Math.floor(index / size) % size) * step,
      Math.floor(index / size ** 2) * step,
    ] as const;
    values.set(mapColor(color), index * 3);
  }
  return { shaper: null, cube: { size, domainMin: [0, 0, 0], domainMax: [1, 1, 1], values } };
}
