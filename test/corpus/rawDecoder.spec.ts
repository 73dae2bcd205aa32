import { readFileSync, writeFileSync } from 'node:fs';
import { Float16Array } from '@petamoriken/float16';
import { expect, test } from '@playwright/test';
import { buildRawDecoder, DCRAW_OPTIONS, DECODABLE_RAW_NAMES, runRawDecoder } from '../native/rawDecoder/runRawDecoder';
import { createDng } from '../support/syntheticRaw';
import { getCorpusPath, runProgram } from './corpus';

const CANON_PATH = getCorpusPath('raw/canon_30d_portrait.cr2');
const VALUES_BY_HALF_FLOAT_BITS = [...new Float16Array(Uint16Array.from({ length: 65536 }, (_, bits) => bits).buffer)];

function decodeFile(inputPath, sizeDivisor = 1) {
  const outputPath = test.info().outputPath('pixels.f16');
  const summary = runRawDecoder(inputPath, outputPath, sizeDivisor);
  const rgbBits = new Uint16Array(new Uint8Array(readFileSync(outputPath)).buffer).filter((_, index) => index % 4 < 3);
  return { ...summary, values: new Float32Array(rgbBits).map((bits) => VALUES_BY_HALF_FLOAT_BITS[bits]) };
}

function decodeBytes(bytes) {
  writeFileSync(test.info().outputPath('input.raw'), bytes);
  return decodeFile(test.info().outputPath('input.raw'));
}

function decodeReference(inputPath) {
  const ppm = runProgram('dcraw_emu', [...DCRAW_OPTIONS, '-Z', '-', inputPath]);
  const [header] = /^P6\s\d+ \d+\s65535\s/.exec(ppm.toString('latin1', 0, 32));
  return new Uint16Array(new Uint8Array(ppm.subarray(header.length).swap16()).buffer);
}

function getMean(values) {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

test.beforeAll(buildRawDecoder);

for (const fileName of DECODABLE_RAW_NAMES) {
  test(`the linear output for ${fileName} is within 1% of dcraw_emu`, () => {
    const { values } = decodeFile(getCorpusPath(`raw/${fileName}`));
    const expectedValues = decodeReference(getCorpusPath(`raw/${fileName}`));
    // dcraw_emu scales its output to fit 16 bits. The absolute level has a test of its own.
    const scale = getMean(expectedValues) / getMean(values);
    const maxError = expectedValues.reduce(
      (max, expected, index) => Math.max(max, Math.abs(values[index] * scale - expected) / Math.max(expected, 1)),
      0,
    );
    expect(maxError).toBeLessThan(0.01);
  });
}

test('a gray at 18% of the sensor range decodes to 0.18', () => {
  expect(getMean(decodeBytes(createDng({ getGray: () => 0.18 })).values)).toBeCloseTo(0.18, 3);
});

test('a clipped highlight is neutral and above white', () => {
  const color = decodeBytes(createDng({ getGray: () => 4 })).values.subarray(0, 3);
  expect(Math.max(...color) / Math.min(...color)).toBeLessThan(1.01);
  expect(Math.min(...color)).toBeGreaterThan(1.3);
});

test('a reduced decode has the brightness of the full one', () => {
  const inputPath = getCorpusPath('raw/canon_color_chart.dng');
  expect(getMean(decodeFile(inputPath, 5).values) / getMean(decodeFile(inputPath).values)).toBeCloseTo(1, 2);
});

test('a daylight photo has a daylight color temperature', () => {
  expect(Math.abs(decodeFile(CANON_PATH, 16).asShotKelvin - 5500)).toBeLessThan(500);
});

test('a truncated file is an error', () => {
  expect(() => decodeBytes(readFileSync(CANON_PATH).subarray(0, 3_000_000))).toThrow('LibRaw');
});
