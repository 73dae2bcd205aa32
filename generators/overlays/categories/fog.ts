import { createAxes, createNoise, getFalloff, getGaussian, getLength, getRamp, warpField, type Field } from '../fields';
import { exposeLights } from '../light';
import type { OverlaySet, Shader } from '../OverlaySet';
import type { Random } from '../Random';

const FOG_COLOR = [0.94, 0.97, 1];

function shadeFog(getDensity: Field): Shader {
  return (x, y) => exposeLights([FOG_COLOR, getDensity(x, y)]);
}

function createBillows(random: Random, frequency: number): Field {
  return warpField(random, createNoise(random, frequency, 6), 0.3 / frequency, frequency);
}

export const fog: OverlaySet = {
  blendMode: 'screen',
  fit: 'cover',
  variantCount: 3,
  isSmooth: true,
  designs: {
    'Ground Fog': (random) => {
      const billows = createBillows(random, 2.5);
      const slope = random.pickByVariant([0, 0.45, -0.45]);
      return shadeFog((x, y) => {
        const billow = billows(x, 2.2 * y);
        return getRamp(0.4, 1, y + slope * (x - 0.5) + 0.25 * billow) * Math.exp(1.1 * billow);
      });
    },
    Drift: (random) => {
      const billows = createBillows(random, 3);
      const [along, across] = createAxes(random.getPoint(0.33), random.getSigned(0.35));
      return shadeFog((x, y) => {
        const billow = billows(0.7 * along(x, y), 2 * across(x, y));
        return 0.7 * getGaussian(across(x, y) + 0.18 * billow, 0.15) * Math.exp(1.5 * billow);
      });
    },
    Wisps: (random) => {
      const sheets = warpField(random, createNoise(random, 3, 2), 0.4, 2.5, 3);
      const [, across] = createAxes(random.getPoint(0.35), random.getAngle());
      const patches = createNoise(random, 3, 2);
      return shadeFog((x, y) => {
        const sheet = sheets(x, y);
        return (
          0.6 *
          getFalloff(sheet, sheet > 0 ? 0.14 : 0.025) *
          getGaussian(across(x, y), 0.22) *
          Math.exp(2.5 * patches(x, y))
        );
      });
    },
    Steam: (random) => {
      const [baseX, lean] = [random.getNumber(0.3, 0.7), random.getSigned(0.3)];
      const billows = createBillows(random, 6);
      const getColumn: Field = (x, y) =>
        getGaussian(x - baseX - lean * (1 - y), 0.04 + 0.16 * Math.abs(1 - y)) * getRamp(-0.1, 0.9, y);
      const column = warpField(random, getColumn, 0.2, 4, 4);
      return shadeFog((x, y) => 0.9 * column(x, y) * Math.exp(1.6 * billows(x, 0.6 * y)));
    },
    Clouds: (random) => {
      const billows = createBillows(random, 2.4);
      return shadeFog((x, y) => 1.3 * getRamp(-0.15, 0.7, billows(x, 1.7 * y) + 0.3 * (0.5 - y)));
    },
    'Valley Mist': (random) => {
      const [ridges, billows] = [createNoise(random, 2.5, 5), createBillows(random, 3)];
      const levels = [0.38, 0.58, 0.78].map((level) => level + random.getSigned(0.07));
      return shadeFog((x, y) => {
        let density = 0;
        for (const level of levels) {
          const depth = y - level + 0.13 * ridges(x + 9 * level, 2 * y);
          density += level * getGaussian(depth, depth > 0 ? 0.04 : 0.08);
        }
        return 0.8 * density * Math.exp(1.6 * billows(x, 3 * y));
      });
    },
    Clearing: (random) => {
      const billows = createBillows(random, 3);
      const center = random.getPoint(0.38);
      return shadeFog(
        (x, y) => 0.75 * getRamp(0.12, 0.6, getLength(x - center.x, y - center.y)) * Math.exp(1.8 * billows(x, y)),
      );
    },
  },
};
