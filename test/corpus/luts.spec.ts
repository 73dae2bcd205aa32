import { readFileSync, writeFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { expect } from '@playwright/test';
import { createChart, getMaxDifference, readImage } from '../support/images';
import { test } from '../support/rendererTest';
import { getCorpusPath, listCorpusFiles, runProgram } from './corpus';
import { createReferenceLut } from './referenceLut';

const OVERSIZED_LUT = 'over_8mb_65.cube.gz';
/** ffmpeg misreads or refuses these. */
const FLOAT64_REFERENCE_PATTERN = /1d|domain|input_range|bom/;
/** Every fifth code value on each axis. */
const LEVEL_COUNT = 52;

async function prepareJob(fileName, testInfo) {
  const job = { inputPath: testInfo.outputPath('chart.png'), lutPath: testInfo.outputPath('look.cube') };
  const bytes = readFileSync(getCorpusPath(`luts/${fileName}`));
  writeFileSync(job.lutPath, fileName.endsWith('.gz') ? gunzipSync(bytes) : bytes);
  await createChart(LEVEL_COUNT ** 2, LEVEL_COUNT, (x, y) => [
    (x % LEVEL_COUNT) * 5,
    Math.floor(x / LEVEL_COUNT) * 5,
    y * 5,
  ]).toFile(job.inputPath);
  return job;
}

function applyWithFfmpeg({ data, width, height }, lutPath) {
  const rawPath = `${lutPath}.rgb48`;
  writeFileSync(
    rawPath,
    Uint16Array.from(data, (code) => code * 257),
  );
  const rawFormat = ['-f', 'rawvideo', '-pix_fmt', 'rgb48le'];
  const output = runProgram('ffmpeg', [
    ...rawFormat,
    '-s',
    `${width}x${height}`,
    '-i',
    rawPath,
    '-vf',
    `lut3d=${lutPath}:interp=tetrahedral`,
    ...rawFormat,
    '-',
  ]);
  return Float64Array.from(data, (_code, index) => output.readUInt16LE(index * 2) / 257);
}

function applyInFloat64({ data }, lutPath) {
  const mapColor = createReferenceLut(readFileSync(lutPath, 'utf8'));
  const output = Float64Array.from(data, (code) => code / 255);
  for (let offset = 0; offset < output.length; offset += 3)
    output.set(mapColor([...output.subarray(offset, offset + 3)]), offset);
  return output.map((value) => value * 255);
}

for (const fileName of listCorpusFiles('luts').filter((name) => name !== OVERSIZED_LUT)) {
  test(`${fileName} matches its reference within 1 code value`, async ({ renderFile }, testInfo) => {
    const job = await prepareJob(fileName, testInfo);
    const applyReference = FLOAT64_REFERENCE_PATTERN.test(fileName) ? applyInFloat64 : applyWithFfmpeg;
    const output = await readImage(await renderFile(job));
    expect(
      getMaxDifference(output.data, applyReference(await readImage(job.inputPath), job.lutPath)),
    ).toBeLessThanOrEqual(1);
  });
}

test(`${OVERSIZED_LUT} is refused`, async ({ renderFile }, testInfo) => {
  await expect(renderFile(await prepareJob(OVERSIZED_LUT, testInfo))).rejects.toThrow(
    /This LUT file could not be read.*8 MB/,
  );
});
