import * as v from 'valibot';
import { textLayerSchema } from './textLayer';

export const TEMPLATE_CATEGORIES = ['filmScan', 'contactSheet', 'lifestyle', 'clean'] as const;
export const TEMPLATE_FORMATS = ['9:16', '4:5'] as const;

export type TemplateCategory = (typeof TEMPLATE_CATEGORIES)[number];
export type TemplateFormat = (typeof TEMPLATE_FORMATS)[number];

const sizeFields = { width: v.number(), height: v.number() };

const shapeSchema = v.strictObject({
  /** SVG path data, filled unless it has a `strokeWidth`. */
  path: v.string(),
  /** A CSS color. */
  color: v.string(),
  strokeWidth: v.optional(v.number()),
  blurSigma: v.optional(v.number()),
});

export type TemplateShape = v.InferOutput<typeof shapeSchema>;

/** A layout, drawn from `background` to `labels`. Shapes and slots are in the units of `size`. */
export const templateSchema = v.strictObject({
  id: v.string(),
  size: v.strictObject(sizeFields),
  background: v.array(shapeSchema),
  slots: v.array(v.strictObject({ x: v.number(), y: v.number(), ...sizeFields })),
  foreground: v.array(shapeSchema),
  /** Text that is part of the artwork, such as edge print and frame numbers. */
  labels: v.array(textLayerSchema),
});

export type Template = v.InferOutput<typeof templateSchema>;

/** A template's asset file. Its `captions` become the text layers of a new project. */
export const templateFileSchema = v.strictObject({ ...templateSchema.entries, captions: v.array(textLayerSchema) });
