import { applyDecay, createNoise, createSweep, getSine, sumSignals, type Signal } from './synthesis';

/** Returns the signal of one note that is held for `heldSeconds`. */
export type Instrument = (hertz: number, heldSeconds: number) => Signal;

export const NOTE_TAIL_SECONDS = 1;

function getEnvelope(seconds: number, attackSeconds: number, heldSeconds: number, releaseRate: number): number {
  return Math.min(1, seconds / attackSeconds) * Math.exp(-Math.max(0, seconds - heldSeconds) * releaseRate);
}

/** Two-operator frequency modulation whose brightness and level both decay. */
function createFmInstrument(
  ratio: number,
  modulationIndex: number,
  brightnessRate: number,
  decayRate: number,
): Instrument {
  return (hertz, heldSeconds) => (seconds) => {
    const modulation = modulationIndex * Math.exp(-seconds * brightnessRate) * getSine(hertz * ratio, seconds);
    return (
      getSine(hertz, seconds, modulation) *
      Math.exp(-seconds * decayRate) *
      getEnvelope(seconds, 0.004, heldSeconds, 12)
    );
  };
}

/** Two detuned voices with a slow attack. */
function createPad(modulationIndex: number): Instrument {
  return (hertz, heldSeconds) => (seconds) => {
    const brightness = modulationIndex * (1 + 0.3 * getSine(0.2, seconds));
    const getVoice = (voiceHertz: number) => getSine(voiceHertz, seconds, brightness * getSine(voiceHertz, seconds));
    return (
      (0.65 * getVoice(hertz * 0.998) + 0.35 * getVoice(hertz * 1.003)) * getEnvelope(seconds, 0.5, heldSeconds, 5)
    );
  };
}

export const INSTRUMENTS = {
  pad: createPad(0.7),
  strings: createPad(1.9),
  electricPiano: createFmInstrument(1, 1.5, 3, 1.2),
  pluck: createFmInstrument(2, 2.4, 16, 7),
  bell: createFmInstrument(4, 1.1, 3, 1.6),
  bass: createFmInstrument(1, 1.3, 4, 0.9),
  kick: () =>
    applyDecay(
      createSweep((seconds) => 48 + 110 * Math.exp(-seconds * 32)),
      10,
    ),
  tom: () =>
    sumSignals(
      applyDecay(
        createSweep((seconds) => 66 + 50 * Math.exp(-seconds * 18)),
        6,
      ),
      applyDecay(
        createNoise(() => 400),
        25,
      ),
    ),
  snare: () =>
    sumSignals(
      applyDecay(
        createNoise(() => 2600),
        19,
      ),
      applyDecay((seconds) => 0.5 * getSine(185, seconds), 30),
    ),
  hat: () =>
    applyDecay(
      createNoise(() => 8000, 0.5),
      55,
    ),
} satisfies Record<string, Instrument>;
