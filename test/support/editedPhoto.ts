import { parseEditStack } from '../../src/domain/editStack/editStack';
import { importMedia } from '../../src/jobs/importMedia';
import { loadRenderResources } from '../../src/jobs/loadRenderResources';
import { loadSourceImage } from '../../src/jobs/sourceReader';
import { drawFrame } from '../../src/render/drawFrame';
import { renderPixels } from '../../src/render/offscreen';
import { createPickedFile } from '../fakes/testServices';
import { createChart } from './images';

export const PHOTO_SIZE = { width: 48, height: 16 };

/** Imports a photo whose columns have the gray `getCode(x)`, and returns it with a neutral edit. */
export async function importGrayColumns(services, getCode) {
  const png = await createChart(PHOTO_SIZE.width, PHOTO_SIZE.height, (x) => Array(3).fill(getCode(x)))
    .png()
    .toBuffer();
  return {
    mediaSource: await importMedia(services, createPickedFile('columns.png', png)),
    editStack: parseEditStack({}),
  };
}

/** Returns a hard, 4 px wide stroke down the columns on both sides of `x`. */
export function createColumnStroke(x, fields = {}) {
  const points = [0, 1].map((y) => ({ x: x / PHOTO_SIZE.width, y }));
  return { points, radiusFraction: 2 / PHOTO_SIZE.width, softness: 0, isErasing: false, ...fields };
}

export async function loadFrame(services, { mediaSource }, edit) {
  const editStack = parseEditStack(edit);
  const source = await loadSourceImage(services, mediaSource, PHOTO_SIZE.width);
  return { size: source.sourceSize, source, editStack, resources: await loadRenderResources(services, editStack) };
}

/** Returns the green codes of the frame's middle row. */
export function renderMiddleRow(frame) {
  const row = { x: 0, y: frame.size.height / 2, width: frame.size.width, height: 1 };
  return [...new Uint8Array(renderPixels(row, (canvas) => drawFrame(canvas, frame)))].filter(
    (_code, index) => index % 4 === 1,
  );
}
