import { INSTRUMENTS } from './instruments';
import { applyDecay, createNoise, createRandom, createSweep, getSine, sumSignals, type Signal } from './synthesis';

/** Returns a frequency that moves exponentially from `startHertz` to `endHertz`. */
function createGlide(startHertz: number, endHertz: number, durationSeconds: number): Signal {
  return (seconds) => startHertz * (endHertz / startHertz) ** Math.min(1, seconds / durationSeconds);
}

/** Fades `signal` in up to `peakSeconds` and then out. */
function applySwell(signal: Signal, peakSeconds: number, decayRate: number): Signal {
  return (seconds) =>
    signal(seconds) *
    (seconds < peakSeconds ? (seconds / peakSeconds) ** 2 : Math.exp((peakSeconds - seconds) * decayRate));
}

/** Sounds a short burst of noise at each of `timesSeconds`. */
function createClicks(hertz: number, decayRate: number, timesSeconds: number[]): Signal {
  const noise = createNoise(() => hertz, 0.35);
  return (seconds) =>
    noise(seconds) * Math.exp(-decayRate * (seconds - (timesSeconds.findLast((time) => time <= seconds) ?? -Infinity)));
}

function listTimes(count: number, intervalSeconds: number): number[] {
  return Array.from({ length: count }, (_value, index) => index * intervalSeconds);
}

/** Random pops, `rate` of them per sample. */
function createCrackle(rate: number): Signal {
  const getRandom = createRandom(2);
  let level = 0;
  return () => {
    level = getRandom() < rate ? getRandom() ** 3 : level * 0.93;
    return level * (getRandom() * 2 - 1);
  };
}

function createAtmosphere(hertz: number, swellHertz: number, damping: number): Signal {
  const noise = createNoise((seconds) => hertz * (1 + 0.5 * getSine(swellHertz, seconds, -1.5)), damping);
  return (seconds) => noise(seconds) * (0.6 + 0.4 * getSine(swellHertz, seconds, -1.5));
}

function createChimes(frequencies: number[], intervalSeconds: number): Signal {
  const chimes = frequencies.map((hertz, index): Signal => {
    const bell = INSTRUMENTS.bell(hertz, 1.5);
    return (seconds) => bell(Math.max(0, seconds - index * intervalSeconds));
  });
  return sumSignals(...chimes);
}

type SoundEffect = [durationSeconds: number, createSignal: () => Signal];

/** By genre, and then by title. */
export const SOUND_EFFECTS: Record<string, Record<string, SoundEffect>> = {
  Transitions: {
    Whoosh: [1.2, () => applySwell(createNoise(createGlide(300, 3000, 0.7)), 0.45, 7)],
    Whip: [0.5, () => applySwell(createNoise(createGlide(5000, 700, 0.3), 0.4), 0.12, 20)],
    'Deep Pass': [2.2, () => applySwell(createNoise(createGlide(900, 80, 1.8)), 0.8, 3.5)],
    Riser: [
      3.3,
      () =>
        applySwell(
          sumSignals(createNoise(createGlide(300, 7000, 3)), createNoise(createGlide(110, 880, 3), 0.02)),
          3,
          25,
        ),
    ],
    Downlifter: [3, () => applyDecay(createNoise(createGlide(6000, 150, 2.5), 0.3), 1.6)],
    'Tape Stop': [
      1,
      () => applyDecay(sumSignals(createSweep(createGlide(440, 25, 0.9)), createSweep(createGlide(660, 38, 0.9))), 3),
    ],
  },
  Impacts: {
    Boom: [
      3,
      () =>
        sumSignals(
          applyDecay(createSweep(createGlide(95, 36, 0.4)), 1.8),
          applyDecay(createNoise(createGlide(1200, 90, 0.6)), 3),
        ),
    ],
    'Sub Drop': [2.5, () => applyDecay(createSweep(createGlide(140, 30, 2)), 1.6)],
    Punch: [
      0.6,
      () =>
        sumSignals(
          INSTRUMENTS.kick(),
          applyDecay(
            createNoise(() => 1400),
            35,
          ),
        ),
    ],
    'Metal Hit': [
      2.5,
      () =>
        sumSignals(
          INSTRUMENTS.tom(),
          applyDecay((seconds) => getSine(311, seconds, 3 * getSine(439, seconds)), 2.6),
        ),
    ],
    Heartbeat: [
      3.2,
      () =>
        createClicks(
          60,
          16,
          listTimes(4, 0.8).flatMap((seconds) => [seconds, seconds + 0.24]),
        ),
    ],
    Thunder: [
      5,
      () => applySwell(sumSignals(createAtmosphere(90, 1.7, 0.9), createNoise(createGlide(700, 60, 2))), 0.15, 0.9),
    ],
  },
  Camera: {
    Shutter: [0.4, () => createClicks(3200, 70, [0, 0.025, 0.11])],
    'Film Advance': [0.9, () => createClicks(2300, 110, [...listTimes(12, 0.038), 0.62])],
    Projector: [
      4,
      () => sumSignals(createClicks(1500, 130, listTimes(96, 1 / 24)), (seconds) => 0.04 * getSine(96, seconds)),
    ],
    'Flash Charge': [2, () => applySwell(createSweep(createGlide(1200, 7500, 1.6)), 0.15, 2.2)],
    'Focus Beep': [0.25, () => (seconds) => getSine(3100, seconds) * Math.max(0, getSine(8, seconds))],
    Typewriter: [1.6, () => createClicks(1900, 60, [0, 0.14, 0.25, 0.44, 0.53, 0.71, 0.95, 1.06, 1.24])],
  },
  Textures: {
    'Vinyl Crackle': [6, () => createCrackle(0.0012)],
    Rain: [6, () => createCrackle(0.08)],
    Wind: [8, () => createAtmosphere(480, 0.25, 0.2)],
    Waves: [8, () => createAtmosphere(900, 0.125, 1.3)],
    Chime: [2.2, () => createChimes([784, 1175], 0.14)],
    Sparkle: [2.4, () => createChimes([1568, 1760, 2093, 2349, 2637, 3136], 0.06)],
  },
};
