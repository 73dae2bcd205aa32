import { estimateIlluminant, isMeasurableColor } from '../color/illuminant';
import { invertMatrix, mapVector, transformVector, type Vector3 } from '../color/matrix';
import { CONE_TO_REC709, getWhiteBalanceMatrix, REC709_TO_CONE, solveWhiteBalance } from '../color/whiteBalance';
import { MAX_EXPOSURE_EV, type Adjustments } from '../editStack/adjustments';
import { clamp, mix } from '../math';
import { getBandMeans, getMean, getMedian } from './quantiles';

const BAND_COUNT = 24;
/** Outside this range of linear light, a band may be clipped or lost in quantization. */
const RELIABLE_LEVELS = { min: 0.004, max: 0.8 };
/** The spread of the band ratios, in stops, below which two pictures show one scene, and above which they do not. */
const SCENE_SPREADS = { same: 0.12, different: 0.35 };
const MIN_RELIABLE_BAND_COUNT = 6;
/** Part of a difference in brightness between two scenes belongs to their subjects, so only this share is removed. */
const DIFFERENT_SCENE_EXPOSURE_SHARE = 0.65;
const MAX_DIFFERENT_SCENE_EV = 1.5;
/** The same for the estimated color of the light. */
const DIFFERENT_SCENE_COLOR_SHARE = 0.6;
const MAX_DIFFERENT_SCENE_COLOR_STOPS = 0.35;

export type Lighting = Pick<Adjustments, 'exposure' | 'temp' | 'tint'>;

/** Of an ungraded picture, in cone responses, where a change of light is one gain per channel. */
export interface LightingStatistics {
  bandsByChannel: number[][];
  illuminant: Vector3;
}

export function measureLighting(linearColors: Vector3[]): LightingStatistics {
  const responses = linearColors.map((color) => transformVector(REC709_TO_CONE, color));
  const measurableColors = linearColors.filter(isMeasurableColor);
  return {
    bandsByChannel: [0, 1, 2].map((channel) =>
      getBandMeans(
        responses.map((response) => response[channel]),
        BAND_COUNT,
      ),
    ),
    illuminant: transformVector(
      REC709_TO_CONE,
      measurableColors.length > 0 ? estimateIlluminant(measurableColors) : [1, 1, 1],
    ),
  };
}

/** Returns the gain in stops between two channels, and how far from uniform it is over their tonal range. */
function compareBands(bands: number[], referenceBands: number[]): { stops: number; spread: number } {
  const isReliable = (level: number) => level > RELIABLE_LEVELS.min && level < RELIABLE_LEVELS.max;
  const ratios = bands.flatMap((level, band) =>
    isReliable(level) && isReliable(referenceBands[band]) ? Math.log2(referenceBands[band] / level) : [],
  );
  if (ratios.length < MIN_RELIABLE_BAND_COUNT) return { stops: 0, spread: Infinity };
  const stops = getMedian(ratios);
  return { stops, spread: getMean(ratios.map((ratio) => Math.abs(ratio - stops))) };
}

/** The long and medium cones carry luminance about equally. */
function getLuminanceStops([long, medium]: Vector3): number {
  return (long + medium) / 2;
}

/** Compares only what depends little on the subject: the brighter tones, and the color of near-neutral surfaces. */
function getDifferentSceneStops(statistics: LightingStatistics, reference: LightingStatistics): Vector3 {
  const getKeyStops = ({ bandsByChannel }: LightingStatistics) =>
    Math.log2(getMean(bandsByChannel[1].slice(BAND_COUNT / 2)) + RELIABLE_LEVELS.min);
  const exposure = clamp(
    (getKeyStops(reference) - getKeyStops(statistics)) * DIFFERENT_SCENE_EXPOSURE_SHARE,
    -MAX_DIFFERENT_SCENE_EV,
    MAX_DIFFERENT_SCENE_EV,
  );
  const colorStops = mapVector(
    reference.illuminant,
    (response, channel) => Math.log2(response / statistics.illuminant[channel]) * DIFFERENT_SCENE_COLOR_SHARE,
  );
  return mapVector(
    colorStops,
    (stops) =>
      exposure +
      clamp(stops - getLuminanceStops(colorStops), -MAX_DIFFERENT_SCENE_COLOR_STOPS, MAX_DIFFERENT_SCENE_COLOR_STOPS),
  );
}

/** Returns the slider values that give a picture the light that the reference has with `referenceLighting`. */
export function matchLighting(
  statistics: LightingStatistics,
  reference: LightingStatistics,
  referenceLighting: Lighting,
): Lighting {
  const comparisons = statistics.bandsByChannel.map((bands, channel) =>
    compareBands(bands, reference.bandsByChannel[channel]),
  );
  const spread = getMean(comparisons.map((comparison) => comparison.spread));
  const difference = clamp((spread - SCENE_SPREADS.same) / (SCENE_SPREADS.different - SCENE_SPREADS.same), 0, 1);
  const stops = mapVector(getDifferentSceneStops(statistics, reference), (value, channel) =>
    mix(comparisons[channel].stops, value, difference),
  );

  const referenceNeutral = transformVector(
    invertMatrix(getWhiteBalanceMatrix(referenceLighting.temp, referenceLighting.tint)),
    [1, 1, 1],
  );
  const neutral = mapVector(
    transformVector(REC709_TO_CONE, referenceNeutral),
    (response, channel) => response / 2 ** stops[channel],
  );
  const exposure = clamp(referenceLighting.exposure + getLuminanceStops(stops), -MAX_EXPOSURE_EV, MAX_EXPOSURE_EV);
  return { ...solveWhiteBalance(transformVector(CONE_TO_REC709, neutral)), exposure: Math.round(exposure * 100) / 100 };
}
