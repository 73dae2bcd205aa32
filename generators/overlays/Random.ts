import type { Point } from '../../src/domain/geometry';
import { mix } from '../../src/domain/math';
import { createRandom } from '../audio/synthesis';

export const FULL_TURN = 2 * Math.PI;

/** The seeded choices of one overlay. */
export class Random {
  private readonly getFraction: () => number;

  constructor(
    seed: number,
    private readonly variantIndex: number,
  ) {
    this.getFraction = createRandom(seed);
  }

  getNumber(min = 0, max = 1): number {
    return mix(min, max, this.getFraction());
  }

  /** Returns mostly values near `min`, as the sizes of particles are. */
  getSkewed(min: number, max: number): number {
    return mix(min, max, this.getFraction() ** 4);
  }

  getSigned(limit: number): number {
    return this.getNumber(-limit, limit);
  }

  getAngle(): number {
    return this.getNumber(0, FULL_TURN);
  }

  getPoint(margin = 0): Point {
    return { x: this.getNumber(margin, 1 - margin), y: this.getNumber(margin, 1 - margin) };
  }

  /** Returns a point from a normal distribution, by the Box-Muller transform. */
  getPointNear({ x, y }: Point, xDeviation: number, yDeviation = xDeviation): Point {
    const radius = Math.sqrt(-2 * Math.log(1 - this.getFraction()));
    const angle = this.getAngle();
    return { x: x + xDeviation * radius * Math.cos(angle), y: y + yDeviation * radius * Math.sin(angle) };
  }

  pickItem<Item>(items: readonly Item[]): Item {
    return items[Math.floor(this.getNumber(0, items.length))];
  }

  /** Returns a different item for each variant of a design. */
  pickByVariant<Item>(items: readonly Item[]): Item {
    return items[this.variantIndex % items.length];
  }
}
