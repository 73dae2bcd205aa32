import path from 'node:path';
import { expect } from '@playwright/test';
import { brushCenter } from '../support/brush';
import { decodeVideoFile } from '../support/decodeVideoFile';
import { createSolidPng, getMaxDifference, getPixel, readImage } from '../support/images';
import { getVideoFixture } from '../support/videoFile';
import {
  createUpload,
  dragSlider,
  exportPng,
  getCanvas,
  importMediaFiles,
  openProject,
  pickFiles,
  pressControl,
  saveExport,
  subscribeToPro,
  test,
} from './app';
import { addText, openTemplate } from './layerActions';

const PORTRAIT_PATH = 'test/fixtures/portrait_astronaut.jpg';

/** Puts a black band of text across the middle of the open project, behind its subject. */
async function addTextBehindSubject(page, expectedButton = 'Refine subject') {
  await addText(page, '.'.repeat(30));
  await pressControl(page, 'Background', 'tab');
  await dragSlider(page, 'Opacity', 0.6);
  await dragSlider(page, 'Opacity', 0.6);
  await pressControl(page, 'Depth', 'tab');
  await pressControl(page, 'Behind subject', 'switch');
  await page.getByRole('button', { name: expectedButton }).waitFor();
}

async function openTextTool(page, mediaPath) {
  await importMediaFiles(page, [mediaPath]);
  await openProject(page, path.parse(mediaPath).name);
  await pressControl(page, 'Text', 'tab');
}

async function openTemplateTextTool(page, file) {
  await subscribeToPro(page);
  await openTemplate(page, 'Clean', 'Keyline', [file]);
  await pressControl(page, 'Text', 'tab');
}

/** Exports the clip in which the astronaut starts at the center and has left it after 0.3 s. */
async function expectTextBehindMovingPerson(page) {
  await pressControl(page, 'Export');
  const { frames } = await decodeVideoFile(page, await saveExport(page), [0, 0.5]);
  const [subjectCode, backgroundCode] = frames.map(({ centerCode }) => centerCode);
  expect(subjectCode).toBeGreaterThan(60);
  expect(backgroundCode).toBeLessThan(20);
}

test('text behind the subject covers only the background', async ({ page }) => {
  await openTextTool(page, PORTRAIT_PATH);
  await addTextBehindSubject(page);
  const image = await exportPng(page);
  const original = await readImage(PORTRAIT_PATH);
  const subjectPoint = [0.3 * image.width, image.height / 2];
  expect(getMaxDifference(getPixel(image, ...subjectPoint), getPixel(original, ...subjectPoint))).toBeLessThan(8);
  expect(Math.max(...getPixel(image, 0.85 * image.width, 0.46 * image.height))).toBeLessThan(12);
});

test('the brush removes an area from the subject', async ({ page }) => {
  await openTextTool(page, PORTRAIT_PATH);
  await addTextBehindSubject(page);
  await pressControl(page, 'Refine subject');
  await pressControl(page, 'Erase', 'radio');
  await brushCenter(page);
  await page.waitForTimeout(1500);
  const image = await exportPng(page);
  expect(Math.max(...getPixel(image, image.width / 2, image.height / 2))).toBeLessThan(3);
});

test('text stays behind a subject who moves through a clip', async ({ page }) => {
  await openTextTool(page, getVideoFixture('moving_person'));
  await addTextBehindSubject(page);
  await expectTextBehindMovingPerson(page);
});

test('a title stays behind a subject who moves through a timeline', async ({ page }) => {
  for (const name of ['Import', 'New timeline', 'Add clips']) await pressControl(page, name);
  await pickFiles(page, 'Files', [getVideoFixture('moving_person')]);
  await pressControl(page, 'Text');
  await addTextBehindSubject(page);
  await pressControl(page, 'Back');
  await expectTextBehindMovingPerson(page);
});

test('text over a template goes behind the subject of its slot', async ({ page }) => {
  await openTemplateTextTool(page, PORTRAIT_PATH);
  await addTextBehindSubject(page);
  const image = await exportPng(page);
  expect(getPixel(image, 0.3 * image.width, image.height / 2)[0]).toBeGreaterThan(150);
  expect(Math.max(...getPixel(image, 0.85 * image.width, 0.47 * image.height))).toBeLessThan(12);
});

test('the brush paints the subject of a slot in which none is found', async ({ page }) => {
  const color = [40, 40, 200];
  await openTemplateTextTool(page, createUpload('wall.png', await createSolidPng(color, 300, 300)));
  await addTextBehindSubject(page, 'Use brush');
  await pressControl(page, 'Use brush');
  await brushCenter(page);
  await pressControl(page, 'Back');
  await page.getByRole('button', { name: 'Refine subject' }).waitFor();
  const image = await exportPng(page);
  expect([0.5, 0.8].map((xFraction) => getPixel(image, xFraction * image.width, image.height / 2))).toEqual([
    color,
    [0, 0, 0],
  ]);
});

test('the magic wand changes only the chosen one of two slots with the same photo', async ({ page }) => {
  const color = [40, 40, 200];
  const wall = await createSolidPng(color, 300, 300);
  await subscribeToPro(page);
  await openTemplate(page, 'Clean', 'Diptych', [createUpload('wall.png', wall)]);
  await pressControl(page, 'Fill empty slots', 'tab');
  await pressControl(page, 'My projects');
  await pressControl(page, 'wall', 'checkbox');
  await pressControl(page, 'Add 1');
  await pressControl(page, 'Text', 'tab');
  await addTextBehindSubject(page, 'Use brush');
  await pressControl(page, 'Use brush');
  await page.getByRole('button', { name: /^Slot 2/ }).tap();
  await pressControl(page, 'Magic wand', 'tab');
  const { x, y, width, height } = await getCanvas(page).boundingBox();
  await page.touchscreen.tap(x + width / 2, y + height / 2);
  await page.getByRole('button', { name: 'Clear' }).waitFor();
  await pressControl(page, 'Back');
  const image = await exportPng(page);
  expect([0.475, 0.525].map((yFraction) => getPixel(image, image.width / 2, yFraction * image.height))).toEqual([
    [0, 0, 0],
    color,
  ]);
});
