import { getVisibleLayers } from './composition';
import { createTextLayer } from './editStack/textLayer';

const TITLE = {
  layer: createTextLayer({ text: 'Title', opacity: 0.8 }),
  timing: { startMs: 1000, inMs: 0, outMs: 2000 },
  fadeInMs: 400,
  fadeOutMs: 0,
};

test.each([
  [900, []],
  [1200, [0.4]],
  [2000, [0.8]],
  [3000, []],
])('at %d ms a timed layer has the opacities %j', (timeMs, expected) => {
  expect(getVisibleLayers({ layers: [TITLE] }, timeMs).map(({ opacity }) => opacity)).toEqual(expected);
});
