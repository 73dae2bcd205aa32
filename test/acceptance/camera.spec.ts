import { expect } from '@playwright/test';
import { getMeanCiede2000, readImage } from '../support/images';
import { exportPng, getCanvas, pressControl, restartApp, saveExport, test } from './app';

test('check 6: a free user with 20 captures this month gets the Paywall', async ({ page }) => {
  await page.evaluate(() => {
    const capturesMonth = new Date().toLocaleDateString('sv').slice(0, 7);
    localStorage.setItem('captureCounter', JSON.stringify({ capturesMonth, cameraCapturesThisMonth: 19 }));
  });
  await restartApp(page);
  await pressControl(page, 'Camera');
  await pressControl(page, 'Take photo');
  await expect(page.getByText('0 left this month', { exact: true })).toBeVisible();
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
