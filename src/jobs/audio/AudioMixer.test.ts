import { createTestServices } from '../../../test/fakes/testServices';
import { LIMITER_CEILING } from '../../domain/audio/Limiter';
import { AudioMixer } from './AudioMixer';

/** The fake decoder's samples are all 0.25. */
const ITEM = {
  track: 'music',
  sourceUri: 'audio',
  startMs: 0,
  inMs: 0,
  outMs: 2000,
  volume: 1,
  fadeInMs: 0,
  fadeOutMs: 0,
};

async function readLevels(itemFields, timesMs) {
  const mixer = new AudioMixer(
    createTestServices(),
    itemFields.map((fields) => ({ ...ITEM, ...fields })),
    0,
  );
  const samples = await mixer.readSamplesUntil(2000);
  return timesMs.map((timeMs) => Number(samples[timeMs * 96].toFixed(4)));
}

test('an item sounds at its volume from its start to its end', async () => {
  expect(await readLevels([{ startMs: 500, outMs: 500, volume: 0.5 }], [499, 500, 999, 1000])).toEqual([
    0, 0.125, 0.125, 0,
  ]);
});

test('fades ramp linearly', async () => {
  expect(await readLevels([{ fadeInMs: 1000, fadeOutMs: 500 }], [0, 500, 1200, 1900])).toEqual([0, 0.125, 0.25, 0.05]);
});

test('music ducks by 12 dB under a voiceover', async () => {
  expect(await readLevels([{}, { track: 'voice', startMs: 800, outMs: 400 }], [400, 1000, 1600])).toEqual([
    0.25,
    0.25 + 0.0625,
    0.25,
  ]);
});

test('the limiter holds a loud sum at its ceiling', async () => {
  expect(await readLevels(Array(8).fill({}), [0, 1000])).toEqual([LIMITER_CEILING, LIMITER_CEILING]);
});
