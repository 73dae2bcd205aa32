import * as v from 'valibot';
import { getLutPath, isUserLookId } from '../look';
import { adjustmentsSchema } from './adjustments';
import { clipFieldsSchema } from './clip';
import { cropSchema } from './crop';
import { curvesSchema } from './curves';
import { createRangeField, nullableStringField } from './fields';
import { fxSchema } from './fx';
import { HSL_BANDS, hslSchema } from './hsl';
import { getLayerAssetId, isGraphicLayer, layerSchema } from './layer';
import { maskSchema, MAX_MASK_COUNT } from './mask';
import { isPatchLayer } from './patchLayer';
import { selectionSchema } from './selection';
import { sourceOverrideSchema } from './sourceOverride';
import { splitToneSchema } from './splitTone';
import { templateSchema } from './template';
import { timelineSchema } from './timeline';
import { trimSchema } from './trim';

export const EDIT_STACK_FORMAT_VERSION = 2;

/** Version 1 lacks only `subject`, so that field's default migrates it. */
const formatVersionSchema = v.pipe(
  v.picklist([1, EDIT_STACK_FORMAT_VERSION]),
  v.transform(() => EDIT_STACK_FORMAT_VERSION),
);

const editFieldsSchema = v.strictObject({
  formatVersion: v.optional(formatVersionSchema, EDIT_STACK_FORMAT_VERSION),
  logTo709: v.optional(v.boolean(), false),
  sourceOverride: v.optional(sourceOverrideSchema, {}),
  adjustments: v.optional(adjustmentsSchema, {}),
  curves: v.optional(curvesSchema, {}),
  hsl: v.optional(hslSchema, () => HSL_BANDS.map(() => ({}))),
  lookId: nullableStringField,
  lookStrength: createRangeField(0, 100, 100),
  splitTone: v.optional(splitToneSchema, {}),
  masks: v.optional(v.pipe(v.array(maskSchema), v.maxLength(MAX_MASK_COUNT)), []),
  fx: v.optional(v.array(fxSchema), []),
  layers: v.optional(v.array(layerSchema), []),
  /** In a clip or a slot, the area that stays in front of the `behindSubject` layers of its timeline or template. */
  subject: v.optional(v.nullable(selectionSchema), null),
  crop: v.optional(cropSchema, {}),
  trim: v.optional(trimSchema, {}),
  isMuted: v.optional(v.boolean(), false),
  timeline: v.optional(timelineSchema, {}),
  /** A template project keeps a copy of its layout, so an update of the app cannot change it. */
  template: v.optional(templateSchema),
});

/** A timeline clip or a template slot. */
export interface Clip extends v.InferOutput<typeof clipFieldsSchema> {
  editStack: EditStack;
}

/** Every edit of a project or of one of its clips, as immutable plain data. */
export interface EditStack extends v.InferOutput<typeof editFieldsSchema> {
  /** The sources of a timeline or a template, in order. The stack's own look and layers then cover all of them. */
  clips: Clip[];
}

const editStackSchema: v.GenericSchema<unknown, EditStack> = v.strictObject({
  ...editFieldsSchema.entries,
  clips: v.optional(
    v.array(v.strictObject({ ...clipFieldsSchema.entries, editStack: v.lazy(() => editStackSchema) })),
    [],
  ),
});

/** New values for some top-level fields of an edit stack. */
export type EditChanges = Partial<EditStack>;

/** Validates `input` as an edit stack. Omitted fields take their neutral defaults. */
export function parseEditStack(input: unknown): EditStack {
  const result = v.safeParse(editStackSchema, input);
  if (!result.success) throw new Error(`Invalid edit stack: ${v.summarize(result.issues)}`);
  return result.output;
}

export const NEUTRAL_EDIT_STACK = parseEditStack({});

/** Returns the paths, relative to the documents directory, of the files that `fields` needs in order to render. */
export function getReferencedPaths(fields: EditChanges): string[] {
  const { lookId, masks = [], layers = [], subject, clips = [], timeline } = fields;
  const selections = subject ? [...masks, subject] : masks;
  return [
    ...clips.flatMap(({ source, editStack }) => [source.sourceUri, source.rawUri, ...getReferencedPaths(editStack)]),
    ...(timeline?.audioItems ?? []).map((item) => item.sourceUri),
    lookId && isUserLookId(lookId) ? getLutPath(lookId) : null,
    ...selections.flatMap(({ bitmapUri, paintUri }) => [bitmapUri, paintUri]),
    ...layers.flatMap((layer) =>
      isPatchLayer(layer) ? layer.bitmapUri : [layer.occlusionMaskUri, layer.occlusionPaintUri],
    ),
  ].filter((path) => path !== null);
}

/** Returns the ids of the built-in looks, overlays, fonts and templates that `fields` needs in order to render. */
export function getAssetIds({ lookId, layers = [], clips = [], template }: EditChanges): string[] {
  return [
    ...clips.flatMap((clip) => getAssetIds(clip.editStack)),
    lookId && !isUserLookId(lookId) ? lookId : null,
    ...layers.filter(isGraphicLayer).map(getLayerAssetId),
    template?.id ?? null,
  ].filter((id) => id !== null);
}
