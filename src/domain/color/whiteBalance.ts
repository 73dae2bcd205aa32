import { clamp, findLargestValid } from '../math';
import {
  createDiagonalMatrix,
  getDotProduct,
  invertMatrix,
  mapVector,
  multiplyMatrices,
  transformVector,
  type Matrix3,
  type Vector3,
} from './matrix';
import { REC709_TO_XYZ } from './srgb';

/** CIE 1960 chromaticity. */
interface Chromaticity {
  u: number;
  v: number;
}

/** The Bradford cone response (ICC.1:2010, annex E). */
const XYZ_TO_CONE: Matrix3 = [
  [0.8951, 0.2664, -0.1614],
  [-0.7502, 1.7135, 0.0367],
  [0.0389, -0.0685, 1.0296],
];
export const REC709_TO_CONE = multiplyMatrices(XYZ_TO_CONE, REC709_TO_XYZ);
export const CONE_TO_REC709 = invertMatrix(REC709_TO_CONE);
const D65_CONE_RESPONSE = transformVector(REC709_TO_CONE, [1, 1, 1]);
const CONE_TO_LUMINANCE = invertMatrix(XYZ_TO_CONE)[1];

const D65: Chromaticity = { u: 0.19783, v: 0.3122133 };
const D65_MIREDS = 1e6 / 6504;
const MIREDS_PER_TEMP_UNIT = 1.1;
const MIN_MIREDS = 1e6 / 50_000;
/** The offset of one tint unit: a distance of 0.0003 along the normal of the Planckian locus at D65, toward green. */
const TINT_UNIT_OFFSET: Chromaticity = { u: -0.000243, v: 0.000176 };

/** Krystek's rational approximation of the Planckian locus (Color Research & Application 10, 1985). */
function getPlanckianChromaticity(mireds: number): Chromaticity {
  'worklet';
  const kelvin = 1e6 / mireds;
  const squared = kelvin * kelvin;
  return {
    u:
      (0.860117757 + 1.54118254e-4 * kelvin + 1.28641212e-7 * squared) /
      (1 + 8.42420235e-4 * kelvin + 7.08145163e-7 * squared),
    v:
      (0.317398726 + 4.22806245e-5 * kelvin + 4.20481691e-8 * squared) /
      (1 - 2.89741816e-5 * kelvin + 1.61456053e-7 * squared),
  };
}

/** Returns the point at `temp` of the Planckian locus, translated so that it passes through D65. */
function getLocusPoint(temp: number): Chromaticity {
  'worklet';
  const reference = getPlanckianChromaticity(D65_MIREDS);
  const shifted = getPlanckianChromaticity(D65_MIREDS - temp * MIREDS_PER_TEMP_UNIT);
  return { u: D65.u + shifted.u - reference.u, v: D65.v + shifted.v - reference.v };
}

/** Returns the temperature of the illuminant that `temp` renders neutral in an image balanced for `asShotKelvin`. */
export function getAdjustedKelvin(asShotKelvin: number, temp: number): number {
  'worklet';
  return 1e6 / Math.max(MIN_MIREDS, 1e6 / asShotKelvin - temp * MIREDS_PER_TEMP_UNIT);
}

/** Returns the XYZ color of the illuminant that `temp` and `tint` render neutral. Zero for both gives D65. */
function getIlluminant(temp: number, tint: number): Vector3 {
  'worklet';
  const locusPoint = getLocusPoint(temp);
  const u = locusPoint.u + tint * TINT_UNIT_OFFSET.u;
  const v = locusPoint.v + tint * TINT_UNIT_OFFSET.v;
  return [(1.5 * u) / v, 1, (4 - u - 10 * v) / (2 * v)];
}

/** Returns the XYZ color of light with the temperature `kelvin`. */
export function getKelvinIlluminant(kelvin: number): Vector3 {
  return getIlluminant((D65_MIREDS - 1e6 / kelvin) / MIREDS_PER_TEMP_UNIT, 0);
}

/**
 * Returns the chromatic adaptation of linear Rec.709 for `temp` and `tint`, each from -100 to 100.
 * Positive `temp` warms the image and positive `tint` adds magenta. Gray keeps its luminance.
 */
export function getWhiteBalanceMatrix(temp: number, tint: number): Matrix3 {
  'worklet';
  const illuminantResponse = transformVector(XYZ_TO_CONE, getIlluminant(temp, tint));
  const gains = mapVector(D65_CONE_RESPONSE, (response, index) => response / illuminantResponse[index]);
  const adaptedWhite = mapVector(D65_CONE_RESPONSE, (response, index) => response * gains[index]);
  const whiteLuminance = getDotProduct(CONE_TO_LUMINANCE, adaptedWhite);
  const scaling = createDiagonalMatrix(mapVector(gains, (gain) => gain / whiteLuminance));
  return multiplyMatrices(CONE_TO_REC709, multiplyMatrices(scaling, REC709_TO_CONE));
}

export interface WhiteBalance {
  temp: number;
  tint: number;
}

/** Returns the whole slider values that come closest to rendering the linear Rec.709 `color`, which is not black, neutral. */
export function solveWhiteBalance(color: Vector3): WhiteBalance {
  const [x, y, z] = transformVector(REC709_TO_XYZ, color);
  const denominator = x + 15 * y + 3 * z;
  function getOffsetFromLocus(temp: number): Chromaticity {
    const { u, v } = getLocusPoint(temp);
    return { u: (4 * x) / denominator - u, v: (6 * y) / denominator - v };
  }
  // At the solution the offset is parallel to the tint axis, so their cross product changes sign there.
  const temp = findLargestValid(-100, 100, (candidate) => {
    const { u, v } = getOffsetFromLocus(candidate);
    return u * TINT_UNIT_OFFSET.v <= v * TINT_UNIT_OFFSET.u;
  });
  const { u, v } = getOffsetFromLocus(temp);
  const tint = (u * TINT_UNIT_OFFSET.u + v * TINT_UNIT_OFFSET.v) / (TINT_UNIT_OFFSET.u ** 2 + TINT_UNIT_OFFSET.v ** 2);
  // Adding zero turns negative zero into zero.
  return { temp: Math.round(temp) + 0, tint: Math.round(clamp(tint, -100, 100)) + 0 };
}
