import type { Point } from '../../../src/domain/geometry';
import { mix } from '../../../src/domain/math';
import type { OverlaySet } from '../OverlaySet';
import type { Random } from '../Random';
import {
  applyBlur,
  applyTransform,
  CENTER,
  defineRadialGradient,
  drawRepeated,
  fillCircle,
  fillPolygon,
  listHeartPoints,
  listPolygonPoints,
  movePoint,
} from '../svg';

const TUNGSTEN = ['#ffb347', '#ffd28a', '#ff9433', '#ffe9c2'];
const CITY = ['#ff5a45', '#ffb347', '#4fd6d0', '#ffe9c2', '#6a9bff'];
const BLUSH = ['#ff8fa8', '#ffc2b0', '#ff6b8b', '#ffe0c9'];
const DISC_OFFSETS = [0, 0.82, 0.95, 1];

/** Draws one highlight. `scale` is the size of its depth layer. */
type DrawHighlight = (fill: string, opacity: number, scale: number, fraction: number) => string;

/** Draws `count` highlights at each of three depths. Spherical aberration makes their rims brighter than their centers. */
function drawHighlights(
  random: Random,
  colors: string[],
  count: number,
  draw: DrawHighlight,
  centerOpacity = 0.7,
): string {
  const opacities = [centerOpacity, centerOpacity + 0.08, 1, 0.8];
  const stops = DISC_OFFSETS.map((offset, index) => [offset, opacities[index]]);
  const fills = colors.map((_color, index) => `url(#disc${index})`);
  const drawDepth = (blur: number, scale: number, maxOpacity: number) =>
    applyBlur(
      blur,
      drawRepeated(count, (fraction) =>
        draw(random.pickItem(fills), maxOpacity * random.getNumber(0.2, 1), scale, fraction),
      ),
    );
  const gradients = colors.map((color, index) => defineRadialGradient(`disc${index}`, color, stops));
  return gradients.join('') + drawDepth(0.012, 1.6, 0.25) + drawDepth(0.003, 1, 0.5) + drawDepth(0.0012, 0.65, 0.85);
}

function getRimPoint(random: Random, side: number): Point {
  return random.getPointNear(movePoint(CENTER, side + random.getSigned(1.3), 0.4), 0.1);
}

function drawShapedHighlights(
  random: Random,
  colors: string[],
  listPoints: (center: Point, radius: number) => Point[],
): string {
  const side = random.getAngle();
  return drawHighlights(random, colors, 18, (fill, opacity, scale) =>
    fillPolygon(listPoints(getRimPoint(random, side), scale * random.getNumber(0.035, 0.06)), fill, {
      'fill-opacity': opacity,
    }),
  );
}

export const bokeh: OverlaySet = {
  blendMode: 'screen',
  fit: 'cover',
  variantCount: 4,
  isSmooth: true,
  designs: {
    Champagne: (random) => {
      const side = random.getAngle();
      return drawHighlights(random, TUNGSTEN, 30, (fill, opacity, scale) =>
        fillCircle(getRimPoint(random, side), scale * random.getNumber(0.02, 0.065), fill, opacity),
      );
    },
    City: (random) => {
      const center = { x: 0.5, y: random.getNumber(0.3, 0.75) };
      return drawHighlights(random, CITY, 26, (fill, opacity, scale) =>
        fillCircle(random.getPointNear(center, 0.32, 0.09), scale * random.getNumber(0.04, 0.055), fill, opacity),
      );
    },
    'String Lights': (random) => {
      const [left, right, sag] = [random.getNumber(0, 0.3), random.getNumber(0, 0.3), random.getNumber(0.08, 0.2)];
      return drawHighlights(random, TUNGSTEN, 17, (fill, opacity, scale, fraction) => {
        const y =
          mix(left, right, scale < 1 ? fraction : 1 - fraction) + sag * Math.sin(Math.PI * fraction) + 0.08 * scale;
        return fillCircle(
          random.getPointNear({ x: fraction + 0.03, y }, 0.008),
          0.036 * scale,
          fill,
          Math.sqrt(opacity),
        );
      });
    },
    Hexagons: (random) =>
      drawShapedHighlights(random, ['#bfe3ff', '#ffe9c2', '#9be8d0'], (center, radius) =>
        listPolygonPoints(center, radius, 6, 0.2),
      ),
    Swirl: (random) => {
      const center = random.getPoint(0.42);
      return drawHighlights(random, ['#e9f5b0', '#fff1c9', '#b9dc8c'], 55, (fill, opacity, scale) => {
        const distance = random.getNumber(0.26, 0.66);
        const point = { x: center.x + distance, y: center.y };
        const catEye = applyTransform(
          `scale(${1 - 0.9 * distance} 1)`,
          fillCircle(point, 0.045 * scale, fill, 0.8 * opacity),
          point,
        );
        return applyTransform(`rotate(${random.getNumber(0, 360)})`, catEye, center);
      });
    },
    Hearts: (random) => drawShapedHighlights(random, BLUSH, listHeartPoints),
  },
};
