import { isHdrEncoding } from '../../domain/color/cameraEncodings';
import { getLongEdge, turnSize } from '../../domain/geometry';
import type { MediaSource } from '../../domain/project';
import { getErrorMessage, UserError } from '../../domain/userError';
import { detectEncoding } from '../../domain/video/detectEncoding';
import { getNominalFrameRate } from '../../domain/video/frameRate';
import { readMovieMetadata } from '../../domain/video/mp4Boxes';
import type { AppServices } from '../AppServices';

/** The largest texture of the phones that can decode 8K. */
const MAX_VIDEO_EDGE = 8192;

/** The names under which the platforms report codecs that a phone may lack. */
const CODEC_NAMES: [RegExp, string][] = [
  [/hevc|hvc1|hev1/, 'HEVC'],
  [/avc/, 'H.264'],
  [/prores|^ap(c[hnso]|4[hx]|r[hn])$/, 'ProRes'],
  [/dolby-vision|^dvh[1e]$/, 'Dolby Vision'],
];

/** Describes the movie at `path`. Rejects with a `UserError` if this phone cannot edit it. */
export async function inspectVideo(
  { fileSystem, videoCodec }: AppServices,
  path: string,
): Promise<Omit<MediaSource, 'sourceUri' | 'rawUri'>> {
  const metadata = await readMovieMetadata(
    (range) => fileSystem.readBytes(path, range),
    await fileSystem.getFileByteCount(path),
  );
  if (metadata === null) throw new UserError('fileTruncated');
  const { durationMs, video, audio } = await videoCodec.probeMedia(path).catch((error: unknown) => {
    throw new UserError('fileUnreadable', { cause: getErrorMessage(error) });
  });
  if (!video || !(durationMs > 0)) throw new UserError('videoTrackMissing');
  if (getLongEdge(video) > MAX_VIDEO_EDGE)
    throw new UserError('videoTooLarge', { edge: getLongEdge(video), maxEdge: MAX_VIDEO_EDGE });
  const codec = [video, audio].find((track) => track && !track.isDecodable)?.codec;
  if (codec !== undefined)
    throw new UserError('codecUnsupported', {
      codec: CODEC_NAMES.find(([pattern]) => pattern.test(codec))?.[1] ?? codec,
    });

  const sourceEncoding = detectEncoding(metadata, video.transfer);
  return {
    ...turnSize(video, video.rotationDegrees),
    durationMs,
    colorSpace: sourceEncoding === null || isHdrEncoding(sourceEncoding) ? 'rec709' : 'log',
    sourceEncoding,
    signalRange: video.isFullRange ? 'full' : 'limited',
    video: {
      frameRate: getNominalFrameRate(video.frameRate),
      rotationDegrees: video.rotationDegrees,
      hasAudio: audio !== undefined,
    },
  };
}
