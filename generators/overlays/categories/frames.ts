import { createNoise, getEdgeDistance, getFalloff, getLength, getRamp } from '../fields';
import type { OverlaySet } from '../OverlaySet';
import { applyTransform, createElement, drawRepeated, fillCircle, fillRect } from '../svg';

const PAPER_COLOR = [0.98, 0.97, 0.94];

/** Returns the distance outside a rounded window that is `inset` from the edges, negative inside it. */
function getWindowDistance(x: number, y: number, inset: number, radius: number): number {
  const xDistance = Math.abs(x - 0.5) - 0.5 + inset + radius;
  const yDistance = Math.abs(y - 0.5) - 0.5 + inset + radius;
  return (
    getLength(Math.max(0, xDistance), Math.max(0, yDistance)) + Math.min(0, Math.max(xDistance, yDistance)) - radius
  );
}

function drawInCorners(content: string): string {
  return drawRepeated(4, (fraction) => applyTransform(`rotate(${360 * fraction})`, content));
}

function strokePath(path: string, width: number, color = '#ffffff'): string {
  return createElement('path', { d: path, fill: 'none', stroke: color, 'stroke-width': width });
}

export const frames: OverlaySet = {
  blendMode: 'normal',
  fit: 'border',
  variantCount: 2,
  designs: {
    'Filed Carrier': (random) => {
      const roughness = createNoise(random, 14, 4);
      const [paperWidth, inset] = [random.pickByVariant([0.022, 0.05]), random.pickByVariant([0.045, 0.068])];
      return (x, y) => {
        if (getEdgeDistance(x, y) > 0.1) return [0, 0, 0, 0];
        const paper = getRamp(-0.002, 0.002, getWindowDistance(x, y, paperWidth, 0.02) + 0.012 * roughness(x, y));
        const alpha = getRamp(-0.002, 0.001, getWindowDistance(x, y, inset, 0.008) + 0.003 * roughness(y, x));
        return [...PAPER_COLOR.map((channel) => Math.max(0.04, channel * paper)), alpha];
      };
    },
    'Torn Paper': (random) => {
      const [tear, fibers] = [createNoise(random, 7, 6), createNoise(random, 11, 5)];
      const inset = random.pickByVariant([0.04, 0.085]);
      return (x, y) => {
        if (getEdgeDistance(x, y) > 0.16) return [0, 0, 0, 0];
        const distance = getWindowDistance(x, y, inset, 0.01) + 0.03 * tear(x, y);
        if (distance < 0) return [0, 0, 0, 0.35 * getFalloff(distance, 0.004)];
        const surface = getRamp(0.008, 0.01, distance + 0.016 * fibers(x, y));
        return [1 - 0.06 * surface, 1 - 0.085 * surface, 0.99 - 0.13 * surface];
      };
    },
    Gate: (random) => {
      const roughness = createNoise(random, 30, 2);
      const [inset, radius, softness] = random.pickByVariant([
        [0.025, 0.05, 0.004],
        [0.06, 0.12, 0.016],
      ]);
      return (x, y) => {
        const distance = getWindowDistance(x, y, inset, radius) + 0.002 * roughness(x, y);
        const fringe = getRamp(softness, -softness, distance);
        return [0.02 + 0.4 * fringe, 0.02 + 0.12 * fringe, 0.02, 1 - fringe];
      };
    },
    Viewfinder: (random) =>
      random.pickByVariant([
        drawInCorners(strokePath('M0.06 0.17V0.06H0.17', 0.005)) +
          fillCircle({ x: 0.11, y: 0.11 }, 0.016, '#ff3b30') +
          strokePath('M0.83 0.095h0.07v0.032h-0.07ZM0.905 0.104v0.014', 0.004) +
          fillRect(0.836, 0.101, 0.04, 0.02, '#ffffff'),
        drawInCorners(
          strokePath('M0.03 0.1H0.085M0.1 0.03V0.085M0.1 0.22V0.1H0.22M0.04 0.055h0.03M0.055 0.04v0.03', 0.003),
        ),
      ]),
    Keyline: (random) =>
      drawInCorners(
        random.pickByVariant([
          strokePath('M0.04 0.5V0.04H0.5', 0.005) + strokePath('M0.054 0.5V0.054H0.5', 0.0015),
          strokePath(
            'M0.07 0.5V0.12H0.12V0.07H0.5M0.085 0.5V0.085H0.5M0.07 0.07h0.032v0.032h-0.032Z',
            0.003,
            '#e6cb8f',
          ),
        ]),
      ),
    'Photo Corners': (random) => {
      const [inset, color, matColor] = random.pickByVariant<[number, string, string]>([
        [0.022, '#1c1a18', '#f3ecdc'],
        [0.05, '#e3cf9f', '#1c1a18'],
      ]);
      const corner = createElement('path', {
        d: `M${inset - 0.01} ${inset - 0.01}h0.14l-0.03 0.03h-0.03l-0.05 0.05v0.03l-0.03 0.03Z`,
        fill: color,
      });
      return strokePath('M0 0H1V1H0Z', 2 * inset, matColor) + drawInCorners(corner);
    },
    'Dry Brush': (random) => {
      const bristles = createNoise(random, 130, 3);
      const [inset, color] = random.pickByVariant<[number, number[]]>([
        [0.06, PAPER_COLOR],
        [0.04, [0.05, 0.05, 0.05]],
      ]);
      const getStroke = (along: number, across: number) => {
        const depth = Math.min(across, 1 - across);
        return depth > 0.15 ? 0 : getRamp(0.004, -0.004, depth - inset + 0.075 * bristles(along / 22, across));
      };
      return (x, y) => [...color, Math.max(getStroke(x, y), getStroke(y + 2, x))];
    },
  },
};
