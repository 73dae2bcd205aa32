import fc from 'fast-check';
import { createTimelineStack } from '../../../test/support/timelines';
import { getSourceTimeMs, isClipVisible } from '../composition';
import { formatHistoryJson, parseHistoryJson } from '../editStack/historyJson';
import { createHistory, recordStep, undoStep } from '../history';
import { createTimelineComposition } from './timelineComposition';
import {
  addAudioItem,
  duplicateItem,
  getNewAudioStartMs,
  moveItem,
  snapOffset,
  splitItem,
  trimItem,
  updateClip,
} from './timelineEditing';
import { getTimelineItems, replaceItem } from './timelineItems';

const PROPERTY_OPTIONS = { seed: 20270107, numRuns: 100 };
const SOURCE = {
  sourceUri: 'clip.mp4',
  width: 1920,
  height: 1080,
  durationMs: 4000,
  video: { frameRate: 30, hasAudio: true },
};
const PHOTO = { sourceUri: 'photo.jpg', width: 4000, height: 3000, durationMs: null };
const MUSIC = { name: 'Song', sourceUri: 'song.m4a', sourceDurationMs: 9000 };
const initialStack = createTimelineStack(SOURCE, [{}, { source: PHOTO }, {}]);

const OPERATIONS = {
  trimStart: (stack, item, timeMs) => trimItem(stack, item, 'start', timeMs),
  trimEnd: (stack, item, timeMs) => trimItem(stack, item, 'end', timeMs),
  move: moveItem,
  split: (stack, item, timeMs) => splitItem(stack, item, item.startMs + timeMs) ?? {},
  duplicate: duplicateItem,
  delete: (stack, item) => (stack.clips.length > 1 ? replaceItem(stack, item, []) : {}),
  addMusic: (stack, _item, timeMs) => addAudioItem(stack, 'music', MUSIC, Math.abs(timeMs)),
  addTransition: (stack, item) =>
    updateClip(stack, item.id, { transition: { type: 'dissolve', durationMs: 2000, seed: 0 } }),
};

const historyArbitrary = fc
  .array(fc.tuple(fc.constantFrom(...Object.keys(OPERATIONS)), fc.nat(), fc.integer({ min: -5000, max: 5000 })), {
    maxLength: 30,
    size: 'max',
  })
  .map((steps) =>
    steps.reduce((history, [name, itemNumber, timeMs]) => {
      const items = getTimelineItems(history.present);
      return recordStep(history, OPERATIONS[name](history.present, items[itemNumber % items.length], timeMs));
    }, createHistory(initialStack)),
  );

function getShownSourceTimes(editStack, timeMs) {
  return createTimelineComposition(editStack)
    .clips.filter((clip) => isClipVisible(clip, timeMs))
    .map((clip) => getSourceTimeMs(clip, timeMs));
}

test('after any edits, every item is a non-empty part of its source', () => {
  const property = fc.property(historyArbitrary, ({ present }) => {
    const isValid = ({ startMs, inMs, outMs, sourceDurationMs }) =>
      startMs >= 0 && inMs >= 0 && outMs > inMs && outMs <= (sourceDurationMs ?? Infinity) + 1e-6;
    expect(getTimelineItems(present).filter((item) => !isValid(item))).toEqual([]);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('after any edits, one or two clips are visible at every time', () => {
  const property = fc.property(historyArbitrary, fc.nat(999), ({ present }, permille) => {
    const timeMs = (createTimelineComposition(present).motion.durationMs * permille) / 1000;
    expect([1, 2]).toContain(getShownSourceTimes(present, timeMs).length);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('any edits can be undone after they are saved and loaded', () => {
  const property = fc.property(historyArbitrary, (history) => {
    const loaded = parseHistoryJson(formatHistoryJson(history));
    expect(loaded.undoSteps.reduce((current) => undoStep(current), loaded).present).toEqual(initialStack);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('a split changes nothing that is shown', () => {
  const property = fc.property(fc.integer({ min: 100, max: 3900 }), fc.nat(10_999), (splitMs, timeMs) => {
    const splitStack = { ...initialStack, ...splitItem(initialStack, getTimelineItems(initialStack)[0], splitMs) };
    expect(getShownSourceTimes(splitStack, timeMs)).toEqual(getShownSourceTimes(initialStack, timeMs));
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('dragging a clip past the middle of the next one swaps them', () => {
  const { clips } = moveItem(initialStack, getTimelineItems(initialStack)[0], 1600);
  expect(clips.map(({ id }) => id)).toEqual(['clip1', 'clip0', 'clip2']);
});

test.each([
  [960, 1000],
  [800, 800],
])('an offset of %d ms snaps to %d ms', (offsetMs, expectedMs) => {
  expect(snapOffset(offsetMs, [0, 2000], [3000], 100)).toBe(expectedMs);
});

test('the first music starts with the timeline, wherever the playhead is', () => {
  expect(getNewAudioStartMs(initialStack, 'music', 2000)).toBe(0);
});

test.each([
  [2000, 2000],
  [10_967, 0],
])('with the playhead at %d ms of 11 seconds, a second track starts at %d ms', (playheadMs, expectedStartMs) => {
  const stack = { ...initialStack, ...addAudioItem(initialStack, 'music', MUSIC, 0) };
  expect(getNewAudioStartMs(stack, 'music', playheadMs)).toBe(expectedStartMs);
});
