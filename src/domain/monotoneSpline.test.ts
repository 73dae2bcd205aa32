import fc from 'fast-check';
import { createMonotoneSpline } from './monotoneSpline';

const codeValue = fc.integer({ min: 0, max: 255 });
const curve = fc
  .uniqueArray(fc.record({ x: codeValue, y: codeValue }), { minLength: 2, selector: ({ x }) => x })
  .map((points) => points.toSorted((first, second) => first.x - second.x));

test('the spline never overshoots the points on either side', () => {
  fc.assert(
    fc.property(curve, (points) => {
      const spline = createMonotoneSpline(points);
      const overshoots = points.slice(1).flatMap((end, index) => {
        const start = points[index];
        const values = Array.from({ length: end.x - start.x }, (_value, offset) => spline(start.x + offset + 0.5));
        return values.map((y) => Math.max(y - Math.max(start.y, end.y), Math.min(start.y, end.y) - y));
      });
      expect(Math.max(...overshoots)).toBeLessThan(1e-9);
    }),
  );
});

test('the slope is continuous at a point', () => {
  const spline = createMonotoneSpline([
    { x: 0, y: 0 },
    { x: 0.3, y: 0.6 },
    { x: 1, y: 1 },
  ]);
  expect((spline(0.3001) - 0.6) / (0.6 - spline(0.2999))).toBeCloseTo(1, 2);
});
