import type { Size } from '../geometry';

export type RawFormat = 'dng' | 'cr2' | 'cr3' | 'nef' | 'arw' | 'raf' | 'orf' | 'rw2';

/** How the RAW file of a photo is developed, and whether it is the file being edited. */
export interface RawSource {
  isSelected: boolean;
  size: Size;
  /** The size of the camera's JPEG of the same exposure, or null if the photo has none. */
  jpegSize: Size | null;
  /** The factor that brings the sensor's values to the brightness of the camera's JPEG. */
  gain: number;
  asShotKelvin: number;
}

/** Returns undefined unless the file being edited is RAW. */
export function getAsShotKelvin({ raw }: { raw?: RawSource }): number | undefined {
  return raw?.isSelected ? raw.asShotKelvin : undefined;
}

/** Returns the part of `fileName` that a camera gives to both the RAW and the JPEG of one exposure. */
export function getExposureName(fileName: string): string {
  return fileName.replace(/\.[^.]*$/, '').toLowerCase();
}
