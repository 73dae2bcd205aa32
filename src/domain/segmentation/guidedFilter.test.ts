import { COEFFICIENT_COUNT, fitCoefficients } from './guidedFilter';

const CELL_COUNT = 32;
const CELL_EDGE = 4;
const EDGE = CELL_COUNT * CELL_EDGE;
/** The model selects the columns before this one. */
const OUTLINE_X = 64;

/** Returns the refined probability of each column of a gray image, whose codes are `getCode(x)`. */
function refineColumns(getCode, allowsWideFit) {
  const columns = Array.from({ length: EDGE * EDGE }, (_value, index) => index % EDGE);
  const guide = {
    pixels: Uint8Array.from(columns.flatMap((x) => Array(4).fill(getCode(x)))),
    gridSize: { width: CELL_COUNT, height: CELL_COUNT },
    cellEdge: CELL_EDGE,
  };
  const probabilities = { values: Float32Array.from(columns, (x) => Number(x < OUTLINE_X)), edge: EDGE };
  const coefficients = fitCoefficients(guide, probabilities, allowsWideFit);
  return columns.slice(0, EDGE).map((x) => {
    const [redGain, greenGain, blueGain, offset] = coefficients.subarray(Math.floor(x / CELL_EDGE) * COEFFICIENT_COUNT);
    return (redGain + greenGain + blueGain) * (getCode(x) / 255 - 0.5) + offset;
  });
}

test('the wide fit deselects background that shows through the subject near its outline', () => {
  const gapX = OUTLINE_X - 8;
  const getCode = (x) => (x === gapX || x >= OUTLINE_X ? 220 : 40);
  expect(refineColumns(getCode, false)[gapX]).toBeGreaterThan(0.9);
  expect(refineColumns(getCode, true)[gapX]).toBeLessThan(0.3);
});

test('the wide fit keeps the outline where both sides have the same colors', () => {
  const getCode = (x) => (x % 2 === 0 ? 220 : 40);
  expect(refineColumns(getCode, true)).toEqual(refineColumns(getCode, false));
});
