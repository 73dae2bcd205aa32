import type { Point } from '../../../src/domain/geometry';
import { mix } from '../../../src/domain/math';
import { createCells, createNoise, getFalloff, getRamp, warpField } from '../fields';
import type { OverlaySet } from '../OverlaySet';
import { FULL_TURN, type Random } from '../Random';
import {
  applyBlur,
  applyTransform,
  CENTER,
  drawRepeated,
  fillBlade,
  fillCircle,
  fillRect,
  movePoint,
  strokeCurve,
  traceCurve,
} from '../svg';

/** Shade is lit by the sky, so it is slightly blue. */
const SHADE_CODES = [122, 126, 139];
const SHADE = `rgb(${SHADE_CODES.join(',')})`;
const SUNLIGHT = '#fffcf5';

function getShadeColor(lightLevel: number): number[] {
  return SHADE_CODES.map((code) => mix(code / 255, 1, lightLevel));
}

/** Light that falls at an angle through `openings`. */
function projectOpenings(random: Random, blur: number, openings: string): string {
  const skew = random.pickByVariant([1, -1]) * random.getNumber(10, 28);
  const transform = `translate(${random.getSigned(0.08)} ${random.getSigned(0.06)}) rotate(${random.getSigned(12)}) skewY(${skew})`;
  return fillRect(-1, -1, 3, 3, SHADE) + applyBlur(blur, applyTransform(transform, openings));
}

function drawFrond(random: Random, root: Point, angle: number): string {
  const turn = random.getSigned(0.7);
  const stem = traceCurve(random, root, angle, random.getNumber(0.65, 0.85), turn);
  const leaflets = drawRepeated(stem.length, (fraction, index) => {
    const length = 0.1 + 0.24 * Math.sin(Math.PI * fraction ** 0.8);
    const getDirection = (side: number) =>
      angle + turn * fraction + side * (1.15 - 0.9 * fraction ** 2) + random.getSigned(0.07);
    return [-1, 1].map((side) => fillBlade(stem[index], getDirection(side), length, 0.012, SHADE)).join('');
  });
  return strokeCurve(stem, SHADE, 0.007) + leaflets;
}

function drawBranch(random: Random, root: Point, angle: number): string {
  const turn = random.getSigned(1);
  const stem = traceCurve(random, root, angle, random.getNumber(0.4, 0.85), turn, 0.06);
  const leaves = drawRepeated(11, (fraction, index) => {
    const direction = angle + turn * fraction + (index % 2 === 0 ? 1 : -1) * random.getNumber(0.4, 1);
    return fillBlade(
      stem[2 + 3 * index],
      direction,
      random.getNumber(0.09, 0.15),
      random.getNumber(0.035, 0.055),
      SHADE,
    );
  });
  return strokeCurve(stem, SHADE, 0.005) + leaves;
}

/** Plants that reach in from one side. The far ones are softer. */
function drawPlants(random: Random, count: number, drawPlant: typeof drawFrond): string {
  const side = random.pickByVariant([-0.8, -2.4, 2.6, 0.3]) + random.getSigned(0.3);
  const drawGroup = (plantCount: number) =>
    drawRepeated(plantCount, (fraction) => {
      const spread = fraction + 0.5 / plantCount - 0.5;
      return drawPlant(
        random,
        movePoint(CENTER, side - spread, 0.68),
        side + Math.PI + 0.6 * spread + random.getSigned(0.2),
      );
    });
  const farPlants = applyTransform('rotate(55)', drawGroup(Math.ceil(count / 2)));
  return `<g opacity="0.6">${applyBlur(0.011, farPlants)}</g>${applyBlur(0.005, drawGroup(count))}`;
}

function drawRosette(center: Point, radius: number, petalCount: number): string {
  const petals = drawRepeated(petalCount, (fraction) =>
    fillBlade(
      movePoint(center, fraction * FULL_TURN, radius * 0.16),
      fraction * FULL_TURN,
      radius * 0.56,
      (radius * 1.7) / petalCount,
      SUNLIGHT,
    ),
  );
  const eyelets = drawRepeated(22, (fraction) =>
    fillCircle(movePoint(center, fraction * FULL_TURN, radius * 0.86), radius * 0.085, SUNLIGHT),
  );
  return petals + eyelets + fillCircle(center, radius * 0.09, SUNLIGHT);
}

export const shadows: OverlaySet = {
  blendMode: 'multiply',
  fit: 'cover',
  variantCount: 4,
  isSmooth: true,
  designs: {
    Blinds: (random) => {
      const slatCount = random.pickByVariant([12, 17, 9, 22]);
      const gaps = drawRepeated(slatCount, (fraction) =>
        fillRect(0.02, 1.1 * fraction - 0.05, 0.96, 0.66 / slatCount, SUNLIGHT),
      );
      const cords = [0.24, 0.76].map((x) => fillRect(x, -0.1, 0.006, 1.2, SHADE)).join('');
      return projectOpenings(random, 0.005, gaps + cords);
    },
    Palm: (random) => drawPlants(random, 2, drawFrond),
    Window: (random) => {
      const [columnCount, rowCount] = [random.pickByVariant([2, 3, 2, 4]), random.pickByVariant([2, 3, 4, 2])];
      const [width, height] = [0.72 / columnCount, 0.82 / rowCount];
      const panes = drawRepeated(columnCount * rowCount, (_fraction, index) =>
        fillRect(
          0.15 + (index % columnCount) * width,
          0.1 + Math.floor(index / columnCount) * height,
          width - 0.03,
          height - 0.03,
          SUNLIGHT,
        ),
      );
      return projectOpenings(random, 0.008, panes);
    },
    Foliage: (random) => drawPlants(random, 6, drawBranch),
    Lace: (random) => {
      const pitch = random.pickByVariant([0.3, 0.22, 0.42, 0.26]);
      const petalCount = random.pickByVariant([8, 6, 12, 10]);
      const rosettes = drawRepeated(81, (_fraction, index) => {
        const center = { x: 0.5 + ((index % 9) - 4) * pitch, y: 0.5 + (Math.floor(index / 9) - 4) * pitch };
        return (
          drawRosette(center, pitch / 2, petalCount) +
          drawRosette({ x: center.x + pitch / 2, y: center.y + pitch / 2 }, pitch / 4.6, 4)
        );
      });
      return projectOpenings(random, 0.003, rosettes);
    },
    Caustics: (random) => {
      const frequency = random.pickByVariant([5, 7, 4, 9]);
      const cells = warpField(random, createCells(random, frequency), 0.7 / frequency, frequency);
      const fineCells = warpField(random, createCells(random, frequency * 1.7), 0.6 / frequency, frequency, 1);
      return (x, y) =>
        getShadeColor(0.35 + 0.65 * getFalloff(cells(x, y * 1.3), 0.11) + 0.22 * getFalloff(fineCells(x, y), 0.12));
    },
    Dappled: (random) => {
      const [canopy, gaps] = [createNoise(random, 2.5), createNoise(random, random.getNumber(9, 15), 2)];
      const skew = random.getSigned(0.6);
      return (x, y) => getShadeColor(getRamp(-0.2, 0.2, gaps(0.8 * x, y + skew * x) + 0.8 * canopy(x, y)));
    },
  },
};
