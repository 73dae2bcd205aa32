import { openTestServices } from '../../../test/fakes/testServices';
import {
  createColumnStroke,
  importGrayColumns,
  loadFrame,
  PHOTO_SIZE,
  renderMiddleRow,
} from '../../../test/support/editedPhoto';
import { MAX_MASK_COUNT } from '../../domain/editStack/mask';
import { createSelection } from '../../domain/editStack/selection';
import { storeStroke, storeWandFill } from './refineSelection';

/** Gray, with a dark stripe. */
const getCode = (x) => (x >= 4 && x < 8 ? 30 : 100);
let services;
let media;

beforeAll(async () => {
  services = await openTestServices();
  media = await importGrayColumns(services, getCode);
});

async function paintSelection(strokes, fields = {}) {
  const selection = createSelection({ kind: 'brush', ...fields });
  for (const stroke of strokes) selection.paintUri = await storeStroke(services, PHOTO_SIZE, selection, stroke);
  return selection;
}

async function renderBrightenedRow(selections) {
  const masks = selections.map((selection) => ({ ...selection, adjustments: { exposure: 1 } }));
  return renderMiddleRow(await loadFrame(services, media, { masks }));
}

async function getSelectedColumns(selection) {
  return (await renderBrightenedRow([selection])).flatMap((code, x) => (code === getCode(x) ? [] : [x]));
}

test('strokes add up', async () => {
  const selection = await paintSelection([createColumnStroke(12), createColumnStroke(30)]);
  expect(await getSelectedColumns(selection)).toEqual([10, 11, 12, 13, 28, 29, 30, 31]);
});

test('an erasing stroke removes from earlier ones', async () => {
  const selection = await paintSelection([createColumnStroke(12), createColumnStroke(14, { isErasing: true })]);
  expect(await getSelectedColumns(selection)).toEqual([10, 11]);
});

test('a soft stroke fades toward its edge', async () => {
  const row = await renderBrightenedRow([
    await paintSelection([createColumnStroke(24, { radiusFraction: 0.25, softness: 1 })]),
  ]);
  expect(row[30]).toBeLessThan(row[24] - 10);
  expect(row[30]).toBeGreaterThan(row[40] + 10);
});

test('the brush adds to an inverted selection too', async () => {
  const selection = await paintSelection([createColumnStroke(12)], {
    kind: 'luminanceRange',
    minLuminance: 0,
    invert: true,
  });
  expect(await getSelectedColumns(selection)).toEqual([10, 11, 12, 13]);
});

test('the magic wand stops at a different color', async () => {
  const selection = createSelection({ kind: 'brush' });
  const paintUri = await storeWandFill(services, media, selection, {
    point: { x: 0, y: 0 },
    tolerance: 20,
    isErasing: false,
  });
  expect(await getSelectedColumns({ ...selection, paintUri })).toEqual([0, 1, 2, 3]);
});

test('nine masks of one stroke each equal one mask of all the strokes', async () => {
  const strokes = Array.from({ length: MAX_MASK_COUNT }, (_value, index) => createColumnStroke(2 + 4 * index));
  const selections = await Promise.all(strokes.map((stroke) => paintSelection([stroke])));
  expect(await renderBrightenedRow(selections)).toEqual(await renderBrightenedRow([await paintSelection(strokes)]));
});
