import { decodeSrgb } from '../color/srgb';
import { clamp } from '../math';
import type { DialRanges } from './capabilities';
import { limitDials, type Dials } from './dials';

export interface Exposure {
  iso: number;
  exposureSeconds: number;
}

const TARGET_LUMINANCE = 0.18;
/** The share of the error that one step corrects. The sensor applies a change some frames late, so all of it would oscillate. */
const LOOP_GAIN = 0.5;
const MAX_ERROR_EV = 4;
const DEAD_BAND_EV = 0.15;
/** A slower automatic shutter would blur a handheld shot and lower the frame rate. */
const MAX_AUTO_EXPOSURE_SECONDS = 1 / 30;
/** A prime, so that the metered pixels do not line up in columns. */
const PIXEL_STRIDE = 37;

/** Returns the mean linear luminance of 8-bit sRGB `pixels`, approximated by their green channel. */
export function measureLuminance(pixels: Uint8Array): number {
  let sum = 0;
  let sampleCount = 0;
  for (let offset = 1; offset < pixels.length; offset += PIXEL_STRIDE * 4) {
    sum += decodeSrgb(pixels[offset] / 255);
    sampleCount++;
  }
  return sum / sampleCount;
}

/** Returns the factor by which the next exposure should differ from the one that gave `luminance`. */
export function getExposureGain(luminance: number, exposureBias = 0): number {
  const errorEv = clamp(Math.log2(TARGET_LUMINANCE / luminance) + exposureBias, -MAX_ERROR_EV, MAX_ERROR_EV);
  return Math.abs(errorEv) < DEAD_BAND_EV ? 1 : 2 ** (errorEv * LOOP_GAIN);
}

/**
 * Returns the exposure to lock, or undefined while ISO and shutter are both on Auto. Phones lock the two together, so
 * a single dial on Auto takes the value that gives `gain` times the brightness of `current`.
 */
export function resolveExposure(dials: Dials, ranges: DialRanges, current: Exposure, gain = 1): Exposure | undefined {
  if (dials.iso === undefined && dials.exposureSeconds === undefined) return undefined;
  const brightness = current.iso * current.exposureSeconds * gain;
  const iso = dials.iso ?? brightness / (dials.exposureSeconds ?? current.exposureSeconds);
  const exposureSeconds = dials.exposureSeconds ?? Math.min(brightness / iso, MAX_AUTO_EXPOSURE_SECONDS);
  return { ...current, ...limitDials({ iso, exposureSeconds }, ranges) };
}
