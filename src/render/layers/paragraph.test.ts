import { loadBundledResources } from '../../../test/support/renderLayers';
import { createTextLayer } from '../../domain/editStack/textLayer';
import { runInFrameScope } from '../renderContext';
import { getFallbackLocale, getParagraph } from './paragraph';

/** Returns the left edge of each word of `text`, in logical order. */
async function measureWordEdges(text) {
  const layer = createTextLayer({ text });
  const font = (await loadBundledResources([layer])).fonts[layer.id];
  return runInFrameScope(() => {
    const paragraph = getParagraph(text, { font, letterSpacing: 0, color: layer.color });
    return [...text.matchAll(/\S+/g)].map(({ 0: word, index }) =>
      Math.min(...paragraph.getRectsForRange(index, index + word.length).map(({ x }) => x)),
    );
  });
}

test.each([
  ['Hebrew', 'שלום world'],
  ['Arabic', 'مرحبا world'],
  ['Arabic presentation forms', '\ufefb\ufee3 world'],
  ['a number before Hebrew', '2024 שלום'],
  ['an emoji before Arabic', '😀 مرحبا'],
])('a line that starts with %s runs from right to left', async (_description, text) => {
  const [firstEdge, secondEdge] = await measureWordEdges(text);
  expect(firstEdge).toBeGreaterThan(secondEdge);
});

test.each([
  ['Latin', 'été שלום'],
  ['Japanese', 'こんにちは مرحبا'],
])('a line that starts with %s runs from left to right', async (_description, text) => {
  const [firstEdge, secondEdge] = await measureWordEdges(text);
  expect(firstEdge).toBeLessThan(secondEdge);
});

test('a right-to-left line ends at the origin of its paragraph', async () => {
  const [, lastEdge] = await measureWordEdges('שלום עולם');
  expect(lastEdge).toBeCloseTo(0);
});

test.each([
  ['東京の写真', 'ja'],
  ['東京タワー', 'ja'],
  ['韓國 사진', 'ko'],
  ['北京照片', undefined],
])('the fallback locale of "%s" is %s', (text, expected) => {
  expect(getFallbackLocale(text)).toBe(expected);
});
