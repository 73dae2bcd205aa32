import { getReferencedPaths, parseEditStack } from '../editStack/editStack';
import { createSelection } from '../editStack/selection';
import { createTimelineComposition } from '../timeline/timelineComposition';
import { getClipsMissingSubject, setClipSubjects } from './clipSubjects';

const SUBJECT = createSelection({ kind: 'subject', bitmapUri: 'edits/subject', paintUri: 'edits/paint' });

/** Three clips of one second, under a title that lasts from the middle of the first to the end of the second. */
function createTimelineStack(behindSubject) {
  const source = { sourceUri: 'clip.mp4', width: 16, height: 9, durationMs: 1000 };
  return parseEditStack({
    clips: ['first', 'second', 'third'].map((id) => ({ id, source, editStack: {} })),
    layers: [{ id: 'title', kind: 'text', text: 'Title', behindSubject }],
    timeline: { layerTimings: { title: { startMs: 500, inMs: 0, outMs: 1500 } } },
  });
}

const getMissingIds = (editStack) => getClipsMissingSubject(createTimelineComposition(editStack)).map(({ id }) => id);

test('a title behind the subject needs the clips that it overlaps', () => {
  expect(getMissingIds(createTimelineStack(true))).toEqual(['first', 'second']);
});

test('a title in front needs no subject', () => {
  expect(getMissingIds(createTimelineStack(false))).toEqual([]);
});

test('a segmented clip is not segmented again', () => {
  const editStack = createTimelineStack(true);
  expect(getMissingIds({ ...editStack, clips: setClipSubjects(editStack.clips, { first: SUBJECT }) })).toEqual([
    'second',
  ]);
});

test('a timeline keeps the files of its subjects', () => {
  const clips = setClipSubjects(createTimelineStack(true).clips, { first: SUBJECT });
  expect(getReferencedPaths({ clips })).toEqual(expect.arrayContaining(['edits/subject', 'edits/paint']));
});
