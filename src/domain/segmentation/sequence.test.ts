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

test('smoothing weakens a flicker and keeps a steady change', () => {
  const [flicker, steadyChange] = smoothSample(Float32Array.of(0, 0), Float32Array.of(1, 0.5), Float32Array.of(0, 1));
  expect(flicker).toBeCloseTo(0.6);
  expect(steadyChange).toBe(0.5);
});
