import { CHANNEL_COUNT, SAMPLE_RATE } from '../../src/domain/audio/audioFormat';

/** A mono signal as a function of seconds. It is sampled in order, so it may hold state. */
export type Signal = (seconds: number) => number;

const FULL_TURN = 2 * Math.PI;
const CLICK_GUARD_SECONDS = 0.004;
/** Mutually prime delays, in sample frames, of the reverb's feedback loops. */
const REVERB_DELAYS = [1687, 1931, 2213, 2539, 2897, 3301];
const REVERB_DAMPING = 0.35;

/** Returns a seeded generator of numbers from 0 to 1: the linear congruential generator of Numerical Recipes. */
export function createRandom(seed: number): () => number {
  let state = Math.imul(seed, 2654435761);
  return () => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return state / 2 ** 32;
  };
}

export function getSine(hertz: number, seconds: number, phase = 0): number {
  return Math.sin(FULL_TURN * hertz * seconds + phase);
}

/** Returns a sine whose frequency follows `getHertz`. */
export function createSweep(getHertz: Signal): Signal {
  let phase = 0;
  return (seconds) => Math.sin((phase += (FULL_TURN * getHertz(seconds)) / SAMPLE_RATE));
}

/** Returns noise through a state-variable band-pass filter, which is stable up to about 8 kHz. */
export function createNoise(getCenterHertz: Signal, damping = 0.9): Signal {
  const getRandom = createRandom(1);
  let low = 0;
  let band = 0;
  return (seconds) => {
    const coefficient = 2 * Math.sin((Math.PI * getCenterHertz(seconds)) / SAMPLE_RATE);
    low += coefficient * band;
    band += coefficient * (getRandom() * 2 - 1 - low - damping * band);
    return (band * Math.sqrt(damping / coefficient)) / 2;
  };
}

export function applyDecay(signal: Signal, ratePerSecond: number): Signal {
  return (seconds) => signal(seconds) * Math.exp(-seconds * ratePerSecond);
}

export function sumSignals(...signals: Signal[]): Signal {
  return (seconds) => signals.reduce((sum, signal) => sum + signal(seconds), 0);
}

export function sampleSignal(signal: Signal, durationSeconds: number): Float32Array {
  const samples = new Float32Array(Math.round(durationSeconds * SAMPLE_RATE));
  for (let index = 0; index < samples.length; index++) {
    const seconds = index / SAMPLE_RATE;
    samples[index] = signal(seconds) * Math.min(1, (durationSeconds - seconds) / CLICK_GUARD_SECONDS);
  }
  return samples;
}

export function createStereoBuffer(durationSeconds: number): Float32Array {
  return new Float32Array(Math.round(durationSeconds * SAMPLE_RATE) * CHANNEL_COUNT);
}

/** Adds mono `samples` to a stereo buffer. `pan` is from -1, left, to 1. */
export function addSound(
  output: Float32Array,
  samples: Float32Array,
  startSeconds: number,
  gain: number,
  pan = 0,
): void {
  const offset = Math.round(startSeconds * SAMPLE_RATE) * CHANNEL_COUNT;
  const [leftGain, rightGain] = [gain * Math.sqrt(1 - pan), gain * Math.sqrt(1 + pan)];
  const frameCount = Math.min(samples.length, (output.length - offset) / CHANNEL_COUNT);
  for (let index = 0; index < frameCount; index++) {
    output[offset + index * CHANNEL_COUNT] += samples[index] * leftGain;
    output[offset + index * CHANNEL_COUNT + 1] += samples[index] * rightGain;
  }
}

/** Adds the tail of parallel damped comb filters to a stereo buffer. The channels differ in delay, which widens it. */
export function addReverb(samples: Float32Array, level: number, decaySeconds: number): void {
  const dry = samples.slice();
  for (let channel = 0; channel < CHANNEL_COUNT; channel++) {
    for (const delay of REVERB_DELAYS) {
      const line = new Float32Array(delay + channel * 46);
      const feedback = 0.001 ** (line.length / SAMPLE_RATE / decaySeconds);
      let filtered = 0;
      for (
        let index = channel, position = 0;
        index < samples.length;
        index += CHANNEL_COUNT, position = (position + 1) % line.length
      ) {
        filtered += (line[position] - filtered) * (1 - REVERB_DAMPING);
        line[position] = dry[index] + filtered * feedback;
        samples[index] += (filtered * level) / REVERB_DELAYS.length;
      }
    }
  }
}
