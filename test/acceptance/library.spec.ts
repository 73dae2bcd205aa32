import { expect } from '@playwright/test';
import { createSolidPng } from '../support/images';
import {
  createUpload,
  dragSlider,
  getProjectTile,
  importMediaFiles,
  openNewPhoto,
  pressControl,
  readCenterColor,
  test,
} from './app';

test('check 1: a fresh install shows "No projects yet" with Import and Camera buttons', async ({ page }) => {
  await expect(page.getByText('No projects yet')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Import' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Camera' })).toBeVisible();
});

test('several gallery items import at once', async ({ page }) => {
  await pressControl(page, 'Import');
  await pressControl(page, 'Photo library');
  await pressControl(page, 'landscape_sunset.jpg', 'checkbox');
  await pressControl(page, 'landscape_blue_sky.jpg', 'checkbox');
  await pressControl(page, 'Import 2 items');
  await expect(getProjectTile(page, 'landscape_\\w+')).toHaveCount(2);
});

test('a bad file gets its own error while the others import', async ({ page }) => {
  await importMediaFiles(page, [
    createUpload('empty.jpg', ''),
    createUpload('good.png', await createSolidPng([1, 2, 3])),
  ]);
  await expect(page.getByRole('alert')).toContainText(/empty\.jpg.*This file is empty/);
  await pressControl(page, 'OK');
  await expect(getProjectTile(page, 'good')).toBeVisible();
});

test('the thumbnail shows the grade', async ({ page }) => {
  await openNewPhoto(page, await createSolidPng([118, 118, 118], 60, 40));
  await pressControl(page, 'Adjust', 'tab');
  await dragSlider(page, 'Exposure', 0.1);
  await pressControl(page, 'Back');
  await expect.poll(() => readCenterColor(getProjectTile(page, 'photo'))).toEqual([162, 162, 162]);
});
