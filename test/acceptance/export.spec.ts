import { expect } from '@playwright/test';
import piexif from 'piexifjs';
import sharp from 'sharp';
import { createSolidPng } from '../support/images';
import { openNewPhoto, pressControl, saveExport, test } from './app';
import { readCaptureMetadata } from '../../src/domain/media/readCaptureMetadata';

const EXIF = {
  IFD0: { Model: 'X100', Copyright: 'Jane Doe' },
  IFD2: { DateTimeOriginal: '2026:05:04 10:20:30', LensModel: '23mm' },
  IFD3: { GPSLatitudeRef: 'S', GPSLatitude: '33/1 30/1 0/1', GPSLongitudeRef: 'E', GPSLongitude: '151/1 15/1 0/1' },
};

async function openExportOfLocatedPhoto(page) {
  await openNewPhoto(
    page,
    await sharp(await createSolidPng([1, 2, 3]))
      .withExif(EXIF)
      .jpeg()
      .toBuffer(),
  );
  await pressControl(page, 'Export');
}

async function readExportedMetadata(page, buttonName?) {
  return readCaptureMetadata(new Uint8Array(await saveExport(page, buttonName)).buffer);
}

test('check 8: a free export of a 6000 px photo has a long edge of 2048 px', async ({ page }) => {
  await openNewPhoto(page, await createSolidPng([200, 100, 50], 6000, 4000));
  await pressControl(page, 'Export');
  expect(await sharp(await saveExport(page)).metadata()).toMatchObject({ format: 'jpeg', width: 2048, height: 1365 });
});

for (const buttonName of ['Save to Photos', 'Share']) {
  test(`${buttonName} keeps the capture metadata and removes the location`, async ({ page }) => {
    await openExportOfLocatedPhoto(page);
    expect(await readExportedMetadata(page, buttonName)).toEqual({
      cameraModel: 'X100',
      copyright: 'Jane Doe',
      captureDate: '2026:05:04 10:20:30',
      lensModel: '23mm',
    });
  });
}

test('the location is exported when the user turns it on', async ({ page }) => {
  await openExportOfLocatedPhoto(page);
  await page.getByRole('switch', { name: 'Include location' }).check();
  expect((await readExportedMetadata(page)).location).toEqual({ latitude: -33.5, longitude: 151.25 });
});

async function createJpegWithThumbnail() {
  const jpeg = (
    await sharp(await createSolidPng([1, 2, 3]))
      .jpeg()
      .toBuffer()
  ).toString('binary');
  return Buffer.from(piexif.insert(piexif.dump({ '1st': {}, thumbnail: jpeg }), jpeg), 'binary');
}

/** Counts start-of-image markers, so that it finds a thumbnail in any kind of segment. */
function countJpegImages(bytes) {
  return bytes.toString('binary').split('\xff\xd8\xff').length - 1;
}

for (const buttonName of ['Save to Photos', 'Share']) {
  test(`${buttonName} omits the embedded thumbnail of the source`, async ({ page }) => {
    const source = await createJpegWithThumbnail();
    await openNewPhoto(page, source);
    await pressControl(page, 'Export');
    expect(countJpegImages(source)).toBe(2);
    expect(countJpegImages(await saveExport(page, buttonName))).toBe(1);
  });
}
