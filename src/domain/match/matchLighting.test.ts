import { PLANE_EDGE } from './alignPlanes';
import { matchLighting, measureLighting } from './matchLighting';

const NEUTRAL_LIGHTING = { exposure: 0, temp: 0, tint: 0 };

const createGray = (level) => [level, level, level];

function measureScene(getColor) {
  return measureLighting(
    Array.from({ length: PLANE_EDGE ** 2 }, (_value, index) =>
      getColor((index % PLANE_EDGE) / PLANE_EDGE, Math.floor(index / PLANE_EDGE) / PLANE_EDGE),
    ),
  );
}

/** Matches vertical stripes of `colors` to a different scene: dark, neutral horizontal stripes with one bright one. */
function matchStripes(colors) {
  const referenceLevels = [0.01, 0.1, 0.01, 0.75, 0.02, 0.1, 0.01, 0.05];
  return matchLighting(
    measureScene((x) => colors[Math.floor(x * 8) % colors.length]),
    measureScene((_x, y) => createGray(referenceLevels[Math.floor(y * 8)])),
    NEUTRAL_LIGHTING,
  );
}

test('a white backdrop is not darkened toward a low-key reference', async () => {
  expect((await matchStripes([0.75, 0.75, 0.75, 0.05].map(createGray))).exposure).toBeCloseTo(0, 1);
});

test('an underexposed scene is brightened', async () => {
  expect((await matchStripes([0.06, 0.01].map(createGray))).exposure).toBeGreaterThan(1);
});

test('foliage is not corrected as a green cast', async () => {
  const { tint } = await matchStripes([
    [0.35, 0.5, 0.25],
    [0.04, 0.07, 0.03],
  ]);
  expect(tint).toBeLessThanOrEqual(5);
});

test('a scene in blue light is warmed', async () => {
  const { temp } = await matchStripes([
    [0.4, 0.5, 0.65],
    [0.04, 0.05, 0.065],
  ]);
  expect(temp).toBeGreaterThan(10);
});
