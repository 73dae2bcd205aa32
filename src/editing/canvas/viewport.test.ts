import { changeViewport, FITTED_VIEWPORT, getFrameRect } from './viewport';

const frameSize = { width: 2000, height: 1000 };
const viewSize = { width: 400, height: 400 };

function getChangedRect(change) {
  return getFrameRect(changeViewport(FITTED_VIEWPORT, change, frameSize, viewSize), frameSize, viewSize);
}

test('a fitted frame is centered', () => {
  expect(getFrameRect(FITTED_VIEWPORT, frameSize, viewSize)).toEqual({ x: 0, y: 100, width: 400, height: 200 });
});

test('zooming keeps the focus on the same point of the frame', () => {
  const rect = getChangedRect({ zoom: 4, focus: { x: 100, y: 200 }, translation: { x: 0, y: 0 } });
  expect((100 - rect.x) / rect.width).toBe(0.25);
});

test('panning stops at the edge of the frame', () => {
  expect(getChangedRect({ zoom: 4, focus: { x: 0, y: 0 }, translation: { x: 5000, y: 0 } }).x).toBe(0);
});
