import * as v from 'valibot';
import { createRangeField } from './fields';
import { graphicLayerFields } from './layerFields';

export const TEXT_ALIGNMENTS = ['left', 'center', 'right'] as const;
export const MAX_TEXT_LENGTH = 500;
export const DEFAULT_LINE_SPACING = 120;

function createColorField(defaultColor: string) {
  return v.optional(v.pipe(v.string(), v.regex(/^#[\da-f]{6}$/i, 'A color must have the form #rrggbb')), defaultColor);
}

export const textLayerSchema = v.strictObject({
  ...graphicLayerFields,
  kind: v.literal('text'),
  text: v.pipe(v.string(), v.maxLength(MAX_TEXT_LENGTH)),
  fontId: v.optional(v.string(), 'dm-serif-display'),
  color: createColorField('#ffffff'),
  alignment: v.optional(v.picklist(TEXT_ALIGNMENTS), 'center'),
  /** Both spacings are percentages of the font size. */
  letterSpacing: createRangeField(-10, 100),
  lineSpacing: createRangeField(60, 250, DEFAULT_LINE_SPACING),
  outlineWidth: createRangeField(0, 100),
  outlineColor: createColorField('#000000'),
  shadowOpacity: createRangeField(0, 100),
  shadowBlur: createRangeField(0, 100, 30),
  shadowDistance: createRangeField(0, 100, 20),
  shadowColor: createColorField('#000000'),
  backgroundOpacity: createRangeField(0, 100),
  backgroundRadius: createRangeField(0, 100, 20),
  backgroundColor: createColorField('#000000'),
});

export type TextLayer = v.InferOutput<typeof textLayerSchema>;

export type TextLayerInput = v.InferInput<typeof textLayerSchema>;

export function createTextLayer(fields: Omit<TextLayerInput, 'kind'>): TextLayer {
  return v.parse(textLayerSchema, { ...fields, kind: 'text' });
}
