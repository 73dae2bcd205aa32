import { CHANNEL_COUNT, toSampleFrames } from './audioFormat';

/** -0.2 dBFS. */
export const LIMITER_CEILING = 0.977;

const RELEASE_MS = 150;
const RELEASE_FACTOR = Math.exp(-1 / toSampleFrames(RELEASE_MS));

/** A stereo peak limiter with instant attack, which adds no delay and leaves audio below its ceiling unchanged. */
export class Limiter {
  private envelope = 0;

  limitSamples(samples: Float32Array): void {
    let { envelope } = this;
    for (let index = 0; index < samples.length; index += CHANNEL_COUNT) {
      const left = samples[index];
      const right = samples[index + 1];
      envelope = Math.max(envelope * RELEASE_FACTOR, left, -left, right, -right);
      if (envelope <= LIMITER_CEILING) continue;
      samples[index] = (left * LIMITER_CEILING) / envelope;
      samples[index + 1] = (right * LIMITER_CEILING) / envelope;
    }
    this.envelope = envelope;
  }
}
