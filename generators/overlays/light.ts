import type { Point } from '../../src/domain/geometry';
import { createNoise, getGaussian, getLength } from './fields';
import type { Shader } from './OverlaySet';
import type { Random } from './Random';

type Color = readonly number[];

/** A color and its intensity. */
export type Light = readonly [Color, number];

export const WHITE = [1, 1, 1];
export const DAYLIGHT = [1, 0.82, 0.56];
export const GOLD = [1, 0.56, 0.2];
export const EMBER = [1, 0.25, 0.05];
export const CRIMSON = [1, 0.07, 0.06];
export const ROSE = [1, 0.2, 0.42];
export const TEAL = [0.08, 0.7, 0.75];
export const BLUE = [0.16, 0.42, 1];

/** Adds up `lights`. Each channel saturates on its own, as a layer of film does, so strong light turns white. */
export function exposeLights(...lights: Light[]): number[] {
  let [red, green, blue] = [0, 0, 0];
  for (const light of lights) {
    const intensity = Math.max(0, light[1]);
    red += light[0][0] * intensity;
    green += light[0][1] * intensity;
    blue += light[0][2] * intensity;
  }
  return [1 - Math.exp(-red), 1 - Math.exp(-green), 1 - Math.exp(-blue)];
}

/** Returns dispersed light, from violet at `position` -1 to red at 1, and black beyond. */
export function getSpectrum(position: number): Color {
  const red = getGaussian(position - 0.5, 0.45) + 0.3 * getGaussian(position + 0.85, 0.3);
  return [red, 0.8 * getGaussian(position, 0.45), getGaussian(position + 0.55, 0.45)];
}

export function createPolarShader(
  center: Point,
  getLights: (radius: number, angle: number, x: number, y: number) => Light[],
): Shader {
  return (x, y) =>
    exposeLights(...getLights(getLength(x - center.x, y - center.y), Math.atan2(y - center.y, x - center.x), x, y));
}

/** Returns the intensity, around 1, of irregular rays in each direction. */
export function createRays(random: Random, frequency: number, contrast: number): (angle: number) => number {
  const noise = createNoise(random, frequency, 3);
  return (angle) => Math.exp(contrast * noise(Math.cos(angle), Math.sin(angle)));
}

/** Returns the glare around a source of light, which falls with the square of the distance. */
export function getGlare(radius: number, size: number): number {
  return (size * size) / (radius * radius + (size * size) / 30);
}
