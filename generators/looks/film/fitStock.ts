import { createDiagonalMatrix, mapVector, type Matrix3, type Vector3 } from '../../../src/domain/color/matrix';
import type { Point } from '../../../src/domain/geometry';
import { mix } from '../../../src/domain/math';
import type { Datasheet } from './datasheet';
import { getDensity, type CharacteristicCurve, type FilmStock } from './filmStock';

const INITIAL_STEP = 0.1;
const FINAL_STEP = 0.0002;
const MIN_CURVE_WIDTH = 0.04;
const WAVELENGTHS = Array.from({ length: 61 }, (_value, index) => 400 + 5 * index);
/** Red, green and blue light, approximated as Gaussian bands. In nanometers. */
const BAND_CENTERS: Vector3 = [625, 540, 455];
const BAND_DEVIATION = 22;

function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

export function getRmsError(curve: CharacteristicCurve, points: Point[]): number {
  return Math.sqrt(sumValues(points.map(({ x, y }) => (getDensity(curve, x) - y) ** 2)) / points.length);
}

function estimateCurve(points: Point[]): CharacteristicCurve {
  const unexposedDensity = points[0].y;
  const densityRange = points[points.length - 1].y - unexposedDensity;
  const slopePoints = points.filter(({ y }) => Math.abs((y - unexposedDensity) / densityRange - 0.5) < 0.45);
  const toePosition = slopePoints[0].x;
  const latitude = slopePoints[slopePoints.length - 1].x - toePosition;
  return { unexposedDensity, gamma: densityRange / latitude, toePosition, toeWidth: 0.2, latitude, shoulderWidth: 0.2 };
}

/** Minimizes the error by compass search: it takes the best step along one parameter, or else halves the step. */
function fitCurve(points: Point[]): CharacteristicCurve {
  let curve = estimateCurve(points);
  let step = INITIAL_STEP;
  while (step > FINAL_STEP) {
    const start = curve;
    for (const name of Object.keys(start) as (keyof CharacteristicCurve)[]) {
      for (const change of [-step, step]) {
        const candidate = { ...start, [name]: start[name] + change };
        const isSmooth = Math.min(candidate.toeWidth, candidate.shoulderWidth) >= MIN_CURVE_WIDTH;
        if (isSmooth && getRmsError(candidate, points) < getRmsError(curve, points)) curve = candidate;
      }
    }
    if (curve === start) step /= 2;
  }
  return curve;
}

/** Interpolates linearly, and returns 0 outside the measured range. */
function sampleSpectrum(spectrum: Point[], wavelength: number): number {
  const index = spectrum.findIndex(({ x }) => x > wavelength);
  if (index <= 0) return 0;
  const [start, end] = spectrum.slice(index - 1);
  return mix(start.y, end.y, (wavelength - start.x) / (end.x - start.x));
}

function integrateBand(spectrum: Point[], bandIndex: number): number {
  const getWeight = (wavelength: number) =>
    Math.exp(-0.5 * ((wavelength - BAND_CENTERS[bandIndex]) / BAND_DEVIATION) ** 2);
  return sumValues(WAVELENGTHS.map((wavelength) => getWeight(wavelength) * sampleSpectrum(spectrum, wavelength)));
}

/** Each row sums to 1, so that gray stays gray. */
function createNormalizedMatrix(getEntry: (row: number, column: number) => number): Matrix3 {
  const [first, second, third] = [0, 1, 2].map((row) => {
    const entries = mapVector([0, 1, 2], (column) => getEntry(row, column));
    return mapVector(entries, (entry) => entry / sumValues([...entries]));
  });
  return [first, second, third];
}

export function fitStock({ curves, logSensitivities, dyeSpectra }: Datasheet): FilmStock {
  const sensitivities = logSensitivities.map((points) => points.map(({ x, y }) => ({ x, y: 10 ** y })));
  return {
    sensitivity: createNormalizedMatrix((layer, band) => integrateBand(sensitivities[layer], band)),
    curves: curves.map(fitCurve),
    // Datasheets of still negatives omit the dyes. Their orange mask cancels most of the crosstalk.
    crosstalk: dyeSpectra
      ? createNormalizedMatrix((band, layer) => integrateBand(dyeSpectra[layer], band))
      : createDiagonalMatrix([1, 1, 1]),
  };
}
