import { expect } from '@playwright/test';
import { getMeanCiede2000, readImage } from '../support/images';
import { dragSlider, exportPng, getCanvas, pressControl, readCenterColor, restartApp, saveExport, test } from './app';

test('check 6: a free user with 20 captures this month gets the Paywall', async ({ page }) => {
  await page.evaluate(() => {
    const capturesMonth = new Date().toLocaleDateString('sv').slice(0, 7);
    localStorage.setItem('captureCounter', JSON.stringify({ capturesMonth, cameraCapturesThisMonth: 19 }));
  });
  await restartApp(page);
  await pressControl(page, 'Camera');
  await pressControl(page, 'Take photo');
  await expect(page.getByRole('button', { name: '0 left this month', exact: true })).toBeVisible();
  await pressControl(page, 'Take photo');
  await expect(page.getByText('You have used this month’s 20 free captures.')).toBeVisible();
});

test('check 7: a capture taken with a look shows none after the look is set to None', async ({ page }) => {
  await pressControl(page, 'Camera');
  await page.getByRole('radiogroup', { name: 'Looks' }).getByRole('radio').nth(2).tap();
  const galleryCopy = await readImage(await saveExport(page, 'Take photo'));
  await pressControl(page, 'Open latest capture');
  await getCanvas(page).waitFor();
  expect(getMeanCiede2000(await exportPng(page), galleryCopy)).toBeGreaterThan(2);
  await pressControl(page, 'None', 'radio');
  expect(getMeanCiede2000(await exportPng(page), galleryCopy)).toBeLessThan(0.5);
});

test('dragging a dial changes the exposure in the viewfinder', async ({ page }) => {
  const readGreen = async () => (await readCenterColor(page.getByRole('img', { name: 'Viewfinder' })))[1];
  await pressControl(page, 'Camera');
  await pressControl(page, 'Manual');
  await pressControl(page, 'ISO: Auto', 'switch');
  await pressControl(page, 'Shutter', 'tab');
  await expect.poll(readGreen).toBeGreaterThan(40);
  await dragSlider(page, 'Shutter speed', -0.6);
  await expect(page.getByRole('switch', { name: 'Shutter speed: Auto' })).not.toBeChecked();
  await expect.poll(readGreen).toBeLessThan(35);
});

test('the trial counter stays clear of the viewfinder on a small phone', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await pressControl(page, 'Camera');
  const counter = await page.getByRole('button', { name: '20 left this month' }).boundingBox();
  const viewfinder = await page.getByRole('img', { name: 'Viewfinder' }).boundingBox();
  expect(counter.y + counter.height).toBeLessThanOrEqual(viewfinder.y);
});
