import { mapVector, transformVector, type Vector3 } from '../../../src/domain/color/matrix';
import { findLargestValid, mix } from '../../../src/domain/math';
import type { StockId } from './datasheet';
import { getDensity, type CharacteristicCurve, type FilmStock } from './filmStock';
import stocks from './stocks.json';

export interface FilmProcess {
  stock: StockId;
  /** The material on which a negative is printed. Reversal film has none. */
  print?: StockId;
  /** The camera's overexposure. The print compensates for it, so it only moves the image along the negative's curves. */
  exposureEv?: number;
}

type ColorMap = (color: Vector3) => Vector3;

// JSON has no tuples.
const STOCKS = stocks as unknown as Record<StockId, FilmStock>;
const MIDDLE_GRAY = 0.18;
const ZERO: Vector3 = [0, 0, 0];
const LOG_EXPOSURE_LIMIT = 10;
/** A normal exposure puts middle gray this far above the toe of a negative, in log10 exposure. */
const GRAY_ABOVE_TOE = 1.15;
/** The strength of the highlight compression that the input is assumed to have. */
const INPUT_SHOULDER = 0.82;
const FLARE = 0.0015;
/** Development of one layer inhibits the others, which raises saturation. Curves measured on gray do not show it. */
const INTERLAYER_GAIN = 1.15;
const SLOPE_INTERVAL = 0.3;

/** Returns the density above that of the clear base. */
function getDyeAmount(curve: CharacteristicCurve, logExposure: number): number {
  return getDensity(curve, logExposure) - getDensity(curve, -Math.sign(curve.gamma) * LOG_EXPOSURE_LIMIT);
}

function developStock({ curves, crosstalk }: FilmStock, grayExposures: Vector3, logExposures: Vector3): Vector3 {
  const dyes = mapVector(logExposures, (value, layer) => getDyeAmount(curves[layer], grayExposures[layer] + value));
  return transformVector(crosstalk, dyes);
}

/** Maps log exposures relative to gray to the densities of a print or slide, filtered so that gray is neutral. */
function createPositiveStage(stock: FilmStock): ColorMap {
  const grayExposures = mapVector(ZERO, (_value, layer) => {
    const curve = stock.curves[layer];
    const isUnderexposed = (value: number) => curve.gamma * (getDyeAmount(curve, value) + Math.log10(MIDDLE_GRAY)) < 0;
    return findLargestValid(-LOG_EXPOSURE_LIMIT, LOG_EXPOSURE_LIMIT, isUnderexposed);
  });
  return (logExposures) => developStock(stock, grayExposures, logExposures);
}

/** Maps the negative's log exposures to those of the print, both relative to gray. */
function createNegativeStage(stock: FilmStock, exposureEv: number): ColorMap {
  const grayExposures = mapVector(
    ZERO,
    () => stock.curves[1].toePosition + GRAY_ABOVE_TOE + exposureEv * Math.log10(2),
  );
  const grayDensities = developStock(stock, grayExposures, ZERO);
  return (logExposures) =>
    mapVector(developStock(stock, grayExposures, logExposures), (density, layer) => grayDensities[layer] - density);
}

function createDevelopment({ stock, print, exposureEv = 0 }: FilmProcess): ColorMap {
  const developPositive = createPositiveStage(STOCKS[print ?? stock]);
  if (!print) return developPositive;
  const developNegative = createNegativeStage(STOCKS[stock], exposureEv);
  return (logExposures) => developPositive(developNegative(logExposures));
}

/** Returns the log exposure of each layer, relative to gray, in the scene that a linear display `color` shows. */
function exposeLayers({ sensitivity }: FilmStock, color: Vector3): Vector3 {
  const expandHighlights = (value: number) => (value + FLARE) / (1 - INPUT_SHOULDER * value);
  const logExposures = mapVector(transformVector(sensitivity, color), (value) =>
    Math.log10(expandHighlights(value) / expandHighlights(MIDDLE_GRAY)),
  );
  const mean = (logExposures[0] + logExposures[1] + logExposures[2]) / 3;
  return mapVector(logExposures, (value) => mix(mean, value, INTERLAYER_GAIN));
}

/** Returns the map, in linear sRGB, of exposing, developing, printing and scanning. */
export function createFilmProcess(process: FilmProcess): ColorMap {
  const develop = createDevelopment(process);
  // The input already has a display's contrast, so the process keeps the shape of its curves but not their slope.
  const getGrayDensity = (logExposure: number) => develop([logExposure, logExposure, logExposure])[1];
  const systemGamma = (getGrayDensity(-SLOPE_INTERVAL) - getGrayDensity(SLOPE_INTERVAL)) / (2 * SLOPE_INTERVAL);
  const getTransmittance: ColorMap = (color) => {
    const logExposures = mapVector(exposeLayers(STOCKS[process.stock], color), (value) => value / systemGamma);
    return mapVector(develop(logExposures), (density) => 10 ** -density);
  };
  // The scan uses one black and one white point for all channels, which keeps the casts of the toe and shoulder.
  const black = Math.min(...getTransmittance(ZERO));
  const white = Math.max(...getTransmittance([1, 1, 1]));
  return (color) => mapVector(getTransmittance(color), (value) => Math.max(0, (value - black) / (white - black)));
}
