import type { Point } from '../../src/domain/geometry';
import type { Random } from './Random';

/** A value at each point of the plane. */
export type Field = (x: number, y: number) => number;

const LATTICE_EDGE = 128;

function getLatticeIndex(column: number, row: number): number {
  return (row & (LATTICE_EDGE - 1)) * LATTICE_EDGE + (column & (LATTICE_EDGE - 1));
}

/** Several times faster than `Math.hypot`. */
export function getLength(x: number, y: number): number {
  return Math.sqrt(x * x + y * y);
}

/** Rises smoothly from 0 at `start` to 1 at `end`. */
export function getRamp(start: number, end: number, value: number): number {
  const fraction = Math.max(0, Math.min(1, (value - start) / (end - start)));
  return fraction * fraction * (3 - 2 * fraction);
}

export function getGaussian(distance: number, width: number): number {
  return Math.exp((-distance * distance) / (width * width));
}

export function getFalloff(distance: number, width: number): number {
  return Math.exp(-Math.abs(distance) / width);
}

export function getEdgeDistance(x: number, y: number): number {
  return Math.min(x, y, 1 - x, 1 - y);
}

/** Returns the signed distance from `origin` in the direction `angle`. */
export function createAxis(origin: Point, angle: number): Field {
  const [cosine, sine] = [Math.cos(angle), Math.sin(angle)];
  return (x, y) => (x - origin.x) * cosine + (y - origin.y) * sine;
}

/** Returns the axes along and across the direction `angle`. */
export function createAxes(origin: Point, angle: number): [Field, Field] {
  return [createAxis(origin, angle), createAxis(origin, angle + Math.PI / 2)];
}

/** Returns fractal Perlin noise, mostly from -0.5 to 0.5. */
export function createNoise(random: Random, frequency: number, octaveCount = 1): Field {
  const angles = new Float32Array(LATTICE_EDGE ** 2).map(() => random.getAngle());
  const [cosines, sines] = [angles.map(Math.cos), angles.map(Math.sin)];
  const offset = random.getPoint();

  function getCornerValue(column: number, row: number, x: number, y: number): number {
    const index = getLatticeIndex(column, row);
    return cosines[index] * (x - column) + sines[index] * (y - row);
  }

  function getWeight(fraction: number): number {
    return fraction * fraction * fraction * (fraction * (6 * fraction - 15) + 10);
  }

  function sampleOctave(x: number, y: number): number {
    const column = Math.floor(x);
    const row = Math.floor(y);
    const weight = getWeight(x - column);
    const top = (1 - weight) * getCornerValue(column, row, x, y) + weight * getCornerValue(column + 1, row, x, y);
    const bottom =
      (1 - weight) * getCornerValue(column, row + 1, x, y) + weight * getCornerValue(column + 1, row + 1, x, y);
    return top + (bottom - top) * getWeight(y - row);
  }

  return (x, y) => {
    let sum = 0;
    for (let octave = 0, scale = 1; octave < octaveCount; octave++, scale *= 2.03) {
      sum += sampleOctave((x * frequency + offset.x) * scale + 17 * octave, (y * frequency + offset.y) * scale) / scale;
    }
    return sum;
  };
}

/** Returns `field` with its coordinates displaced by noise. */
export function warpField(random: Random, field: Field, amount: number, frequency: number, octaveCount = 2): Field {
  const xNoise = createNoise(random, frequency, octaveCount);
  const yNoise = createNoise(random, frequency, octaveCount);
  return (x, y) => field(x + amount * xNoise(x, y), y + amount * yNoise(x, y));
}

/** Returns Worley noise: the distance to the second nearest feature point minus that to the nearest, 0 on cell borders. */
export function createCells(random: Random, frequency: number): Field {
  const points = Array.from({ length: LATTICE_EDGE ** 2 }, () => random.getPoint());
  return (x, y) => {
    let nearest = Infinity;
    let secondNearest = Infinity;
    for (let index = 0; index < 9; index++) {
      const column = Math.floor(x * frequency) + (index % 3) - 1;
      const row = Math.floor(y * frequency) + Math.floor(index / 3) - 1;
      const point = points[getLatticeIndex(column, row)];
      const distance = getLength(column + point.x - x * frequency, row + point.y - y * frequency);
      secondNearest = Math.min(secondNearest, Math.max(nearest, distance));
      nearest = Math.min(nearest, distance);
    }
    return secondNearest - nearest;
  };
}
