import { createAxis, createCells, createNoise, getFalloff, getRamp, warpField, type Field } from '../fields';
import type { OverlaySet, Shader } from '../OverlaySet';
import type { Random } from '../Random';
import { createSlope } from '../relief';
import { drawRepeated, strokeCurve, traceCurve } from '../svg';

/** Adds the grain of paper to `getShade`, the difference from neutral gray. */
function shadePaper(random: Random, getShade: Field): Shader {
  const grain = createNoise(random, 330);
  return (x, y) => {
    const level = 0.52 + getShade(x, y) + 0.05 * grain(x + 0.4 * y, y - 0.4 * x);
    return [level + 0.008, level, level - 0.014];
  };
}

export const paper: OverlaySet = {
  blendMode: 'hardLight',
  fit: 'cover',
  variantCount: 3,
  designs: {
    Folded: (random) => {
      const [wear, waves] = [createNoise(random, 70, 3), createNoise(random, 6, 2)];
      const creases = [
        ...random
          .pickByVariant([[0.5], [0.34, 0.67], [0.26, 0.51, 0.76]])
          .map((x) => createAxis({ x, y: 0.5 }, random.getSigned(0.015))),
        ...random
          .pickByVariant([[0.34, 0.66], [0.5], [0.42]])
          .map((y) => createAxis({ x: 0.5, y }, Math.PI / 2 + random.getSigned(0.015))),
      ];
      return shadePaper(random, (x, y) => {
        const wave = waves(x, y);
        let shade = 0.04 * wave;
        for (const crease of creases) {
          const distance = crease(x, y) + 0.003 * wave;
          shade += Math.sign(distance) * (0.05 * getFalloff(distance, 0.09) + 0.06 * getFalloff(distance, 0.006));
          if (Math.abs(distance) < 0.015)
            shade += 0.5 * getFalloff(distance, 0.0018) * getRamp(-0.25, 0.35, wear(x, y) + wave);
        }
        return shade;
      });
    },
    Crumpled: (random) => {
      const frequency = random.pickByVariant([4, 6.5, 2.6]);
      const [large, small] = [createCells(random, frequency), createCells(random, frequency * 2.7)];
      const slope = createSlope(
        (x, y) => large(x + 0.4 * y, 0.8 * y) + 0.25 * small(0.7 * x, y + 0.5 * x),
        random.getAngle(),
      );
      const wrinkledSlope = warpField(random, slope, 0.014, 14);
      return shadePaper(random, (x, y) => (0.036 * wrinkledSlope(x, y)) / frequency);
    },
    'Cold Press': (random) => {
      const frequency = random.pickByVariant([105, 80, 140]);
      const slope = createSlope(createNoise(random, frequency, 2), 0.8);
      return shadePaper(random, (x, y) => (0.036 * slope(x, y)) / frequency);
    },
    Linen: (random) => {
      const threads = createNoise(random, random.pickByVariant([190, 120, 260]), 2);
      return shadePaper(random, (x, y) => 0.1 * (threads(x, y / 14) + threads(x / 14 + 0.3, y)));
    },
    Mulberry: (random) => {
      const pulp = createNoise(random, 16, 4);
      const fibers = drawRepeated(random.pickByVariant([900, 450, 1800]), () => {
        const curve = traceCurve(
          random,
          random.getPoint(),
          random.getAngle(),
          random.getSkewed(0.015, 0.16),
          random.getSigned(2),
          0.2,
        );
        return strokeCurve(
          curve,
          random.pickItem(['#f5efe0', '#f5efe0', '#4d4232']),
          random.getSkewed(0.0005, 0.0016),
          random.getNumber(0.1, 0.4),
        );
      });
      return [shadePaper(random, (x, y) => 0.02 + 0.06 * pulp(x, y)), fibers];
    },
    'Pasted Poster': (random) => {
      const [ridges, patches] = [createNoise(random, 9, 3), createNoise(random, 6)];
      const skew = random.pickByVariant([0.15, -0.7, 0.9]);
      const slope = createSlope((x, y) => getRamp(0.1, 0, Math.abs(ridges(x + skew * y, y / 4))), 0);
      return shadePaper(
        random,
        (x, y) => 0.0011 * slope(x, y) * getRamp(-0.1, 0.4, patches(x, y)) + 0.04 * patches(y, x),
      );
    },
  },
};
