import { mapVector, type Vector3 } from './matrix';

/** Darker pixels, in linear light, are mostly noise and quantization. */
const MIN_USABLE_LEVEL = 0.004;
/** The chromaticity distances within which a pixel counts as gray, narrowing with each refinement. */
const GRAY_TOLERANCES = [0.25, 0.12, 0.08];

export function isMeasurableColor(color: Vector3): boolean {
  return Math.max(...color) >= MIN_USABLE_LEVEL;
}

function getChromaticity(color: Vector3): Vector3 {
  const sum = color[0] + color[1] + color[2];
  return mapVector(color, (channel) => channel / sum);
}

export function sumColors(colors: Vector3[]): Vector3 {
  return mapVector([0, 0, 0], (_zero, channel) => colors.reduce((sum, color) => sum + color[channel], 0));
}

/**
 * Estimates the chromaticity of the light from measurable linear `colors`. It is a gray-world mean that favors the
 * pixels closest to the running estimate, starting from neutral, so a large colored surface does not pull it.
 */
export function estimateIlluminant(colors: Vector3[]): Vector3 {
  const chromaticities = colors.map(getChromaticity);
  let estimate = getChromaticity([1, 1, 1]);
  for (const tolerance of GRAY_TOLERANCES) {
    const weightedColors = colors.map((color, index) => {
      const distance = Math.hypot(...mapVector(chromaticities[index], (value, channel) => value - estimate[channel]));
      const weight = Math.exp(-((distance / tolerance) ** 2));
      return mapVector(color, (channel) => channel * weight);
    });
    estimate = getChromaticity(sumColors(weightedColors));
  }
  return estimate;
}
