import { getFloat16 } from '@petamoriken/float16';
import { getDotProduct } from '../color/matrix';
import { renderSceneGray, SCENE_MIDDLE_GRAY } from '../color/sceneTone';
import { decodeSrgb, encodeSrgb, REC709_TO_XYZ } from '../color/srgb';

const CHANNEL_COUNT = 4;
const TOLERANCE_EV = 0.01;
const MATCHED_RANGE_EV = { min: -2, max: 5 };
/** Narrow, so that a night scene without a reference stays dark. */
const UNMATCHED_RANGE_EV = { min: 0, max: 1.5 };

function getLuminances(valueCount: number, getLinearValue: (index: number) => number): number[] {
  return Array.from({ length: valueCount / CHANNEL_COUNT }, (_, pixelIndex) => {
    const [red, green, blue] = [0, 1, 2].map((channel) => getLinearValue(pixelIndex * CHANNEL_COUNT + channel));
    return Math.max(0, getDotProduct(REC709_TO_XYZ[1], [red, green, blue]));
  });
}

function getMeanSignal(luminances: number[]): number {
  return luminances.reduce((sum, luminance) => sum + encodeSrgb(luminance), 0) / luminances.length;
}

function getJpegMeanSignal(pixels: ArrayBuffer): number {
  const codes = new Uint8Array(pixels);
  return getMeanSignal(getLuminances(codes.length, (index) => decodeSrgb(codes[index] / 255)));
}

/**
 * Returns the gain at which the half-float `scenePixels` render as bright, on average, as the 8-bit `jpegPixels`, or as
 * middle gray without them. Both are small RGBA images of the whole frame.
 */
export function estimateRawGain(scenePixels: ArrayBuffer, jpegPixels: ArrayBuffer | null): number {
  const sceneView = new DataView(scenePixels);
  const luminances = getLuminances(scenePixels.byteLength / 2, (index) => getFloat16(sceneView, index * 2, true));
  const targetSignal = jpegPixels ? getJpegMeanSignal(jpegPixels) : encodeSrgb(SCENE_MIDDLE_GRAY);
  let { min, max } = jpegPixels ? MATCHED_RANGE_EV : UNMATCHED_RANGE_EV;
  while (max - min > TOLERANCE_EV) {
    const middle = (min + max) / 2;
    const signal = getMeanSignal(luminances.map((luminance) => renderSceneGray(luminance * 2 ** middle)));
    if (signal < targetSignal) min = middle;
    else max = middle;
  }
  return 2 ** min;
}
