import { expect } from '@playwright/test';
import sharp from 'sharp';
import { FX_TYPES } from '../../../src/domain/editStack/fx';
import { createChart, getMaxDifference, getMeanCiede2000 } from '../../support/images';
import { createGrayChart, getChannel, getDeviation, getVideoOptions, test } from './fxTest';

const ASPECT_RATIO = 8;
const REDUCED_SIZE = { width: 720, height: 720 / ASPECT_RATIO };

function createWaveChart(width, height) {
  return createChart(width, height, (x, y) =>
    [x / 23, (x + y) / 37, y / 17].map((phase) => 140 + 115 * Math.sin(phase)),
  );
}

/** Renders at 720, 2048 and 6000 px, and reduces each result to 720 px. */
async function renderEachSize(render) {
  const images = [];
  for (const width of [720, 2048, 6000]) {
    const size = { width, height: width / ASPECT_RATIO };
    const image = sharp((await render(size)).data, { raw: { ...size, channels: 3 } });
    images.push({ ...REDUCED_SIZE, data: await image.resize(REDUCED_SIZE).raw().toBuffer() });
  }
  return images;
}

for (const type of FX_TYPES.filter((candidate) => candidate !== 'grain')) {
  test(`${type} does not depend on the export size`, async ({ renderFx }) => {
    const chart = createWaveChart(REDUCED_SIZE.width, REDUCED_SIZE.height);
    const [small, ...larger] = await renderEachSize((size) =>
      renderFx(chart, type, {}, { size, ...getVideoOptions(2000) }),
    );
    expect(Math.max(...larger.map((image) => getMeanCiede2000(small, image)))).toBeLessThan(1);
  });
}

for (const filmSize of [8, 35, 65]) {
  test(`the deviation of ${filmSize} mm grain does not depend on the export size`, async ({ renderFx }) => {
    const images = await renderEachSize((size) =>
      renderFx(createGrayChart(118, 80, 10), 'grain', { filmSize }, { size }),
    );
    const deviations = images.map((image) => getDeviation(getChannel(image)));
    expect(Math.max(...deviations) / Math.min(...deviations)).toBeLessThan(1.15);
  });
}

// Zoom applies only to video, which is not tiled.
for (const type of FX_TYPES.filter((candidate) => candidate !== 'zoom')) {
  test(`${type} renders the same in tiles as in one piece`, async ({ renderFx }) => {
    const chart = createWaveChart(400, 300);
    const whole = await renderFx(chart, type, { amount: 100 });
    const tiled = await renderFx(chart, type, { amount: 100 }, { tileEdge: 160 });
    expect(getMaxDifference(tiled.data, whole.data)).toBeLessThanOrEqual(1);
  });
}
