import type { SkImage, SkSurface } from '@shopify/react-native-skia';
import type { AudioChunk } from '../domain/audio/audioFormat';
import type { MediaInfo } from '../domain/video/mediaInfo';
import type { EncoderConfig } from '../domain/video/videoExport';

export interface FrameReader {
  /** Makes the last frame that starts at or before `timeMs` current, or else the first frame. Calls must not overlap. */
  decodeFrameAt(timeMs: number): Promise<void>;
  /**
   * A worklet that returns the current frame without waiting for the decoder, or null without one. The caller disposes
   * it. It holds the unrotated RGB signal without color conversion, and may have padding at its right and bottom.
   */
  getFrame: () => SkImage | null;
  close(): void;
}

export interface AudioDecoder {
  /** Returns consecutive chunks, and undefined after the last one or for a file without sound. */
  readChunk(): Promise<AudioChunk | undefined>;
  close(): void;
}

export interface MediaWriter {
  /** Resolves when `appendFrame` may be called once. Audio must already have been appended beyond that frame. */
  waitUntilReady(): Promise<void>;
  /** A worklet that encodes the content of `surface`, which belongs to the calling runtime and has the video's size. */
  appendFrame: (surface: SkSurface, timeMs: number) => void;
  /** Appends consecutive samples in the mix format. */
  appendAudio(samples: ArrayBuffer): Promise<void>;
  /** Ends the audio track, so that the writer stops waiting for it. */
  finishAudio(): Promise<void>;
  finishFile(): Promise<void>;
  /** Releases the encoders. Before `finishFile` it abandons the file. */
  close(): void;
}

/** Moves frames and samples between files and the app. It holds no editing logic. */
export interface VideoCodec {
  /** `path` must have the extension of its container, from which AVFoundation takes the format. */
  probeMedia(path: string): Promise<MediaInfo>;
  supportsEncoderConfig(config: EncoderConfig): Promise<boolean>;
  openFrameReader(path: string): Promise<FrameReader>;
  /** The first chunk starts at or shortly before `startMs`, unless the track itself starts later. */
  openAudioDecoder(path: string, startMs: number): Promise<AudioDecoder>;
  openMediaWriter(path: string, config: EncoderConfig): Promise<MediaWriter>;
}
