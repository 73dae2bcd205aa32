import { expect } from '@playwright/test';
import { getCanvas, pressControl, test } from './app';

test('a recording that is terminated opens from the Library after a restart', async ({ page }) => {
  await pressControl(page, 'Camera');
  await pressControl(page, 'Video', 'tab');
  await pressControl(page, 'Start recording');
  // Long enough for the recorder to index several fragments.
  await page.waitForTimeout(9000);
  await page.reload();
  await page.getByRole('button', { name: /^VID_/ }).tap();
  await expect(getCanvas(page)).toBeVisible();
});
