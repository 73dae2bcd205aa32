import * as v from 'valibot';
import type { Size } from '../geometry';
import { adjustmentsSchema } from './adjustments';
import { createSelection, selectionSchema, type Selection, type SelectionKind } from './selection';

/** Keeps the grade, with every effect around it, within Metal's 16 samplers. */
export const MAX_MASK_COUNT = 9;

/** A fraction of the source's short edge. */
const INITIAL_RADIUS_FRACTION = 0.35;

const maskAdjustmentsSchema = v.omit(adjustmentsSchema, ['fade', 'vignette', 'sharpening', 'noiseReduction']);

/** A selection with the adjustments that apply inside it. */
export const maskSchema = v.strictObject({
  ...selectionSchema.entries,
  adjustments: v.optional(maskAdjustmentsSchema, {}),
});

export type Mask = v.InferOutput<typeof maskSchema>;

export function createMask(selection: Selection): Mask {
  return v.parse(maskSchema, selection);
}

/** Returns the selection with which a mask of `kind` starts. A radial one is a centered circle. */
export function createInitialSelection(kind: SelectionKind, { width, height }: Size): Selection {
  if (kind !== 'radial') return createSelection({ kind });
  const radius = INITIAL_RADIUS_FRACTION * Math.min(width, height);
  return createSelection({
    kind,
    start: { x: 0.5, y: 0.5 },
    end: { x: 0.5 + radius / width, y: 0.5 + radius / height },
  });
}
