import type { InferInput } from 'valibot';
import {
  TEMPLATE_CATEGORIES,
  TEMPLATE_FORMATS,
  type TemplateCategory,
  type templateFileSchema,
  type TemplateFormat,
} from '../../src/domain/editStack/template';
import type { TextLayerInput } from '../../src/domain/editStack/textLayer';
import { FONT_SIZE, SHORT_EDGE_UNITS } from '../../src/domain/layers/layerGeometry';
import type { AssetDefinition, AssetGenerator } from '../AssetGenerator';
import { CLEAN_DESIGNS } from './clean';
import { CONTACT_SHEET_DESIGNS } from './contactSheet';
import { FILM_SCAN_DESIGNS } from './filmScan';
import { LIFESTYLE_DESIGNS } from './lifestyle';
import { formatRectPath, PAGE_WIDTH, type PlacedText, type TemplateDesigns, type TemplatePart } from './templateParts';

const DESIGNS: Record<TemplateCategory, TemplateDesigns> = {
  filmScan: FILM_SCAN_DESIGNS,
  contactSheet: CONTACT_SHEET_DESIGNS,
  lifestyle: LIFESTYLE_DESIGNS,
  clean: CLEAN_DESIGNS,
};
const PAGE_HEIGHTS: Record<TemplateFormat, number> = { '9:16': 1920, '4:5': 1350 };
const EMPTY_SLOT_COLOR = '#80808030';

function joinParts(id: string, height: number, parts: TemplatePart[]): InferInput<typeof templateFileSchema> {
  function toTextLayer({ x, y, fontSize, rot, ...fields }: PlacedText): TextLayerInput {
    const scale = (fontSize / PAGE_WIDTH) * (SHORT_EDGE_UNITS / FONT_SIZE);
    return { ...fields, kind: 'text', transform: { x: x / PAGE_WIDTH, y: y / height, scale, rot } };
  }
  const slots = parts.flatMap((part) => part.slots ?? []);
  const emptySlots = { path: slots.map((slot) => formatRectPath(slot)).join(''), color: EMPTY_SLOT_COLOR };
  return {
    id,
    size: { width: PAGE_WIDTH, height },
    background: [...parts.flatMap((part) => part.background ?? []), emptySlots],
    slots,
    foreground: parts.flatMap((part) => part.foreground ?? []),
    labels: parts.flatMap((part) => part.labels ?? []).map(toTextLayer),
    captions: parts.flatMap((part) => part.captions ?? []).map(toTextLayer),
  };
}

/** Rounds every number in `json`, including those in path data. */
function roundNumbers(json: string): string {
  return json.replace(/\d+\.\d{5,}(e-\d+)?/g, (digits) =>
    String(Number(Number(digits).toFixed(Number(digits) < 2 ? 4 : 2))),
  );
}

function defineTemplate(category: TemplateCategory, name: string, templateFormat: TemplateFormat): AssetDefinition {
  const id = `${category}/${name.toLowerCase().replaceAll(' ', '_')}_${templateFormat.replace(':', 'x')}`;
  const height = PAGE_HEIGHTS[templateFormat];
  return {
    // The files are small, and the gallery draws its previews from them, so all of them ship in the app.
    asset: {
      id,
      kind: 'template',
      category,
      name,
      path: `templates/${id}.json`,
      premium: true,
      isBundled: true,
      templateFormat,
    },
    renderFile() {
      const json = JSON.stringify(joinParts(id, height, DESIGNS[category][name](height)));
      return Promise.resolve(Buffer.from(`${roundNumbers(json)}\n`));
    },
  };
}

export const templateGenerator: AssetGenerator = {
  sourceDirectories: ['generators/templates'],
  listAssets: () =>
    TEMPLATE_CATEGORIES.flatMap((category) =>
      Object.keys(DESIGNS[category]).flatMap((name) =>
        TEMPLATE_FORMATS.map((format) => defineTemplate(category, name, format)),
      ),
    ),
};
