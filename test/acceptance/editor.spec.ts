import { expect } from '@playwright/test';
import { createChart, createSolidPng, getMaxDifference, getPixel, readImage } from '../support/images';
import {
  dragSlider,
  exportPng,
  getCanvas,
  openNewPhoto,
  openProject,
  pressControl,
  readCenterColor,
  restartApp,
  test,
} from './app';

const SOURCE_COLOR = [70, 140, 60];

function readStoredOriginal(page) {
  return page.evaluate(async () => {
    const documents = await (await navigator.storage.getDirectory()).getDirectoryHandle('documents');
    const [handle] = await Array.fromAsync((await documents.getDirectoryHandle('originals')).values());
    return [...new Uint8Array(await (await handle.getFile()).arrayBuffer())];
  });
}

test('check 2: holding the canvas shows the difference of a look at 50, and the source file is unchanged', async ({
  page,
}) => {
  const source = await createSolidPng(SOURCE_COLOR, 60, 40);
  await openNewPhoto(page, source);
  await pressControl(page, 'Meadow', 'radio');
  await dragSlider(page, 'Strength', -0.5);
  await expect(page.getByRole('slider', { name: 'Strength' })).toHaveAttribute('aria-valuetext', '50');
  await expect.poll(() => readCenterColor(getCanvas(page))).not.toEqual(SOURCE_COLOR);

  await getCanvas(page).hover();
  await page.mouse.down();
  await expect.poll(() => readCenterColor(getCanvas(page))).toEqual(SOURCE_COLOR);
  expect(await readStoredOriginal(page)).toEqual([...source]);
});

test('one drag is one undo step, also after a restart', async ({ page }) => {
  await openNewPhoto(page, await createSolidPng(SOURCE_COLOR));
  await pressControl(page, 'Adjust', 'tab');
  await dragSlider(page, 'Exposure', 0.2);
  await restartApp(page);
  await openProject(page, 'photo');
  await pressControl(page, 'Undo');
  await expect.poll(() => readCenterColor(getCanvas(page))).toEqual(SOURCE_COLOR);
});

test('a double tap resets a slider', async ({ page }) => {
  await openNewPhoto(page, await createSolidPng(SOURCE_COLOR));
  await pressControl(page, 'Adjust', 'tab');
  await dragSlider(page, 'Contrast', 0.2);
  const slider = page.getByRole('slider', { name: 'Contrast' });
  await expect(slider).toHaveAttribute('aria-valuetext', '+40');
  await slider.dblclick();
  await expect(slider).toHaveAttribute('aria-valuetext', '0');
});

test('the export matches the canvas', async ({ page }) => {
  await openNewPhoto(page, await createSolidPng(SOURCE_COLOR));
  await pressControl(page, 'Meadow', 'radio');
  const exportedColor = getPixel(await exportPng(page), 0, 0);
  await expect
    .poll(async () => getMaxDifference(await readCenterColor(getCanvas(page)), exportedColor))
    .toBeLessThanOrEqual(1);
});

test('a double tap zooms to the real pixels of a photo that is larger than its preview', async ({ page }) => {
  await openNewPhoto(
    page,
    await createChart(4096, 600, (x) => Array(3).fill((x % 2) * 255))
      .png()
      .toBuffer(),
  );
  await getCanvas(page).dblclick();
  const getLineContrast = async () => {
    const image = await readImage(await getCanvas(page).screenshot());
    return getMaxDifference(getPixel(image, 100, image.height / 2), getPixel(image, 101, image.height / 2));
  };
  await expect.poll(getLineContrast).toBe(255);
});

test('a chevron shows that the collections continue, until they are scrolled', async ({ page }) => {
  await openNewPhoto(page, await createSolidPng([70, 140, 60]));
  const collections = page.getByRole('tablist').filter({ hasText: 'Starter' });
  const chevron = collections.locator('+ div svg');
  await expect(chevron).toBeVisible();
  await pressControl(page, 'Moody', 'tab');
  await expect(chevron).toBeHidden();
});
