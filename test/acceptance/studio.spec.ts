import { expect } from '@playwright/test';
import { getChromiumOptions } from '../../dev/chromium';
import { decodeVideoFile } from '../support/decodeVideoFile';
import { describeVideoFile, getCounterIndex, getVideoFixture } from '../support/videoFile';
import { getCanvas, pickFiles, pressControl, readCenterColor, saveExport, test } from './app';

const chromiumOptions = getChromiumOptions();
test.use({
  launchOptions: { ...chromiumOptions, args: [...(chromiumOptions.args ?? []), '--use-fake-device-for-media-stream'] },
});

const getItem = (page, name) => page.getByRole('checkbox', { name });

async function openNewTimeline(page, clipCount) {
  await pressControl(page, 'Import');
  await pressControl(page, 'New timeline');
  await pressControl(page, 'Add clips');
  await pickFiles(page, 'Files', Array(clipCount).fill(getVideoFixture('counter')));
  await getCanvas(page).waitFor();
}

/** Drags by `distance` points after the `slop` that activates the gesture. The tracks show 40 points per second. */
async function dragElement(page, locator, slop, distance) {
  const { x, y, width, height } = await locator.boundingBox();
  await page.mouse.move(x + width / 2, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + slop, y + height / 2);
  await page.mouse.move(x + width / 2 + slop + distance, y + height / 2, { steps: 3 });
}

test('check 12: recording a voiceover without the microphone permission shows an explainer with a Settings link', async ({
  page,
}) => {
  await openNewTimeline(page, 1);
  await pressControl(page, 'Voiceover');
  await pressControl(page, 'Record');
  await expect(page.getByRole('alert')).toContainText('A voiceover needs the microphone');
  await expect(page.getByRole('button', { name: 'Open Settings' })).toBeVisible();
});

test('dragging the tracks scrubs under the playhead', async ({ page }) => {
  await openNewTimeline(page, 1);
  await dragElement(page, page.getByRole('group', { name: 'Timeline' }), -10, -61);
  await expect.poll(async () => getCounterIndex((await readCenterColor(getCanvas(page)))[0])).toBe(45);
});

test('dragging a selected clip scrolls the tracks', async ({ page }) => {
  await openNewTimeline(page, 1);
  await getItem(page, 'Clip').tap();
  await dragElement(page, getItem(page, 'Clip'), -10, -61);
  await expect.poll(async () => getCounterIndex((await readCenterColor(getCanvas(page)))[0])).toBe(45);
});

test('trimming a clip moves the next one up', async ({ page }) => {
  await openNewTimeline(page, 2);
  await getItem(page, 'Clip, 0:00.00 to 0:02.00').tap();
  await dragElement(page, page.getByLabel('Clip end'), -3, -20);
  await page.mouse.up();
  await expect(getItem(page, 'Clip, 0:01.15 to 0:03.15')).toBeVisible();
});

test('three clips export with Film Burn, text, music and a voiceover', async ({ page, context }) => {
  await context.grantPermissions(['microphone']);
  await openNewTimeline(page, 3);
  for (const name of ['Text', 'Add text']) await pressControl(page, name);
  await page.getByLabel('Your text').fill('HELLO');
  for (const name of ['Done', 'Back']) await pressControl(page, name);
  await pressControl(page, 'Music');
  await pressControl(page, 'Add Neon');
  await pressControl(page, 'Voiceover');
  await pressControl(page, 'Record');
  await page.getByText('Takes on the timeline: 1').waitFor();
  await pressControl(page, 'Done');
  await getItem(page, 'Clip, 0:04.00 to 0:06.00').tap();
  await pressControl(page, 'Transition');
  await pressControl(page, 'Film Burn', 'tab');
  await pressControl(page, 'Done');
  await pressControl(page, 'Export');
  const file = await saveExport(page);

  expect((await describeVideoFile(file)).frameTimesMs).toHaveLength(150);
  const { frames, levels } = await decodeVideoFile(page, file, [0.5, 2.5, 3.5, 4.5]);
  expect([0, 1, 3].map((index) => getCounterIndex(frames[index].cornerCode))).toEqual([15, 15, 45]);
  expect(frames.map((frame) => frame.maxWarmth > 100)).toEqual([false, false, true, false]);
  expect(
    [0, 1, 3].map((index) => frames[index].maxCode - frames[index].cornerCode > 30),
    'the title lasts 3 s',
  ).toEqual([true, true, false]);
  expect(Math.min(...levels.slice(1, 45)), 'music sounds throughout').toBeGreaterThan(0.002);
  expect(Math.min(levels[10], levels[30], levels[40]), 'each clip beeps').toBeGreaterThan(0.35);
  expect(Math.max(...levels.slice(13, 29)), 'the fake microphone beeps between them').toBeGreaterThan(0.2);
});
