import {
  createAxes,
  createCells,
  createNoise,
  getEdgeDistance,
  getFalloff,
  getGaussian,
  getLength,
  getRamp,
  type Field,
} from '../fields';
import { exposeLights } from '../light';
import type { OverlaySet, Shader } from '../OverlaySet';
import type { Random } from '../Random';
import { createSlope } from '../relief';
import { CENTER, movePoint } from '../svg';

const REFLECTION_COLOR = [0.94, 0.97, 1];

/** Clear film shows only where its slope, near 1, mirrors a light. A weaker light stands on the opposite side. */
function shadeFilm(height: Field, lightAngle: number): Shader {
  const getSlope = createSlope(height, lightAngle);
  return (x, y) => {
    const slope = getSlope(x, y);
    return exposeLights([
      REFLECTION_COLOR,
      0.02 +
        0.3 * getRamp(-0.1, 0.8, slope) +
        0.9 * getGaussian(slope - 1.15, 0.28) +
        0.25 * getRamp(-0.6, -1.5, slope),
    ]);
  };
}

/** Returns sharp ridges that run along the x axis and fade in and out. */
function createWrinkles(random: Random, frequency: number, elongation: number): Field {
  const [ridges, patches] = [createNoise(random, frequency, 4), createNoise(random, frequency / 2, 2)];
  return (x, y) => {
    const patch = patches(x / 2, y);
    const ridge = getFalloff(getLength(ridges(x / elongation, y + (0.3 * patch) / frequency), 0.012), 0.1);
    return (0.24 * ridge * getRamp(-0.3, 0.4, patch) + 0.9 * patch) / frequency;
  };
}

function createWrinkledSheet(random: Random, angle: number, frequency: number, elongation: number): Field {
  const [along, across] = createAxes(CENTER, angle);
  const wrinkles = createWrinkles(random, frequency, elongation);
  const sag = random.getSigned(0.5);
  return (x, y) => wrinkles(along(x, y), across(x, y) + sag * along(x, y) ** 2);
}

export const plastic: OverlaySet = {
  blendMode: 'screen',
  fit: 'cover',
  variantCount: 3,
  designs: {
    'Cling Film': (random) => {
      const angle = random.getAngle();
      const [first, second] = [
        createWrinkledSheet(random, angle, 7, 7),
        createWrinkledSheet(random, angle + 0.8, 5, 8),
      ];
      return shadeFilm((x, y) => first(x, y) + 0.8 * second(x, y), angle + 1.9);
    },
    Stretched: (random) => {
      const angle = random.getAngle();
      const anchor = movePoint(CENTER, angle + Math.PI, 0.85);
      const [along, across] = createAxes(anchor, angle);
      const wrinkles = createWrinkles(random, 13, 16);
      return shadeFilm(
        (x, y) => 1.5 * along(x, y) * wrinkles(along(x, y), 0.7 * Math.atan2(across(x, y), along(x, y))),
        angle + Math.PI / 2,
      );
    },
    'Shrink Wrap': (random) => {
      const wrinkles = createWrinkles(random, 15, 6);
      const getTension = (position: number) => 1.8 * getRamp(0.08, 0.5, Math.abs(position - 0.5));
      return shadeFilm((x, y) => {
        const twist = (x - 0.5) * (y - 0.5);
        return (
          getTension(x) * wrinkles(x, y - twist * Math.sign(x - 0.5)) +
          getTension(y) * wrinkles(y + 3, x - twist * Math.sign(y - 0.5))
        );
      }, Math.PI / 4);
    },
    Cellophane: (random) => {
      const [large, small, waves] = [createCells(random, 4), createCells(random, 11), createNoise(random, 7, 3)];
      return shadeFilm(
        (x, y) => 0.065 * large(x + 0.6 * y, 0.7 * y) + 0.018 * small(0.6 * x, y + 0.5 * x) + 0.018 * waves(x, y),
        random.getAngle(),
      );
    },
    'Bubble Wrap': (random) => {
      const columnCount = random.pickByVariant([11, 16, 8]);
      const [along, across] = createAxes(random.getPoint(), random.getSigned(0.4));
      const dents = createNoise(random, 3 * columnCount, 2);
      return shadeFilm((x, y) => {
        const row = (across(x, y) * columnCount) / 0.87;
        const column = along(x, y) * columnCount + Math.round(row) / 2;
        const dome = getRamp(0.47, 0.27, getLength(column - Math.round(column), 0.87 * (row - Math.round(row))));
        return (0.11 * dome + (0.03 + 0.09 * dome) * dents(x, y)) / columnCount;
      }, 0.9);
    },
    'Zip Bag': (random) => {
      const sheet = createWrinkledSheet(random, random.pickByVariant([0.6, -0.6, 0.2]), 4, 4);
      const sealY = random.getNumber(0.19, 0.25);
      const waves = createNoise(random, 6, 2);
      return shadeFilm((x, y) => {
        const wave = waves(x, y);
        const seal = getGaussian(y - sealY, 0.018) * Math.sin(480 * y + 2 * wave);
        const weld = getRamp(0.035, 0.025, getEdgeDistance(x, y)) * Math.sin(500 * x) * Math.sin(500 * y);
        return sheet(x, y) + 0.0028 * (1 + wave) * (seal + weld);
      }, Math.PI / 2);
    },
  },
};
