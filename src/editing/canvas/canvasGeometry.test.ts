import { transformPoint } from '../../domain/affineTransform';
import { parseEditStack } from '../../domain/editStack/editStack';
import { getCanvasGeometry } from './canvasGeometry';

// The right half of the source, zoomed to its top left quarter.
const layout = {
  crop: parseEditStack({ crop: { x: 0.5, w: 0.5 } }).crop,
  viewport: { zoom: 2, center: { x: 0.25, y: 0.25 } },
  angle: 0,
};
const geometry = getCanvasGeometry(layout, { width: 2000, height: 1000 }, { width: 400, height: 400 });

test('a view point converts to the frame under zoom', () => {
  expect(transformPoint(geometry.viewToFrame, { x: 400, y: 200 })).toEqual({
    x: expect.closeTo(0.5),
    y: expect.closeTo(0.25),
  });
});

test('a view point converts to the source through the crop', () => {
  expect(transformPoint(geometry.viewToSource, { x: 400, y: 200 })).toEqual({
    x: expect.closeTo(0.75),
    y: expect.closeTo(0.25),
  });
});
