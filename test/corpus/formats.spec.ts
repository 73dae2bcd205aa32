import { readFileSync, writeFileSync } from 'node:fs';
import { expect } from '@playwright/test';
import sharp from 'sharp';
import { createSolidPng, getMeanCiede2000, readImage } from '../support/images';
import { test } from '../support/rendererTest';
import { getCorpusPath, listCorpusFiles, runProgram } from './corpus';

async function getConversionArguments(inputPath, testInfo) {
  const sourceProfile = runProgram('exiftool', ['-b', '-ICC_Profile', inputPath]);
  if (sourceProfile.length === 0) return ['-colorspace', 'sRGB'];
  const { icc } = await sharp(
    await sharp(await createSolidPng([0, 0, 0]))
      .withIccProfile('srgb')
      .toBuffer(),
  ).metadata();
  const [sourcePath, srgbPath] = [testInfo.outputPath('source.icc'), testInfo.outputPath('srgb.icc')];
  writeFileSync(sourcePath, sourceProfile);
  writeFileSync(srgbPath, icc);
  // ImageMagick reads HEIC as YCbCr without its profile.
  const assignment = inputPath.endsWith('.heic') ? ['-colorspace', 'sRGB', '-profile', sourcePath] : [];
  return [...assignment, '-profile', srgbPath];
}

for (const fileName of listCorpusFiles('formats')) {
  const inputPath = getCorpusPath(`formats/${fileName}`);

  test(`${fileName} exports upright in the colors of a managed conversion`, async ({ renderFile }, testInfo) => {
    const conversion = await getConversionArguments(inputPath, testInfo);
    const reference = runProgram('convert', [
      inputPath,
      '-auto-orient',
      '+repage',
      ...conversion,
      '-background',
      'white',
      '-alpha',
      'remove',
      '-strip',
      '-depth',
      '8',
      '-compress',
      'none',
      'tiff:-',
    ]);
    const difference = getMeanCiede2000(await readImage(await renderFile({ inputPath })), await readImage(reference));
    expect(difference).toBeLessThan(fileName.endsWith('.heic') ? 1.5 : 1);
  });

  test(`the first half of ${fileName} is refused as incomplete`, async ({ renderFile }, testInfo) => {
    const bytes = readFileSync(inputPath);
    writeFileSync(testInfo.outputPath(fileName), bytes.subarray(0, bytes.length / 2));
    await expect(renderFile({ inputPath: testInfo.outputPath(fileName) })).rejects.toThrow('incomplete');
  });
}
