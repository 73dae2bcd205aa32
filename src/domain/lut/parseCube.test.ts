import fc from 'fast-check';
import { createCubeText } from '../../../test/support/cubeText';
import { CubeParseError } from './cubeHeader';
import { parseCube } from './parseCube';

const PROPERTY_OPTIONS = { seed: 20270107, numRuns: 150 };
const CLEAN_TEXT = createCubeText(3);

const tableArbitrary = fc.integer({ min: 2, max: 4 }).chain((size) => {
  const value = fc.float({ min: -2, max: 4, noNaN: true }).map((number) => number + 0);
  return fc.record({
    size: fc.constant(size),
    rows: fc.array(fc.tuple(value, value, value), { minLength: size ** 3, maxLength: size ** 3 }),
  });
});

function formatTable({ size, rows }, separator = ' ', newline = '\n') {
  return [`LUT_3D_SIZE${separator}${size}`, ...rows.map((row) => row.join(separator))].join(newline);
}

test('any table parses to its own values, whatever its whitespace', async () => {
  const property = fc.asyncProperty(
    tableArbitrary,
    fc.constantFrom(' ', '\t', '  '),
    fc.constantFrom('\n', '\r\n', '\r', ' \n\n'),
    async (table, separator, newline) => {
      const { cube } = await parseCube(formatTable(table, separator, newline));
      expect([...cube.values]).toEqual(table.rows.flat());
    },
  );
  await fc.assert(property, PROPERTY_OPTIONS);
});

test('any table with a missing row is rejected', async () => {
  const property = fc.asyncProperty(tableArbitrary, fc.nat(), async ({ size, rows }, number) => {
    await expect(parseCube(formatTable({ size, rows: rows.toSpliced(number % rows.length, 1) }))).rejects.toMatchObject(
      { code: 'lutRowCountWrong', params: { expectedRowCount: size ** 3, rowCount: size ** 3 - 1 } },
    );
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});

test('any corruption gives either finite values or a CubeParseError', async () => {
  const property = fc.asyncProperty(
    fc.nat(CLEAN_TEXT.length),
    fc.string({ unit: 'binary-ascii' }),
    async (index, insertion) => {
      const isHandled = await parseCube(CLEAN_TEXT.slice(0, index) + insertion + CLEAN_TEXT.slice(index)).then(
        ({ cube }) => cube.values.every(Number.isFinite),
        (error) => error instanceof CubeParseError,
      );
      expect(isHandled).toBe(true);
    },
  );
  await fc.assert(property, PROPERTY_OPTIONS);
});

test.each([
  ['a byte order mark', `\uFEFF${CLEAN_TEXT}`],
  ['comments', `# first\n${CLEAN_TEXT.replaceAll('\n', ' # trailing\n# between\n')}`],
  ['exponents', CLEAN_TEXT.replaceAll('0.500000', '5.0E-1')],
  ['vendor keywords', `TITLE "Café #2"\nLUT_IN_VIDEO_RANGE\n${CLEAN_TEXT}`],
  ['a lowercase keyword', CLEAN_TEXT.toLowerCase()],
])('a file with %s parses like the clean file', async (_description, text) => {
  expect(await parseCube(text)).toEqual(await parseCube(CLEAN_TEXT));
});

test.each([
  ['no size', '0 0 0\n', 'lutSizeMissing', {}],
  ['a size above 65', 'LUT_3D_SIZE 66\n', 'lutSizeInvalid', { min: 2, max: 65 }],
  ['a short row', 'LUT_3D_SIZE 2\n0 0\n', 'lutLineInvalid', { lineNumber: 2, expectedCount: 3 }],
  ['NaN', 'LUT_3D_SIZE 2\nnan 0 0\n', 'lutLineInvalid', { lineNumber: 2, expectedCount: 3 }],
  ['an extra row', `${CLEAN_TEXT}0 0 0\n`, 'lutRowCountWrong', { expectedRowCount: 27, rowCount: 28 }],
  ['an empty domain', `DOMAIN_MIN 1 0 0\n${CLEAN_TEXT}`, 'lutDomainEmpty', { min: '1 0 0', max: '1 1 1' }],
])('a file with %s is rejected with its cause', async (_description, text, code, params) => {
  await expect(parseCube(text)).rejects.toMatchObject({ code, params });
});

test('a shaper takes the rows before the 3D table', async () => {
  const { shaper } = await parseCube(
    CLEAN_TEXT.replace('\n', '\nLUT_1D_SIZE 2\nLUT_1D_INPUT_RANGE -1 2\n1 1 1\n0 0 0\n'),
  );
  expect(shaper).toEqual({
    size: 2,
    domainMin: [-1, -1, -1],
    domainMax: [2, 2, 2],
    values: Float32Array.of(1, 1, 1, 0, 0, 0),
  });
});
