import { clamp } from '../math';
import { mapVector, type Vector3 } from './matrix';

/** Returns the display-encoded color of HSV `hueDegrees` at full saturation and value. */
export function getHueColor(hueDegrees: number): Vector3 {
  'worklet';
  return mapVector([0, 4, 2], (offset) => clamp(Math.abs(((hueDegrees / 60 + offset) % 6) - 3) - 1, 0, 1));
}

/** Returns the HSV hue of a display-encoded color, from 0 to 360. Gray has hue 0. */
export function getHueDegrees(color: Vector3): number {
  const chroma = Math.max(...color) - Math.min(...color);
  if (chroma === 0) return 0;
  const channel = color.indexOf(Math.max(...color));
  const sector = 2 * channel + (color[(channel + 1) % 3] - color[(channel + 2) % 3]) / chroma;
  return (60 * sector + 360) % 360;
}
