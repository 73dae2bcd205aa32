import { expect, test } from '@playwright/test';
import { DATASHEET_NAMES, readDatasheet } from '../../generators/looks/film/datasheet';
import { getRmsError } from '../../generators/looks/film/fitStock';
import stocks from '../../generators/looks/film/stocks.json';
import { getCorpusPath } from './corpus';
import { measureLookDistances, measureSkinTones } from './lookMeasurements';

/** In OKLCh. The portraits span hues from 31 to 70 degrees and chromas from 0.035 to 0.094. */
function isBelievableSkin({ before, after }) {
  return after.h > 20 && after.h < 80 && after.c > 0.02 && after.c < 0.14 && Math.abs(after.l - before.l) < 0.15;
}

test('no two looks are closer than a mean CIEDE2000 of 2', async () => {
  expect((await measureLookDistances()).filter(({ distance }) => !(distance >= 2))).toEqual([]);
});

test('outside the stylized collections every skin tone stays believable', async () => {
  expect((await measureSkinTones()).filter((tone) => !isBelievableSkin(tone))).toEqual([]);
});

for (const [stockId, datasheetName] of Object.entries(DATASHEET_NAMES)) {
  test(`the curves of ${stockId} are within 0.05 density RMS of the datasheet`, () => {
    const { curves } = readDatasheet(getCorpusPath('film'), datasheetName);
    const errors = curves.map((points, layer) => getRmsError(stocks[stockId].curves[layer], points));
    expect(Math.max(...errors)).toBeLessThan(0.05);
  });
}
