import { getSampleTimes, smoothSample } from './sequence';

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

/** Smooths the middle one of three samples of a gray cell. */
function smoothCell(probabilities, grayCodes = [100, 100, 100]) {
  const samples = probabilities.map((probability, index) => ({
    coefficients: Float32Array.of(0, 0, 0, probability),
    cellColors: new Uint8Array(4).fill(grayCodes[index]),
  }));
  return smoothSample(...samples)[3];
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
