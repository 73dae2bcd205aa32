// The browser's own conversion tone maps HDR and converts primaries, so the stand-in applies only the YCbCr matrix.
import type { Size } from '../../../src/domain/geometry';

/** The luma weights of red and blue. */
const BT709_WEIGHTS = [0.2126, 0.0722];
const LUMA_WEIGHTS: Partial<Record<string, number[]>> = {
  'bt2020-ncl': [0.2627, 0.0593],
  smpte170m: [0.299, 0.114],
  bt470bg: [0.299, 0.114],
};

/** Returns the RGB signal of a planar frame as half-float RGBA. */
export async function decodeYcbcr(frame: VideoFrame, { width, height }: Size): Promise<ArrayBuffer> {
  const match = /^I4(20|22|44)(?:P(\d+))?$/.exec(frame.format ?? '');
  if (!match) throw new Error(`Expected a planar YCbCr frame, received ${String(frame.format)}`);
  const bitDepth = Number(match.at(2) ?? 8);
  const [shiftX, shiftY] = [Number(match[1] !== '44'), Number(match[1] === '20')];
  const bytes = new ArrayBuffer(frame.allocationSize());
  const codes = bitDepth > 8 ? new Uint16Array(bytes) : new Uint8Array(bytes);
  const [luma, blue, red] = (await frame.copyTo(bytes)).map(({ offset, stride }) => ({
    offset: offset / codes.BYTES_PER_ELEMENT,
    stride: stride / codes.BYTES_PER_ELEMENT,
  }));

  const unit = 2 ** (bitDepth - 8);
  const [black, lumaRange, chromaRange] = frame.colorSpace.fullRange
    ? [0, 256 * unit - 1, 256 * unit - 1]
    : [16 * unit, 219 * unit, 224 * unit];
  const [redWeight, blueWeight] = LUMA_WEIGHTS[frame.colorSpace.matrix ?? ''] ?? BT709_WEIGHTS;
  const pixels = new Float16Array(width * height * 4).fill(1);
  for (let y = 0, offset = 0; y < height; y++) {
    for (let x = 0; x < width; x++, offset += 4) {
      const signal = (codes[luma.offset + y * luma.stride + x] - black) / lumaRange;
      const blueDifference =
        ((codes[blue.offset + (y >> shiftY) * blue.stride + (x >> shiftX)] - 128 * unit) / chromaRange) *
        2 *
        (1 - blueWeight);
      const redDifference =
        ((codes[red.offset + (y >> shiftY) * red.stride + (x >> shiftX)] - 128 * unit) / chromaRange) *
        2 *
        (1 - redWeight);
      pixels[offset] = signal + redDifference;
      pixels[offset + 1] =
        signal - (redWeight * redDifference + blueWeight * blueDifference) / (1 - redWeight - blueWeight);
      pixels[offset + 2] = signal + blueDifference;
    }
  }
  return pixels.buffer;
}

/** Converts 8-bit RGBA to limited-range BT.709 I420. */
export function encodeYcbcr(pixels: Uint8Array, { width, height }: Size): Uint8ClampedArray {
  const [redWeight, blueWeight] = BT709_WEIGHTS;
  const pixelCount = width * height;
  const planes = new Float32Array(pixelCount * 1.5).fill(128, pixelCount);
  for (let y = 0, index = 0; y < height; y++) {
    for (let x = 0; x < width; x++, index++) {
      const red = pixels[index * 4] / 255;
      const blue = pixels[index * 4 + 2] / 255;
      const luma = redWeight * red + ((1 - redWeight - blueWeight) * pixels[index * 4 + 1]) / 255 + blueWeight * blue;
      const chromaIndex = pixelCount + (y >> 1) * (width / 2) + (x >> 1);
      planes[index] = 16 + 219 * luma;
      planes[chromaIndex] += (112 * (blue - luma)) / (1 - blueWeight) / 4;
      planes[chromaIndex + pixelCount / 4] += (112 * (red - luma)) / (1 - redWeight) / 4;
    }
  }
  return new Uint8ClampedArray(planes);
}
