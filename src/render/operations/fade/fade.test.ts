import { renderGrayRow } from '../../../../test/support/renderColors';

test('fade 100 moves black to 20% and white to 94%', () => {
  expect(renderGrayRow([0, 255], { adjustments: { fade: 100 } })).toEqual([51, 240]);
});
