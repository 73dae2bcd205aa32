import { renderGray } from '../../../../test/support/renderColors';

const editStack = { adjustments: { exposure: 1 } };

test('highlights that exposure pushes above white stay distinct', () => {
  expect(renderGray(200, editStack)).toBeLessThan(renderGray(230, editStack));
});

test('white stays white', () => {
  expect(renderGray(255, editStack)).toBe(255);
});
