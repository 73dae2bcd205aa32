import { createColorFrame } from '../../../test/support/renderColors';
import { renderPixels } from '../offscreen';
import { drawHistogram } from './histogram';

const size = { width: 64, height: 4 };

/** Returns, for each channel, the center of the plotted columns as a code value. */
function findPeakCodes(color, editStack) {
  const plot = { frame: createColorFrame([color], editStack), size, channelMask: [1, 1, 1] };
  const topRow = new Uint8Array(
    renderPixels({ x: 0, y: 0, ...size, height: 1 }, (canvas) => drawHistogram(canvas, plot)),
  );
  return [0, 1, 2].map((channel) => {
    const levels = Array.from({ length: size.width }, (_value, x) => topRow[x * 4 + channel]);
    return ((levels.indexOf(Math.max(...levels)) + 0.5) / size.width) * 255;
  });
}

test('each channel peaks within one bin of its graded value', () => {
  const invertingCurve = [
    { x: 0, y: 1 },
    { x: 1, y: 0 },
  ];
  const peakCodes = findPeakCodes([40, 100, 220], { curves: { rgb: invertingCurve } });
  expect(peakCodes).toEqual([215, 155, 35].map((code) => expect.closeTo(code, -1)));
});
