import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { decodeVideoFile } from '../support/decodeVideoFile';
import { createChart, createSolidPng, getPixel } from '../support/images';
import { describeVideoFile, getVideoFixture } from '../support/videoFile';
import { createUpload, dragSlider, exportPng, getCanvas, pressControl, saveExport, subscribeToPro, test } from './app';
import { openTemplate } from './layerActions';

const RED = [200, 40, 40];
const BLUE = [40, 40, 200];

async function openDiptych(page, firstPhoto = createSolidPng(RED)) {
  const files = [createUpload('first.png', await firstPhoto), createUpload('second.png', await createSolidPng(BLUE))];
  await openTemplate(page, 'Clean', 'Diptych', files);
}

function getSlotColors(image) {
  return [0.25, 0.75].map((yFraction) => getPixel(image, image.width / 2, image.height * yFraction));
}

test('a photo template exports its swapped slots on its page', async ({ page }) => {
  await subscribeToPro(page);
  await openDiptych(page);
  await pressControl(page, 'Swap');
  await pressControl(page, 'Slot 2', 'tab');
  const image = await exportPng(page);
  expect(image).toMatchObject({ width: 2160, height: 2700 });
  expect(getSlotColors(image)).toEqual([BLUE, RED]);
  expect(getPixel(image, 20, 20)).toEqual([255, 255, 255]);
});

test('a drag pans the slot under it', async ({ page }) => {
  await subscribeToPro(page);
  await openDiptych(
    page,
    createChart(30, 60, (_x, y) => (y < 20 ? RED : BLUE))
      .png()
      .toBuffer(),
  );
  const { x, y, width, height } = await getCanvas(page).boundingBox();
  await page.mouse.move(x + width / 2, y + 0.2 * height);
  await page.mouse.down();
  await page.mouse.move(x + width / 2, y + 0.8 * height, { steps: 8 });
  await page.mouse.up();
  expect(getSlotColors(await exportPng(page))).toEqual([RED, BLUE]);
});

test('one look covers all slots, over the grade of each', async ({ page }) => {
  await subscribeToPro(page);
  await openDiptych(page, createSolidPng(BLUE, 8, 8));
  await pressControl(page, 'Grade');
  await pressControl(page, 'Adjust', 'tab');
  await dragSlider(page, 'Exposure', 0.2);
  await pressControl(page, 'Back');
  await pressControl(page, 'Looks', 'tab');
  await pressControl(page, 'Silver', 'radio');
  const [graded, ungraded] = getSlotColors(await exportPng(page));
  expect([graded, ungraded].every(([red, , blue]) => Math.abs(red - blue) < 12)).toBe(true);
  expect(graded[1]).toBeGreaterThan(ungraded[1] + 15);
});

test('a template with a clip exports as video', async ({ page }) => {
  await subscribeToPro(page);
  const files = [
    createUpload('black.png', await createSolidPng([0, 0, 0])),
    createUpload('counter.mp4', await readFile(getVideoFixture('counter'))),
  ];
  await openTemplate(page, 'Clean', 'Widescreen', files);
  await pressControl(page, 'Export');
  await pressControl(page, '720p', 'radio');
  const bytes = await saveExport(page);
  const { frames } = await decodeVideoFile(page, bytes, [0.3, 1.5]);
  expect(await describeVideoFile(bytes)).toMatchObject({
    container: 'MP4',
    width: 720,
    height: 900,
    audioCodec: 'aac',
  });
  expect(frames[1].maxCode).toBeGreaterThan(frames[0].maxCode + 80);
  expect(frames[1].cornerCode).toBeLessThan(4);
});

test('exporting a template on the free tier opens the Paywall', async ({ page }) => {
  await openDiptych(page);
  await pressControl(page, 'Export');
  await expect(page.getByRole('button', { name: 'Subscribe' })).toBeVisible();
});
