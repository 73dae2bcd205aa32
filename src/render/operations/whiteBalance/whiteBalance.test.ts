import { wcagLuminance } from 'culori';
import { renderColors } from '../../../../test/support/renderColors';

function renderBalancedGray(adjustments) {
  return renderColors([[118, 118, 118]], { adjustments })[0];
}

test('positive temperature makes gray warmer', () => {
  const [red, green, blue] = renderBalancedGray({ temp: 50 });
  expect(red).toBeGreaterThan(green);
  expect(green).toBeGreaterThan(blue);
});

test('positive tint makes gray magenta', () => {
  const [red, green, blue] = renderBalancedGray({ tint: 50 });
  expect(green).toBeLessThan(Math.min(red, blue));
});

test.each([{ temp: 100 }, { temp: -100 }, { tint: 100 }, { tint: -100 }])(
  '%j keeps the luminance of gray',
  (adjustments) => {
    expect(wcagLuminance(`rgb(${renderBalancedGray(adjustments).join(' ')})`)).toBeCloseTo(0.181, 2);
  },
);
