import { getSourceTimeMs } from '../composition';
import { CENTERED_FRAMING } from '../editStack/clip';
import { NEUTRAL_EDIT_STACK } from '../editStack/editStack';
import { UNIT_RECT } from '../geometry';
import { dragFraming, fillSlots } from './slotEditing';
import { createTemplateComposition } from './templateComposition';

const SIZE = { width: 100, height: 100 };
const PHOTO = {
  source: { width: 200, height: 100, durationMs: null },
  framing: CENTERED_FRAMING,
  editStack: NEUTRAL_EDIT_STACK,
};

function createVideo(durationMs) {
  return { ...PHOTO, source: { ...PHOTO.source, durationMs, video: { frameRate: 25 } } };
}

function createComposition(clips) {
  const template = { size: SIZE, slots: clips.map(() => ({ x: 0, y: 0, ...SIZE })) };
  return createTemplateComposition({ ...NEUTRAL_EDIT_STACK, template, clips });
}

test('a template of photos is a still image', () => {
  expect(createComposition([PHOTO, PHOTO]).motion).toBeNull();
});

test('the longest video sets the duration of a template', () => {
  expect(createComposition([PHOTO, createVideo(1000), createVideo(3000)]).motion.durationMs).toBe(3000);
});

test('a shorter video holds its last frame', () => {
  expect(getSourceTimeMs(createComposition([createVideo(1000), createVideo(3000)]).clips[0], 2000)).toBe(960);
});

test('fillSlots drops clips beyond the last slot', () => {
  expect(fillSlots([PHOTO], 1, [PHOTO, PHOTO], 2)).toHaveLength(2);
});

test('fillSlots rejects a fifth video', () => {
  expect(() => fillSlots([], 0, Array(5).fill(createVideo(1000)), 6)).toThrow('templateClipLimit');
});

test('dragFraming pans only along the axis on which the clip overflows', () => {
  expect(dragFraming(PHOTO, UNIT_RECT, SIZE, { x: 25, y: 25, scale: 1 })).toEqual({ x: 0.25, y: 0.5, zoom: 1 });
});
