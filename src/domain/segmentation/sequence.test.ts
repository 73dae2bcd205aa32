import { getNeighborIndexes, getSampleTimes, smoothSample } from './sequence';

const HOUR_MS = 3_600_000;

test('a short clip is sampled entirely, whatever its trim', () => {
  expect(getSampleTimes(2000, 25, { inMs: 500, outMs: 900 })).toEqual({ startMs: 0, intervalMs: 80, sampleCount: 26 });
});

test('a long clip is sampled within its trim', () => {
  expect(getSampleTimes(HOUR_MS, 25, { inMs: 4000, outMs: 6000 })).toEqual({
    startMs: 4000,
    intervalMs: 80,
    sampleCount: 26,
  });
});

test('the sample count is bounded', () => {
  expect(getSampleTimes(HOUR_MS, 60, { inMs: 0, outMs: HOUR_MS }).sampleCount).toBeLessThanOrEqual(1800);
});

test.each([
  [2, 5, [1, 3]],
  [0, 5, [1, 2]],
  [4, 5, [2, 3]],
  [0, 1, []],
])('the neighbors of sample %i of %i are %j', (index, sampleCount, expectedIndexes) => {
  expect(getNeighborIndexes(index, sampleCount)).toEqual(expectedIndexes);
});

/** Smooths the middle one of three samples of a gray cell. */
function smoothCell(probabilities, grayCodes = [100, 100, 100]) {
  const [previous, current, next] = probabilities.map((probability, index) => ({
    coefficients: Float32Array.of(0, 0, 0, probability),
    cellColors: new Uint8Array(4).fill(grayCodes[index]),
  }));
  return smoothSample(current, [previous, next])[3];
}

test('smoothing deselects a static cell that only one sample selects', () => {
  expect(smoothCell([0, 1, 0])).toBeCloseTo(0.3);
});

test('smoothing keeps a cell that an object crosses within one sample', () => {
  expect(smoothCell([0, 1, 0], [100, 180, 100])).toBe(1);
});

test('smoothing keeps a steady change', () => {
  expect(smoothCell([0, 0.5, 1])).toBeCloseTo(0.5);
});
