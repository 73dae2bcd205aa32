import { NEUTRAL_EDIT_STACK } from '../editStack/editStack';
import { createTextLayer } from '../editStack/textLayer';
import { getTitlesAt, setTitlesAt } from './titles';

const setTexts = (editStack, timeMs, texts) => ({
  ...editStack,
  ...setTitlesAt(
    editStack,
    timeMs,
    texts.map((text) => createTextLayer({ text })),
  ),
});
const getTexts = (editStack, timeMs) => getTitlesAt(editStack, timeMs).map(({ text }) => text);
const editStack = setTexts(NEUTRAL_EDIT_STACK, 1000, ['Day one']);

test('a new title lasts 3 seconds from the playhead', () => {
  expect([900, 1000, 3900, 4000].map((timeMs) => getTexts(editStack, timeMs).length)).toEqual([0, 1, 1, 0]);
});

test('editing the titles at one time keeps those at other times', () => {
  expect(getTexts(setTexts(editStack, 8000, ['Day two']), 1000)).toEqual(['Day one']);
});

test('the parts of a broken title keep its timing', () => {
  expect(getTexts(setTexts(editStack, 2500, ['Day', 'one']), 1000)).toEqual(['Day', 'one']);
});
