import type { CameraDevice, ColorSpace, TargetDynamicRange } from 'react-native-vision-camera';
import type { CameraEncodingId } from '../../domain/color/cameraEncodings';

export const SDR_RANGE: TargetDynamicRange = { bitDepth: 'sdr-8-bit', colorSpace: 'srgb', colorRange: 'full' };

/** In order of preference. Android has no log, and HLG keeps the most highlights there. */
const LOG_COLOR_SPACES = ['apple-log-2', 'apple-log', 'hlg-bt2020'] as const;

const ENCODINGS: Partial<Record<ColorSpace, CameraEncodingId>> = {
  'apple-log-2': 'apple_log2',
  'apple-log': 'apple_log',
  'hlg-bt2020': 'bt2100_hlg',
};

export function getRangeEncoding(range: TargetDynamicRange | undefined): CameraEncodingId | null {
  return (range && ENCODINGS[range.colorSpace]) ?? null;
}

export function findLogRange({ supportedVideoDynamicRanges }: CameraDevice): TargetDynamicRange | undefined {
  for (const colorSpace of LOG_COLOR_SPACES) {
    const range = supportedVideoDynamicRanges.find((candidate) => candidate.colorSpace === colorSpace);
    if (range)
      return { bitDepth: 'hdr-10-bit', colorSpace, colorRange: range.colorRange === 'full' ? 'full' : 'video' };
  }
  return undefined;
}
