import { createAxes, createAxis, createNoise, getFalloff, getGaussian, getLength, getRamp } from '../fields';
import { CRIMSON, EMBER, exposeLights, GOLD, ROSE, TEAL } from '../light';
import type { OverlaySet } from '../OverlaySet';
import { CENTER, movePoint } from '../svg';

/** Light that enters through the film base exposes the red layer first. */
function exposeFilm(intensity: number): number[] {
  return exposeLights([CRIMSON, intensity], [GOLD, 0.6 * intensity * Math.max(0, intensity)]);
}

export const leaks: OverlaySet = {
  blendMode: 'screen',
  fit: 'cover',
  variantCount: 4,
  isSmooth: true,
  designs: {
    Edge: (random) => {
      const outward = createAxis(CENTER, random.pickByVariant([Math.PI, 0, 2.3, 0.8]) + random.getSigned(0.2));
      const noise = createNoise(random, 2.5, 2);
      return (x, y) => exposeFilm(2.4 * getRamp(-0.1, 0.6, outward(x, y) + 0.5 * noise(x, y)) ** 1.5);
    },
    Bands: (random) => {
      const [start, width] = [random.getNumber(0.2, 0.8), random.getNumber(0.07, 0.14)];
      const direction = Math.sign(start - 0.5);
      const [bands, noise] = [createNoise(random, 9, 3), createNoise(random, 1.5, 2)];
      return (x, y) => {
        const distance = direction * (x - start);
        const band = getRamp(-0.015, 0.015, distance) * getFalloff(distance, width);
        return exposeFilm(
          (1.6 * band + getGaussian(distance, 0.25) * (0.3 + 0.6 * bands(x, y / 20))) * (1 + noise(x, y)),
        );
      };
    },
    'Roll End': (random) => {
      const [outward, along] = createAxes(
        CENTER,
        random.pickByVariant([0, 1, 2, 3]) * (Math.PI / 2) + random.getSigned(0.1),
      );
      const [felt, waves] = [createNoise(random, 60, 3), createNoise(random, 4, 3)];
      const position = random.getNumber(0.24, 0.34);
      return (x, y) => {
        const depth = outward(x, y) - position + 0.025 * felt(outward(x, y) / 8, along(x, y)) + 0.05 * waves(x, y);
        return exposeFilm(3.6 * getRamp(-0.03, 0.07, depth) + 0.9 * getFalloff(Math.min(0, depth), 0.09));
      };
    },
    Crossover: (random) => {
      const angle = random.getAngle();
      const [warm, cool] = [movePoint(CENTER, angle, 0.48), movePoint(CENTER, angle + random.getNumber(2, 4), 0.48)];
      const noise = createNoise(random, 2.5, 2);
      return (x, y) => {
        const warmDistance = getLength(x - warm.x, y - warm.y) + 0.2 * noise(x, y);
        const coolDistance = getLength(x - cool.x, y - cool.y) - 0.2 * noise(x, y);
        return exposeLights(
          [GOLD, 2 * getGaussian(warmDistance, 0.17)],
          [ROSE, getGaussian(warmDistance, 0.34)],
          [TEAL, 1.4 * getGaussian(coolDistance, 0.28)],
        );
      };
    },
    Sprockets: (random) => {
      const [across, along] = createAxes(CENTER, random.pickByVariant([2, 1, 0, 3]) * (Math.PI / 2));
      const noise = createNoise(random, 2.5, 2);
      const position = random.getNumber(0.22, 0.28);
      return (x, y) => {
        const distance = across(x, y) - position;
        const hole = getRamp(-0.4, 0.6, Math.sin(along(x, y) * 62));
        const light = hole * (getRamp(0.055, 0.025, Math.abs(distance)) + 0.4 * getFalloff(distance, 0.1));
        return exposeFilm((light + 0.5 * getGaussian(distance, 0.16)) * Math.exp(2 * noise(x, y) - 0.2));
      };
    },
    Streaks: (random) => {
      const [along, across] = createAxes(random.getPoint(0.25), random.getAngle());
      const noise = createNoise(random, 7, 2);
      return (x, y) => {
        const envelope = getGaussian(across(x, y), 0.24) * getGaussian(along(x, y), 0.6);
        const streak = noise(along(x, y) / 9, across(x, y));
        return exposeLights([EMBER, 0.7 * envelope * Math.exp(4 * streak)], [ROSE, 0.3 * envelope * (1 - streak)]);
      };
    },
  },
};
