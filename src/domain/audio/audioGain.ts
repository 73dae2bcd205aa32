import { getEndMs, getFadeLevel, type CompositionAudio } from '../composition';
import { clamp, mix } from '../math';
import { CHANNEL_COUNT, toDurationMs } from './audioFormat';

/** -12 dB. */
const DUCKED_GAIN = 0.25;
const DUCKING_RAMP_MS = 300;
/** The gain is evaluated every 10 ms and interpolated in between. */
const GAIN_BLOCK_LENGTH = 480 * CHANNEL_COUNT;

/** Returns the gain of `item` at a composition time. Music ducks under `voiceItems`. */
export function getAudioGain(item: CompositionAudio, voiceItems: CompositionAudio[], timeMs: number): number {
  const gain = item.volume * getFadeLevel(item, timeMs);
  if (item.track !== 'music') return gain;
  const voiceDistanceMs = Math.min(
    ...voiceItems.map((voice) => Math.max(voice.startMs - timeMs, timeMs - getEndMs(voice))),
  );
  return gain * mix(DUCKED_GAIN, 1, clamp(voiceDistanceMs / DUCKING_RAMP_MS, 0, 1));
}

/** Adds `samples` to `output`. `getGain` takes the time since the first sample. */
export function addSamples(output: Float32Array, samples: Float32Array, getGain: (offsetMs: number) => number): void {
  for (let start = 0; start < samples.length; start += GAIN_BLOCK_LENGTH) {
    const end = Math.min(samples.length, start + GAIN_BLOCK_LENGTH);
    let gain = getGain(toDurationMs(start / CHANNEL_COUNT));
    const gainStep = (getGain(toDurationMs(end / CHANNEL_COUNT)) - gain) / (end - start);
    for (let index = start; index < end; index++, gain += gainStep) output[index] += samples[index] * gain;
  }
}
