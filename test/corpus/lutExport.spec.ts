import { expect } from '@playwright/test';
import sharp from 'sharp';
import { getMeanCiede2000, readImage } from '../support/images';
import { test } from '../support/rendererTest';
import { getCorpusPath, runProgram } from './corpus';

const editStack = {
  lookId: 'film/meadow',
  lookStrength: 80,
  adjustments: { exposure: 0.4, contrast: 25, temp: 15, tint: -8, vibrance: 30, fade: 10 },
};

for (const name of ['portrait_astronaut', 'street_neon_crossing', 'landscape_sunset']) {
  test(`ffmpeg reproduces the render of ${name} from the exported LUT within CIEDE2000 0.5`, async ({
    renderFile,
  }, testInfo) => {
    const inputPath = testInfo.outputPath('input.png');
    await sharp(getCorpusPath(`photos/${name}.jpg`))
      .resize(480)
      .toFile(inputPath);
    const lutPath = await renderFile({ inputPath, editStack }, 'cube');
    const output = runProgram('ffmpeg', [
      '-i',
      inputPath,
      '-vf',
      `format=rgb48le,lut3d=${lutPath}`,
      '-c:v',
      'png',
      '-f',
      'image2pipe',
      '-',
    ]);
    const difference = getMeanCiede2000(
      await readImage(output),
      await readImage(await renderFile({ inputPath, editStack })),
    );
    console.log(`Mean CIEDE2000 of ${name}: ${difference.toFixed(2)}`);
    expect(difference).toBeLessThan(0.5);
  });
}
