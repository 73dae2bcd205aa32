import { AlphaType, ColorType } from '@shopify/react-native-skia';
import { writeFile } from 'node:fs/promises';
import { createRasterImage } from '../../src/render/image';
import type { VideoCodec } from '../../src/services/VideoCodec';

const FRAME_SIZE = { width: 8, height: 4 };
const FIRST_PIXEL = { width: 1, height: 1, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Premul };

export const FAKE_MEDIA_INFO = {
  durationMs: 2000,
  video: {
    ...FRAME_SIZE,
    codec: 'avc1',
    isDecodable: true,
    rotationDegrees: 0,
    frameRate: 30,
    transfer: 'sdr',
    isFullRange: false,
  },
  audio: { codec: 'aac', isDecodable: true },
};

/**
 * Every file decodes to a two-second clip in which frame n is the gray code n and every sample is 0.25. A written file
 * is the JSON of each frame's first code and of the audio length. `openHandles` holds what has not been closed.
 */
export function createFakeVideoCodec(): VideoCodec {
  const openHandles = new Set();

  function trackHandle(kind, methods) {
    const handle = { ...methods, kind, close: () => openHandles.delete(handle) };
    openHandles.add(handle);
    return handle;
  }

  return {
    openHandles,
    probeMedia: async () => FAKE_MEDIA_INFO,
    supportsEncoderConfig: async ({ codec }) => codec === 'h264',
    async openFrameReader() {
      const pixels = new Uint32Array(FRAME_SIZE.width * FRAME_SIZE.height);
      return trackHandle('frameReader', {
        decodeFrameAt: async (timeMs) => pixels.fill(0xff000000 + 0x010101 * Math.floor((timeMs * 30) / 1000)),
        getFrame: () => createRasterImage(pixels.buffer, FRAME_SIZE, 'rgba8'),
      });
    },
    openAudioDecoder: async (_path, timeMs) =>
      trackHandle('audioDecoder', {
        readChunk: async () => ({
          timeMs,
          sampleRate: 48000,
          channelCount: 2,
          samples: new Float32Array(8192).fill(0.25).buffer,
        }),
      }),
    async openMediaWriter(path) {
      const content = { frameCodes: [], audioDurationMs: 0 };
      await writeFile(path, '');
      return trackHandle('mediaWriter', {
        waitUntilReady: async () => {},
        appendFrame: (surface) => content.frameCodes.push(surface.getCanvas().readPixels(0, 0, FIRST_PIXEL)[0]),
        appendAudio: async (samples) => (content.audioDurationMs += samples.byteLength / 8 / 48),
        finishAudio: async () => {},
        finishFile: () => writeFile(path, JSON.stringify(content)),
      });
    },
  };
}

export const fakeAudioOutput = {
  openQueue: async () => ({ enqueueSamples() {}, getClockTimeMs: () => Date.now(), close: async () => {} }),
};
