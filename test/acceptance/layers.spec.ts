import { expect } from '@playwright/test';
import { createChart, createSolidPng, getMaxDifference, getPixel } from '../support/images';
import { exportPng, getCanvas, openNewPhoto, pressControl, readCenterColor, test } from './app';
import { addText } from './layerActions';

const DARK_GRAY = [40, 40, 40];

async function addOverlay(page, category, name, photo = createSolidPng(DARK_GRAY, 300, 300)) {
  await openNewPhoto(page, await photo);
  await pressControl(page, 'Overlays', 'tab');
  await pressControl(page, category, 'tab');
  await pressControl(page, name, 'radio');
  await expect.poll(async () => (await readCenterColor(getCanvas(page)))[0]).toBeGreaterThan(60);
}

async function runLayerAction(page, name) {
  await pressControl(page, 'Layer actions');
  await pressControl(page, name);
}

test('a light overlay is screened onto the export', async ({ page }) => {
  await addOverlay(page, 'Sun', 'Golden Hour 1');
  const image = await exportPng(page);
  expect(getPixel(image, 240, 60)[0]).toBeGreaterThan(220);
  expect(image.data.every((code) => code >= DARK_GRAY[0])).toBe(true);
});

test('a dragged layer is exported where the canvas shows it', async ({ page }) => {
  await addOverlay(page, 'Tape', 'Masking 1');
  const { x, y, width, height } = await getCanvas(page).boundingBox();
  await page.mouse.move(x + width / 2, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width / 2, y + height / 2 - 0.3 * width, { steps: 12 });
  await page.mouse.up();
  const image = await exportPng(page);
  expect(getPixel(image, 150, 62)[0]).toBeGreaterThan(150);
  expect(getPixel(image, 150, 150)).toEqual(DARK_GRAY);
});

test('two fingers scale and rotate a layer', async ({ page }) => {
  await addOverlay(page, 'Tape', 'Masking 1');
  const { x, y, width, height } = await getCanvas(page).boundingBox();
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= 20; step++) {
    const [angle, radius] = [(step * Math.PI) / 40, 50 + 4 * step];
    const touchPoints = [-radius, radius].map((distance) => ({
      x: x + width / 2 + distance * Math.cos(angle),
      y: y + height / 2 + distance * Math.sin(angle),
    }));
    await session.send('Input.dispatchTouchEvent', { type: step === 0 ? 'touchStart' : 'touchMove', touchPoints });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  const image = await exportPng(page);
  expect(getPixel(image, 150, 65)[0]).toBeGreaterThan(150);
  expect(getPixel(image, 65, 150)).toEqual(DARK_GRAY);
});

test('breaking text into words leaves the export unchanged', async ({ page }) => {
  await openNewPhoto(page, await createSolidPng(DARK_GRAY, 900, 600));
  await pressControl(page, 'Text', 'tab');
  await addText(page, 'Golden hour\nin Lisbon');
  const expected = await exportPng(page);
  await runLayerAction(page, 'Break into words');
  await expect(page.getByRole('button', { name: 'Layers' })).toHaveText('Golden');
  expect(expected.data.includes(255)).toBe(true);
  // An edge that moves by one pixel changes a code value by 215.
  expect(getMaxDifference((await exportPng(page)).data, expected.data)).toBeLessThan(150);
});

test('one undo joins broken text', async ({ page }) => {
  await openNewPhoto(page, await createSolidPng(DARK_GRAY));
  await pressControl(page, 'Text', 'tab');
  await addText(page, 'Golden hour');
  await runLayerAction(page, 'Break into words');
  await expect(page.getByRole('button', { name: 'Layers' })).toHaveText('Golden');
  await pressControl(page, 'Undo');
  await expect(page.getByRole('button', { name: 'Layers' })).toHaveText('Golden hour');
});

test('the magic wand brings the tapped color in front of a layer', async ({ page }) => {
  const photo = createChart(300, 300, (x) => (x < 150 ? DARK_GRAY : [40, 40, 200]));
  await addOverlay(page, 'Tape', 'Masking 1', photo.png().toBuffer());
  await pressControl(page, 'Depth', 'tab');
  await pressControl(page, 'Behind subject', 'switch');
  await pressControl(page, 'Use brush');
  await pressControl(page, 'Magic wand', 'tab');
  const { x, y, width, height } = await getCanvas(page).boundingBox();
  await page.touchscreen.tap(x + 0.3 * width, y + height / 2);
  await expect.poll(async () => getPixel(await exportPng(page), 130, 150)).toEqual(DARK_GRAY);
  expect(getPixel(await exportPng(page), 170, 150)[0]).toBeGreaterThan(150);
});
