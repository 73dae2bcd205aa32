import { mapVector, multiplyMatrices, transformVector, type Matrix3 } from '../color/matrix';
import { getKelvinIlluminant } from '../color/whiteBalance';

/** CIE XYZ with a D50 white to linear sRGB, with Bradford adaptation. */
const XYZ_D50_TO_SRGB: Matrix3 = [
  [3.1338561, -1.6168667, -0.4906146],
  [-0.9787684, 1.9161415, 0.033454],
  [0.0719453, -0.2289914, 1.4052427],
];

function toMatrix(values: number[]): Matrix3 {
  const getRow = (row: number) => mapVector([0, 1, 2], (column) => values[row * 3 + column]);
  return [getRow(0), getRow(1), getRow(2)];
}

/** Returns the channel gains and the matrix to sRGB that render light of `kelvin` neutral, from a sensor's DNG matrices. */
export function getSensorWhiteBalance(
  kelvin: number,
  colorMatrix: number[],
  forwardMatrix: number[],
): { colorGains: number[]; colorTransform: number[] } {
  const neutral = transformVector(toMatrix(colorMatrix), getKelvinIlluminant(kelvin));
  return {
    colorGains: neutral.map((channel) => Math.max(...neutral) / channel),
    colorTransform: multiplyMatrices(XYZ_D50_TO_SRGB, toMatrix(forwardMatrix)).flat(),
  };
}
