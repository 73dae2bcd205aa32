import { hsv } from 'culori';
import { renderColors } from '../../../../test/support/renderColors';

function getChromaGain(color, adjustments) {
  const [output] = renderColors([color], { adjustments });
  return (Math.max(...output) - Math.min(...output)) / (Math.max(...color) - Math.min(...color));
}

test('saturation -100 gives the Rec.709 luma', () => {
  expect(renderColors([[255, 0, 0]], { adjustments: { saturation: -100 } })).toEqual([[54, 54, 54]]);
});

test('saturation 100 keeps the hue of a color near the gamut boundary', () => {
  const [output] = renderColors([[240, 140, 40]], { adjustments: { saturation: 100 } });
  expect(hsv(`rgb(${output.join(' ')})`).h).toBeCloseTo(30, 0);
});

test('vibrance strengthens a muted color more than a vivid one', () => {
  expect(getChromaGain([110, 120, 150], { vibrance: 100 })).toBeGreaterThan(
    getChromaGain([30, 70, 190], { vibrance: 100 }) + 0.3,
  );
});

test('vibrance strengthens skin less than an equally muted blue', () => {
  expect(getChromaGain([170, 135, 115], { vibrance: 100 })).toBeLessThan(
    getChromaGain([115, 135, 170], { vibrance: 100 }) - 0.2,
  );
});
