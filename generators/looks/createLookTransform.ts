import { convertRgbToOklab, rgb, type Oklab } from 'culori';
import { getDotProduct, mapVector, type Vector3 } from '../../src/domain/color/matrix';
import { decodeSrgb, encodeSrgb } from '../../src/domain/color/srgb';
import { clamp, mix, toRadians } from '../../src/domain/math';
import { createFilmProcess } from './film/filmProcess';
import { BAND_HUES, type Band, type Cast, type LookDefinition } from './LookDefinition';

interface Oklch {
  lightness: number;
  chroma: number;
  hue: number;
}

/** The concentration of the von Mises weight around a hue, which halves at about 26 degrees. */
const HUE_CONCENTRATION = 7;
/** Below this chroma a hue is mostly noise, so it must not select a change in lightness. */
const RELIABLE_CHROMA = 0.08;
const SKIN_HUE = 51;
const SKIN_HUE_RANGE = 38;
/** Evens out red and yellow patches, as portrait film does. */
const SKIN_HUE_CONVERGENCE = 0.25;
const MIN_SKIN_CHROMA = 0.018;
const MAX_SKIN_CHROMA = 0.13;
const DEFAULT_SKIN_PROTECTION = 0.8;
const NO_CAST: Cast = [0, 0];

function getHueWeight(hue: number, centerHue: number): number {
  return Math.exp(HUE_CONCENTRATION * (Math.cos(toRadians(hue - centerHue)) - 1));
}

/** Rises smoothly from 0 for gray, through one half at `midpoint`, toward 1. */
function getChromaWeight(chroma: number, midpoint: number): number {
  return chroma ** 4 / (chroma ** 4 + midpoint ** 4);
}

function toOklch({ l, a, b }: Omit<Oklab, 'mode'>): Oklch {
  return { lightness: l, chroma: Math.hypot(a, b), hue: (Math.atan2(b, a) * 180) / Math.PI };
}

function toSrgb({ lightness, chroma, hue }: Oklch): Vector3 {
  const { r, g, b } = rgb({ mode: 'oklch', l: lightness, c: chroma, h: hue });
  return mapVector([r, g, b], (channel) => clamp(channel, 0, 1));
}

function applyTone(color: Oklch, { gamma = 1, contrast = 0, levels = [0, 1], saturation = 1 }: LookDefinition): Oklch {
  const signal = clamp(encodeSrgb(color.lightness ** 3), 0, 1) ** gamma;
  const contrasted = mix(signal, signal * signal * (3 - 2 * signal), contrast);
  const lightness = Math.cbrt(decodeSrgb(mix(levels[0], levels[1], contrasted)));
  // A darkened color that kept its chroma would leave the gamut.
  const chromaScale = lightness < color.lightness ? lightness / color.lightness : 1;
  return { lightness, chroma: color.chroma * chromaScale * saturation, hue: color.hue };
}

function applyBands(color: Oklch, { bands = {} }: LookDefinition): Oklch {
  let { lightness, chroma, hue } = color;
  const lightnessWeight = getChromaWeight(chroma, RELIABLE_CHROMA) * 4 * lightness * (1 - lightness);
  for (const [band, [rotationDegrees, chromaGain, lightnessChange = 0]] of Object.entries(bands)) {
    const weight = getHueWeight(color.hue, BAND_HUES[band as Band]);
    hue += weight * rotationDegrees;
    chroma *= mix(1, chromaGain, weight);
    lightness += weight * lightnessWeight * lightnessChange;
  }
  return { lightness, chroma, hue };
}

/** Returns the color of `lightness` whose chroma is the weighted vector sum of `casts`. */
function sumCasts(lightness: number, casts: [Cast, weight: number][]): Oklch {
  const sumAxis = (project: (radians: number) => number) =>
    casts.reduce((sum, [[hue, chroma], weight]) => sum + weight * chroma * project(toRadians(hue)), 0);
  return toOklch({ l: lightness, a: sumAxis(Math.cos), b: sumAxis(Math.sin) });
}

function applyCasts(
  { lightness, chroma, hue }: Oklch,
  { shadows = NO_CAST, highlights = NO_CAST }: LookDefinition,
): Oklch {
  // The weights peak near 1, at a lightness of 0.36 and 0.8. White keeps a part of its cast, like tinted paper.
  return sumCasts(lightness, [
    [[hue, chroma], 1],
    [shadows, 37 * lightness ** 2 * Math.max(0, 1 - lightness) ** 3.5],
    [highlights, 7 * lightness ** 3 * (1.08 - lightness)],
  ]);
}

/** Moves `graded` toward a natural skin color, as far as `original` resembles skin. */
function protectSkin(
  original: Oklch,
  graded: Oklch,
  { skinProtection = DEFAULT_SKIN_PROTECTION }: LookDefinition,
): Oklch {
  const hueWeight = Math.exp(-(((original.hue - SKIN_HUE) / SKIN_HUE_RANGE) ** 4));
  const chromaWeight =
    getChromaWeight(original.chroma, MIN_SKIN_CHROMA) - getChromaWeight(original.chroma, MAX_SKIN_CHROMA);
  const weight = skinProtection * hueWeight * chromaWeight;
  const skin: Cast = [
    mix(original.hue, SKIN_HUE, SKIN_HUE_CONVERGENCE),
    Math.max(graded.chroma, mix(graded.chroma, original.chroma, skinProtection)),
  ];
  return sumCasts(graded.lightness, [
    [[graded.hue, graded.chroma], 1 - weight],
    [skin, weight],
  ]);
}

/** Returns the function that maps an sRGB color, with channels from 0 to 1, through `look`. */
export function createLookTransform(look: LookDefinition): (color: Vector3) => Vector3 {
  const { monochromeMix, film } = look;
  const applyFilm = film && createFilmProcess(film);
  return (color) => {
    const linear = mapVector(color, decodeSrgb);
    const filtered = monochromeMix ? mapVector(linear, () => getDotProduct(monochromeMix, linear)) : linear;
    const [r, g, b] = mapVector(applyFilm?.(filtered) ?? filtered, encodeSrgb);
    const developed = toOklch(convertRgbToOklab({ r, g, b }));
    return toSrgb(protectSkin(developed, applyCasts(applyBands(applyTone(developed, look), look), look), look));
  };
}
