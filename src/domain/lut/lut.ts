import type { Vector3 } from '../color/matrix';
import type { Size } from '../geometry';

export interface LutTableLayout {
  /** Entries of a 1D table, or points per axis of a 3D table. */
  size: number;
  domainMin: Vector3;
  domainMax: Vector3;
}

export interface LutTable extends LutTableLayout {
  /** RGB triples. In a 3D table red varies fastest and blue slowest. */
  values: Float32Array;
}

/** A 1D table, a 3D table, or a 1D shaper followed by a 3D table. */
export interface Lut<Table = LutTable> {
  shaper: Table | null;
  cube: Table | null;
}

export const SHAPER_ATLAS_WIDTH = 256;

/** A 1D table wraps into rows of `SHAPER_ATLAS_WIDTH` texels. */
export function getShaperAtlasSize(size: number): Size {
  return { width: SHAPER_ATLAS_WIDTH, height: Math.ceil(size / SHAPER_ATLAS_WIDTH) };
}

/** The blue slices of a 3D table form a grid, because one row of 65 slices would exceed a 4096 px texture. */
export const CUBE_ATLAS_COLUMN_COUNT = 8;

export function getCubeAtlasSize(size: number): Size {
  return { width: size * CUBE_ATLAS_COLUMN_COUNT, height: size * Math.ceil(size / CUBE_ATLAS_COLUMN_COUNT) };
}
