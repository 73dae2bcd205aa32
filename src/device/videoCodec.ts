import { Skia } from '@shopify/react-native-skia';
import { Platform } from 'react-native';
import type {
  PlatformFrameReader,
  PlatformMediaWriter,
  PlatformVideoCodec,
} from '../../modules/video-codec/src/PlatformVideoCodec.nitro';
import type { FrameReader, MediaWriter, VideoCodec } from '../services/VideoCodec';

/** What `SkSurface.getNativeTextureUnstable` returns. */
interface NativeTexture {
  mtlTexture: bigint;
  glID: number;
}

function toFrameReader(reader: PlatformFrameReader): FrameReader {
  return {
    decodeFrameAt: (timeMs) => reader.decodeFrameAt(timeMs),
    getFrame: () => {
      'worklet';
      const pointer = reader.lockFrame();
      try {
        return pointer ? Skia.Image.MakeImageFromNativeBuffer(pointer) : null;
      } finally {
        reader.unlockFrame();
      }
    },
    close: () => reader.close(),
  };
}

function toMediaWriter(writer: PlatformMediaWriter): MediaWriter {
  const usesMetal = Platform.OS === 'ios';
  return {
    waitUntilReady: () => writer.waitUntilReady(),
    appendFrame: (surface, timeMs) => {
      'worklet';
      // The encoder reads the texture on another command queue, so the GPU must have finished drawing it.
      surface.flush(true);
      const { mtlTexture, glID } = surface.getNativeTextureUnstable() as NativeTexture;
      writer.appendTexture(usesMetal ? mtlTexture : BigInt(glID), timeMs);
    },
    appendAudio: (samples) => writer.appendAudio(samples),
    finishAudio: () => writer.finishAudio(),
    finishFile: () => writer.finishFile(),
    close: () => writer.close(),
  };
}

export function createVideoCodec(codec: PlatformVideoCodec): VideoCodec {
  return {
    probeMedia: (path) => codec.probeMedia(path),
    supportsEncoderConfig: (config) => codec.supportsEncoderConfig(config),
    openFrameReader: (path) => codec.openFrameReader(path).then(toFrameReader),
    openAudioDecoder: (path, startMs) => codec.openAudioDecoder(path, startMs),
    openMediaWriter: (path, config) => codec.openMediaWriter(path, config).then(toMediaWriter),
  };
}
