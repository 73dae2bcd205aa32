import { parseEditStack } from '../../src/domain/editStack/editStack';
import { UNIT_RECT } from '../../src/domain/geometry';
import { encodeLutFile } from '../../src/domain/lut/lutFile';
import { parseCube } from '../../src/domain/lut/parseCube';
import { drawFrame } from '../../src/render/drawFrame';
import { NO_RENDER_RESOURCES } from '../../src/render/frame';
import { createRasterImage } from '../../src/render/image';
import { renderPixels } from '../../src/render/offscreen';
import { createLutTextures } from '../../src/render/operations/look/lutTextures';

export const GRAY_RAMP = Array.from({ length: 256 }, (_value, code) => [code, code, code]);

const CHART_LEVELS = [0, 37, 90, 141, 203, 255];
export const COLOR_CHART = CHART_LEVELS.flatMap((red) =>
  CHART_LEVELS.flatMap((green) => CHART_LEVELS.map((blue) => [red, green, blue])),
);

export async function createLookResources(cubeText) {
  return { ...NO_RENDER_RESOURCES, look: createLutTextures(await encodeLutFile(await parseCube(cubeText))) };
}

/** Returns a frame whose source is one row of 8-bit RGB `colors`. `editStack` may be partial. */
export function createColorFrame(colors, editStack, frameFields = {}) {
  const size = { width: colors.length, height: 1 };
  const image = createRasterImage(Uint8Array.from(colors.flatMap((color) => [...color, 255])).buffer, size, 'rgba8');
  const source = { image, bounds: UNIT_RECT, sourceSize: size };
  return { size, source, editStack: parseEditStack(editStack), resources: NO_RENDER_RESOURCES, ...frameFields };
}

/** Runs 8-bit RGB `colors` through `drawFrame` on CanvasKit. */
export function renderColors(colors, editStack, frameFields?) {
  const frame = createColorFrame(colors, editStack, frameFields);
  const pixels = new Uint8Array(renderPixels({ x: 0, y: 0, ...frame.size }, (canvas) => drawFrame(canvas, frame)));
  return colors.map((_color, index) => [...pixels.subarray(index * 4, index * 4 + 3)]);
}

export function renderGray(code, editStack) {
  return renderColors([[code, code, code]], editStack)[0][1];
}

/** Runs one row of gray `codes` through `drawFrame`. */
export function renderGrayRow(codes, editStack) {
  return renderColors(
    codes.map((code) => [code, code, code]),
    editStack,
  ).map(([, green]) => green);
}

/** Returns the difference that remains between fine stripes of `meanCode` ± `amplitude`, as a multiple of the original. */
export function measureStripeGain(meanCode, amplitude, editStack) {
  const stripes = Array.from({ length: 32 }, (_value, x) => meanCode + (x % 2 === 0 ? amplitude : -amplitude));
  const output = renderGrayRow(stripes, editStack);
  return (output[16] - output[17]) / (2 * amplitude);
}

/** Returns a row of 64 codes that steps from `leftCode` to `rightCode` at index 32. */
export function createStepEdge(leftCode, rightCode) {
  return [...Array(32).fill(leftCode), ...Array(32).fill(rightCode)];
}
