import { getLongEdge, type Size } from '../geometry';

export const VIDEO_CODECS = ['h264', 'hevc'] as const;

export type VideoCodecName = (typeof VIDEO_CODECS)[number];

/** Each resolution is the short edge of a 16:9 frame, in either orientation, inside which the video must fit. */
export const VIDEO_RESOLUTIONS = [720, 1080, 2160] as const;

export type VideoResolution = (typeof VIDEO_RESOLUTIONS)[number];

/** The H.264 bit rate of 1080p at 30 frames per second. */
const REFERENCE_BIT_RATES = { standard: 10e6, high: 18e6, maximum: 32e6 };
const REFERENCE_PIXEL_RATE = 1920 * 1080 * 30;
/** Larger frames and higher frame rates need fewer bits per pixel. */
const PIXEL_RATE_EXPONENT = 0.75;
const CODEC_BIT_RATE_FACTORS = { h264: 1, hevc: 0.65 };
/** Many phone encoders accept no more. */
const MAX_BIT_RATE = 100e6;
const AUDIO_BIT_RATE = 192_000;
const KEY_FRAME_INTERVAL_MS = 1000;
const WIDESCREEN_RATIO = 16 / 9;

export type VideoQuality = keyof typeof REFERENCE_BIT_RATES;

export const VIDEO_QUALITIES = Object.keys(REFERENCE_BIT_RATES) as VideoQuality[];

export interface VideoExportSettings {
  codec: VideoCodecName;
  resolution: VideoResolution;
  quality: VideoQuality;
}

export const DEFAULT_VIDEO_EXPORT_SETTINGS: VideoExportSettings = { codec: 'h264', resolution: 2160, quality: 'high' };

/** An MP4 file with a constant frame rate and BT.709 tags. */
export interface EncoderConfig extends Size {
  codec: VideoCodecName;
  frameRate: number;
  bitRate: number;
  keyFrameIntervalMs: number;
  /** Of the AAC track. Without it the file has no sound. */
  audioBitRate?: number;
}

/** Returns `fullSize` reduced to fit `resolution`, with the even edges that 4:2:0 needs. Never upscales. */
export function getVideoSize(fullSize: Size, resolution: VideoResolution): Size {
  const shortEdge = Math.min(fullSize.width, fullSize.height);
  const scale = Math.min(1, resolution / shortEdge, (resolution * WIDESCREEN_RATIO) / getLongEdge(fullSize));
  const scaleEdge = (edge: number) => Math.max(2, 2 * Math.floor(Math.round(edge * scale) / 2));
  return { width: scaleEdge(fullSize.width), height: scaleEdge(fullSize.height) };
}

/** Returns the resolutions that each give a larger video than the one before. */
export function getVideoResolutionOptions(fullSize: Size): VideoResolution[] {
  const widths = VIDEO_RESOLUTIONS.map((resolution) => getVideoSize(fullSize, resolution).width);
  return VIDEO_RESOLUTIONS.filter((_resolution, index) => index === 0 || widths[index] > widths[index - 1]);
}

interface VideoContent {
  size: Size;
  motion: { frameRate: number };
  audioItems: readonly unknown[];
}

export function getEncoderConfig(
  { size: fullSize, motion: { frameRate }, audioItems }: VideoContent,
  { codec, resolution, quality }: VideoExportSettings,
): EncoderConfig {
  const size = getVideoSize(fullSize, resolution);
  const pixelRateFactor = ((size.width * size.height * frameRate) / REFERENCE_PIXEL_RATE) ** PIXEL_RATE_EXPONENT;
  return {
    ...size,
    codec,
    frameRate,
    bitRate: Math.round(
      Math.min(MAX_BIT_RATE, REFERENCE_BIT_RATES[quality] * pixelRateFactor * CODEC_BIT_RATE_FACTORS[codec]),
    ),
    keyFrameIntervalMs: KEY_FRAME_INTERVAL_MS,
    audioBitRate: audioItems.length > 0 ? AUDIO_BIT_RATE : undefined,
  };
}

export function estimateVideoByteCount({ bitRate, audioBitRate = 0 }: EncoderConfig, durationMs: number): number {
  return Math.ceil(((bitRate + audioBitRate) / 8) * (durationMs / 1000));
}
