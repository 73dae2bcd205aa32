import { findSnapTargets } from './snapping';

const FREE_TRANSFORM = { x: 0.1, y: 0.1, scale: 1, rot: 20 };

test.each([
  [{}, {}],
  [{ x: 0.51 }, { x: 0.5 }],
  [{ y: 0.81 }, { y: 0.8 }],
  [{ rot: 88 }, { rot: 90 }],
])('the transform %j snaps to %j', (fields, expected) => {
  expect(findSnapTargets({ ...FREE_TRANSFORM, ...fields }, [{ x: 0.9, y: 0.8 }], { width: 400, height: 300 })).toEqual(
    expected,
  );
});
