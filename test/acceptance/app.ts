import { readFile } from 'node:fs/promises';
import { expect, test as baseTest } from '@playwright/test';
import { getPixel, readImage } from '../support/images';

/** Each test starts in the Library of a fresh install, and fails on an uncaught error in the app. */
export const test = baseTest.extend({
  appPath: '/?release',
  page: async ({ page, appPath }, provideFixture) => {
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    await page.goto(appPath);
    await provideFixture(page);
    expect(pageErrors).toEqual([]);
  },
});

export function createUpload(name, content) {
  return { name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) };
}

export function pressControl(page, name, role = 'button') {
  return page.getByRole(role, { name, exact: true }).last().tap();
}

/** Presses the button that opens the system's file picker, and picks `files`: paths or uploads. */
export async function pickFiles(page, buttonName, files) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), pressControl(page, buttonName)]);
  await chooser.setFiles(files);
}

export async function importMediaFiles(page, files) {
  await pressControl(page, 'Import');
  await pickFiles(page, 'Files', files);
}

export function getProjectTile(page, name) {
  return page.getByRole('button', { name: new RegExp(`^${name},`) });
}

export function getCanvas(page) {
  return page.getByRole('img', { name: 'Edited image' });
}

export async function openProject(page, name) {
  await getProjectTile(page, name).tap();
  await getCanvas(page).waitFor();
}

export async function openNewPhoto(page, content) {
  await importMediaFiles(page, [createUpload('photo.png', content)]);
  await openProject(page, 'photo');
}

export async function readCenterColor(locator) {
  const image = await readImage(await locator.screenshot());
  return getPixel(image, image.width / 2, image.height / 2);
}

/** Drags a slider by `trackFraction` of its range. */
export async function dragSlider(page, name, trackFraction) {
  const slider = page.getByRole('slider', { name, exact: true });
  await slider.scrollIntoViewIfNeeded();
  const { x, y, width, height } = await slider.boundingBox();
  const direction = Math.sign(trackFraction);
  const startX = x + width / 2 - (direction * width) / 3;
  // The drag is measured from the point at which the gesture activates. The track is inset by the 16 pt thumb.
  const activationX = startX + direction * 6;
  await page.mouse.move(startX, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(activationX, y + height / 2);
  await page.mouse.move(activationX + trackFraction * (width - 16), y + height / 2, { steps: 5 });
  await page.mouse.up();
}

/** Presses a button of the open Export sheet and resolves with the bytes of the exported file. */
export async function saveExport(page, buttonName = 'Save to Photos') {
  const [download] = await Promise.all([
    page.waitForEvent('download', { timeout: 150_000 }),
    pressControl(page, buttonName),
  ]);
  return readFile(await download.path());
}

/** Exports the open project as a PNG, closes the sheet, and resolves with the decoded image. */
export async function exportPng(page) {
  await pressControl(page, 'Export');
  await pressControl(page, 'PNG', 'radio');
  const image = await readImage(await saveExport(page));
  await pressControl(page, 'Close');
  return image;
}

export async function restartApp(page) {
  // The preview's database reaches IndexedDB on a timer.
  await page.waitForTimeout(1000);
  await page.reload();
}

export function getSettingRow(page, name) {
  return page.getByRole('button', { name: new RegExp(`^${name}`) });
}

/** Opens a row of Settings from the Library. */
export async function openSetting(page, name) {
  await pressControl(page, 'Settings');
  await getSettingRow(page, name).tap();
}

/** Subscribes through the fake store, from the Library and back to it. Needs no server. */
export async function subscribeToPro(page) {
  await openSetting(page, 'Subscription');
  await pressControl(page, 'Subscribe');
  await expect(getSettingRow(page, 'Subscription')).toContainText('Pro');
  await pressControl(page, 'Back');
}
