import type { Matrix3 } from '../../../src/domain/color/matrix';

/** A straight line with a rounded toe and shoulder. Positions and widths are in log10 exposure. */
export interface CharacteristicCurve {
  unexposedDensity: number;
  /** The slope of the straight part, which is negative for reversal film. */
  gamma: number;
  toePosition: number;
  toeWidth: number;
  /** The distance from the toe to the shoulder. */
  latitude: number;
  shoulderWidth: number;
}

/** A film or print material. Its layers are in the order of the light that they record: red, green, blue. */
export interface FilmStock {
  /** From linear sRGB to the exposure of each layer. */
  sensitivity: Matrix3;
  curves: CharacteristicCurve[];
  /** From the amount of each layer's dye to red, green and blue density. */
  crosstalk: Matrix3;
}

function applySoftplus(value: number, width: number): number {
  return Math.max(value, 0) + width * Math.log1p(Math.exp(-Math.abs(value) / width));
}

export function getDensity(curve: CharacteristicCurve, logExposure: number): number {
  const aboveToe = applySoftplus(logExposure - curve.toePosition, curve.toeWidth);
  const belowShoulder = aboveToe - applySoftplus(aboveToe - curve.latitude, curve.shoulderWidth);
  return curve.unexposedDensity + curve.gamma * belowShoulder;
}
