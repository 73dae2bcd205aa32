import { readFileSync, writeFileSync } from 'node:fs';
import { expect } from '@playwright/test';
import sharp from 'sharp';
import { getMeanCiede2000, readImage } from '../support/images';
import { test } from '../support/rendererTest';
import { getCorpusPath, listCorpusFiles, runProgram } from './corpus';

const EXPECTED_SIZES = {
  'canon_30d_portrait.cr2': { width: 2348, height: 3522 },
  'canon_color_chart.dng': { width: 1734, height: 1156 },
  'lossy.dng': { width: 256, height: 168 },
  'nikon_d1.nef': { width: 2012, height: 1324 },
};
const CANON_JOB = { inputPath: getCorpusPath('raw/canon_30d_portrait.cr2'), tier: 'free' };
const TWO_STOPS_DOWN = { adjustments: { exposure: -2 } };
// Regions of the Canon photo at the free tier's size.
const SUN_REGION = { left: 580, top: 400, width: 20, height: 50 };
const CLOUD_REGION = { left: 440, top: 670, width: 170, height: 130 };

async function getRegionStats(path, region) {
  return (await sharp(await sharp(path).extract(region).removeAlpha().toBuffer()).stats()).channels;
}

async function readThumbnail(image) {
  return readImage(await image.resize(32, 48, { fit: 'fill' }).png().toBuffer());
}

for (const [fileName, expectedSize] of Object.entries(EXPECTED_SIZES)) {
  test(`${fileName} exports upright at the size of its sensor`, async ({ renderFile }) => {
    const outputPath = await renderFile({ inputPath: getCorpusPath(`raw/${fileName}`) }, 'jpg');
    expect(await sharp(outputPath).metadata()).toMatchObject(expectedSize);
  });
}

for (const fileName of listCorpusFiles('raw')) {
  test(`the first half of ${fileName} is refused as incomplete`, async ({ renderFile }, testInfo) => {
    const bytes = readFileSync(getCorpusPath(`raw/${fileName}`));
    const inputPath = testInfo.outputPath(fileName);
    writeFileSync(inputPath, bytes.subarray(0, bytes.length / 2));
    await expect(renderFile({ inputPath })).rejects.toThrow('incomplete');
  });
}

test('a JPEG XL DNG is refused by name', async ({ renderFile }) => {
  await expect(renderFile({ inputPath: getCorpusPath('raw/iphone15_pro_jpeg_xl.dng') })).rejects.toThrow('JPEG XL DNG');
});

test("the default rendering is close to the camera's JPEG", async ({ renderFile }) => {
  const cameraJpeg = sharp(runProgram('exiftool', ['-b', '-PreviewImage', CANON_JOB.inputPath])).rotate(270);
  const rendering = sharp(await renderFile(CANON_JOB));
  const difference = getMeanCiede2000(await readThumbnail(rendering), await readThumbnail(cameraJpeg));
  expect(difference).toBeLessThan(3);
});

test('at -2 EV the clouds have detail that the same edit of the 8-bit export lacks', async ({ renderFile }) => {
  const rawEditPath = await renderFile({ ...CANON_JOB, editStack: TWO_STOPS_DOWN });
  const exportEditPath = await renderFile({ inputPath: await renderFile(CANON_JOB), editStack: TWO_STOPS_DOWN });
  const [, rawGreen] = await getRegionStats(rawEditPath, CLOUD_REGION);
  const [, exportGreen] = await getRegionStats(exportEditPath, CLOUD_REGION);
  expect(rawGreen.stdev).toBeGreaterThan(2 * exportGreen.stdev);
});

test('at -2 EV the sun stays neutral', async ({ renderFile }) => {
  const channels = await getRegionStats(await renderFile({ ...CANON_JOB, editStack: TWO_STOPS_DOWN }), SUN_REGION);
  const means = channels.map(({ mean }) => mean);
  expect(Math.max(...means) - Math.min(...means)).toBeLessThan(3);
});
