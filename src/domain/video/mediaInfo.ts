import type { Size } from '../geometry';

interface TrackInfo {
  /** The platform's name for the codec. */
  codec: string;
  isDecodable: boolean;
}

/** `width` and `height` are the stored size, before rotation. */
export interface VideoTrackInfo extends TrackInfo, Size {
  /** The clockwise rotation that makes a frame upright: 0, 90, 180 or 270. */
  rotationDegrees: number;
  /** The average in frames per second, or 0 if it is unknown. */
  frameRate: number;
  transfer: 'sdr' | 'hlg' | 'pq';
  isFullRange: boolean;
}

export interface MediaInfo {
  /** Of the video track, if there is one. */
  durationMs: number;
  video?: VideoTrackInfo;
  audio?: TrackInfo;
}
