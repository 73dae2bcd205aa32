import { test as baseTest } from '@playwright/test';
import { openEntryPage } from '../../../dev/preview/openEntryPage';
import { createChart, getPixel } from '../../support/images';

function joinTiles(tiles, { width, height }) {
  const data = Buffer.alloc(width * height * 3);
  for (const tile of tiles) {
    for (let index = 0; index < tile.width * tile.height; index++) {
      const offset = ((tile.y + Math.floor(index / tile.width)) * width + tile.x + (index % tile.width)) * 3;
      for (let channel = 0; channel < 3; channel++) data[offset + channel] = tile.data[index * 4 + channel];
    }
  }
  return { data, width, height };
}

/** Adds `renderFx(chart, type, params, options)`. The options are `size`, `tileEdge`, `time` and edit stack fields. */
export const test = baseTest.extend({
  renderFx: [
    async ({ browser }, provideFixture, workerInfo) => {
      const page = await openEntryPage(
        browser,
        workerInfo.project.use.baseURL,
        'test/gpu/fx/chart.page',
        'renderChartTiles',
      );
      await provideFixture(async (chart, type, params = {}, options = {}) => {
        const { data, info } = await chart.clone().ensureAlpha().raw().toBuffer({ resolveWithObject: true });
        const size = { width: info.width, height: info.height };
        const request = { chart: { data: new Uint8Array(data), ...size }, size, fx: [{ type, params }], ...options };
        return joinTiles(await page.evaluate((args) => globalThis.renderChartTiles(args), request), request.size);
      });
      await page.close();
    },
    { scope: 'worker', timeout: 180_000 },
  ],
});

export function createGrayChart(code, width = 640, height = 360) {
  const color = [code, code, code];
  return createChart(width, height, () => color);
}

/** Returns a 256×256 chart whose red and green codes are the pixel's x and y. */
export function createCoordinateChart() {
  return createChart(256, 256, (x, y) => [x, y, 0]);
}

/** Returns the options of a frame in a clip of 4 seconds at 25 frames per second. */
export function getVideoOptions(sourceTimeMs) {
  return { time: { sourceTimeMs, sourceDurationMs: 4000, frameRate: 25 } };
}

export function getChannel({ data }, channel = 1) {
  return Float64Array.from({ length: data.length / 3 }, (_value, index) => data[index * 3 + channel]);
}

export function getRow(image, y, channel = 0) {
  return Array.from({ length: image.width }, (_value, x) => getPixel(image, x, y)[channel]);
}

export function getColumn(image, x, channel = 0) {
  return Array.from({ length: image.height }, (_value, y) => getPixel(image, x, y)[channel]);
}

export function getMean(values) {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

function getCovariance(first, second) {
  return getMean(first.map((value, index) => value * second[index])) - getMean(first) * getMean(second);
}

export function getDeviation(values) {
  return Math.sqrt(getCovariance(values, values));
}

export function getCorrelation(first, second) {
  return getCovariance(first, second) / (getDeviation(first) * getDeviation(second));
}
