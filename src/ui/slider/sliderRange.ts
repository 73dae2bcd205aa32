import { clamp } from '../../domain/math';

export interface SliderRange {
  min: number;
  max: number;
  step: number;
  /** The value from which the track fills. */
  neutral: number;
  /** The value that a double tap restores, if it is not `neutral`. */
  resetValue?: number;
}

export const SIGNED_PERCENT_RANGE: SliderRange = { min: -100, max: 100, step: 1, neutral: 0 };
export const PERCENT_RANGE: SliderRange = { min: 0, max: 100, step: 1, neutral: 0 };
export const HUE_RANGE: SliderRange = { min: 0, max: 360, step: 1, neutral: 0 };

function getDecimalCount(step: number): number {
  'worklet';
  return Math.max(0, Math.ceil(-Math.log10(step)));
}

export function snapToRange(value: number, { min, max, step }: SliderRange): number {
  'worklet';
  // Adding zero turns negative zero into zero.
  return Number((Math.round(clamp(value, min, max) / step) * step).toFixed(getDecimalCount(step))) + 0;
}

export function formatSliderValue(value: number, { min, step }: SliderRange): string {
  'worklet';
  return `${min < 0 && value > 0 ? '+' : ''}${value.toFixed(getDecimalCount(step))}`;
}

/** Returns the position of `value` along the track, from 0 to 1. */
export function getTrackFraction(value: number, { min, max }: SliderRange): number {
  'worklet';
  return (value - min) / (max - min);
}

/** Returns whether a move from `previous` to `next` reaches a limit, or reaches or crosses the neutral value. */
export function reachesDetent(previous: number, next: number, { min, max, neutral }: SliderRange): boolean {
  'worklet';
  return next === min || next === max || next === neutral || (previous - neutral) * (next - neutral) < 0;
}
