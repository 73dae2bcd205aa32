import { createChart, getMaxDifference } from '../../../test/support/images';
import { packPaints, paintStroke } from './paint';

const SIZE = { width: 96, height: 48 };

function createDiagonalStroke(startX, softness) {
  const points = [
    { x: startX, y: 0.1 },
    { x: startX + 0.15, y: 0.9 },
  ];
  return { points, radiusFraction: 0.04, softness, isErasing: false };
}

/** Returns the codes of the columns from `startX` to `endX`. */
function readCodes(paintFile, startX, endX) {
  const codes = new Uint8Array(packPaints([paintFile]).pixels).filter((_code, index) => index % 4 === 0);
  return codes.filter((_code, index) => index % SIZE.width >= startX && index % SIZE.width < endX);
}

const firstPaint = paintStroke(null, SIZE, createDiagonalStroke(0.1, 0));
let latestPaint = firstPaint;

beforeAll(() => {
  for (let index = 0; index < 100; index++) latestPaint = paintStroke(latestPaint, SIZE, createDiagonalStroke(0.75, 1));
});

test('100 later strokes change an earlier one by at most 2 code values', () => {
  expect(getMaxDifference(readCodes(latestPaint, 0, 40), readCodes(firstPaint, 0, 40))).toBeLessThanOrEqual(2);
});

test('the area between strokes stays exactly neutral', () => {
  expect(new Set(readCodes(latestPaint, 40, 56))).toEqual(new Set([128]));
});

test('a stroke on a PNG paint image, as older edits hold, keeps its painted area', async () => {
  const png = await createChart(SIZE.width, SIZE.height, (x) => Array(3).fill(x < 20 ? 255 : 128))
    .png()
    .toBuffer();
  const pngPaint = new Uint8Array(png).buffer;
  const paint = paintStroke(pngPaint, SIZE, createDiagonalStroke(0.75, 1));
  expect(getMaxDifference(readCodes(paint, 0, 40), readCodes(pngPaint, 0, 40))).toBeLessThanOrEqual(1);
});
