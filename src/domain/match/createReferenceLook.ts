import { yieldToEventLoop } from '../async';
import { getDotProduct, mapVector, type Vector3 } from '../color/matrix';
import { REC709_TO_XYZ } from '../color/srgb';
import type { Lut } from '../lut/lut';
import { sampleLut } from '../lut/sampleLut';
import { clamp, mix } from '../math';
import { createMonotoneSpline } from '../monotoneSpline';
import { getBandMeans, getMean } from './quantiles';

const LUT_SIZE = 25;
const BAND_COUNT = 32;
/** The lumas at which the cast is measured: shadows, midtones and highlights. */
const ZONE_LUMAS = [0.15, 0.5, 0.85];
const ZONE_WIDTH = 0.25;
/** The cast is read from colors within about this distance of gray, since vivid ones belong to the subject. */
const NEUTRAL_RADIUS = 0.16;
/** How far the black level, the white level and the quarter tones may move. These keep the curve's slope above 0.3. */
const MAX_TONE_SHIFTS = { black: 0.12, white: 0.15, quarter: 0.07 };
const SATURATION_GAINS = { min: 0.6, max: 1.35 };
const MONOCHROME_COLORFULNESS = 0.04;
const SKIN_DIRECTION: Vector3 = [0.7494, -0.1579, -0.6431];
const SKIN_PROTECTION = 0.75;

interface ColorStatistics {
  lumaBands: number[];
  zoneCasts: Vector3[];
  colorfulness: number;
  /** That of the most colorful pixels, which tells a dark or muted picture from a monochrome one. */
  peakColorfulness: number;
}

function splitColor(color: Vector3): { luma: number; chroma: Vector3 } {
  const luma = getDotProduct(REC709_TO_XYZ[1], color);
  return { luma, chroma: mapVector(color, (channel) => channel - luma) };
}

function getWeightedMean(vectors: Vector3[], weights: number[], priorWeight = 0): Vector3 {
  const totalWeight = weights.reduce((sum, weight) => sum + weight, priorWeight);
  return mapVector(
    [0, 0, 0],
    (_zero, channel) => vectors.reduce((sum, vector, index) => sum + vector[channel] * weights[index], 0) / totalWeight,
  );
}

function getFalloff(distance: number, radius: number): number {
  return Math.exp(-((distance / radius) ** 2));
}

function getCast(zoneCasts: Vector3[], luma: number): Vector3 {
  return getWeightedMean(
    zoneCasts,
    ZONE_LUMAS.map((zoneLuma) => getFalloff(luma - zoneLuma, ZONE_WIDTH)),
  );
}

async function measureColors(colors: Vector3[]): Promise<ColorStatistics> {
  const parts = colors.map(splitColor);
  const chromas = parts.map(({ chroma }) => chroma);
  const zoneCasts = ZONE_LUMAS.map((zoneLuma) => {
    const weights = parts.map(
      ({ luma, chroma }) => getFalloff(luma - zoneLuma, ZONE_WIDTH) * getFalloff(Math.hypot(...chroma), NEUTRAL_RADIUS),
    );
    // A zone with few near-neutral pixels has little cast.
    return getWeightedMean(chromas, weights, colors.length / 200);
  });
  await yieldToEventLoop();
  const distances = parts.map(({ luma, chroma }) =>
    Math.hypot(...mapVector(getCast(zoneCasts, luma), (cast, channel) => chroma[channel] - cast)),
  );
  await yieldToEventLoop();
  return {
    lumaBands: getBandMeans(
      parts.map(({ luma }) => luma),
      BAND_COUNT,
    ),
    zoneCasts,
    colorfulness: getMean(distances),
    peakColorfulness: getBandMeans(distances, BAND_COUNT)[BAND_COUNT - 1],
  };
}

/** Takes over the reference's black level, white level and contrast, but not its brightness, which is its subject's. */
function createToneCurve(
  { lumaBands: source }: ColorStatistics,
  { lumaBands: reference }: ColorStatistics,
): (luma: number) => number {
  const getShift = (band: number) => reference[band] - source[band];
  const black = clamp(getShift(0), 0, MAX_TONE_SHIFTS.black);
  const white = 1 + clamp(getShift(BAND_COUNT - 1) / 2, -MAX_TONE_SHIFTS.white, 0);
  const contrast = clamp(
    (getShift(BAND_COUNT * 0.75) - getShift(BAND_COUNT * 0.25)) / 4,
    -MAX_TONE_SHIFTS.quarter / 2,
    MAX_TONE_SHIFTS.quarter,
  );
  return createMonotoneSpline(
    [0, 0.25 - contrast, 0.5, 0.75 + contrast, 1].map((level, index) => ({
      x: index / 4,
      y: mix(black, white, level),
    })),
  );
}

/** Returns 1 for the hue of skin, falling smoothly to 0 for other hues and for gray. */
function getSkinWeight(chroma: Vector3): number {
  return (Math.max(0, getDotProduct(chroma, SKIN_DIRECTION)) / Math.hypot(...chroma, 0.05)) ** 2;
}

/** Returns a smooth look that gives a picture the tone, casts and saturation of a reference. Both are display colors. */
export async function createReferenceLook(sourceColors: Vector3[], referenceColors: Vector3[]): Promise<Lut> {
  const source = await measureColors(sourceColors);
  const reference = await measureColors(referenceColors);
  const mapLuma = createToneCurve(source, reference);
  const isMonochrome = reference.peakColorfulness < MONOCHROME_COLORFULNESS;
  const saturationGain = isMonochrome
    ? 0
    : clamp(reference.colorfulness / source.colorfulness, SATURATION_GAINS.min, SATURATION_GAINS.max);

  return sampleLut(LUT_SIZE, (color) => {
    const { luma, chroma } = splitColor(color);
    const mappedLuma = mapLuma(luma);
    const [sourceCast, referenceCast] = [getCast(source.zoneCasts, luma), getCast(reference.zoneCasts, luma)];
    const castWeight = 1 - (2 * mappedLuma - 1) ** 6;
    const protection = isMonochrome ? 0 : SKIN_PROTECTION * getSkinWeight(chroma);
    return mapVector(chroma, (value, channel) => {
      const matched =
        value * saturationGain + (referenceCast[channel] - sourceCast[channel] * saturationGain) * castWeight;
      return mappedLuma + mix(matched, value, protection);
    });
  });
}
