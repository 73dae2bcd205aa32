import { estimateIlluminant, isMeasurableColor } from '../color/illuminant';
import { invertMatrix, mapVector, transformVector, type Vector3 } from '../color/matrix';
import {
  CONE_TO_REC709,
  getWhiteBalanceMatrix,
  REC709_TO_CONE,
  solveWhiteBalance,
  type WhiteBalance,
} from '../color/whiteBalance';
import { MAX_EXPOSURE_EV, type Adjustments } from '../editStack/adjustments';
import { clamp, mix } from '../math';
import { alignPlanes, getDifferences, type Plane } from './alignPlanes';
import { getBandMeans, getMedian } from './quantiles';

/** Outside this range of linear light, a pixel may be clipped or lost in quantization. */
const RELIABLE_LEVELS = { min: 0.004, max: 0.8 };
/** The mismatch below which two pictures show one scene, and above which they do not. */
const SCENE_MISMATCHES = { same: 0.35, different: 0.6 };
/** Part of a difference in brightness between two scenes belongs to their subjects, so only this share is removed. */
const DIFFERENT_SCENE_EXPOSURE_SHARE = 0.65;
const MAX_DIFFERENT_SCENE_EV = 1.5;
/** The same for the estimated color of the light. */
const DIFFERENT_SCENE_COLOR_SHARE = 0.6;
/** In slider units. Light varies mostly from blue to amber, so a large green or magenta difference is the subject's. */
const MAX_DIFFERENT_SCENE_SHIFT = { temp: 20, tint: 5 };
/** The highlights are the brightest of this many bands of equal area. */
const HIGHLIGHT_BAND_COUNT = 20;

export type Lighting = Pick<Adjustments, 'exposure' | 'temp' | 'tint'>;

/** Of an ungraded picture, in cone responses, where a change of light is one gain per channel. */
export interface LightingStatistics {
  planes: Plane[];
  /** The mean level of the brighter half. */
  keyStops: number;
  highlightStops: number;
  /** The slider values that render the estimated light neutral. */
  whiteBalance: WhiteBalance;
}

/** `linearColors` is the picture, stretched to a square of `PLANE_EDGE`. */
export function measureLighting(linearColors: Vector3[]): LightingStatistics {
  const responses = linearColors.map((color) => transformVector(REC709_TO_CONE, color));
  const measurableColors = linearColors.filter(isMeasurableColor);
  const isReliable = (index: number) =>
    Math.min(...responses[index]) > RELIABLE_LEVELS.min && Math.max(...linearColors[index]) < RELIABLE_LEVELS.max;
  const levels = responses.map(([, medium]) => medium);
  const getBrightestBandStops = (bandCount: number) =>
    Math.log2(Math.max(...getBandMeans(levels, bandCount), RELIABLE_LEVELS.min));
  return {
    planes: [0, 1, 2].map((channel) =>
      responses.map((response, index) => (isReliable(index) ? Math.log2(response[channel]) : NaN)),
    ),
    keyStops: getBrightestBandStops(2),
    highlightStops: getBrightestBandStops(HIGHLIGHT_BAND_COUNT),
    whiteBalance: solveWhiteBalance(measurableColors.length > 0 ? estimateIlluminant(measurableColors) : [1, 1, 1]),
  };
}

/** The long and medium cones carry luminance about equally. */
function getLuminanceStops([long, medium]: Vector3): number {
  return (long + medium) / 2;
}

/** Never takes the highlights past those of the reference, so that a white backdrop does not turn gray. */
function getDifferentSceneExposure(statistics: LightingStatistics, reference: LightingStatistics): number {
  const keyDifference = (reference.keyStops - statistics.keyStops) * DIFFERENT_SCENE_EXPOSURE_SHARE;
  const limit = clamp(
    reference.highlightStops - statistics.highlightStops,
    -MAX_DIFFERENT_SCENE_EV,
    MAX_DIFFERENT_SCENE_EV,
  );
  return clamp(keyDifference, Math.min(0, limit), Math.max(0, limit));
}

/** Compares only what depends little on the subject: the brighter tones, and the color of near-neutral surfaces. */
function getDifferentSceneStops(statistics: LightingStatistics, reference: LightingStatistics): Vector3 {
  const [temp, tint] = (['temp', 'tint'] as const).map((axis) =>
    clamp(
      (statistics.whiteBalance[axis] - reference.whiteBalance[axis]) * DIFFERENT_SCENE_COLOR_SHARE,
      -MAX_DIFFERENT_SCENE_SHIFT[axis],
      MAX_DIFFERENT_SCENE_SHIFT[axis],
    ),
  );
  const exposure = getDifferentSceneExposure(statistics, reference);
  const white = transformVector(REC709_TO_CONE, [1, 1, 1]);
  const shiftedWhite = transformVector(REC709_TO_CONE, transformVector(getWhiteBalanceMatrix(temp, tint), [1, 1, 1]));
  return mapVector(shiftedWhite, (response, channel) => exposure + Math.log2(response / white[channel]));
}

/** Returns the gain of each cone channel. Two frames of one scene are compared point by point. */
async function getCorrectionStops(statistics: LightingStatistics, reference: LightingStatistics): Promise<Vector3> {
  const differentSceneStops = getDifferentSceneStops(statistics, reference);
  const { edges, mismatch } = await alignPlanes(statistics.planes[1], reference.planes[1]);
  const { same, different } = SCENE_MISMATCHES;
  if (mismatch >= different) return differentSceneStops;
  return mapVector(differentSceneStops, (stops, channel) => {
    const sameSceneStops = getMedian(getDifferences(statistics.planes[channel], reference.planes[channel], edges));
    return mix(sameSceneStops, stops, Math.max(0, (mismatch - same) / (different - same)));
  });
}

/** Returns the slider values that give a picture the light that the reference has with `referenceLighting`. */
export async function matchLighting(
  statistics: LightingStatistics,
  reference: LightingStatistics,
  referenceLighting: Lighting,
): Promise<Lighting> {
  const stops = await getCorrectionStops(statistics, reference);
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
