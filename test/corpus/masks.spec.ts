import { expect } from '@playwright/test';
import { createMatteEdit, getIntersectionOverUnion, readBinaryMask } from '../support/masks';
import { test } from '../support/rendererTest';
import { getCorpusPath, listCorpusFiles } from './corpus';

test.describe.configure({ timeout: 600_000 });

function readLabelledImages(kind) {
  const names = listCorpusFiles(`masks/${kind}`).filter((name) => name.endsWith('.jpg'));
  return Promise.all(
    names.map(async (name) => {
      const inputPath = getCorpusPath(`masks/${kind}/${name}`);
      return { inputPath, expectedMask: await readBinaryMask(inputPath.replace(/jpg$/, 'png')) };
    }),
  );
}

for (const kind of ['subject', 'sky']) {
  test(`${kind} masks reach a mean IoU of 0.85`, async ({ renderFile }) => {
    const images = (await readLabelledImages(kind)).filter(({ expectedMask }) => expectedMask.includes(true));
    let iouSum = 0;
    for (const { inputPath, expectedMask } of images) {
      const mask = await renderFile({ inputPath, editStack: createMatteEdit({ kind }) }).then(
        readBinaryMask,
        (error) => {
          if (error.message !== 'No subject found') throw error;
          return [];
        },
      );
      iouSum += getIntersectionOverUnion(expectedMask, mask);
    }
    console.log(`Mean IoU of ${images.length} ${kind} masks: ${(iouSum / images.length).toFixed(3)}`);
    expect(iouSum / images.length).toBeGreaterThanOrEqual(0.85);
  });
}

test('no sky is found in the images that have none', async ({ renderFile }) => {
  const images = (await readLabelledImages('sky')).filter(({ expectedMask }) => !expectedMask.includes(true));
  expect(images.length).toBeGreaterThan(0);
  for (const { inputPath } of images) {
    await expect(renderFile({ inputPath, editStack: createMatteEdit({ kind: 'sky' }) })).rejects.toThrow(
      'No subject found',
    );
  }
});
