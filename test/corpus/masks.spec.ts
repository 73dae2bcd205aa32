import { expect } from '@playwright/test';
import { createMatteEdit, getIntersectionOverUnion, readBinaryMask } from '../support/masks';
import { test } from '../support/rendererTest';
import { getCorpusPath, listCorpusFiles, runProgram } from './corpus';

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

test('on a clip of a moving person, the mask of every frame has an IoU above 0.8', async ({ renderFile }) => {
  // A labelled person is cut out and moved across half of a landscape in two seconds.
  const personInputs = ['jpg', 'png'].flatMap((extension) => ['-i', getCorpusPath(`masks/subject/0790.${extension}`)]);
  const inputs = [
    '-loop',
    '1',
    '-framerate',
    '30',
    '-i',
    'dev/samples/landscape_sunset.jpg',
    ...personInputs,
    '-t',
    '2',
  ];
  const overlay = 'overlay=160*t-80:-20';
  const grayOutput = ['-f', 'rawvideo', '-pix_fmt', 'gray', '-'];
  const inputPath = test.info().outputPath('person.mp4');
  runProgram('ffmpeg', [
    ...inputs,
    '-filter_complex',
    `[0]scale=640:360[scene];[1][2]alphamerge[person];[scene][person]${overlay},format=yuv420p`,
    inputPath,
  ]);
  const labels = runProgram('ffmpeg', [
    ...inputs,
    '-filter_complex',
    `color=black:640x360:30[scene];[scene][2]${overlay}`,
    ...grayOutput,
  ]);
  const mattePath = await renderFile({ inputPath, editStack: createMatteEdit({ kind: 'subject' }) }, 'mp4');
  const mattes = runProgram('ffmpeg', ['-i', mattePath, ...grayOutput]);

  const readFrameMask = (codes, index) =>
    Array.from(codes.subarray(index * 640 * 360, (index + 1) * 640 * 360), (code) => code > 127);
  const ious = Array.from({ length: 60 }, (_value, index) =>
    getIntersectionOverUnion(readFrameMask(labels, index), readFrameMask(mattes, index)),
  );
  console.log(`Lowest IoU of ${ious.length} frames: ${Math.min(...ious).toFixed(3)}`);
  expect(Math.min(...ious)).toBeGreaterThan(0.8);
});
