import { registerAacEncoder } from '@mediabunny/aac-encoder';
import { AlphaType, ColorType } from '@shopify/react-native-skia';
import {
  AudioSample,
  AudioSampleSource,
  BufferTarget,
  canEncodeVideo,
  Mp4OutputFormat,
  Output,
  Quality,
  VideoSample,
  VideoSampleSource,
} from 'mediabunny';
import { CHANNEL_COUNT, SAMPLE_RATE } from '../../../src/domain/audio/audioFormat';
import type { EncoderConfig } from '../../../src/domain/video/videoExport';
import type { MediaWriter, VideoCodec } from '../../../src/services/VideoCodec';
import { writeFile } from '../fileSystem';
import { openAudioDecoder, openFrameReader, probeMedia } from './mediaReaders';
import { encodeYcbcr } from './ycbcr';

const CODEC_NAMES = { h264: 'avc', hevc: 'hevc' } as const;
const BT709: VideoColorSpaceInit = { primaries: 'bt709', transfer: 'bt709', matrix: 'bt709', fullRange: false };

registerAacEncoder();

async function openMediaWriter(path: string, config: EncoderConfig): Promise<MediaWriter> {
  const { width, height, frameRate, audioBitRate } = config;
  const output = new Output({ format: new Mp4OutputFormat(), target: new BufferTarget() });
  const video = new VideoSampleSource({
    codec: CODEC_NAMES[config.codec],
    quality: new Quality({ bitrate: config.bitRate }),
    keyFrameInterval: config.keyFrameIntervalMs / 1000,
  });
  const audio = audioBitRate
    ? new AudioSampleSource({ codec: 'aac', quality: new Quality({ bitrate: audioBitRate }) })
    : null;
  output.addVideoTrack(video, { frameRate });
  if (audio) output.addAudioTrack(audio);
  await output.start();
  let pendingFrame = Promise.resolve();
  let audioSeconds = 0;

  return {
    waitUntilReady: () => pendingFrame,
    appendFrame(surface, timeMs) {
      const pixels = surface
        .getCanvas()
        .readPixels(0, 0, { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Premul });
      const sample = new VideoSample(encodeYcbcr(pixels as Uint8Array, config), {
        format: 'I420',
        codedWidth: width,
        codedHeight: height,
        colorSpace: BT709,
        timestamp: timeMs / 1000,
        duration: 1 / frameRate,
      });
      pendingFrame = video.add(sample).finally(() => sample.close());
    },
    async appendAudio(data) {
      const sample = new AudioSample({
        data,
        format: 'f32',
        numberOfChannels: CHANNEL_COUNT,
        sampleRate: SAMPLE_RATE,
        timestamp: audioSeconds,
      });
      audioSeconds += sample.duration;
      await audio?.add(sample);
      sample.close();
    },
    finishAudio: () => Promise.resolve().then(() => audio?.close()),
    async finishFile() {
      await pendingFrame;
      await output.finalize();
      if (!output.target.buffer) throw new Error('mediabunny produced no file');
      await writeFile(path, output.target.buffer);
    },
    close() {
      if (output.state === 'started') void output.cancel();
    },
  };
}

export const browserVideoCodec: VideoCodec = {
  probeMedia,
  supportsEncoderConfig: ({ codec, width, height }) => canEncodeVideo(CODEC_NAMES[codec], { width, height }),
  openFrameReader,
  openAudioDecoder,
  openMediaWriter,
};
