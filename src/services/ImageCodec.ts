import type { Rect, Size } from '../domain/geometry';
import type { PhotoFormat } from '../domain/photoExport';
import type { CaptureMetadata } from '../domain/project';

/** An open image file. `width` and `height` are its upright size in pixels. */
export interface ImageReader extends Readonly<Size> {
  /** Returns `region` of the upright image scaled to `scaledSize`. Transparent areas are composited over white. */
  decodeRegion(scaledSize: Size, region: Rect): Promise<ArrayBuffer>;
  close(): void;
}

export interface EncodeOptions {
  format: PhotoFormat;
  /** From 1 to 100. */
  quality: number;
  metadata: CaptureMetadata;
}

/** An image that is assembled from tiles outside the JavaScript heap. */
export interface ImageWriter {
  writeRegion(pixels: ArrayBuffer, region: Rect): void;
  /** Writes a file that is tagged sRGB and holds no metadata but `options.metadata`. */
  encodeFile(path: string, options: EncodeOptions): Promise<void>;
  close(): void;
}

/** Reads JPEG, PNG, WebP and HEIC files and writes photos. Pixels are opaque 8-bit sRGB RGBA in unpadded rows. */
export interface ImageCodec {
  /** Reads only the file's header. */
  openReader(path: string): Promise<ImageReader>;
  createWriter(size: Size): ImageWriter;
  getEncodableFormats(): PhotoFormat[];
}
