import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { describeVideoFile, getCounterIndex, getVideoFixture } from '../support/videoFile';
import {
  createUpload,
  getCanvas,
  importMediaFiles,
  openProject,
  pressControl,
  readCenterColor,
  saveExport,
  subscribeToPro,
  test,
} from './app';

async function openClip(page, fixtureName) {
  await importMediaFiles(page, [getVideoFixture(fixtureName)]);
  await openProject(page, fixtureName);
}

async function exportClip(page) {
  await pressControl(page, 'Export');
  return describeVideoFile(await saveExport(page));
}

async function readShownIndex(page) {
  return getCounterIndex((await readCenterColor(getCanvas(page)))[0]);
}

async function dragClipStart(page, frameCount) {
  const start = await page.getByRole('slider', { name: 'Clip start' }).boundingBox();
  const end = await page.getByRole('slider', { name: 'Clip end' }).boundingBox();
  const y = start.y + start.height / 2;
  await page.mouse.move(start.x + 2, y);
  await page.mouse.down();
  await page.mouse.move(start.x + 5, y);
  await page.mouse.move(start.x + 5 + ((end.x - start.x - start.width) * frameCount) / 60, y, { steps: 3 });
  await page.mouse.up();
}

for (const [fixtureName, width, height] of [
  ['marker_4k', 3840, 2160],
  ['marker_4k_portrait', 2160, 3840],
]) {
  test(`check 9: a Pro user exports a 4K clip as a ${width}×${height} MP4`, async ({ page }) => {
    await subscribeToPro(page);
    await openClip(page, fixtureName);
    expect(await exportClip(page)).toMatchObject({ container: 'MP4', codec: 'avc', width, height });
  });
}

test('a free export of a 4K clip is 1080p', async ({ page }) => {
  await openClip(page, 'marker_4k_portrait');
  expect(await exportClip(page)).toMatchObject({ width: 1080, height: 1920 });
});

test('dragging the start handle shows the frame under it', async ({ page }) => {
  await openClip(page, 'counter');
  await dragClipStart(page, 45);
  await expect.poll(() => readShownIndex(page)).toBe(45);
});

test('the export follows the trim and the mute switch', async ({ page }) => {
  await openClip(page, 'counter');
  await dragClipStart(page, 45);
  await pressControl(page, 'Mute', 'switch');
  const { frameTimesMs, audioCodec } = await exportClip(page);
  expect(frameTimesMs).toHaveLength(15);
  expect(audioCodec).toBeUndefined();
});

test('without Loop, playback stops on the last frame', async ({ page }) => {
  await openClip(page, 'counter');
  await pressControl(page, 'Loop', 'switch');
  await pressControl(page, 'Play');
  await expect.poll(() => readShownIndex(page)).toBe(59);
  await expect(page.getByRole('button', { name: 'Play' })).toBeVisible();
});

test('Log→709 is one tap for a clip that declares its encoding', async ({ page }) => {
  await openClip(page, 'gray_v_log');
  await pressControl(page, 'Log→709', 'switch');
  await expect.poll(() => readCenterColor(getCanvas(page))).toEqual([118, 118, 118]);
});

test('Log→709 asks only once for an unknown encoding', async ({ page }) => {
  await openClip(page, 'gray_steps');
  await pressControl(page, 'Log→709', 'switch');
  await pressControl(page, 'Apple Log', 'radio');
  await pressControl(page, 'Log→709', 'switch');
  await pressControl(page, 'Log→709', 'switch');
  await expect(page.getByRole('switch', { name: 'Log→709' })).toBeChecked();
});

test('Log→709 is one tap for the next clip from the same camera, and names the encoding', async ({ page }) => {
  await openClip(page, 'gray_steps');
  await pressControl(page, 'Log→709', 'switch');
  await pressControl(page, 'Nikon N-Log', 'radio');
  await pressControl(page, 'Back');
  await importMediaFiles(page, [createUpload('second.mp4', await readFile(getVideoFixture('gray_steps')))]);
  await openProject(page, 'second');
  await pressControl(page, 'Log→709', 'switch');
  await expect(page.getByRole('button', { name: 'Shot in: Nikon N-Log' })).toBeVisible();
});
