import type { Point } from '../../../src/domain/geometry';
import type { OverlaySet } from '../OverlaySet';
import { FULL_TURN, type Random } from '../Random';
import {
  applyBlur,
  CENTER,
  defineGlow,
  drawRepeated,
  fillBlade,
  fillCircle,
  fillPolygon,
  movePoint,
  sampleCurve,
  strokeCurve,
  traceCurve,
} from '../svg';

const GOLD_COLORS = ['#ffd98a', '#fff3d6', '#f0b24f'];

function drawGlint(center: Point, radius: number, rayCount = 4, angle = 0): string {
  const radii = [radius, radius * 0.06, radius * 0.3, radius * 0.06];
  const star = sampleCurve(rayCount * 4, (fraction, index) =>
    movePoint(center, angle + fraction * FULL_TURN, radii[index % 4]),
  );
  return fillCircle(center, radius * 0.9, 'url(#glow)') + fillPolygon(star, '#fffaf0');
}

function drawGlitter(random: Random, point: Point): string {
  if (random.getNumber() < 0.012) return drawGlint(point, random.getNumber(0.012, 0.035));
  return fillCircle(point, random.getSkewed(0.0007, 0.004), random.pickItem(GOLD_COLORS), random.getNumber(0.3, 1));
}

function addBloom(color: string, content: string): string {
  return defineGlow(color) + applyBlur(0.005, content) + content;
}

export const sparkles: OverlaySet = {
  blendMode: 'screen',
  fit: 'cover',
  variantCount: 4,
  designs: {
    Glints: (random) => {
      const [rayCount, angle] = [random.pickByVariant([4, 6, 4, 8]), random.pickByVariant([0, 0.3, 0.7, 0.1])];
      return addBloom(
        '#ffe9cf',
        drawRepeated(30, () => drawGlint(random.getPoint(), random.getSkewed(0.014, 0.1), rayCount, angle)),
      );
    },
    Glitter: (random) => {
      const source = movePoint(CENTER, random.pickByVariant([-1.6, 1.6, -0.6, 2.6]), 0.42);
      return addBloom(
        '#ffc766',
        drawRepeated(3200, () => drawGlitter(random, random.getPointNear(source, 0.28, 0.17))),
      );
    },
    Trail: (random) => {
      const angle = random.getAngle();
      const path = traceCurve(random, movePoint(CENTER, angle, 0.42), angle + 1.9, 1.3, random.getNumber(3.4, 4.6));
      const glitter = drawRepeated(path.length, (fraction, index) =>
        drawRepeated(70, () => drawGlitter(random, random.getPointNear(path[index], 0.045 - 0.033 * fraction))),
      );
      return addBloom('#ffc766', glitter + drawGlint(path[path.length - 1], 0.09));
    },
    'Night Sky': (random) => {
      const drawStar = (point: Point) =>
        fillCircle(point, random.getSkewed(0.0005, 0.0022), '#e8f0ff', Math.max(0, 1 - 1.4 * point.y));
      const stars = drawRepeated(2600, () => drawStar(random.getPoint()));
      const getHighPoint = () => ({ x: random.getNumber(0.1, 0.9), y: random.getNumber(0.05, 0.4) });
      const meteors = drawRepeated(random.pickByVariant([1, 2, 0, 4]), () =>
        fillBlade(getHighPoint(), -0.5, 0.22, 0.002, '#ffffff'),
      );
      return addBloom(
        '#a9c6ff',
        stars + meteors + drawRepeated(10, () => drawGlint(getHighPoint(), random.getNumber(0.008, 0.022))),
      );
    },
    Sparkler: (random) => {
      const center = random.getPoint(0.3);
      const sparks = drawRepeated(110, () => {
        const path = traceCurve(random, center, random.getAngle(), random.getNumber(0.05, 0.32), random.getSigned(0.3));
        const tip = path[path.length - 1];
        const burst = drawRepeated(random.pickItem([0, 0, 7]), () =>
          fillBlade(tip, random.getAngle(), random.getNumber(0.012, 0.04), 0.0014, '#ffe2a8'),
        );
        return (
          strokeCurve(
            path.slice(random.pickItem([2, 10, 18])),
            '#ffbf66',
            random.getSkewed(0.0006, 0.002),
            random.getNumber(0.3, 1),
          ) + burst
        );
      });
      return addBloom('#ffa94d', fillCircle(center, 0.2, 'url(#glow)', 0.7) + sparks + drawGlint(center, 0.08, 7));
    },
    Embers: (random) => {
      const source = { x: random.getNumber(0.2, 0.8), y: 0.85 };
      const wind = -Math.PI / 2 + random.getSigned(0.7);
      const embers = drawRepeated(420, () => {
        const [point, length] = [random.getPointNear(source, 0.25, 0.27), random.getSkewed(0.005, 0.04)];
        const spark = fillBlade(
          point,
          wind + random.getSigned(0.6),
          length,
          0.0015 + length / 12,
          random.pickItem(['#ff8a2b', '#ffc56b', '#ff5e1f']),
        );
        return fillCircle(movePoint(point, wind, length / 2), length, 'url(#glow)', 0.5) + spark;
      });
      return addBloom('#ff5a14', embers);
    },
  },
};
