import { createAxes, createNoise, getGaussian, getLength, getRamp, warpField } from '../fields';
import { createPolarShader, createRays, exposeLights, getSpectrum, WHITE, type Light } from '../light';
import type { OverlaySet } from '../OverlaySet';
import { CENTER, movePoint } from '../svg';

export const prism: OverlaySet = {
  blendMode: 'screen',
  fit: 'cover',
  variantCount: 4,
  isSmooth: true,
  designs: {
    Beam: (random) => {
      const [along, across] = createAxes(random.getPoint(0.35), random.pickByVariant([0.9, 2.3, 0.3, 1.7]));
      const lines = createNoise(random, 40, 2);
      return (x, y) => {
        const position = across(x, y) / (0.085 + 0.06 * along(x, y));
        const intensity = getGaussian(along(x, y), 0.36) * (1 + 0.4 * lines(along(x, y) / 30, position / 12));
        return exposeLights([getSpectrum(position), intensity], [WHITE, 0.12 * intensity * getGaussian(position, 1.6)]);
      };
    },
    Suncatcher: (random) => {
      const angle = random.getAngle();
      const spots = Array.from({ length: 26 }, () => ({
        axes: createAxes(random.getPoint(0.05), angle + random.getSigned(0.3)),
        size: random.getSkewed(0.025, 0.09),
        intensity: random.getNumber(0.5, 1.8),
      }));
      return (x, y) => {
        const nearSpots = spots.filter(({ axes, size }) => Math.abs(axes[1](x, y)) < size / 2);
        return exposeLights(
          ...nearSpots.map(({ axes: [along, across], size, intensity }): Light => [
            getSpectrum(along(x, y) / size),
            intensity * getRamp(0.42 * size, 0.05 * size, Math.abs(across(x, y))),
          ]),
        );
      };
    },
    Rainbow: (random) => {
      const bowRadius = random.getNumber(0.55, 0.75);
      const clouds = createNoise(random, 2, 3);
      return createPolarShader({ x: random.getNumber(0.05, 0.95), y: 0.95 }, (radius, _angle, x, y) => {
        const intensity = getRamp(0.9, 0.45, y) * (1 + clouds(x, y));
        return [
          [getSpectrum((radius - bowRadius) / 0.034), 0.55 * intensity],
          [getSpectrum((1.22 * bowRadius - radius) / 0.05), 0.13 * intensity],
          [WHITE, 0.1 * intensity * getGaussian(radius - bowRadius + 0.06, 0.08)],
        ];
      });
    },
    Fan: (random) => {
      const direction = random.getAngle();
      const getRays = createRays(random, 9, 2);
      return createPolarShader(movePoint(CENTER, direction + Math.PI, 0.55), (radius, angle) => {
        const intensity = getRays(angle) * Math.exp(7 * (Math.cos(angle - direction) - 1)) * getGaussian(radius, 0.6);
        return [
          [getSpectrum(0.9 * Math.sin(13 * angle)), 0.8 * intensity],
          [WHITE, 0.15 * intensity],
        ];
      });
    },
    Ribbons: (random) => {
      const folds = warpField(random, createNoise(random, 2.2), 0.35, 2, 1);
      const [along, across] = createAxes(random.getPoint(0.3), random.getAngle());
      return (x, y) => {
        const fold = folds(0.5 * along(x, y), 2 * across(x, y));
        const intensity = getGaussian(across(x, y), 0.2) * getGaussian(along(x, y), 0.42);
        return exposeLights(
          [getSpectrum(fold / 0.11), 0.8 * intensity],
          [WHITE, 0.35 * intensity * getGaussian(fold, 0.05)],
        );
      };
    },
    Iridescence: (random) => {
      const [thickness, patches] = [warpField(random, createNoise(random, 2, 2), 0.3, 2), createNoise(random, 1.8)];
      return (x, y) => {
        const intensity = getRamp(0.22, 0.62, getLength(x - 0.5, y - 0.5) + 0.45 * patches(x, y));
        return exposeLights(
          [getSpectrum(0.75 * Math.sin(6 * thickness(x, y))), 0.42 * intensity],
          [WHITE, 0.35 * intensity],
        );
      };
    },
  },
};
