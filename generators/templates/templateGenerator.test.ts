import { readFile } from 'node:fs/promises';
import * as v from 'valibot';
import { TEMPLATE_CATEGORIES, templateFileSchema } from '../../src/domain/editStack/template';
import { templateGenerator } from './templateGenerator';

const definitions = templateGenerator.listAssets();

test.each(TEMPLATE_CATEGORIES)('%s has at least 4 templates in each format', (category) => {
  const formats = definitions
    .filter(({ asset }) => asset.category === category)
    .map(({ asset }) => asset.templateFormat);
  expect(formats.filter((format) => format === '9:16').length).toBeGreaterThanOrEqual(4);
  expect(formats.filter((format) => format === '4:5').length).toBeGreaterThanOrEqual(4);
});

test.each(definitions)('the bundled file of $asset.id is current', async ({ asset, renderFile }) => {
  expect(await readFile(`assets/${asset.path}`, 'utf8')).toBe(String(await renderFile()));
});

test.each(definitions)('the slots of $asset.id lie inside its page', async ({ renderFile }) => {
  const { slots, size } = v.parse(templateFileSchema, JSON.parse(String(await renderFile())));
  const margins = slots.flatMap(({ x, y, width, height }) => [x, y, size.width - x - width, size.height - y - height]);
  expect(Math.min(...margins)).toBeGreaterThanOrEqual(0);
});
