import { getPhotoEdgeOptions, getPhotoExportSize } from './photoExport';

test('the free tier limits the long edge to 2048 px', () => {
  expect(getPhotoExportSize({ width: 4000, height: 6000 }, Infinity, 'free')).toEqual({ width: 1365, height: 2048 });
});

test('the pro tier exports at full resolution', () => {
  expect(getPhotoExportSize({ width: 6000, height: 4000 }, Infinity, 'pro')).toEqual({ width: 6000, height: 4000 });
});

test('an export is never upscaled', () => {
  expect(getPhotoExportSize({ width: 800, height: 600 }, 2048, 'pro')).toEqual({ width: 800, height: 600 });
});

test('the edge options end at the full resolution', () => {
  expect(getPhotoEdgeOptions({ width: 2400, height: 1600 })).toEqual([1080, 2048, 2400]);
});
