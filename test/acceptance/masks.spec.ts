import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { brushCenter } from '../support/brush';
import { createSolidPng, getPixel, readImage } from '../support/images';
import {
  dragSlider,
  exportPng,
  getCanvas,
  importMediaFiles,
  openNewPhoto,
  openProject,
  pressControl,
  readCenterColor,
  restartApp,
  test,
} from './app';

const BLUE = [60, 90, 160];

async function addMask(page, content, kindName) {
  await openNewPhoto(page, content);
  await pressControl(page, 'Masks', 'tab');
  await pressControl(page, kindName);
}

function waitForHighlight(page) {
  return expect.poll(async () => (await readCenterColor(getCanvas(page)))[0]).toBeGreaterThan(150);
}

async function darkenMask(page) {
  await page.getByRole('switch', { name: 'Invert' }).waitFor();
  await page.getByRole('tab', { name: 'Adjust' }).first().tap();
  await dragSlider(page, 'Exposure', -0.2);
}

test('a brushed mask adjusts only its area, also after a restart', async ({ page }) => {
  await addMask(page, await createSolidPng(BLUE, 300, 200), 'Brush');
  await brushCenter(page);
  await waitForHighlight(page);
  await darkenMask(page);
  await restartApp(page);
  await openProject(page, 'photo');
  const image = await exportPng(page);
  expect(getPixel(image, 150, 100)[2]).toBeLessThan(100);
  expect(getPixel(image, 20, 20)).toEqual(BLUE);
});

test('the canvas shows the brush only while its size is dragged', async ({ page }) => {
  await addMask(page, await createSolidPng(BLUE, 300, 200), 'Brush');
  const { x, y, height } = await page.getByRole('slider', { name: 'Size' }).boundingBox();
  await page.mouse.move(x + 50, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + 150, y + height / 2, { steps: 5 });
  await expect.poll(async () => Math.min(...(await readCenterColor(getCanvas(page))))).toBeGreaterThan(200);
  await page.mouse.up();
  await expect.poll(() => readCenterColor(getCanvas(page))).toEqual(BLUE);
});

test('the brush keeps its settings while the adjustments are open', async ({ page }) => {
  await addMask(page, await createSolidPng(BLUE, 300, 200), 'Brush');
  await dragSlider(page, 'Softness', 0.3);
  await darkenMask(page);
  await pressControl(page, 'Brush', 'tab');
  await expect(page.getByRole('slider', { name: 'Softness' })).toHaveAttribute('aria-valuetext', '80');
});

test('Color Range selects the tapped color', async ({ page }) => {
  await addMask(page, await createSolidPng(BLUE, 300, 200), 'Color Range');
  await page.getByText('Tap a color to select it').waitFor();
  await getCanvas(page).tap({ force: true });
  await expect(page.getByRole('slider', { name: 'Hue' })).toHaveAttribute('aria-valuetext', '222');
  await waitForHighlight(page);
});

test('Subject adjusts a person and not the background', async ({ page }) => {
  const portrait = await readFile('test/fixtures/portrait_astronaut.jpg');
  await addMask(page, portrait, 'Subject');
  await darkenMask(page);
  const [image, original] = [await exportPng(page), await readImage(portrait)];
  const getRatio = (x, y) =>
    getPixel(image, x * image.width, y * image.height)[0] / getPixel(original, x * image.width, y * image.height)[0];
  expect(getRatio(0.44, 0.24)).toBeLessThan(0.7);
  expect(getRatio(0.65, 0.05)).toBeGreaterThan(0.95);
});

test('a photo without a subject says so and offers the brush', async ({ page }) => {
  await addMask(page, await createSolidPng(BLUE, 300, 200), 'Subject');
  await expect(page.getByText('No subject found')).toBeVisible();
  await pressControl(page, 'Use brush');
  await expect(page.getByRole('slider', { name: 'Softness' })).toBeVisible();
});

test('a clip without a person says that Subject selects people', async ({ page }) => {
  await importMediaFiles(page, ['test/fixtures/video/gray_steps.mp4']);
  await openProject(page, 'gray_steps');
  await pressControl(page, 'Masks', 'tab');
  await pressControl(page, 'Subject');
  await expect(page.getByText('On video, Subject selects people.')).toBeVisible();
});
