import { COLOR_CHART, renderColors } from '../../../../test/support/renderColors';

test('a horizontal flip reverses the pixels without filtering them', () => {
  expect(renderColors(COLOR_CHART, { crop: { flipHorizontal: true } })).toEqual(COLOR_CHART.toReversed());
});
