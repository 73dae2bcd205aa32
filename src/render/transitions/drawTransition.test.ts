import { Skia } from '@shopify/react-native-skia';
import { runInWorkletRuntime } from '../../../test/worklets/workletRuntime';
import { TRANSITION_TYPES } from '../../domain/editStack/clip';
import { renderPixels } from '../offscreen';
import { drawTransition } from './drawTransition';

const SIZE = { width: 18, height: 32 };

function renderTransition(type, progress, seed, content = 'image') {
  'worklet';
  const drawings = ['#404040', '#808080'].map((color) => (canvas) => canvas.drawColor(Skia.Color(color)));
  return [
    ...new Uint32Array(
      renderPixels({ x: 0, y: 0, ...SIZE }, (canvas) =>
        drawTransition(canvas, { type, progress, seed }, SIZE, drawings, content),
      ),
    ),
  ];
}

test.each(TRANSITION_TYPES)('%s starts on the outgoing clip and ends on the incoming one', (type) => {
  expect(new Set(renderTransition(type, 0, 0.3))).toEqual(new Set([0xff404040]));
  expect(new Set(renderTransition(type, 1, 0.3))).toEqual(new Set([0xff808080]));
});

test.each([
  ['dissolve', 0xff606060],
  ['dipToBlack', 0xff000000],
])('the middle of %s is uniform', (type, expectedPixel) => {
  expect(new Set(renderTransition(type, 0.5, 0))).toEqual(new Set([expectedPixel]));
});

test.each(TRANSITION_TYPES)('%s adds no light to a subject matte', (type) => {
  const redCodes = renderTransition(type, 0.5, 0.3, 'subjectMatte').map((pixel) => pixel & 0xff);
  expect(Math.max(...redCodes)).toBeLessThanOrEqual(0x80);
});

test('Film Burn depends on its seed', () => {
  expect(renderTransition('filmBurn', 0.5, 0.2)).not.toEqual(renderTransition('filmBurn', 0.5, 0.7));
});

test('Film Burn renders the same on a worklet runtime', () => {
  expect([...runInWorkletRuntime(renderTransition, 'filmBurn', 0.5, 0.2)]).toEqual(
    renderTransition('filmBurn', 0.5, 0.2),
  );
});
