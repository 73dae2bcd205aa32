import type { Point } from '../../../src/domain/geometry';
import { mix } from '../../../src/domain/math';
import { createNoise, getFalloff, getGaussian, getLength, getRamp } from '../fields';
import {
  BLUE,
  createPolarShader,
  createRays,
  DAYLIGHT,
  EMBER,
  exposeLights,
  getGlare,
  getSpectrum,
  GOLD,
  ROSE,
  TEAL,
  WHITE,
} from '../light';
import type { OverlaySet } from '../OverlaySet';
import type { Random } from '../Random';
import { applyBlur, CENTER, drawRepeated, fillPolygon, listPolygonPoints, movePoint } from '../svg';
import { getSkyPoint } from './sun';

const COATING_COLORS = ['#ffa640', '#5fe0a8', '#6fa4ff', '#e873c8', '#ffd98a'];

/** Reflections of the aperture, on the line from the light through the center of the lens. */
function drawGhosts(random: Random, light: Point, count: number, sideCount: number): string {
  const ghosts = drawRepeated(count, (fraction) => {
    const position = 0.35 + 2 * fraction + random.getSigned(0.08);
    const center = { x: mix(light.x, 0.5, position), y: mix(light.y, 0.5, position) };
    const radius = random.getNumber(0.1, 0.33) ** 2;
    const color = random.pickItem(COATING_COLORS);
    const opacity = 0.36 - 2.2 * radius;
    const rim = { stroke: color, 'stroke-width': 0.004, 'stroke-opacity': opacity / 2, 'stroke-linejoin': 'round' };
    return fillPolygon(listPolygonPoints(center, radius, sideCount, 0.3), color, { 'fill-opacity': opacity, ...rim });
  });
  return applyBlur(0.003, ghosts);
}

function getStreak(x: number, y: number, length: number): number {
  return (2.5 * getFalloff(y, 0.0035) + 0.6 * getFalloff(y, 0.022)) * getFalloff(x, length);
}

export const flares: OverlaySet = {
  blendMode: 'screen',
  fit: 'cover',
  variantCount: 4,
  isSmooth: true,
  designs: {
    Anamorphic: (random) => {
      const light = random.getPoint(0.27);
      const lines = createNoise(random, 70, 2);
      return createPolarShader(light, (radius, _angle, x, y) => [
        [WHITE, getGlare(radius, 0.018)],
        [
          BLUE,
          2 * getStreak(x - light.x, y - light.y, 0.35) * (1 + 0.6 * lines(0, y)) + 0.4 * getFalloff(radius, 0.14),
        ],
        [TEAL, 0.2 * getStreak(x - 1 + light.x, y - 1 + light.y, 0.13)],
        [BLUE, 0.2 * getRamp(0.09, 0.05, getLength(2.2 * (x - 1 + light.x), y - 1 + light.y))],
      ]);
    },
    Ghosts: (random) => {
      const light = movePoint(CENTER, random.pickByVariant([-2.3, -0.8, -1.3, -2.9]), random.getNumber(0.3, 0.42));
      const getRays = createRays(random, 9, 1.4);
      const glare = createPolarShader(light, (radius, angle) => [
        [DAYLIGHT, getGlare(radius, 0.035) + getRays(angle) * getFalloff(radius, 0.08)],
        [EMBER, 0.25 * getFalloff(radius, 0.25)],
      ]);
      return [glare, drawGhosts(random, light, 13, random.pickByVariant([6, 8, 5, 40]))];
    },
    'Vintage Ring': (random) => {
      const ringRadius = random.getNumber(0.3, 0.48);
      const light = getSkyPoint(random);
      const direction = Math.atan2(0.7 - light.y, 0.5 - light.x);
      const getRays = createRays(random, 45, 1.1);
      return createPolarShader(light, (radius, angle) => {
        const arc = getRays(angle) * Math.exp(1.4 * (Math.cos(angle - direction) - 1));
        return [
          [GOLD, getGlare(radius, 0.045)],
          [EMBER, 0.8 * arc * getGaussian(radius - ringRadius, 0.02)],
          [getSpectrum((radius - ringRadius + 0.03) / 0.06), 0.35 * arc],
        ];
      });
    },
    Headlights: (random) => {
      const row = random.getPoint(0.35);
      const lights = Array.from({ length: random.pickByVariant([3, 5, 4, 7]) }, () => ({
        ...random.getPointNear(row, 0.22, 0.11),
        size: random.getNumber(0.4, 1),
      }));
      const color = random.pickByVariant([GOLD, TEAL, ROSE, BLUE]);
      return (x, y) => {
        let intensity = 0;
        for (const light of lights) {
          intensity +=
            light.size *
            (getStreak(x - light.x, y - light.y, 0.24) + getGlare(getLength(x - light.x, y - light.y), 0.028));
        }
        return exposeLights([color, intensity], [WHITE, 0.12 * intensity]);
      };
    },
    Crescents: (random) => {
      const direction = random.pickByVariant([0.8, 2.3, 0.1, 3.1]) + random.getSigned(0.2);
      const light = movePoint(CENTER, direction + Math.PI, 0.55);
      const bands = createNoise(random, 9, 3);
      const getRays = createRays(random, 30, 0.4);
      const arcs = createPolarShader(light, (radius, angle) => {
        const cone = Math.exp(9 * (Math.cos(angle - direction) - 1)) * getRays(angle) * getFalloff(radius, 0.6);
        return [
          [GOLD, 2.5 * getFalloff(radius, 0.12) + 2.6 * cone * getRamp(-0.15, 0.5, bands(radius, 0))],
          [ROSE, 1.2 * cone * getRamp(0, 0.5, bands(radius - 0.015, 0))],
        ];
      });
      return [arcs, drawGhosts(random, light, 4, 40)];
    },
    Diffraction: (random) => {
      const getRays = createRays(random, 26, 3);
      const getReach = createRays(random, 8, 0.3);
      return createPolarShader(getSkyPoint(random), (radius, angle) => [
        [WHITE, getGlare(radius, 0.022) + 0.6 * getRays(angle) * getFalloff(radius, 0.04)],
        [getSpectrum((radius * getReach(angle) - 0.17) / 0.07), 0.17 * getRays(angle)],
        [getSpectrum((radius * getReach(angle) - 0.35) / 0.12), 0.07 * getRays(angle)],
      ]);
    },
  },
};
