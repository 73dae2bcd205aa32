import type { Point } from '../../../src/domain/geometry';
import { createNoise, getGaussian, getLength, getRamp } from '../fields';
import { exposeLights } from '../light';
import type { OverlaySet, Shader } from '../OverlaySet';
import { FULL_TURN, type Random } from '../Random';
import { applyBlur, CENTER, drawRepeated, fillBlade, fillPolygon, movePoint, sampleCurve, strokeCurve } from '../svg';

const SNOW = '#f4f9ff';
const ICE_COLOR = [0.82, 0.92, 1];

function drawFlakes(
  random: Random,
  count: number,
  radius: number,
  blur: number,
  getCenter = () => random.getPoint(),
): string {
  const flakes = drawRepeated(count, () => {
    const [center, size] = [getCenter(), radius * random.getNumber(0.5, 1.3)];
    const outline = sampleCurve(7, (fraction) =>
      movePoint(center, fraction * FULL_TURN, size * random.getNumber(0.65, 1.25)),
    );
    return fillPolygon(outline, SNOW, { 'fill-opacity': random.getNumber(0.4, 1) });
  });
  return applyBlur(blur, flakes);
}

/** A needle of ice with side branches at 60 degrees, whose lengths are `branchFractions` of its own. */
function drawDendrite(
  root: Point,
  angle: number,
  length: number,
  branchFractions: number[],
  width: number,
  opacity: number,
): string {
  const branches = branchFractions.flatMap((fraction, index) => {
    const fork = movePoint(root, angle, (length * (index + 1)) / (branchFractions.length + 1));
    return [-1, 1].flatMap((side) => [fork, movePoint(fork, angle + (side * Math.PI) / 3, length * fraction), fork]);
  });
  return strokeCurve([root, ...branches, movePoint(root, angle, length)], SNOW, width, opacity);
}

export const snow: OverlaySet = {
  blendMode: 'screen',
  fit: 'cover',
  variantCount: 4,
  designs: {
    Snowfall: (random) =>
      drawFlakes(random, 1100, 0.0017, 0.0006) +
      drawFlakes(random, 260, 0.004, 0.0014) +
      drawFlakes(random, 30, 0.009, 0.004),
    'Close Flakes': (random) =>
      drawFlakes(random, 160, 0.003, 0.001) +
      drawFlakes(random, 50, 0.011, 0.005) +
      drawFlakes(random, 12, 0.028, 0.014),
    Blizzard: (random) => {
      const angle = random.pickByVariant([0.5, 2.5, 0.9, 2.9]);
      const gusts = createNoise(random, 4, 4);
      const drawStreaks = (count: number, length: number) =>
        drawRepeated(count, () =>
          fillBlade(
            random.getPoint(-0.05),
            angle + random.getSigned(0.2),
            length * random.getNumber(0.4, 1.4),
            length / 7,
            SNOW,
            random.getNumber(0.2, 0.8),
          ),
        );
      const shadeGusts: Shader = (x, y) =>
        exposeLights([ICE_COLOR, 0.18 * Math.exp(2 * gusts(x / 3, y - x * Math.tan(angle)))]);
      return [shadeGusts, drawStreaks(3500, 0.009) + applyBlur(0.002, drawStreaks(420, 0.032))];
    },
    Crystals: (random) => {
      const drawCrystals = (count: number, maxRadius: number) =>
        drawRepeated(count, () => {
          const [center, angle, radius] = [random.getPoint(), random.getAngle(), maxRadius * random.getNumber(0.3, 1)];
          const branchFractions = [0.15, 0.4, 0.3, 0.16].map((fraction) => fraction * random.getNumber(0.5, 1.1));
          return drawRepeated(6, (fraction) =>
            drawDendrite(center, angle + fraction * FULL_TURN, radius, branchFractions, radius / 16, 0.8),
          );
        });
      return drawFlakes(random, 400, 0.002, 0.001) + drawCrystals(30, 0.03) + applyBlur(0.004, drawCrystals(8, 0.07));
    },
    Frost: (random) => {
      const center = random.getPoint(0.43);
      const rime = createNoise(random, 4, 6);
      const ferns = drawRepeated(520, () => {
        const side = random.getAngle();
        const branchFractions = Array.from(
          { length: 12 },
          (_value, index) => random.getNumber(0.1, 0.3) * (1 - index / 13),
        );
        return drawDendrite(
          movePoint(center, side, random.getNumber(0.42, 0.72)),
          side + Math.PI + random.getSigned(1.1),
          random.getNumber(0.04, 0.15),
          branchFractions,
          0.001,
          random.getNumber(0.15, 0.6),
        );
      });
      return [
        (x, y) =>
          exposeLights([
            ICE_COLOR,
            0.5 * getRamp(0.28, 0.62, getLength(x - center.x, y - center.y)) * Math.exp(2 * rime(x, y)),
          ]),
        ferns,
      ];
    },
    Powder: (random) => {
      const center = movePoint(CENTER, random.getAngle(), 0.3);
      const billows = createNoise(random, 6, 5);
      const getCenter = () => random.getPointNear(center, 0.22, 0.15);
      const shadeCloud: Shader = (x, y) =>
        exposeLights([
          ICE_COLOR,
          0.5 * getGaussian(getLength(x - center.x, 1.5 * (y - center.y)), 0.27) * Math.exp(2.2 * billows(x, y)),
        ]);
      return [
        shadeCloud,
        drawFlakes(random, 5000, 0.0011, 0.0004, getCenter) + drawFlakes(random, 240, 0.0036, 0.0014, getCenter),
      ];
    },
  },
};
