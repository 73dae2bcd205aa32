import { clamp } from '../math';
import { mapVector, type Vector3 } from './matrix';

/** Returns the display-encoded color of HSV `hueDegrees` at full saturation and value. */
export function getHueColor(hueDegrees: number): Vector3 {
  'worklet';
  return mapVector([0, 4, 2], (offset) => clamp(Math.abs(((hueDegrees / 60 + offset) % 6) - 3) - 1, 0, 1));
}
