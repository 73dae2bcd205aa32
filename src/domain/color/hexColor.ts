import { mix } from '../math';
import { getHueColor, getHueDegrees } from './hue';
import { mapVector } from './matrix';

/** `h` is in degrees; `s` and `v` are percentages. */
export type Hsv = Record<'h' | 's' | 'v', number>;

export function parseHexColor(hex: string): Hsv {
  const color = mapVector([1, 3, 5], (offset) => parseInt(hex.slice(offset, offset + 2), 16) / 255);
  const value = Math.max(...color);
  return { h: getHueDegrees(color), s: value === 0 ? 0 : 100 * (1 - Math.min(...color) / value), v: 100 * value };
}

export function formatHexColor({ h, s, v }: Hsv): string {
  'worklet';
  const codes = getHueColor(h).map((channel) => Math.round((255 * mix(1, channel, s / 100) * v) / 100));
  return `#${codes.map((code) => code.toString(16).padStart(2, '0')).join('')}`;
}
