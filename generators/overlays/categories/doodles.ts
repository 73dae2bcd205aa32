import type { Point } from '../../../src/domain/geometry';
import { mix } from '../../../src/domain/math';
import { createNoise } from '../fields';
import type { OverlaySet } from '../OverlaySet';
import { FULL_TURN, type Random } from '../Random';
import { CENTER, drawRepeated, listHeartPoints, movePoint, sampleCurve, strokeCurve } from '../svg';

type Stroke = Point[];

const WHITE_INK = '#ffffff';
const YELLOW_INK = '#ffd95a';

/** One large motif, a pair, and a scattered group. */
const ARRANGEMENTS = [
  [{ x: 0.5, y: 0.5, radius: 0.38 }],
  [
    { x: 0.36, y: 0.6, radius: 0.28 },
    { x: 0.76, y: 0.26, radius: 0.16 },
  ],
  [
    { x: 0.25, y: 0.27, radius: 0.17 },
    { x: 0.7, y: 0.48, radius: 0.22 },
    { x: 0.32, y: 0.78, radius: 0.13 },
  ],
];

/** Draws `strokes` with a marker, whose line wavers and swells with the pressure of the hand. */
function drawByHand(random: Random, color: string, strokes: Stroke[]): string {
  const tremor = createNoise(random, 3.5, 2);
  return drawRepeated(strokes.length, (_fraction, strokeIndex) => {
    const points = strokes[strokeIndex].map(({ x, y }, index, stroke) => {
      const drift = strokeIndex + (0.15 * index) / stroke.length;
      return { x: x + 0.03 * tremor(x + drift, y), y: y + 0.03 * tremor(x + 5, y + drift) };
    });
    return drawRepeated(points.length - 1, (fraction, index) =>
      strokeCurve(
        points.slice(index, index + 2),
        color,
        0.011 + 0.009 * Math.sin(Math.PI * fraction ** 0.6) + 0.007 * tremor(points[index].y, points[index].x),
      ),
    );
  });
}

function joinCorners(corners: Point[]): Stroke {
  return corners.slice(1).flatMap((end, index) =>
    sampleCurve(20, (fraction) => ({
      x: mix(corners[index].x, end.x, fraction),
      y: mix(corners[index].y, end.y, fraction),
    })),
  );
}

function tracePolar(center: Point, turnCount: number, getRadius: (angle: number) => number): Stroke {
  return sampleCurve(240, (fraction) =>
    movePoint(center, fraction * turnCount * FULL_TURN, getRadius(fraction * turnCount * FULL_TURN)),
  );
}

function drawMotifs(random: Random, color: string, listStrokes: (center: Point, radius: number) => Stroke[]): string {
  return drawByHand(
    random,
    color,
    random.pickByVariant(ARRANGEMENTS).flatMap((motif) => listStrokes(motif, motif.radius)),
  );
}

export const doodles: OverlaySet = {
  blendMode: 'normal',
  fit: 'sticker',
  variantCount: 3,
  designs: {
    Hearts: (random) =>
      drawMotifs(random, random.pickByVariant([WHITE_INK, '#ff5c6c', '#ffb3c7']), (center, radius) => [
        listHeartPoints(center, radius),
      ]),
    Arrow: (random) => {
      const [loopRadius, loopCount] = [random.pickByVariant([0.19, 0.03, 0.11]), random.pickByVariant([1, 1, 2])];
      const shaft = sampleCurve(160, (fraction) => {
        const angle = fraction * loopCount * FULL_TURN;
        return {
          x: 0.1 + 0.78 * fraction + 1.4 * loopRadius * Math.sin(angle),
          y: 0.78 - 0.36 * fraction ** 2 + loopRadius * (Math.cos(angle) - 1),
        };
      });
      const [previous, tip] = [shaft[152], shaft[160]];
      const backward = Math.atan2(previous.y - tip.y, previous.x - tip.x);
      return drawByHand(random, WHITE_INK, [
        [
          ...shaft,
          ...joinCorners([tip, movePoint(tip, backward - 0.55, 0.15), tip, movePoint(tip, backward + 0.55, 0.15)]),
        ],
      ]);
    },
    Stars: (random) =>
      drawMotifs(random, YELLOW_INK, (center, radius) => {
        const angle = random.getSigned(0.3) - Math.PI / 2;
        return [
          joinCorners(
            sampleCurve(5, (fraction) =>
              movePoint(center, angle + 2 * fraction * FULL_TURN, radius * random.getNumber(0.9, 1.1)),
            ),
          ),
        ];
      }),
    Circle: (random) => {
      const flattening = random.pickByVariant([0.6, 0.95, 0.38]);
      const loop = tracePolar(
        CENTER,
        random.pickByVariant([1.2, 2.15, 3.1]),
        (angle) => 0.43 - 0.005 * angle + 0.015 * Math.sin(0.7 * angle),
      );
      return drawByHand(random, random.pickByVariant(['#ff4d40', WHITE_INK, YELLOW_INK]), [
        loop.map(({ x, y }) => ({ x, y: mix(0.5, y, flattening) - 0.12 * (x - 0.5) })),
      ]);
    },
    Daisies: (random) =>
      drawMotifs(random, WHITE_INK, (center, radius) => {
        const petalCount = random.pickItem([6, 7, 8]);
        return [
          tracePolar(
            center,
            1,
            (angle) => radius * (0.3 + 0.75 * Math.abs(Math.sin((petalCount * angle) / 2)) ** 0.55),
          ),
          tracePolar(center, 1.1, () => 0.2 * radius),
        ];
      }),
    Sunshine: (random) => {
      const rayCount = random.pickByVariant([10, 14, 8]);
      const [turnCount, radius] = [random.pickByVariant([1.1, 3, 2]), random.pickByVariant([0.19, 0.22, 0.14])];
      const rays = Array.from({ length: rayCount }, (_value, index) =>
        joinCorners(
          [radius + 0.08, random.getNumber(0.38, 0.45)].map((distance) =>
            movePoint(CENTER, (index / rayCount) * FULL_TURN, distance),
          ),
        ),
      );
      return drawByHand(random, YELLOW_INK, [
        tracePolar(CENTER, turnCount, (angle) => radius * (1 - 0.024 * (turnCount - 1) * angle)),
        ...rays,
      ]);
    },
    Twinkles: (random) =>
      drawMotifs(random, WHITE_INK, ({ x, y }, radius) => [
        sampleCurve(120, (fraction) => ({
          x: x + 0.75 * radius * Math.sin(fraction * FULL_TURN) ** 3,
          y: y - 1.1 * radius * Math.cos(fraction * FULL_TURN) ** 3,
        })),
      ]),
    Underline: (random) => {
      const getPoint = random.pickByVariant<(fraction: number) => Point>([
        (fraction) => ({
          x: 0.5 - 0.42 * (1 - 0.8 * fraction) * Math.cos(15 * fraction),
          y: 0.42 + 0.22 * fraction + 0.03 * Math.cos(15 * fraction),
        }),
        (fraction) => ({ x: 0.07 + 0.86 * fraction, y: 0.5 + 0.05 * Math.sin(34 * fraction) }),
        (fraction) => ({
          x: 0.1 + 0.8 * fraction + 0.07 * Math.sin(31 * fraction),
          y: 0.5 + 0.1 * Math.cos(31 * fraction),
        }),
      ]);
      return drawByHand(random, WHITE_INK, [sampleCurve(260, getPoint)]);
    },
  },
};
