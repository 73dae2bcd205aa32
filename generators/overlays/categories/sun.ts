import type { Point } from '../../../src/domain/geometry';
import { createAxes, createNoise, getFalloff, getGaussian, getLength, getRamp } from '../fields';
import {
  createPolarShader,
  createRays,
  DAYLIGHT,
  EMBER,
  exposeLights,
  getGlare,
  getSpectrum,
  GOLD,
  ROSE,
} from '../light';
import type { OverlaySet } from '../OverlaySet';
import type { Random } from '../Random';

/** Stays inside a 2:3 crop of the square in both orientations, and clear of a centered subject. */
export function getSkyPoint(random: Random): Point {
  return { x: 0.5 + random.pickByVariant([1, -1]) * random.getNumber(0.17, 0.32), y: random.getNumber(0.17, 0.4) };
}

export const sun: OverlaySet = {
  blendMode: 'screen',
  fit: 'cover',
  variantCount: 4,
  isSmooth: true,
  designs: {
    'Golden Hour': (random) => {
      const getRays = createRays(random, 3, 0.35);
      const center = {
        x: random.pickByVariant([0.8, 0.15, 0.48, 0.92]),
        y: random.pickByVariant([0.2, 0.25, 0.1, 0.55]),
      };
      return createPolarShader(random.getPointNear(center, 0.03), (radius, angle) => [
        [DAYLIGHT, getGlare(radius, 0.06)],
        [GOLD, 2.2 * getFalloff(radius, 0.2) * getRays(angle)],
        [EMBER, 0.5 * getFalloff(radius, 0.45)],
      ]);
    },
    Sunbeams: (random) => {
      const center = { x: random.getNumber(-0.1, 1.1), y: random.getNumber(-0.25, -0.05) };
      const direction = Math.atan2(0.6 - center.y, 0.5 - center.x);
      const getRays = createRays(random, 7, 2.6);
      const haze = createNoise(random, 4, 3);
      return createPolarShader(center, (radius, angle, x, y) => [
        [
          DAYLIGHT,
          1.9 *
            getRays(angle) *
            getGaussian(angle - direction, 0.55) *
            getFalloff(radius, 0.38) *
            (1 + 0.5 * haze(x, y)),
        ],
        [GOLD, getFalloff(radius, 0.25)],
      ]);
    },
    Sunstar: (random) => {
      const bladeCount = random.pickByVariant([7, 4, 9, 5]);
      const phase = random.getAngle();
      const getRays = createRays(random, 14, 1.3);
      return createPolarShader(getSkyPoint(random), (radius, angle) => {
        const spike = Math.abs(Math.cos(bladeCount * angle + phase)) ** (3 + 160 * radius);
        return [
          [DAYLIGHT, getGlare(radius, 0.035) + 4 * spike * getFalloff(radius, 0.075 * getRays(angle))],
          [GOLD, 0.4 * getFalloff(radius, 0.15)],
        ];
      });
    },
    Halo: (random) => {
      const ringRadius = random.getNumber(0.2, 0.36);
      const clouds = createNoise(random, 3, 4);
      return createPolarShader(getSkyPoint(random), (radius, angle, x, y) => {
        const parhelion = getGaussian(Math.sin(angle), 0.13);
        const ring = (0.22 + 0.8 * parhelion) * (1 + 1.3 * clouds(x, 2 * y));
        const outerGlow = getRamp(-0.02, 0.02, radius - ringRadius) * getFalloff(radius - ringRadius, 0.06);
        return [
          [DAYLIGHT, getGlare(radius, 0.045) + ring * outerGlow],
          [getSpectrum((ringRadius - radius) / 0.022), 0.7 * ring],
        ];
      });
    },
    Horizon: (random) => {
      const center = { x: random.getNumber(0.2, 0.8), y: random.getNumber(0.36, 0.66) };
      const clouds = createNoise(random, 2, 4);
      return createPolarShader(center, (radius, _angle, x, y) => {
        const distance = getLength((x - center.x) / 4, y - center.y);
        return [
          [GOLD, getGlare(radius, 0.06) + 5 * getRamp(0.034, 0.022, radius)],
          [EMBER, 2.2 * getFalloff(distance, 0.07) * (1 + 0.9 * clouds(x, 9 * y))],
          [ROSE, 0.25 * getFalloff(distance, 0.2)],
        ];
      });
    },
    Shafts: (random) => {
      const [along, across] = createAxes(random.getPoint(0.38), random.pickByVariant([0.9, 2.2, 0.55, 1.9]));
      const [gaps, haze] = [createNoise(random, 11, 2), createNoise(random, 5, 4)];
      return (x, y) => {
        const shaft = getRamp(-0.15, 0.35, gaps(across(x, y), 0)) * getGaussian(across(x, y), 0.28);
        const intensity = Math.exp(-2.2 * along(x, y)) * (1 + 0.7 * haze(x, y));
        return exposeLights(
          [DAYLIGHT, 0.5 * shaft * intensity],
          [GOLD, 0.12 * intensity * getGaussian(across(x, y), 0.35)],
        );
      };
    },
  },
};
