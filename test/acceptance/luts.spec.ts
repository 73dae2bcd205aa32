import { expect } from '@playwright/test';
import { createCubeText, invertColor } from '../support/cubeText';
import { createSolidPng, getPixel } from '../support/images';
import { createUpload, exportPng, openNewPhoto, pickFiles, pressControl, test } from './app';

const CUBE_TEXT = createCubeText(33, invertColor);

async function importCube(page, text) {
  await pressControl(page, 'LUT manager');
  await pickFiles(page, 'Import LUT', [createUpload('Negative.cube', text)]);
}

test('check 4: an imported 33-point .cube file appears in the LUT manager and the camera’s look strip', async ({
  page,
}) => {
  await importCube(page, CUBE_TEXT);
  await expect(page.getByRole('radio', { name: 'Negative' })).toContainText('33 points');
  await pressControl(page, 'Back');
  await pressControl(page, 'Camera');
  await pressControl(page, 'My LUTs', 'tab');
  await expect(page.getByRole('radio', { name: 'Negative' })).toBeVisible();
});

test('check 5: a truncated .cube file shows the error and adds no LUT', async ({ page }) => {
  await importCube(page, CUBE_TEXT.slice(0, CUBE_TEXT.length / 2));
  await expect(page.getByRole('alert')).toContainText('This LUT file could not be read');
  await pressControl(page, 'OK');
  await expect(page.getByText('No LUTs yet')).toBeVisible();
});

test('an imported LUT grades an export', async ({ page }) => {
  await importCube(page, CUBE_TEXT);
  await pressControl(page, 'Back');
  await openNewPhoto(page, await createSolidPng([200, 100, 50]));
  await pressControl(page, 'My LUTs', 'tab');
  await pressControl(page, 'Negative', 'radio');
  expect(getPixel(await exportPng(page), 0, 0)).toEqual([55, 155, 205]);
});
