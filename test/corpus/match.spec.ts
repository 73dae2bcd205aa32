import { expect } from '@playwright/test';
import { oklch } from 'culori';
import sharp from 'sharp';
import { getMedian } from '../../bench/benchmark';
import { openEntryPage } from '../../dev/preview/openEntryPage';
import { createReferenceLook } from '../../src/domain/match/createReferenceLook';
import { getMeanCiede2000, readImage } from '../support/images';
import { test } from '../support/rendererTest';
import { getCorpusPath, listCorpusFiles } from './corpus';
import { shiftLighting } from './shiftLighting';

/** Stops, kelvin, and the fractions cropped from the left, top, right and bottom. */
const SHIFTS = [
  [-1, 1500, [0.1, 0, 0, 0.1]],
  [1, -1500, [0, 0.1, 0.1, 0]],
  [0.5, 750, [0.02, 0.05, 0.03, 0]],
  [-0.5, -750, [0.05, 0.01, 0.05, 0.04]],
];
const PHOTO_NAMES = listCorpusFiles('photos');

async function readPhoto(name, width) {
  return readImage(
    await sharp(getCorpusPath(`photos/${name}`))
      .resize(width)
      .png()
      .toBuffer(),
  );
}

async function openMatcher(browser, baseURL, renderFile) {
  const page = await openEntryPage(browser, baseURL, 'test/corpus/match.page', 'matchInput');
  return async (inputPath, referencePath) => {
    await page.locator('#reference').setInputFiles(referencePath);
    await page.locator('#input').setInputFiles(inputPath);
    return renderFile({ inputPath, editStack: await page.evaluate(() => globalThis.matchInput()) });
  };
}

test('shifted and cropped copies match their originals within a median CIEDE2000 of 2', async ({
  browser,
  baseURL,
  renderFile,
}, testInfo) => {
  test.slow();
  const renderMatched = await openMatcher(browser, baseURL, renderFile);
  const differences = [];
  for (const name of PHOTO_NAMES) {
    const original = await readPhoto(name, 400);
    const referencePath = testInfo.outputPath(`${name}.png`);
    await shiftLighting(original, 0, 0).toFile(referencePath);
    for (const [stops, kelvinShift, insets] of SHIFTS) {
      const [left, top, right, bottom] = insets.map((inset, index) =>
        Math.round(inset * (index % 2 ? original.height : original.width)),
      );
      const crop = { left, top, width: original.width - left - right, height: original.height - top - bottom };
      const inputPath = testInfo.outputPath(`${name}${stops}.png`);
      await shiftLighting(original, stops, kelvinShift).extract(crop).toFile(inputPath);
      const expected = await readImage(await sharp(referencePath).extract(crop).toBuffer());
      differences.push(getMeanCiede2000(await readImage(await renderMatched(inputPath, referencePath)), expected));
    }
  }
  console.log(`Median CIEDE2000 of ${differences.length} matched copies: ${getMedian(differences).toFixed(2)}`);
  expect(getMedian(differences)).toBeLessThan(2);
});

test('a landscape matched to a portrait keeps its own average color', async ({ browser, baseURL, renderFile }) => {
  const renderMatched = await openMatcher(browser, baseURL, renderFile);
  const [landscapePath, portraitPath] = ['landscape_blue_sky', 'portrait_golden_hour'].map((name) =>
    getCorpusPath(`photos/${name}.jpg`),
  );
  const [landscape, portrait, matched] = await Promise.all(
    [landscapePath, portraitPath, await renderMatched(landscapePath, portraitPath)].map(async (path) =>
      readImage(await sharp(path).resize(1, 1, { fit: 'fill' }).png().toBuffer()),
    ),
  );
  expect(getMeanCiede2000(matched, portrait)).toBeGreaterThan(getMeanCiede2000(landscape, portrait) / 2);
});

async function readColors(name) {
  const { data } = await readPhoto(name, 64);
  return Array.from({ length: data.length / 3 }, (_value, index) =>
    [0, 1, 2].map((channel) => data[index * 3 + channel] / 255),
  );
}

/** Returns a lookup, at the nearest point, in the look from a neutral portrait to the photo `name`. */
async function createLookup(name) {
  const { size, values } = (
    await createReferenceLook(await readColors('portrait_medium_skin_man.jpg'), await readColors(name))
  ).cube;
  const lookUp = (color) => {
    const [red, green, blue] = color.map((level) => Math.round(level * (size - 1)));
    const [r, g, b] = values.subarray(((blue * size + green) * size + red) * 3);
    return oklch({ mode: 'rgb', r, g, b });
  };
  return { size, lookUp };
}

for (const name of PHOTO_NAMES) {
  test(`the look of ${name} has no flat or steep step on a gray ramp`, async () => {
    const { size, lookUp } = await createLookup(name);
    const lightnesses = Array.from(
      { length: size - 1 },
      (_value, index) => lookUp(Array(3).fill((index + 1) / (size - 1))).l,
    );
    const slopes = lightnesses.slice(1).map((lightness, index) => (lightness - lightnesses[index]) * (size - 1));
    expect(Math.min(...slopes)).toBeGreaterThan(0.25);
    expect(Math.max(...slopes)).toBeLessThan(2);
  });

  test(`the look of ${name} keeps skin between red and yellow`, async () => {
    const { lookUp } = await createLookup(name);
    // The dark and light skin patches of the ColorChecker.
    const hues = [
      [0.45, 0.32, 0.27],
      [0.76, 0.59, 0.51],
    ].map((color) => lookUp(color).h);
    expect(Math.min(...hues)).toBeGreaterThan(20);
    expect(Math.max(...hues)).toBeLessThan(75);
  });
}
