import type { Point } from '../../../src/domain/geometry';
import { createNoise } from '../fields';
import { exposeLights, WHITE } from '../light';
import type { OverlaySet, Shader } from '../OverlaySet';
import type { Random } from '../Random';
import {
  applyBlur,
  applyTransform,
  createElement,
  drawRepeated,
  fillBlade,
  fillCircle,
  movePoint,
  strokeCurve,
  traceCurve,
} from '../svg';

const WATER = '#eef5ff';

/** A drop is a lens, so it shows the dark ground at its top and the bright sky at its bottom. */
const DROP_GRADIENT = `<radialGradient id="drop" cy="0.8" r="0.8"><stop stop-color="#dfe5ec"/><stop offset="0.4" stop-color="#8e9196"/><stop offset="0.75" stop-color="#626468"/><stop offset="1" stop-color="#222326"/></radialGradient>`;

function drawStreaks(random: Random, count: number, angle: number, length: number): string {
  const drawDepth = (streakCount: number, scale: number) =>
    drawRepeated(streakCount, () =>
      fillBlade(
        random.getPoint(-0.15),
        angle + random.getSigned(0.03),
        length * scale * random.getNumber(0.5, 1.3),
        0.0014 * scale,
        WATER,
        random.getNumber(0.15, 0.65),
      ),
    );
  return drawDepth(count, 0.55) + drawDepth(count / 4, 1) + applyBlur(0.002, drawDepth(count / 40, 2.4));
}

function drawDrop(random: Random, center: Point, radius: number): string {
  const drop =
    fillCircle(center, radius, 'url(#drop)') +
    fillCircle(movePoint(center, -2.1, radius * 0.55), radius * 0.16, WATER, 0.9);
  return applyTransform(`skewX(${random.getSigned(10)}) scale(1 ${random.getNumber(1, 1.35)})`, drop, center);
}

function drawDrops(random: Random, count: number, maxRadius: number): string {
  return (
    DROP_GRADIENT +
    drawRepeated(count, (fraction) =>
      drawDrop(random, random.getPoint(), random.getSkewed(0.0016, 0.002 + maxRadius * fraction)),
    )
  );
}

function drawRipple({ x, y }: Point, radius: number): string {
  return drawRepeated(3, (fraction) => {
    const ring = {
      cx: x,
      rx: radius * (1 - fraction),
      ry: 0.26 * radius * (1 - fraction),
      fill: 'none',
      'stroke-width': 0.0018,
    };
    return (
      createElement('ellipse', { ...ring, cy: y + 0.002, stroke: '#00000030' }) +
      createElement('ellipse', { ...ring, cy: y, stroke: WATER, 'stroke-opacity': 0.2 + 0.4 * fraction })
    );
  });
}

function getWindAngle(random: Random, strength: number): number {
  return Math.PI / 2 + strength * random.pickByVariant([0.5, -0.6, 1, -1.1]);
}

export const rain: OverlaySet = {
  blendMode: 'hardLight',
  fit: 'cover',
  variantCount: 4,
  thumbnailZoom: 2,
  designs: {
    Shower: (random) => drawStreaks(random, 2800, getWindAngle(random, 0.2), 0.055),
    Droplets: (random) =>
      drawDrops(
        random,
        random.pickByVariant([1500, 700, 2600, 400]),
        random.pickByVariant([0.014, 0.02, 0.009, 0.028]),
      ),
    Storm: (random) => {
      const angle = getWindAngle(random, 0.55);
      const sheets = createNoise(random, 5, 2);
      const shadeSpray: Shader = (x, y) => exposeLights([WHITE, 0.8 + 0.2 * sheets(x - y / Math.tan(angle), y / 4)]);
      return [shadeSpray, drawStreaks(random, 4000, angle, 0.15)];
    },
    'Wet Glass': (random) => {
      const meander = createNoise(random, 12, 3);
      const runs = drawRepeated(26, () => {
        const line = traceCurve(
          random,
          { x: random.getNumber(), y: random.getNumber(-0.2, 0.5) },
          Math.PI / 2,
          random.getNumber(0.2, 0.55),
          0,
        );
        const path = line.map(({ x, y }) => ({ x: x + 0.014 * meander(9 * x, y), y }));
        const width = random.getNumber(0.004, 0.008);
        const highlight = path.map(({ x, y }) => ({ x: x + width / 2, y }));
        return (
          strokeCurve(path, '#000000', width, 0.2) +
          strokeCurve(highlight, WATER, width / 3, 0.35) +
          drawDrop(random, path[path.length - 1], 1.5 * width)
        );
      });
      return drawDrops(random, 1300, 0.006) + runs;
    },
    Ripples: (random) => {
      const ripples = drawRepeated(70, () => {
        const nearness = random.getNumber() ** 1.5;
        return drawRipple(
          { x: random.getNumber(), y: 0.6 + 0.4 * nearness },
          (0.02 + 0.09 * nearness) * random.getNumber(0.5, 1.2),
        );
      });
      return applyBlur(0.0008, ripples) + drawStreaks(random, 600, Math.PI / 2, 0.05);
    },
    Splashes: (random) => {
      const splashes = drawRepeated(48, () => {
        const base = { x: random.getNumber(), y: random.getNumber(0.7, 0.98) };
        const size = (base.y - 0.55) * random.getNumber(0.06, 0.16);
        const spray = drawRepeated(14, () => {
          const angle = -Math.PI / 2 + random.getSigned(1);
          return (
            fillBlade(base, angle, size * random.getNumber(0.2, 0.7), 0.0015, WATER, 0.3) +
            fillCircle(
              movePoint(base, angle, size * random.getNumber(0.6, 1.5)),
              random.getSkewed(0.0007, 0.002),
              WATER,
              0.8,
            )
          );
        });
        return drawRipple(base, 0.6 * size) + spray;
      });
      return splashes + drawStreaks(random, 1600, getWindAngle(random, 0.08), 0.1);
    },
  },
};
