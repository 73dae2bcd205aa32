/** Audio is mixed, played and exported as interleaved float32 stereo at this rate. */
export const SAMPLE_RATE = 48_000;
export const CHANNEL_COUNT = 2;

/** Returns the number of sample frames, each with one sample per channel, in `durationMs`. */
export function toSampleFrames(durationMs: number): number {
  return Math.round((durationMs * SAMPLE_RATE) / 1000);
}

export function toDurationMs(sampleFrameCount: number): number {
  return (sampleFrameCount * 1000) / SAMPLE_RATE;
}

export function extractChannel(samples: Float32Array, channel: number): Float32Array<ArrayBuffer> {
  const output = new Float32Array(samples.length / CHANNEL_COUNT);
  for (let frame = 0; frame < output.length; frame++) output[frame] = samples[frame * CHANNEL_COUNT + channel];
  return output;
}

/** Decoded audio in its file's own format. */
export interface AudioChunk {
  /** The source time of the first sample. */
  timeMs: number;
  sampleRate: number;
  channelCount: number;
  /** Interleaved float32. */
  samples: ArrayBuffer;
}
