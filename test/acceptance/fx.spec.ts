import { expect } from '@playwright/test';
import { createSolidPng } from '../support/images';
import { dragSlider, exportPng, getCanvas, openNewPhoto, pressControl, readCenterColor, test } from './app';

async function openLabFx(page) {
  await openNewPhoto(page, await createSolidPng([60, 60, 60], 600, 400));
  await pressControl(page, 'Lab FX', 'tab');
}

test('a free user can export with grain', async ({ page }) => {
  await openLabFx(page);
  await dragSlider(page, 'Amount', 0.5);
  expect(new Set((await exportPng(page)).data).size).toBeGreaterThan(10);
});

test('the Export sheet names a premium effect', async ({ page }) => {
  await openLabFx(page);
  for (const name of ['Halation', 'Classic']) await pressControl(page, name, 'tab');
  await pressControl(page, 'Export');
  await expect(page.getByText('Exporting with Halation needs Pro.').last()).toBeVisible();
});

test('a drag on the canvas moves the light leak', async ({ page }) => {
  await openLabFx(page);
  for (const name of ['Light leak', 'Classic']) await pressControl(page, name, 'tab');
  await page.getByText('Drag to move the leak').hover({ force: true });
  const { x, y, width, height } = await getCanvas(page).boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + 0.6 * width, y + height / 2, { steps: 4 });
  await page.mouse.up();
  await expect(page.getByRole('slider', { name: 'Horizontal' })).toHaveAttribute('aria-valuetext', '60');
  await expect.poll(async () => (await readCenterColor(getCanvas(page)))[0]).toBeGreaterThan(200);
});
