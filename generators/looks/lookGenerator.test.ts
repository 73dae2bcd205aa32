import { readFileSync } from 'node:fs';
import { wcagLuminance } from 'culori';
import { getAssets } from '../../src/domain/asset';
import { LOOK_COLLECTIONS } from './collections';
import { createLookTransform } from './createLookTransform';
import { lookGenerator } from './lookGenerator';

test('there are 16 collections of at least 8 looks', () => {
  expect(LOOK_COLLECTIONS.filter(({ looks }) => looks.length >= 8)).toHaveLength(16);
});

test('one look of each collection is free and bundled', () => {
  const starterLooks = getAssets('look').filter((look) => !look.premium && look.isBundled);
  expect(starterLooks.map((look) => look.category)).toEqual(LOOK_COLLECTIONS.map(({ id }) => id));
});

test('every look has its own name', () => {
  const names = getAssets('look').map((look) => look.name);
  expect([...new Set(names)]).toEqual(names);
});

test('the generator reproduces the bundled LUTs', async () => {
  for (const { asset, renderFile } of lookGenerator.listAssets().filter((definition) => definition.asset.isBundled)) {
    expect([asset.id, readFileSync(`assets/${asset.path}`).equals(await renderFile())]).toEqual([asset.id, true]);
  }
});

test.each(LOOK_COLLECTIONS.flatMap(({ looks }) => looks))('$name keeps a gray ramp monotonic', (look) => {
  const transform = createLookTransform(look);
  const luminances = Array.from({ length: 256 }, (_value, code) => {
    const [r, g, b] = transform(Array(3).fill(code / 255));
    return wcagLuminance({ mode: 'rgb', r, g, b });
  });
  expect(
    Math.min(...luminances.slice(1).map((luminance, index) => luminance - luminances[index])),
  ).toBeGreaterThanOrEqual(0);
});
