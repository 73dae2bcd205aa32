import sharp from 'sharp';
import { createPickedFile, openTestServices } from '../../test/fakes/testServices';
import {
  createColumnStroke,
  importGrayColumns,
  loadFrame,
  PHOTO_SIZE,
  renderMiddleRow,
} from '../../test/support/editedPhoto';
import { createChart, getPixel, readImage } from '../../test/support/images';
import { getReferencedPaths, NEUTRAL_EDIT_STACK, parseEditStack } from '../domain/editStack/editStack';
import { eraseArea, getEraseRegion } from './eraseArea';
import { importMedia } from './importMedia';

const STROKES = [createColumnStroke(12)];
const sendUserRequest = jest.fn(async (_endpoint, { maskBase64 }) => {
  const alpha = await sharp(Buffer.from(maskBase64, 'base64')).extractChannel(0).toBuffer();
  const patch = await createChart(PHOTO_SIZE.width, PHOTO_SIZE.height, () => [0, 200, 0])
    .joinChannel(alpha)
    .png()
    .toBuffer();
  return { patchBase64: patch.toString('base64') };
});
const getSentImage = () => Buffer.from(sendUserRequest.mock.lastCall[1].imageBase64, 'base64');
let services;
let media;
let layers;

beforeAll(async () => {
  services = { ...(await openTestServices()), api: { sendUserRequest } };
  media = await importGrayColumns(services, () => 60);
  layers = [await eraseArea(services, media, STROKES)];
});

test('a patch replaces only the brushed pixels', async () => {
  expect(renderMiddleRow(await loadFrame(services, media, { layers }))).toEqual(Array(48).fill(60).fill(200, 10, 14));
});

test('a monochrome look grades the patch as if it were part of the photo', async () => {
  const png = await createChart(PHOTO_SIZE.width, PHOTO_SIZE.height, (x) =>
    x >= 10 && x < 14 ? [0, 200, 0] : [60, 60, 60],
  )
    .png()
    .toBuffer();
  const mediaSource = await importMedia(services, createPickedFile('retouched.png', png));
  const lookId = 'monochrome/silver';
  const expectedRow = renderMiddleRow(await loadFrame(services, { mediaSource }, { lookId }));
  expect(renderMiddleRow(await loadFrame(services, media, { layers, lookId }))).toEqual(expectedRow);
});

test('an edit keeps the files of its patches', () => {
  expect(getReferencedPaths({ layers })).toEqual([layers[0].bitmapUri]);
});

test('a later request sees earlier patches', async () => {
  await eraseArea(services, { ...media, editStack: parseEditStack({ layers }) }, STROKES);
  expect(getPixel(await readImage(getSentImage()), 12, 8)[1]).toBeGreaterThan(180);
});

test('the request holds the ungraded source', async () => {
  await eraseArea(services, { ...media, editStack: parseEditStack({ adjustments: { exposure: 2 } }) }, STROKES);
  expect(getPixel(await readImage(getSentImage()), 40, 8)).toEqual([60, 60, 60]);
});

test('the request holds no location or other EXIF data', async () => {
  const exif = {
    IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1', GPSLongitudeRef: 'E', GPSLongitude: '7/1 0/1 0/1' },
  };
  const jpeg = await createChart(PHOTO_SIZE.width, PHOTO_SIZE.height, () => [9, 9, 9])
    .withExif(exif)
    .jpeg()
    .toBuffer();
  const mediaSource = await importMedia(services, createPickedFile('located.jpg', jpeg));
  await eraseArea(services, { mediaSource, editStack: NEUTRAL_EDIT_STACK }, STROKES);
  expect(mediaSource.metadata.location).toBeDefined();
  expect((await sharp(getSentImage()).metadata()).exif).toBeUndefined();
});

describe('getEraseRegion', () => {
  const sourceSize = { width: 8000, height: 6000 };

  test('a small object is sent as a crop at full resolution', () => {
    expect(getEraseRegion(sourceSize, [{ points: [{ x: 0.5, y: 0.5 }], radiusFraction: 0.005 }])).toEqual({
      scaledSize: sourceSize,
      region: { x: 3832, y: 2832, width: 336, height: 336 },
    });
  });

  test('a large object is reduced to at most 2048 px', () => {
    const { region } = getEraseRegion(sourceSize, STROKES);
    expect(Math.max(region.width, region.height)).toBeLessThanOrEqual(2048);
  });

  test('strokes beside the image are refused', () => {
    expect(() => getEraseRegion(sourceSize, [createColumnStroke(-10)])).toThrow('nothingToErase');
  });
});
