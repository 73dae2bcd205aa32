import { expect } from '@playwright/test';
import { getMaxDifference, getPixel, readImage } from '../support/images';
import { test } from '../support/rendererTest';
import { describeVideoFile, getCounterIndex, getVideoFixture } from '../support/videoFile';

async function exportFirstFrame(renderFile, fixtureName, editStack = {}) {
  const inputPath = await renderFile({ inputPath: getVideoFixture(fixtureName), editStack }, 'mp4');
  return readImage(await renderFile({ inputPath }));
}

/** Returns the index of the white quadrant, clockwise from the top left. */
function findMarker(image) {
  const centers = [
    [1, 1],
    [3, 1],
    [3, 3],
    [1, 3],
  ];
  return centers.findIndex(([x, y]) => getPixel(image, (image.width * x) / 4, (image.height * y) / 4)[0] > 240);
}

for (const degrees of [0, 90, 180, 270]) {
  test(`a clip rotated by ${degrees} degrees is upright in its thumbnail and in its export`, async ({ renderFile }) => {
    const still = await readImage(await renderFile({ inputPath: getVideoFixture(`marker_${degrees}`) }));
    expect(findMarker(still)).toBe(degrees / 90);
    expect(findMarker(await exportFirstFrame(renderFile, `marker_${degrees}`))).toBe(degrees / 90);
  });
}

for (const [fixtureName, editStack] of [
  ['gray_hlg', {}],
  ['gray_pq', {}],
  ['gray_v_log', { logTo709: true }],
]) {
  test(`the middle gray of ${fixtureName} is detected and exports at 46 percent`, async ({ renderFile }) => {
    const [code] = getPixel(await exportFirstFrame(renderFile, fixtureName, editStack), 50, 50);
    expect(Math.abs(code / 255 - 0.46)).toBeLessThan(0.01);
  });
}

test('an HDR clip exports with BT.709 tags', async ({ renderFile }) => {
  const { colorSpace } = await describeVideoFile(await renderFile({ inputPath: getVideoFixture('gray_hlg') }, 'mp4'));
  expect(colorSpace).toEqual({ primaries: 'bt709', transfer: 'bt709', matrix: 'bt709', fullRange: false });
});

test('five generations of an ungraded export drift by at most 3 code values', async ({ renderFile }) => {
  let inputPath = getVideoFixture('gray_steps');
  for (let generation = 0; generation < 5; generation++) inputPath = await renderFile({ inputPath }, 'mp4');
  const image = await readImage(await renderFile({ inputPath }));
  const steps = [...Array(8).keys()];
  expect(
    getMaxDifference(
      steps.map((step) => getPixel(image, step * 32 + 16, 70)[1]),
      steps.map((step) => (step * 255) / 7),
    ),
  ).toBeLessThanOrEqual(3);
});

test('a trimmed export starts on the frame at its in point', async ({ renderFile }) => {
  const image = await exportFirstFrame(renderFile, 'counter', { trim: { inMs: 1300, outMs: 1500 } });
  expect(getCounterIndex(getPixel(image, 50, 50)[0])).toBe(39);
});

test('an export has a constant frame rate and AAC sound', async ({ renderFile }) => {
  const job = { inputPath: getVideoFixture('counter'), editStack: { trim: { inMs: 1000, outMs: 1200 } } };
  expect(await describeVideoFile(await renderFile(job, 'mp4'))).toMatchObject({
    frameTimesMs: [0, 33, 67, 100, 133, 167],
    audioCodec: 'aac',
  });
});
