import type { Adjustments } from './adjustments';
import type { EditChanges, EditStack } from './editStack';

export const LOOK_PARTS = [
  'look',
  'exposure',
  'whiteBalance',
  'otherAdjustments',
  'curves',
  'hsl',
  'splitTone',
] as const;

export type LookPart = (typeof LOOK_PARTS)[number];

/** What Copy look transfers. It never holds masks, effects, layers, the crop or the log conversion. */
export interface CopiedLook extends Pick<EditChanges, 'lookId' | 'lookStrength' | 'curves' | 'hsl' | 'splitTone'> {
  adjustments?: Partial<Adjustments>;
}

export function copyLook(editStack: EditStack, parts: readonly LookPart[]): CopiedLook {
  const { lookId, lookStrength, curves, hsl, splitTone } = editStack;
  const { exposure, temp, tint, ...otherAdjustments } = editStack.adjustments;
  const fieldsByPart: Record<LookPart, CopiedLook> = {
    look: { lookId, lookStrength },
    exposure: { adjustments: { exposure } },
    whiteBalance: { adjustments: { temp, tint } },
    otherAdjustments: { adjustments: otherAdjustments },
    curves: { curves },
    hsl: { hsl },
    splitTone: { splitTone },
  };
  return parts
    .map((part) => fieldsByPart[part])
    .reduce(
      (look, fields) => ({ ...look, ...fields, adjustments: { ...look.adjustments, ...fields.adjustments } }),
      {},
    );
}

/**
 * Returns the changes that paste `look` onto `editStack`. What the copy left out keeps its value. A timeline or a
 * template takes a plain look as its overall look, and any fuller grade on each of its clips.
 */
export function getPasteChanges(editStack: EditStack, look: CopiedLook): EditChanges {
  if (editStack.clips.length > 0 && look.adjustments) {
    return {
      // Otherwise the earlier overall look would cover the pasted one.
      ...(look.lookId !== undefined && { lookId: null }),
      clips: editStack.clips.map((clip) => ({
        ...clip,
        editStack: { ...clip.editStack, ...getPasteChanges(clip.editStack, look) },
      })),
    };
  }
  return { ...look, adjustments: { ...editStack.adjustments, ...look.adjustments } };
}
