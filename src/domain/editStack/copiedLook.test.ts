import { createTimelineStack } from '../../../test/support/timelines';
import { copyLook, getPasteChanges, LOOK_PARTS } from './copiedLook';
import { parseEditStack } from './editStack';

const sourceStack = parseEditStack({
  lookId: 'film/meadow',
  lookStrength: 60,
  adjustments: { exposure: 1, temp: 20, contrast: 30 },
  logTo709: true,
  masks: [{ kind: 'sky' }],
  crop: { w: 0.5 },
});

test('by default a copy holds exactly the look, its strength, adjustments, curves, HSL and split tone', () => {
  const { lookId, lookStrength, adjustments, curves, hsl, splitTone } = sourceStack;
  expect(copyLook(sourceStack, LOOK_PARTS)).toEqual({ lookId, lookStrength, adjustments, curves, hsl, splitTone });
});

test('a paste keeps the adjustments that the copy left out', () => {
  const targetStack = parseEditStack({ adjustments: { exposure: -2, temp: -5, fade: 40 } });
  const { adjustments } = getPasteChanges(targetStack, copyLook(sourceStack, ['whiteBalance', 'otherAdjustments']));
  expect(adjustments).toMatchObject({ exposure: -2, temp: 20, contrast: 30, fade: 0 });
});

test('a look pasted onto a timeline replaces its overall look', () => {
  const source = { sourceUri: 'photo.jpg', width: 4000, height: 3000, durationMs: null };
  const timelineStack = createTimelineStack(source, [{}], { lookId: 'film/amber' });
  expect(getPasteChanges(timelineStack, copyLook(sourceStack, LOOK_PARTS))).toMatchObject({
    lookId: null,
    clips: [{ editStack: { lookId: 'film/meadow' } }],
  });
});
