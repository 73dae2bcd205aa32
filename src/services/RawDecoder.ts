import type { Rect, Size } from '../domain/geometry';

/** An open RAW file. `width` and `height` are its upright size in pixels. */
export interface RawReader extends Readonly<Size> {
  /** The color temperature of the camera's white balance. */
  readonly asShotKelvin: number;
  /** Returns `region` of the upright image scaled to `scaledSize`. The sensor's white is `gain`; highlights exceed it. */
  decodeRegion(scaledSize: Size, region: Rect, gain: number): Promise<ArrayBuffer>;
  close(): void;
}

/** Develops RAW files to scene-linear Rec.709 with the as-shot white balance, as half-float RGBA in unpadded rows. */
export interface RawDecoder {
  /** `path` must end in the format's extension, by which iOS selects its decoder. */
  openReader(path: string): Promise<RawReader>;
}
