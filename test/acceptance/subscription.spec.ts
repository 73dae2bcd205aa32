import { expect } from '@playwright/test';
import sharp from 'sharp';
import { getPixel, readImage } from '../support/images';
import { PREMIUM_LOOK } from '../support/looks';
import { exportPng, openNewPhoto, openProject, pressControl, restartApp, saveExport, subscribeToPro } from './app';
import { disconnectServer, reconnectServer, test } from './appWithServer';

const SOURCE_COLOR = [200, 100, 50];
const SOURCE_WIDTH = 2400;

test.use({ assetIds: [PREMIUM_LOOK.id] });

const getLookTile = (page) => page.getByRole('radio', { name: PREMIUM_LOOK.name, exact: true });

async function tapPremiumLook(page) {
  const create = { width: SOURCE_WIDTH, height: 200, channels: 3, background: `rgb(${SOURCE_COLOR})` };
  await openNewPhoto(page, await sharp({ create }).png().toBuffer());
  await page.getByText(new RegExp(`^${PREMIUM_LOOK.category}$`, 'i')).tap();
  await getLookTile(page).tap();
}

async function applyPremiumLook(page) {
  await tapPremiumLook(page);
  await expect(getLookTile(page)).toBeChecked();
}

async function savePng(page) {
  await pressControl(page, 'PNG', 'radio');
  return readImage(await saveExport(page));
}

test('the Paywall names a locked look and offers export without it', async ({ page }) => {
  await applyPremiumLook(page);
  await expect(getLookTile(page).getByLabel('Needs Pro to export')).toBeVisible();
  await pressControl(page, 'Export');
  await page.getByRole('heading', { name: 'Color Grading Pro' }).waitFor();
  await expect(page.getByText(`Exporting with ${PREMIUM_LOOK.name} needs Pro.`).last()).toBeVisible();
  await pressControl(page, 'Export without Pro items');
  expect(getPixel(await savePng(page), 10, 10)).toEqual(SOURCE_COLOR);
});

test('a purchase at export unlocks the look and the full resolution', async ({ page }) => {
  await applyPremiumLook(page);
  await pressControl(page, 'Export');
  await pressControl(page, 'Subscribe');
  const image = await savePng(page);
  expect(image.width).toBe(SOURCE_WIDTH);
  expect(getPixel(image, 10, 10)).not.toEqual(SOURCE_COLOR);
});

test('Pro and a downloaded look work offline after a restart', async ({ page, server }) => {
  await subscribeToPro(page);
  await applyPremiumLook(page);
  await disconnectServer(page, server);
  // Without the fake store's receipt, only the app's cached customer info can grant Pro.
  await page.evaluate(() => localStorage.removeItem('fakeStoreReceipt'));
  await restartApp(page);
  await openProject(page, 'photo');
  const image = await exportPng(page);
  expect(image.width).toBe(SOURCE_WIDTH);
  expect(getPixel(image, 10, 10)).not.toEqual(SOURCE_COLOR);
});

test('a look that is not downloaded fails softly offline and applies after a retry', async ({ page, server }) => {
  await disconnectServer(page, server);
  await tapPremiumLook(page);
  await expect(page.getByText('Connect to the internet')).toBeVisible();
  await reconnectServer(page, server);
  await pressControl(page, 'Try again');
  await expect(getLookTile(page)).toBeChecked();
});
