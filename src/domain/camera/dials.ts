import { clamp } from '../math';
import type { DialRanges, ValueRange } from './capabilities';

export const DIAL_NAMES = ['iso', 'exposureSeconds', 'kelvin', 'exposureBias', 'focus'] as const;

export type DialName = (typeof DIAL_NAMES)[number];

/** A dial without a value is on Auto. */
export type Dials = Partial<Record<DialName, number>>;

const SHUTTER_DENOMINATORS = [
  8000, 6400, 5000, 4000, 3200, 2500, 2000, 1600, 1250, 1000, 800, 640, 500, 400, 320, 250, 200, 160, 120, 100, 80, 60,
  50, 40, 30, 25, 20, 15, 13, 10, 8, 6, 5, 4, 3, 2, 1,
];

function createSteps(count: number, getValue: (index: number) => number): number[] {
  return Array.from({ length: count }, (_value, index) => getValue(index));
}

const DIAL_STOPS: Record<DialName, number[]> = {
  iso: [
    25, 32, 40, 50, 64, 80, 100, 125, 160, 200, 250, 320, 400, 500, 640, 800, 1000, 1250, 1600, 2000, 2500, 3200, 4000,
    5000, 6400, 8000, 10_000, 12_800,
  ],
  exposureSeconds: SHUTTER_DENOMINATORS.map((denominator) => 1 / denominator),
  kelvin: createSteps(76, (index) => 2500 + index * 100),
  exposureBias: createSteps(19, (index) => (index - 9) / 3),
  focus: createSteps(101, (index) => index / 100),
};

export const KELVIN_RANGE: ValueRange = { min: 2500, max: 10_000 };
export const FOCUS_RANGE: ValueRange = { min: 0, max: 1 };

/** Where a dial starts when it leaves Auto and the camera reports no current value. */
export const INITIAL_DIALS: Required<Dials> = {
  iso: 200,
  exposureSeconds: 1 / 60,
  kelvin: 5500,
  exposureBias: 0,
  focus: 0.8,
};

/** Returns the stops of a dial that the camera can reach, in ascending order. */
export function getDialStops(name: DialName, ranges: DialRanges): number[] {
  const range = ranges[name];
  return range ? DIAL_STOPS[name].filter((stop) => stop >= range.min && stop <= range.max) : [];
}

export function findNearestStopIndex(stops: number[], value: number): number {
  const distances = stops.map((stop) => Math.abs(stop - value));
  return distances.indexOf(Math.min(...distances));
}

/** Limits `dials` to `ranges`, and puts those that the camera lacks on Auto. */
export function limitDials(dials: Dials, ranges: DialRanges): Dials {
  const limitedDials: Dials = {};
  for (const name of DIAL_NAMES) {
    const value = dials[name];
    const range = ranges[name];
    if (value !== undefined && range) limitedDials[name] = clamp(value, range.min, range.max);
  }
  return limitedDials;
}

export function formatDialValue(name: DialName, value: number): string {
  'worklet';
  switch (name) {
    case 'iso':
      return value.toFixed(0);
    case 'exposureSeconds':
      return value < 1 ? `1/${Math.round(1 / value)}` : `${value}″`;
    case 'kelvin':
      return `${value} K`;
    case 'exposureBias':
      return `${value > 0 ? '+' : ''}${value.toFixed(1)}`;
    case 'focus':
      return value.toFixed(2);
  }
}
