import { CHANNEL_COUNT, toSampleFrames } from '../../src/domain/audio/audioFormat';

/** The K-weighting of ITU-R BS.1770 at 48 kHz, as two biquads: b0, b1, b2, a1, a2. */
const K_WEIGHTING = [
  [1.53512485958697, -2.69169618940638, 1.19839281085285, -1.69065929318241, 0.73248077421585],
  [1, -2, 1, -1.99004745483398, 0.99007225036621],
];
const BLOCK_LENGTH = toSampleFrames(400) * CHANNEL_COUNT;
/** Blocks more than 10 dB below the mean are pauses, and do not count. */
const RELATIVE_GATE = 0.1;
/** -1 dBFS. */
const MAX_PEAK = 0.89;

function applyBiquad(samples: Float32Array, [b0, b1, b2, a1, a2]: number[]): void {
  for (let channel = 0; channel < CHANNEL_COUNT; channel++) {
    let firstState = 0;
    let secondState = 0;
    for (let index = channel; index < samples.length; index += CHANNEL_COUNT) {
      const input = samples[index];
      const output = b0 * input + firstState;
      firstState = b1 * input - a1 * output + secondState;
      secondState = b2 * input - a2 * output;
      samples[index] = output;
    }
  }
}

function getMean(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

function measureLufs(samples: Float32Array): number {
  const weighted = samples.slice();
  for (const coefficients of K_WEIGHTING) applyBiquad(weighted, coefficients);
  const powers = new Array<number>(Math.ceil(weighted.length / BLOCK_LENGTH)).fill(0);
  for (let index = 0; index < weighted.length; index++) {
    powers[Math.floor(index / BLOCK_LENGTH)] += (weighted[index] ** 2 * CHANNEL_COUNT) / BLOCK_LENGTH;
  }
  const gate = getMean(powers) * RELATIVE_GATE;
  return -0.691 + 10 * Math.log10(getMean(powers.filter((power) => power >= gate)));
}

/** Returns stereo `samples` at the integrated loudness `targetLufs`, or quieter if their peak would otherwise clip. */
export function normalizeLoudness(samples: Float32Array, targetLufs: number): Float32Array {
  const peak = samples.reduce((max, sample) => Math.max(max, Math.abs(sample)), 0);
  const gain = Math.min(10 ** ((targetLufs - measureLufs(samples)) / 20), MAX_PEAK / peak);
  return samples.map((sample) => sample * gain);
}
