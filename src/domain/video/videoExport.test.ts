import { getVideoResolutionOptions, getVideoSize } from './videoExport';

test.each([
  [3840, 2160, 1080, 1920, 1080],
  [2160, 3840, 1080, 1080, 1920],
  [4096, 2160, 2160, 3840, 2024],
  [2160, 2700, 1080, 1080, 1350],
  [685, 481, 2160, 684, 480],
])('%d×%d at %dp is %d×%d', (width, height, resolution, expectedWidth, expectedHeight) => {
  expect(getVideoSize({ width, height }, resolution)).toEqual({ width: expectedWidth, height: expectedHeight });
});

test('a 1080p clip is not offered 4K', () => {
  expect(getVideoResolutionOptions({ width: 1920, height: 1080 })).toEqual([720, 1080]);
});
