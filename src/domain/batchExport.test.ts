import { frameComposition } from './batchExport';
import { createPhotoComposition } from './composition';
import { NEUTRAL_EDIT_STACK } from './editStack/editStack';

const framePhoto = (width, height, preset, border) =>
  frameComposition(createPhotoComposition({ width, height }, NEUTRAL_EDIT_STACK), { preset, border });

test('the 4:5 preset is 1080×1350', () => {
  expect(framePhoto(6000, 4000, 'portrait', 'none').size).toEqual({ width: 1080, height: 1350 });
});

test('a small photo is not upscaled to a preset', () => {
  expect(framePhoto(600, 400, 'portrait', 'none').size).toEqual({ width: 320, height: 400 });
});

test('a border keeps the aspect ratio of the picture', () => {
  const { size, clips } = framePhoto(6000, 4000, 'story', 'white');
  expect((clips[0].bounds.width * size.width) / (clips[0].bounds.height * size.height)).toBeCloseTo(1.5, 2);
});
