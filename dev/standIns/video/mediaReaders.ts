import type { SkImage } from '@shopify/react-native-skia';
import {
  ALL_FORMATS,
  AudioSampleSink,
  BlobSource,
  Input,
  VideoSampleSink,
  type InputTrack,
  type InputVideoTrack,
  type VideoSample,
} from 'mediabunny';
import type { MediaInfo, VideoTrackInfo } from '../../../src/domain/video/mediaInfo';
import { createRasterImage } from '../../../src/render/image';
import type { AudioDecoder, FrameReader } from '../../../src/services/VideoCodec';
import { readFile } from '../fileSystem';
import { decodeYcbcr } from './ycbcr';

const MAX_FORWARD_DECODE_SECONDS = 1.5;
const TRANSFERS: Partial<Record<string, VideoTrackInfo['transfer']>> = { hlg: 'hlg', pq: 'pq' };

async function openInput(path: string): Promise<Input> {
  return new Input({ source: new BlobSource(await readFile(path)), formats: ALL_FORMATS });
}

async function describeTrack(track: InputTrack) {
  return {
    codec: (await track.getCodec()) ?? String(await track.getInternalCodecId()),
    isDecodable: await track.canDecode(),
  };
}

async function describeVideoTrack(track: InputVideoTrack): Promise<VideoTrackInfo> {
  const { transfer, fullRange } = await track.getColorSpace();
  return {
    ...(await describeTrack(track)),
    width: await track.getCodedWidth(),
    height: await track.getCodedHeight(),
    rotationDegrees: await track.getRotation(),
    frameRate: (await track.computePacketStats(300)).averagePacketRate,
    transfer: TRANSFERS[transfer ?? ''] ?? 'sdr',
    isFullRange: fullRange ?? false,
  };
}

export async function probeMedia(path: string): Promise<MediaInfo> {
  const input = await openInput(path);
  try {
    const [video, audio] = [await input.getPrimaryVideoTrack(), await input.getPrimaryAudioTrack()];
    return {
      durationMs: (await (video ?? input).computeDuration()) * 1000,
      video: video ? await describeVideoTrack(video) : undefined,
      audio: audio ? await describeTrack(audio) : undefined,
    };
  } finally {
    input.dispose();
  }
}

/** Closes `sample` and returns a function that creates an image of it. */
async function convertSample(sample: VideoSample): Promise<() => SkImage> {
  const size = { width: sample.visibleRect.width, height: sample.visibleRect.height };
  const frame = sample.toVideoFrame();
  sample.close();
  const pixels = await decodeYcbcr(frame, size).finally(() => frame.close());
  return () => createRasterImage(pixels, size, 'rgbaF16');
}

export async function openFrameReader(path: string): Promise<FrameReader> {
  const input = await openInput(path);
  const track = await input.getPrimaryVideoTrack();
  if (!track) throw new Error('The file has no video track');
  const sink = new VideoSampleSink(track);
  let samples: ReturnType<VideoSampleSink['samples']> | undefined;
  let nextSample: VideoSample | undefined;
  let positionSeconds = Infinity;
  let createImage: (() => SkImage) | undefined;
  const readSample = async () => (await samples?.next())?.value ?? undefined;

  return {
    async decodeFrameAt(timeMs) {
      const seconds = timeMs / 1000;
      let dueSample: VideoSample | undefined;
      if (seconds < positionSeconds || seconds > positionSeconds + MAX_FORWARD_DECODE_SECONDS) {
        nextSample?.close();
        await samples?.return();
        samples = sink.samples(seconds);
        [dueSample, nextSample] = [await readSample(), await readSample()];
      }
      while (nextSample && nextSample.timestamp <= seconds) {
        dueSample?.close();
        [dueSample, nextSample] = [nextSample, await readSample()];
      }
      positionSeconds = seconds;
      if (dueSample) createImage = await convertSample(dueSample);
    },
    getFrame: () => createImage?.() ?? null,
    close() {
      createImage = undefined;
      nextSample?.close();
      void samples?.return().finally(() => input.dispose());
    },
  };
}

export async function openAudioDecoder(path: string, startMs: number): Promise<AudioDecoder> {
  const input = await openInput(path);
  const track = await input.getPrimaryAudioTrack();
  const samples = track && new AudioSampleSink(track).samples(startMs / 1000);
  return {
    async readChunk() {
      const sample = (await samples?.next())?.value;
      if (!sample) return undefined;
      const { timestamp, sampleRate, numberOfChannels: channelCount, numberOfFrames } = sample;
      const floats = new Float32Array(numberOfFrames * channelCount);
      sample.copyTo(floats, { planeIndex: 0, format: 'f32' });
      sample.close();
      return { timeMs: timestamp * 1000, sampleRate, channelCount, samples: floats.buffer };
    },
    close: () => void samples?.return().finally(() => input.dispose()),
  };
}
