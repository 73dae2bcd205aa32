import { mix } from '../../../src/domain/math';
import { createAxes, createNoise, getFalloff, getLength, getRamp } from '../fields';
import type { OverlaySet, Shader } from '../OverlaySet';
import type { Random } from '../Random';
import { createSlope } from '../relief';
import { CENTER } from '../svg';

const TRANSPARENT = [0, 0, 0, 0];

interface TapeStyle {
  halfWidth: number;
  /** Ends that a dispenser cut, instead of torn ones. */
  isSerrated?: boolean;
  /** Returns the RGBA color at a distance along and across the strip from its center. */
  getSurface: Shader;
}

/** A wrinkled strip of tape with a contact shadow. */
function shadeStrip(
  random: Random,
  { halfWidth, isSerrated, getSurface }: TapeStyle,
  angle = random.pickByVariant([-0.1, 0.6, -0.7]) + random.getSigned(0.3),
): Shader {
  const [getAlong, getAcross] = createAxes(CENTER, angle);
  const [tear, ridges] = [createNoise(random, 14, 5), createNoise(random, 6, 3)];
  const wrinkles = createSlope((x, y) => getFalloff(ridges(x + 0.4 * y, y / 4), 0.05), 0);
  const [halfLength, slant] = [random.getNumber(0.33, 0.42), random.getSigned(0.25)];
  return (x, y) => {
    const [along, across] = [getAlong(x, y), getAcross(x, y)];
    if (Math.abs(across) > halfWidth + 0.03) return TRANSPARENT;
    const endOffset = isSerrated
      ? 0.005 * Math.asin(Math.sin(230 * across))
      : 0.04 * tear(Math.sign(along), across) + slant * across;
    const depth = Math.min(halfWidth - Math.abs(across), halfLength + endOffset - Math.abs(along));
    const shadow = 0.2 * getFalloff(depth, 0.005);
    if (depth <= 0) return [0, 0, 0, shadow];
    const [red, green, blue, alpha] = getSurface(along, across);
    const light = 0.0005 * wrinkles(along, across) + 0.03 * tear(along, across) + 0.1 * getFalloff(depth, 0.003);
    return [red + light, green + light, blue + light, mix(shadow, alpha + Math.abs(light), getRamp(0, 0.001, depth))];
  };
}

function createCrepeSurface(random: Random, [red, green, blue]: number[], alpha: number): Shader {
  const crepe = createNoise(random, 170, 2);
  return (along, across) => {
    const light = 0.07 * crepe(along, across / 7);
    return [red + light, green + light, blue + light, alpha + light];
  };
}

/** Translucent paper with a pattern, whose ink covers `getCoverage` from 0 to 1. */
function shadeWashi(random: Random, ink: number[], getCoverage: (along: number, across: number) => number): Shader {
  const fibers = createNoise(random, 110, 2);
  const getSurface: Shader = (along, across) => {
    const fiber = fibers(along / 2, across);
    return [
      ...[0.98, 0.96, 0.91].map((paper, channel) =>
        mix(paper, ink[channel], getCoverage(along, across) * (0.9 + 0.3 * fiber)),
      ),
      0.88 + 0.1 * fiber,
    ];
  };
  return shadeStrip(random, { halfWidth: random.getNumber(0.08, 0.12), getSurface });
}

export const tape: OverlaySet = {
  blendMode: 'normal',
  fit: 'sticker',
  variantCount: 3,
  designs: {
    Masking: (random) =>
      shadeStrip(random, {
        halfWidth: random.getNumber(0.1, 0.14),
        getSurface: createCrepeSurface(random, [0.92, 0.85, 0.68], 0.88),
      }),
    'Striped Washi': (random) => {
      const [alongFrequency, acrossFrequency] = [
        random.pickByVariant([70, 0, 110]),
        random.pickByVariant([70, 130, 0]),
      ];
      return shadeWashi(random, [0.85, 0.42, 0.38], (along, across) =>
        getRamp(-0.1, 0.1, Math.sin(alongFrequency * along + acrossFrequency * across)),
      );
    },
    Clear: (random) => {
      const gloss = createNoise(random, 5, 4);
      return shadeStrip(random, {
        halfWidth: 0.11,
        isSerrated: true,
        getSurface: (along, across) => [
          1,
          0.98,
          0.92,
          0.18 + 0.45 * getRamp(0.05, 0.45, gloss(along + 0.5 * across, across / 3)),
        ],
      });
    },
    Duct: (random) => {
      const sheen = createNoise(random, 5, 3);
      const getSurface: Shader = (along, across) => {
        const level = 0.64 + 0.22 * sheen(along, across / 2) + 0.035 * (Math.sin(330 * along) + Math.sin(480 * across));
        return [level, level + 0.01, level + 0.03, 1];
      };
      return shadeStrip(random, { halfWidth: 0.16, getSurface });
    },
    'Dotted Washi': (random) => {
      const frequency = random.pickByVariant([36, 52, 26]);
      return shadeWashi(random, [0.16, 0.3, 0.42], (along, across) =>
        getRamp(0.55, 0.62, getLength(Math.sin(frequency * (along + across)), Math.sin(frequency * (along - across)))),
      );
    },
    Gingham: (random) => {
      const frequency = random.pickByVariant([95, 140, 70]);
      const getBand = (position: number) => getRamp(-0.1, 0.1, Math.sin(frequency * position)) / 2;
      return shadeWashi(random, [0.4, 0.55, 0.36], (along, across) => getBand(along) + getBand(across));
    },
    Cross: (random) => {
      const style = {
        halfWidth: 0.075,
        getSurface: createCrepeSurface(
          random,
          random.pickByVariant([
            [0.76, 0.6, 0.4],
            [0.12, 0.12, 0.13],
            [0.95, 0.93, 0.87],
          ]),
          0.95,
        ),
      };
      const angle = random.getAngle();
      const [lower, upper] = [
        shadeStrip(random, style, angle),
        shadeStrip(random, style, angle + random.getNumber(1.1, 1.6)),
      ];
      return (x, y) => {
        const [below, above] = [lower(x, y), upper(x, y)];
        const alpha = mix(below[3], 1, above[3]);
        return alpha === 0
          ? TRANSPARENT
          : [...[0, 1, 2].map((channel) => mix(below[channel], above[channel], above[3] / alpha)), alpha];
      };
    },
  },
};
