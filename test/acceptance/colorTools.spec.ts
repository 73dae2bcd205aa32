import { expect } from '@playwright/test';
import { createChart, createSolidPng, getPixel } from '../support/images';
import {
  createUpload,
  dragSlider,
  exportPng,
  getCanvas,
  getProjectTile,
  importMediaFiles,
  openNewPhoto,
  openProject,
  pressControl,
  readCenterColor,
  test,
} from './app';

const getChroma = (color) => Math.max(...color) - Math.min(...color);
const getCurve = (page) => page.getByRole('slider', { name: 'RGB curve' });

/** Drags between two points, given in fractions of `locator`. */
async function dragWithin(locator, [startX, startY], [endX, endY]) {
  const { mouse } = locator.page();
  const { x, y, width, height } = await locator.boundingBox();
  await mouse.move(x + startX * width, y + startY * height);
  await mouse.down();
  await mouse.move(x + endX * width, y + endY * height, { steps: 6 });
  await mouse.up();
}

/** The Library lists the newest project first: A, then B. */
async function importTwoPhotos(page) {
  const content = await createSolidPng([70, 140, 60], 60, 40);
  await importMediaFiles(page, [createUpload('B.png', content), createUpload('A.png', content)]);
  await getProjectTile(page, 'A').waitFor();
}

test('check 3: a look copied from A and pasted to B has the same look, strength and curves', async ({ page }) => {
  await importTwoPhotos(page);
  await openProject(page, 'A');
  await pressControl(page, 'Meadow', 'radio');
  await dragSlider(page, 'Strength', -0.4);
  await pressControl(page, 'Curves', 'tab');
  await dragWithin(getCurve(page), [0.5, 0.5], [0.5, 0.3]);
  await expect(getCurve(page)).toHaveAttribute('aria-valuetext', /, 12\d → 1[5-9]\d,/);
  const expectedCurve = await getCurve(page).getAttribute('aria-valuetext');
  const expectedColor = await readCenterColor(getCanvas(page));
  for (const name of ['More', 'Copy look', 'Copy', 'Back']) await pressControl(page, name);

  await openProject(page, 'B');
  for (const name of ['More', 'Paste look']) await pressControl(page, name);
  await expect(page.getByRole('radio', { name: 'Meadow' })).toBeChecked();
  await expect(page.getByRole('slider', { name: 'Strength' })).toHaveAttribute('aria-valuetext', '60');
  await pressControl(page, 'Curves', 'tab');
  await expect(getCurve(page)).toHaveAttribute('aria-valuetext', expectedCurve);
  await expect.poll(() => readCenterColor(getCanvas(page))).toEqual(expectedColor);
});

test('a tap adds a curve point and a double tap removes it', async ({ page }) => {
  await openNewPhoto(page, await createSolidPng([70, 140, 60]));
  await pressControl(page, 'Curves', 'tab');
  await getCurve(page).click();
  await expect(getCurve(page)).toHaveAttribute('aria-valuetext', /, 12\d → 12\d,/);
  await getCurve(page).dblclick();
  await expect(getCurve(page)).toHaveAttribute('aria-valuetext', '0 → 0, 255 → 255');
});

test('the neutral picker makes the tapped color gray', async ({ page }) => {
  await openNewPhoto(page, await createSolidPng([150, 135, 118], 60, 40));
  await pressControl(page, 'Adjust', 'tab');
  await pressControl(page, 'Color', 'tab');
  await pressControl(page, 'Pick neutral');
  await page.getByText('Tap something gray or white').waitFor();
  const { x, y, width, height } = await getCanvas(page).boundingBox();
  await page.mouse.click(x + width / 2, y + height / 2);
  await expect.poll(async () => getChroma(await readCenterColor(getCanvas(page)))).toBeLessThanOrEqual(1);
});

test('the export has the dragged crop and the rotation', async ({ page }) => {
  await openNewPhoto(
    page,
    await createChart(60, 40, (x, y) => [x, y, 0])
      .png()
      .toBuffer(),
  );
  await pressControl(page, 'Crop', 'tab');
  // The image is inset by 24 of the canvas's 390 points.
  await dragWithin(page.getByRole('img', { name: 'Crop frame' }), [24 / 390, 0.5], [0.5, 0.5]);
  await page.getByText('30×40').waitFor();
  await pressControl(page, 'Rotate right');
  const image = await exportPng(page);
  expect([image.width, image.height]).toEqual([40, 30]);
  expect(getPixel(image, 0, 0)).toEqual([30, 39, 0]);
});

test('a swipe steps to the next project with the tool still open', async ({ page }) => {
  await importTwoPhotos(page);
  await openProject(page, 'A');
  await pressControl(page, 'HSL', 'tab');
  await dragWithin(getCanvas(page), [0.8, 0.5], [0.2, 0.5]);
  await expect(page.getByRole('heading', { name: 'B', exact: true })).toBeVisible();
  await expect(page.getByRole('slider', { name: 'Luminance' })).toBeVisible();
});

test('a look applied to a folder refreshes its thumbnails, and one undo restores them', async ({ page }) => {
  const readIsGray = async (name) => getChroma(await readCenterColor(getProjectTile(page, name))) < 20;
  const readGrayStates = async () => [await readIsGray('A'), await readIsGray('B')];
  await importTwoPhotos(page);
  for (const name of ['Select', 'Select all', 'Move', 'New folder']) await pressControl(page, name);
  await page.getByRole('textbox', { name: 'Name' }).fill('Trip');
  await pressControl(page, 'Save');
  await page.getByRole('heading', { name: 'Trip' }).waitFor();
  await expect.poll(readGrayStates).toEqual([false, false]);

  for (const name of ['Actions for Trip', 'Apply look']) await pressControl(page, name);
  await pressControl(page, 'Black & White', 'tab');
  await pressControl(page, 'Silver', 'radio');
  await pressControl(page, 'Apply to 2 projects');
  await page.getByText('2 projects changed').waitFor();
  await expect.poll(readGrayStates).toEqual([true, true]);
  await pressControl(page, 'Undo');
  await expect.poll(readGrayStates).toEqual([false, false]);
});
