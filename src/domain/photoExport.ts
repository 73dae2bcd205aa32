import { getLongEdge, limitLongEdge, type Size } from './geometry';
import { mix } from './math';
import { FREE_PHOTO_MAX_EDGE, getMaxPhotoEdge, type Tier } from './tier';

export type PhotoFormat = 'jpeg' | 'heic' | 'png';

export interface PhotoExportSettings {
  format: PhotoFormat;
  /** The requested long edge in pixels. The tier and the source size may lower it. */
  maxEdge: number;
  /** From 1 to 100. PNG ignores it. */
  quality: number;
  includesLocation: boolean;
}

export const DEFAULT_PHOTO_EXPORT_SETTINGS: PhotoExportSettings = {
  format: 'jpeg',
  maxEdge: Infinity,
  quality: 95,
  includesLocation: false,
};

/** `bytesPerPixel` is a generous estimate for a detailed photo, at the lowest and the highest quality. */
export const PHOTO_FORMATS = {
  jpeg: { extension: 'jpg', mimeType: 'image/jpeg', bytesPerPixel: [0.2, 1.2] },
  heic: { extension: 'heic', mimeType: 'image/heic', bytesPerPixel: [0.12, 0.9] },
  png: { extension: 'png', mimeType: 'image/png', bytesPerPixel: [2.2, 2.2] },
} as const;

/** File size grows slowly up to about quality 80 and steeply above it. */
const QUALITY_EXPONENT = 12;
const PRESET_EDGES = [1080, FREE_PHOTO_MAX_EDGE, 4096];

/** Returns the long edges to offer for a photo of `fullSize`, ascending. The last one is its full resolution. */
export function getPhotoEdgeOptions(fullSize: Size): number[] {
  const fullEdge = getLongEdge(fullSize);
  return [...PRESET_EDGES.filter((edge) => edge < fullEdge), fullEdge];
}

export function getPhotoExportSize(fullSize: Size, maxEdge: number, tier: Tier): Size {
  return limitLongEdge(fullSize, Math.min(maxEdge, getMaxPhotoEdge(tier)));
}

export function estimatePhotoByteCount(size: Size, { format, quality }: PhotoExportSettings): number {
  const [lowest, highest] = PHOTO_FORMATS[format].bytesPerPixel;
  return Math.ceil(size.width * size.height * mix(lowest, highest, (quality / 100) ** QUALITY_EXPONENT));
}
