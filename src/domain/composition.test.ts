import { createPhotoComposition, getClipFrameRect } from './composition';
import { NEUTRAL_EDIT_STACK } from './editStack/editStack';

const composition = createPhotoComposition({ width: 300, height: 200 }, NEUTRAL_EDIT_STACK);

test('a photo fills an output whose size was rounded', () => {
  expect(getClipFrameRect(composition, composition.clips[0], { width: 100, height: 67 })).toEqual({
    x: 0,
    y: 0,
    width: 100,
    height: 67,
  });
});

test('framing pans the part of a clip that overflows its bounds', () => {
  const clip = {
    ...composition.clips[0],
    bounds: { x: 0, y: 0, width: 0.5, height: 1 },
    framing: { x: 1, y: 0.5, zoom: 1 },
  };
  expect(getClipFrameRect(composition, clip, composition.size)).toEqual({ x: -150, y: 0, width: 300, height: 200 });
});
