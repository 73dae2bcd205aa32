import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import sharp from 'sharp';
import { createSolidPng, getMeanCiede2000, getPixel, readImage } from '../support/images';
import {
  createUpload,
  dragSlider,
  getCanvas,
  getProjectTile,
  importMediaFiles,
  openNewPhoto,
  pickFiles,
  pressControl,
  readCenterColor,
  saveExport,
  test,
} from './app';

const PHOTO_PATH = 'test/fixtures/portrait_astronaut.jpg';

async function pressButtons(page, names) {
  for (const name of names) await pressControl(page, name);
}

test('Match set and a batch export make a dark copy equal to its reference', async ({ page }) => {
  const downloads = [];
  page.on('download', (download) => downloads.push(download));
  const createPhoto = async (name, gain) =>
    createUpload(name, await sharp(PHOTO_PATH).resize(200).linear(gain).png().toBuffer());
  await importMediaFiles(page, [await createPhoto('A.png', 1), await createPhoto('B.png', 0.75)]);
  await getProjectTile(page, 'B').waitFor();
  await pressButtons(page, ['Select', 'Select all', 'Match set', 'Match to A']);
  await page.getByRole('button', { name: 'Undo' }).waitFor();
  await pressButtons(page, ['Export', 'Save 2 to Photos']);
  await page.getByText('Saved 2 of 2 to Photos').waitFor();
  await expect.poll(() => downloads.length).toBe(2);
  const images = await Promise.all(downloads.map(async (download) => readImage(await readFile(await download.path()))));
  expect(getMeanCiede2000(...images)).toBeLessThan(2);
});

test('a batch export puts the whole picture inside a white 4:5 frame', async ({ page }) => {
  await importMediaFiles(page, [createUpload('A.png', await createSolidPng([0, 0, 0], 1500, 1000))]);
  await getProjectTile(page, 'A').waitFor();
  await pressButtons(page, ['Select', 'Select all', 'Export']);
  await pressControl(page, 'White', 'radio');
  const image = await readImage(await saveExport(page, 'Save 1 to Photos'));
  expect([image.width, image.height]).toEqual([1080, 1350]);
  expect([getPixel(image, 20, 675)[0], getPixel(image, 540, 675)[0], getPixel(image, 540, 300)[0]]).toEqual([
    255, 0, 255,
  ]);
});

test('a preset brings back a saved grade', async ({ page }) => {
  await openNewPhoto(page, await createSolidPng([70, 140, 60]));
  await pressControl(page, 'Meadow', 'radio');
  await dragSlider(page, 'Strength', -0.4);
  await pressButtons(page, ['More', 'Save as preset']);
  await page.getByRole('textbox', { name: 'Name' }).fill('Coast');
  await pressButtons(page, ['Save', 'Undo', 'Undo']);
  await pressControl(page, 'Presets', 'tab');
  await pressControl(page, 'Coast', 'radio');
  await expect(page.getByRole('slider', { name: 'Strength' })).toHaveAttribute('aria-valuetext', '60');
});

test('a preset that is chosen in the Library applies to the selection', async ({ page }) => {
  await importMediaFiles(page, [createUpload('B.png', await createSolidPng([200, 100, 50]))]);
  await getProjectTile(page, 'B').waitFor();
  await openNewPhoto(page, await createSolidPng([70, 140, 60]));
  await pressControl(page, 'Adjust', 'tab');
  await dragSlider(page, 'Exposure', 0.2);
  await pressButtons(page, ['More', 'Save as preset']);
  await page.getByRole('textbox', { name: 'Name' }).fill('Bright');
  await pressButtons(page, ['Save', 'Back', 'Select', 'Select all', 'Apply look']);
  await pressControl(page, 'Presets', 'tab');
  await pressControl(page, 'Bright', 'radio');
  await pressControl(page, 'Apply to 2 projects');
  await expect(page.getByRole('status')).toHaveText('1 project changed');
});

test('matching a monochrome reference removes the color', async ({ page }) => {
  await openNewPhoto(page, await createSolidPng([70, 140, 60]));
  await pressButtons(page, ['More', 'Match a reference picture']);
  await pickFiles(page, 'Files', [createUpload('Noir.png', await sharp(PHOTO_PATH).grayscale().png().toBuffer())]);
  const readChroma = async () => {
    const color = await readCenterColor(getCanvas(page));
    return Math.max(...color) - Math.min(...color);
  };
  await expect.poll(readChroma).toBeLessThan(3);
});
