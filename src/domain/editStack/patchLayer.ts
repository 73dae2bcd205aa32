import * as v from 'valibot';
import { createId } from '../id';

/** A result of the eraser. It replaces pixels of the source before any grading. */
export const patchLayerSchema = v.strictObject({
  id: v.optional(v.string(), createId),
  kind: v.literal('patch'),
  /** A PNG of the source's signal that is transparent outside the erased area. */
  bitmapUri: v.string(),
  /** In fractions of the source. */
  bounds: v.strictObject({ x: v.number(), y: v.number(), width: v.number(), height: v.number() }),
});

export type PatchLayer = v.InferOutput<typeof patchLayerSchema>;

export function isPatchLayer(layer: { kind: string }): layer is PatchLayer {
  'worklet';
  return layer.kind === 'patch';
}
