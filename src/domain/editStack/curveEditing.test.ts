import { ensureCurvePoint, moveCurvePoint, removeCurvePoint } from './curveEditing';
import { IDENTITY_CURVE } from './curves';
import { parseEditStack } from './editStack';

const curve = [
  { x: 0, y: 0.1 },
  { x: 0.5, y: 0.6 },
  { x: 1, y: 1 },
];

test('a new point lies on the curve', () => {
  expect(ensureCurvePoint(IDENTITY_CURVE, 0.25, 0.1).points[1]).toEqual({ x: 0.25, y: 0.25 });
});

test('a touch near a point selects it and adds none', () => {
  expect(ensureCurvePoint(curve, 0.55, 0.1)).toEqual({ points: curve, index: 1 });
});

test('a point stops before its neighbor and at the top', () => {
  expect(moveCurvePoint(curve, 1, { x: 2, y: 2 })[1]).toEqual({ x: 0.98, y: 1 });
});

test('an inner point can be removed', () => {
  expect(removeCurvePoint(curve, 1)).toEqual([curve[0], curve[2]]);
});

test('removing an end point resets it', () => {
  expect(removeCurvePoint(curve, 0)).toEqual([{ x: 0, y: 0 }, curve[1], curve[2]]);
});

test('a curve with unsorted points is rejected', () => {
  expect(() => parseEditStack({ curves: { rgb: curve.toReversed() } })).toThrow('strictly increasing');
});
