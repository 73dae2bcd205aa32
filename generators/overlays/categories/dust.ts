import { createNoise, getEdgeDistance, getFalloff, getGaussian, getLength, getRamp } from '../fields';
import { exposeLights, WHITE } from '../light';
import type { OverlaySet, Shader } from '../OverlaySet';
import { FULL_TURN, type Random } from '../Random';
import { drawRepeated, fillPolygon, movePoint, sampleCurve, strokeCurve, traceCurve } from '../svg';

const DUST_COLOR = '#f5f1e8';

function drawSpecks(random: Random, count: number): string {
  return drawRepeated(count, () => {
    const center = random.getPoint();
    const radius = random.getSkewed(0.0007, random.pickItem([0.002, 0.003, 0.0055]));
    const outline = sampleCurve(7, (fraction) =>
      movePoint(center, fraction * FULL_TURN, radius * random.getNumber(0.4, 1.4)),
    );
    return fillPolygon(outline, DUST_COLOR, { 'fill-opacity': random.getNumber(0.25, 0.95) });
  });
}

function drawFibers(random: Random, count: number, maxLength: number): string {
  return drawRepeated(count, () => {
    const curve = traceCurve(
      random,
      random.getPoint(),
      random.getAngle(),
      random.getSkewed(0.012, maxLength),
      random.getSigned(5),
      0.35,
    );
    return strokeCurve(curve, DUST_COLOR, random.getNumber(0.0009, 0.0019), random.getNumber(0.4, 0.9));
  });
}

/** A line whose depth varies along its length. */
function drawScratch(
  random: Random,
  ...curve: [start: { x: number; y: number }, angle: number, length: number, turn: number]
): string {
  const points = traceCurve(random, ...curve, 0.004);
  const [width, opacity] = [random.getSkewed(0.001, 0.0026), random.getNumber(0.3, 0.9)];
  return drawRepeated(points.length - 1, (fraction, index) =>
    strokeCurve(
      points.slice(index, index + 2),
      DUST_COLOR,
      width,
      opacity * random.getNumber(0.2, 1) * Math.sin(Math.PI * fraction),
    ),
  );
}

export const dust: OverlaySet = {
  blendMode: 'screen',
  fit: 'cover',
  variantCount: 4,
  thumbnailZoom: 3,
  designs: {
    Specks: (random) =>
      drawSpecks(random, random.pickByVariant([1300, 600, 2400, 4000])) + drawFibers(random, 22, 0.04),
    Projector: (random) =>
      drawSpecks(random, 350) +
      drawRepeated(random.pickByVariant([22, 12, 36, 50]), () =>
        drawScratch(
          random,
          { x: random.getNumber(), y: random.getNumber(-0.4, 0.4) },
          Math.PI / 2,
          random.getNumber(0.6, 1.5),
          0,
        ),
      ),
    Lint: (random) => drawFibers(random, random.pickByVariant([80, 45, 130, 190]), 0.16) + drawSpecks(random, 400),
    Scuffs: (random) => {
      const patches = drawRepeated(16, () => {
        const [center, angle, turn] = [random.getPoint(), random.getAngle(), random.getSigned(1.2)];
        return drawRepeated(9, () =>
          drawScratch(
            random,
            random.getPointNear(center, 0.04),
            angle + random.getSigned(0.12),
            random.getSkewed(0.05, 0.45),
            turn,
          ),
        );
      });
      return patches + drawSpecks(random, 400);
    },
    'Record Sleeve': (random) => {
      const [grain, patches] = [createNoise(random, 190, 2), createNoise(random, 5, 3)];
      const ringRadius = random.pickByVariant([0.42, 0.31, 0.37, 0.46]);
      const shadeWear: Shader = (x, y) => {
        const pressure =
          0.6 * getGaussian(getLength(x - 0.5, y - 0.5) - ringRadius, 0.028) + getFalloff(getEdgeDistance(x, y), 0.025);
        return exposeLights([WHITE, getRamp(0.5, 1.1, grain(x, y) + pressure * (0.8 + 1.5 * patches(x, y)))]);
      };
      return [shadeWear, drawSpecks(random, 400)];
    },
    'Drying Marks': (random) => {
      const outline = createNoise(random, 1.2, 3);
      const marks = drawRepeated(46, (_fraction, index) => {
        const [center, radius] = [random.getPoint(), random.getSkewed(0.008, 0.075)];
        const points = sampleCurve(80, (fraction) => {
          const angle = fraction * FULL_TURN;
          return movePoint(center, angle, radius * (1 + 0.4 * outline(Math.cos(angle) + 3 * index, Math.sin(angle))));
        });
        return (
          fillPolygon(points, DUST_COLOR, { 'fill-opacity': 0.05 }) +
          strokeCurve(points, DUST_COLOR, 0.005, 0.06) +
          strokeCurve(points.slice(random.pickItem([0, 15, 35])), DUST_COLOR, 0.001, random.getNumber(0.15, 0.45))
        );
      });
      return marks + drawSpecks(random, 700);
    },
  },
};
