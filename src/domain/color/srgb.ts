import type { Matrix3 } from './matrix';

/** Linear Rec.709 to CIE XYZ, derived from the BT.709 primaries and D65. */
export const REC709_TO_XYZ: Matrix3 = [
  [0.4123908, 0.3575843, 0.1804808],
  [0.212639, 0.7151687, 0.0721923],
  [0.0193308, 0.1191948, 0.9505322],
];

/** Converts an sRGB signal to linear light (IEC 61966-2-1). */
export function decodeSrgb(signal: number): number {
  'worklet';
  return signal <= 0.04045 ? signal / 12.92 : ((signal + 0.055) / 1.055) ** 2.4;
}

/** Converts linear light to an sRGB signal (IEC 61966-2-1). */
export function encodeSrgb(linear: number): number {
  'worklet';
  return linear <= 0.0031308 ? linear * 12.92 : 1.055 * linear ** (1 / 2.4) - 0.055;
}
