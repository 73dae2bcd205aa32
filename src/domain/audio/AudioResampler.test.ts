import { getMaxDifference } from '../../../test/support/images';
import { extractChannel } from './audioFormat';
import { AudioResampler } from './AudioResampler';

function createTone(startMs, sampleRate, frameCount) {
  return Float32Array.from({ length: frameCount }, (_value, frame) =>
    Math.sin(2 * Math.PI * 437 * (startMs / 1000 + frame / sampleRate)),
  );
}

function createToneDecoder(firstTimeMs, sampleRate) {
  let chunkCount = 0;
  return async () => {
    const timeMs = firstTimeMs + (chunkCount++ * 1024 * 1000) / sampleRate;
    return { timeMs, sampleRate, channelCount: 1, samples: createTone(timeMs, sampleRate, 1024).buffer };
  };
}

test.each([22050, 44100, 48000, 96000])(
  'a %d Hz mono tone keeps its pitch and phase across reads',
  async (sampleRate) => {
    const resampler = new AudioResampler(createToneDecoder(960, sampleRate), 1000);
    await resampler.readSamples(4801);
    const samples = await resampler.readSamples(4800);
    expect(getMaxDifference(extractChannel(samples, 1), createTone(1000 + 4801 / 48, 48000, 4800))).toBeLessThan(0.001);
  },
);

test('a track that starts late is preceded by silence', async () => {
  const samples = await new AudioResampler(createToneDecoder(10, 48000), 0).readSamples(960);
  expect(extractChannel(samples, 0).findIndex((sample) => sample !== 0)).toBe(480);
});

test('a file without sound gives silence', async () => {
  expect(await new AudioResampler(async () => undefined, 0).readSamples(10)).toEqual(new Float32Array(20));
});
