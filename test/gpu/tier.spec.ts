import { expect } from '@playwright/test';
import { getPixel, readImage } from '../support/images';
import { PREMIUM_LOOK } from '../support/looks';
import { test } from '../support/rendererTest';

const inputPath = 'test/fixtures/portrait_astronaut.jpg';
const editStack = { lookId: PREMIUM_LOOK.id };

test('the export job refuses a premium look on the free tier', async ({ renderFile }) => {
  await expect(renderFile({ inputPath, editStack, tier: 'free' })).rejects.toThrow(`${PREMIUM_LOOK.name} needs Pro`);
});

test('the render command applies a look that is not bundled', async ({ renderFile }) => {
  const graded = await readImage(await renderFile({ inputPath, editStack }));
  const neutral = await readImage(await renderFile({ inputPath }));
  expect(getPixel(graded, 100, 100)).not.toEqual(getPixel(neutral, 100, 100));
});
