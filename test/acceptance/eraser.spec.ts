import { expect } from '@playwright/test';
import { FAKE_PATCH_COLOR } from '../../server/test/fakeInpainter';
import { brushCenter } from '../support/brush';
import { createSolidPng } from '../support/images';
import { getCanvas, openNewPhoto, pressControl, readCenterColor } from './app';
import { disconnectServer, test } from './appWithServer';

const BLUE = [60, 90, 160];

async function brushNewPhoto(page, height = 200) {
  await openNewPhoto(page, await createSolidPng(BLUE, 300, height));
  await pressControl(page, 'Eraser', 'tab');
  await brushCenter(page);
}

const pollCenterColor = (page) => expect.poll(() => readCenterColor(getCanvas(page)));

test('in airplane mode the Eraser says that it needs a connection, and changes nothing', async ({ page, context }) => {
  await openNewPhoto(page, await createSolidPng(BLUE));
  await context.setOffline(true);
  await pressControl(page, 'Eraser', 'tab');
  await pressControl(page, 'Eraser needs a connection');
  await pressControl(page, 'OK');
  await expect(page.getByRole('button', { name: 'Undo' })).toBeDisabled();
  await pollCenterColor(page).toEqual(BLUE);
});

test('erasing adds a patch that can be removed', async ({ page }) => {
  await brushNewPhoto(page);
  await pressControl(page, 'Erase');
  await pollCenterColor(page).toEqual(FAKE_PATCH_COLOR);
  await pressControl(page, 'Remove patch 1');
  await pollCenterColor(page).toEqual(BLUE);
});

test('an unreachable server gives the offline message', async ({ page, server }) => {
  await brushNewPhoto(page);
  await disconnectServer(page, server);
  await pressControl(page, 'Erase');
  await expect(page.getByRole('alert')).toHaveText('Eraser needs a connection');
});

test('a refused request says that the area could not be erased', async ({ page }) => {
  await brushNewPhoto(page, 15);
  await pressControl(page, 'Erase');
  await expect(page.getByRole('alert')).toHaveText("Couldn't erase this area");
});

test('after 30 seconds without an answer, a retry erases the same area', async ({ page, server }) => {
  await brushNewPhoto(page);
  await page.clock.install();
  await page.route(`${server.url}/erase`, () => {}, { times: 1 });
  await Promise.all([page.waitForRequest(`${server.url}/erase`), pressControl(page, 'Erase')]);
  await page.clock.fastForward(30_000);
  await pressControl(page, 'Try again');
  await pollCenterColor(page).toEqual(FAKE_PATCH_COLOR);
});
