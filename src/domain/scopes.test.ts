import { getVectorscopePoint, plotScope, SCOPE_PLOT_SIZE, SCOPE_SAMPLE_SIZE } from './scopes';

const { width, height } = SCOPE_PLOT_SIZE;
/** The 75% bars, with the BT.709 vectorscope angle of each in degrees. */
const COLOR_BARS = [
  [[191, 191, 0], 175],
  [[0, 191, 191], 283],
  [[0, 191, 0], 230],
  [[191, 0, 191], 50],
  [[191, 0, 0], 103],
  [[0, 0, 191], 355],
];
const getBarColor = (x) => COLOR_BARS[Math.floor((x * COLOR_BARS.length) / width)][0];
const getRampColor = (x) => Array(3).fill(Math.round((x * 255) / (width - 1)));

function plotChart(type, getColor) {
  const row = Array.from({ length: width }, (_value, x) => [...getColor(x), 255]).flat();
  return plotScope(type, Uint8Array.from(Array(SCOPE_SAMPLE_SIZE.height).fill(row).flat()));
}

/** Returns the lit points of one channel of a plot, with `level` from 0 at the bottom to 1 at the top. */
function getTrace({ pixels }, channel = 0) {
  const codes = new Uint8Array(pixels);
  return Array.from({ length: width * height }, (_value, index) => index)
    .filter((index) => codes[index * 4 + channel] > 0)
    .map((index) => ({ x: index % width, level: 1 - Math.floor(index / width) / (height - 1) }));
}

test('the waveform of a ramp is the diagonal', () => {
  const trace = getTrace(plotChart('waveform', getRampColor));
  expect(trace).toHaveLength(width);
  expect(Math.max(...trace.map(({ x, level }) => Math.abs(level - x / (width - 1))))).toBeLessThan(1 / height);
});

test.each([0, 1, 2])('the parade shows channel %i of the bars at 0 and 0.75 in its own third', (channel) => {
  const trace = getTrace(plotChart('parade', getBarColor), channel);
  expect(new Set(trace.map(({ level }) => level.toFixed(2)))).toEqual(new Set(['0.00', '0.75']));
  expect(new Set(trace.map(({ x }) => Math.floor((x * 3) / width)))).toEqual(new Set([channel]));
});

test.each(COLOR_BARS)('the vectorscope puts %j at %i°', (color, expectedDegrees) => {
  const [x, y] = getVectorscopePoint(...color);
  expect(Math.round(360 + (Math.atan2(height / 2 - y, x - width / 2) * 180) / Math.PI) % 360).toBe(expectedDegrees);
});

test('the vectorscope of the bars has six points', () => {
  expect(getTrace(plotChart('vectorscope', getBarColor))).toHaveLength(6);
});

test('the histogram of a ramp is flat', () => {
  const trace = getTrace(plotChart('histogram', getRampColor));
  const barHeights = Array.from({ length: width }, (_value, column) => trace.filter(({ x }) => x === column).length);
  expect(Math.min(...barHeights) / Math.max(...barHeights)).toBeGreaterThan(0.8);
});

test.each([
  [[0, 0, 0], { clipsShadows: true, clipsHighlights: false }],
  [[255, 120, 120], { clipsShadows: false, clipsHighlights: true }],
  [[191, 0, 0], { clipsShadows: false, clipsHighlights: false }],
])('the histogram of %j has the clipping marks %j', (color, expectedMarks) => {
  expect(plotChart('histogram', () => color)).toMatchObject(expectedMarks);
});
