import fc from 'fast-check';
import { invertTransform, transformPoint, transformRect } from '../affineTransform';
import { UNIT_RECT } from '../geometry';
import { fitCrop, getCroppedSize, getCropTransform } from './crop';
import {
  dragCrop,
  flipCropHorizontally,
  flipCropVertically,
  getCropRatio,
  rotateCrop,
  setCropRatio,
} from './cropEditing';
import { NEUTRAL_EDIT_STACK, parseEditStack } from './editStack';

const sourceSize = { width: 4000, height: 3000 };
const neutralCrop = NEUTRAL_EDIT_STACK.crop;
const centeredCrop = { ...neutralCrop, x: 0.25, y: 0.25, w: 0.5, h: 0.5 };

const generateNumber = (min, max) => fc.double({ min, max, noNaN: true });
const anyCrop = fc.record({
  x: generateNumber(0, 0.4),
  y: generateNumber(0, 0.4),
  w: generateNumber(0.3, 0.6),
  h: generateNumber(0.3, 0.6),
  angle: fc.integer({ min: -45, max: 45 }),
  quarterTurns: fc.nat(3),
  flipHorizontal: fc.boolean(),
  flipVertical: fc.boolean(),
});
const anyDrag = fc.record({
  handle: fc.record({ x: fc.constantFrom(-1, 0, 1), y: fc.constantFrom(-1, 0, 1) }),
  translation: fc.record({ x: generateNumber(-2, 2), y: generateNumber(-2, 2) }),
  keepsRatio: fc.boolean(),
});

test('every crop stays inside the source, apart from rounding to whole pixels', () => {
  fc.assert(
    fc.property(anyCrop, (crop) => {
      const { x, y, width, height } = transformRect(invertTransform(getCropTransform(sourceSize, crop)), UNIT_RECT);
      expect(Math.max(-x, -y, x + width - 1, y + height - 1) * sourceSize.height).toBeLessThan(Math.SQRT2);
    }),
  );
});

test('a square straightened by 45° keeps its inscribed square', () => {
  expect(getCroppedSize({ width: 1000, height: 1000 }, { ...neutralCrop, angle: 45 })).toEqual({
    width: 707,
    height: 707,
  });
});

test.each([
  [1, { width: 3000, height: 3000 }],
  [4 / 5, { width: 2400, height: 3000 }],
  [16 / 9, { width: 4000, height: 2250 }],
])('ratio %d selects %j', (ratio, expectedSize) => {
  expect(getCroppedSize(sourceSize, setCropRatio(sourceSize, centeredCrop, ratio))).toEqual(expectedSize);
});

test.each([
  ['a rotation', rotateCrop, { x: 0.7, y: 0.1 }],
  ['a horizontal flip', flipCropHorizontally, { x: 0.9, y: 0.3 }],
  ['a vertical flip', flipCropVertically, { x: 0.1, y: 0.7 }],
])('%s applies to the frame as it is shown', (_name, transformCrop, expectedPoint) => {
  fc.assert(
    fc.property(anyCrop, (crop) => {
      const sourcePoint = transformPoint(invertTransform(getCropTransform(sourceSize, crop)), { x: 0.1, y: 0.3 });
      const { x, y } = transformPoint(getCropTransform(sourceSize, transformCrop(crop)), sourcePoint);
      expect(Math.hypot(x - expectedPoint.x, y - expectedPoint.y)).toBeCloseTo(0, 2);
    }),
  );
});

test('every drag gives a crop that can be stored', () => {
  fc.assert(
    fc.property(anyCrop, anyDrag, (crop, drag) => {
      expect(() => parseEditStack({ crop: dragCrop(sourceSize, fitCrop(sourceSize, crop), drag) })).not.toThrow();
    }),
  );
});

test('a drag keeps a fixed ratio', () => {
  fc.assert(
    fc.property(anyCrop, anyDrag, (crop, drag) => {
      const dragged = dragCrop(sourceSize, fitCrop(sourceSize, crop), { ...drag, keepsRatio: true });
      expect(getCropRatio(sourceSize, dragged)).toBeCloseTo(getCropRatio(sourceSize, crop), 5);
    }),
  );
});

test('a moved crop slides along the edge that stops it', () => {
  const drag = { handle: { x: 0, y: 0 }, translation: { x: 0.9, y: -0.1 }, keepsRatio: false };
  expect(dragCrop(sourceSize, centeredCrop, drag)).toMatchObject({ x: expect.closeTo(0.5), y: expect.closeTo(0.15) });
});
