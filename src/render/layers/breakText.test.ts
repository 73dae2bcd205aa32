import { getMaxDifference } from '../../../test/support/images';
import { loadBundledResources, renderLayers } from '../../../test/support/renderLayers';
import { getAssets } from '../../domain/asset';
import { createTextLayer } from '../../domain/editStack/textLayer';
import { breakText } from './breakText';

const FRAME_SIZE = { width: 400, height: 160 };
const TEXT = 'A Voyage to\n\nfine cafés';
/** An edge that moves by one pixel changes a code value by 255. */
const MAX_CODE_DIFFERENCE = 200;

async function breakLayer(layer, unit) {
  return breakText(layer, unit, (await loadBundledResources([layer])).fonts[layer.id], FRAME_SIZE);
}

async function measureChange(fields, unit) {
  const layer = createTextLayer({ text: TEXT, transform: { scale: 2.5 }, ...fields });
  return getMaxDifference(
    await renderLayers(await breakLayer(layer, unit), FRAME_SIZE),
    await renderLayers([layer], FRAME_SIZE),
  );
}

test.each([
  ['words', ['A', 'Voyage', 'to', 'fine', 'cafés']],
  ['lines', ['A Voyage to', 'fine cafés']],
])('breakText returns one layer for each of the %s', async (unit, expected) => {
  expect((await breakLayer(createTextLayer({ text: TEXT }), unit)).map(({ text }) => text)).toEqual(expected);
});

test.each(getAssets('font').map(({ id }) => id))('breaking text in %s into words moves no glyph', async (fontId) => {
  expect(await measureChange({ fontId }, 'words')).toBeLessThan(MAX_CODE_DIFFERENCE);
});

test.each(['words', 'lines'])('breaking spaced, flipped and rotated text into %s moves no glyph', async (unit) => {
  const transform = { x: 0.45, scale: 2, rot: 12 };
  const fields = { alignment: 'right', letterSpacing: 25, lineSpacing: 90, flipHorizontal: true, transform };
  expect(await measureChange(fields, unit)).toBeLessThan(MAX_CODE_DIFFERENCE);
});
