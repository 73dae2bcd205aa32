import type { Crop } from '../../../domain/editStack/crop';
import { getCropRatio } from '../../../domain/editStack/cropEditing';
import type { Size } from '../../../domain/geometry';

const FIXED_RATIOS = { '1:1': 1, '4:5': 4 / 5, '9:16': 9 / 16, '16:9': 16 / 9, '3:2': 3 / 2, '2.39:1': 2.39 };
const RATIO_TOLERANCE = 0.002;

export type RatioName = 'original' | keyof typeof FIXED_RATIOS;

export const FIXED_RATIO_NAMES = Object.keys(FIXED_RATIOS) as RatioName[];

export function getNamedRatio(name: RatioName, sourceSize: Size, crop: Crop): number {
  return name === 'original' ? getCropRatio(sourceSize, { ...crop, w: 1, h: 1 }) : FIXED_RATIOS[name];
}

/** Returns the first of `names` whose ratio `crop` has, or else the first whose ratio it has in the other orientation. */
export function findRatioName(names: RatioName[], sourceSize: Size, crop: Crop): RatioName | undefined {
  const findName = (ratio: number) =>
    names.find((name) => Math.abs(getNamedRatio(name, sourceSize, crop) / ratio - 1) < RATIO_TOLERANCE);
  const cropRatio = getCropRatio(sourceSize, crop);
  return findName(cropRatio) ?? findName(1 / cropRatio);
}
