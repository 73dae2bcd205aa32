import { CHANNEL_COUNT, SAMPLE_RATE, type AudioChunk } from './audioFormat';

const SURROUND_CHANNEL_COUNT = 6;
/** Cubic interpolation reads one frame before a position and two after it. */
const TAP_COUNT = 4;

/** Duplicates mono and folds 5.1 down (ITU-R BS.775). Other layouts keep their first two channels. */
function convertToStereo({ samples, channelCount }: AudioChunk): Float32Array {
  const input = new Float32Array(samples);
  if (channelCount === CHANNEL_COUNT) return input;
  const output = new Float32Array((input.length / channelCount) * CHANNEL_COUNT);
  for (let index = 0; index < output.length; index++) {
    const offset = Math.floor(index / CHANNEL_COUNT) * channelCount;
    const side = channelCount === 1 ? 0 : index % CHANNEL_COUNT;
    const centerAndSurround =
      channelCount === SURROUND_CHANNEL_COUNT ? input[offset + 2] + input[offset + 4 + side] : 0;
    output[index] = input[offset + side] + Math.SQRT1_2 * centerAndSurround;
  }
  return output;
}

function concatenateSamples(first: Float32Array, second: Float32Array): Float32Array {
  const samples = new Float32Array(first.length + second.length);
  samples.set(first);
  samples.set(second, first.length);
  return samples;
}

/** Returns `frameCount` stereo frames at intervals of `step` from `position`, on a Catmull-Rom spline through `input`. */
function interpolateFrames(
  input: Float32Array,
  position: number,
  step: number,
  frameCount: number,
): Float32Array<ArrayBuffer> {
  if (step === 1) return input.slice(position * CHANNEL_COUNT, (position + frameCount) * CHANNEL_COUNT);
  const output = new Float32Array(frameCount * CHANNEL_COUNT);
  for (let index = 0; index < output.length; index++) {
    const inputPosition = position + Math.floor(index / CHANNEL_COUNT) * step;
    const fraction = inputPosition % 1;
    const offset = Math.floor(inputPosition) * CHANNEL_COUNT + (index % CHANNEL_COUNT);
    const before = input[offset - CHANNEL_COUNT];
    const start = input[offset];
    const end = input[offset + CHANNEL_COUNT];
    const after = input[offset + 2 * CHANNEL_COUNT];
    const cubic = 3 * (start - end) + after - before;
    const quadratic = 2 * before - 5 * start + 4 * end - after;
    output[index] = start + 0.5 * fraction * (end - before + fraction * (quadratic + fraction * cubic));
  }
  return output;
}

/** Turns a decoder's chunks into mix-format samples that begin exactly at `startMs`. Missing audio is silence. */
export class AudioResampler {
  /** Stereo frames at the source rate. */
  private input: Float32Array = new Float32Array(0);
  /** The index in `input`, in frames, of the next output frame. */
  private position = 1;
  /** Input frames per output frame. */
  private step = 1;
  private isAligned = false;

  constructor(
    private readonly readChunk: () => Promise<AudioChunk | undefined>,
    private readonly startMs: number,
  ) {}

  async readSamples(frameCount: number): Promise<Float32Array<ArrayBuffer>> {
    if (!this.isAligned) await this.alignToStart();
    const endPosition = this.position + frameCount * this.step;
    const requiredLength = (Math.ceil(endPosition) + TAP_COUNT) * CHANNEL_COUNT;
    while (this.input.length < requiredLength) {
      const chunk = await this.readChunk();
      this.input = concatenateSamples(
        this.input,
        chunk ? convertToStereo(chunk) : new Float32Array(requiredLength - this.input.length),
      );
    }
    const output = interpolateFrames(this.input, this.position, this.step, frameCount);
    const consumedFrameCount = Math.floor(endPosition) - 1;
    this.input = this.input.subarray(consumedFrameCount * CHANNEL_COUNT);
    this.position = endPosition - consumedFrameCount;
    return output;
  }

  private async alignToStart(): Promise<void> {
    this.isAligned = true;
    const chunk = await this.readChunk();
    if (!chunk) return;
    const startFrame = Math.round(((this.startMs - chunk.timeMs) * chunk.sampleRate) / 1000);
    const silentFrameCount = Math.max(0, 1 - startFrame);
    this.input = concatenateSamples(new Float32Array(silentFrameCount * CHANNEL_COUNT), convertToStereo(chunk));
    this.position = startFrame + silentFrameCount;
    this.step = chunk.sampleRate / SAMPLE_RATE;
  }
}
