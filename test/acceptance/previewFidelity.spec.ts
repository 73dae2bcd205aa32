import { expect } from '@playwright/test';
import sharp from 'sharp';
import { createChart, getMaxDifference, getMeanCiede2000, getPixel, readImage } from '../support/images';
import {
  createUpload,
  exportPng,
  getCanvas,
  getProjectTile,
  importMediaFiles,
  openNewPhoto,
  openProject,
  pressControl,
  test,
} from './app';

const QUADRANT_COLORS = [
  [200, 40, 40],
  [40, 180, 70],
  [50, 70, 200],
  [230, 180, 150],
];

function createQuadrantChart() {
  return createChart(128, 128, (x, y) => QUADRANT_COLORS[Math.floor(x / 64) + 2 * Math.floor(y / 64)]);
}

/** Returns the four colors around the center of `image` as a 2×2 image. */
function sampleQuadrants(image) {
  const colors = [-20, 20].flatMap((y) =>
    [-20, 20].map((x) => getPixel(image, image.width / 2 + x, image.height / 2 + y)),
  );
  return { data: colors.flat(), width: 2, height: 2 };
}

async function readQuadrants(locator) {
  return sampleQuadrants(await readImage(await locator.screenshot()));
}

for (const profile of ['srgb', 'p3']) {
  test(`the export of a chart with the ${profile} profile has the colors of its preview`, async ({ page }) => {
    await openNewPhoto(page, await createQuadrantChart().withIccProfile(profile).png().toBuffer());
    const exported = sampleQuadrants(await exportPng(page));
    await expect.poll(async () => getMeanCiede2000(await readQuadrants(getCanvas(page)), exported)).toBeLessThan(1);
  });
}

test('the thumbnail, the preview and the export are upright in all eight EXIF orientations', async ({ page }) => {
  test.slow();
  for (let orientation = 1; orientation <= 8; orientation++) {
    const name = `orientation${orientation}`;
    const jpeg = await createQuadrantChart().withMetadata({ orientation }).jpeg().toBuffer();
    const expected = sampleQuadrants(await readImage(await sharp(jpeg, { autoOrient: true }).png().toBuffer()));
    const getError = ({ data }) => getMaxDifference(data, expected.data);
    await importMediaFiles(page, [createUpload(`${name}.jpg`, jpeg)]);
    await expect.poll(() => readQuadrants(getProjectTile(page, name)).then(getError)).toBeLessThan(8);
    await openProject(page, name);
    await expect.poll(() => readQuadrants(getCanvas(page)).then(getError)).toBeLessThan(8);
    expect(getError(sampleQuadrants(await exportPng(page)))).toBeLessThan(8);
    await pressControl(page, 'Back');
  }
});
