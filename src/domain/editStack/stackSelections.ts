import type { EditChanges, EditStack } from './editStack';
import type { Selection } from './selection';

/** Returns every selection in `fields`. Their files are kept and loaded, and `SelectionControls` can edit them. */
export function getSelections({ masks = [] }: EditChanges): Selection[] {
  'worklet';
  return masks;
}

export function findSelection(editStack: EditStack, id: string | null): Selection | undefined {
  'worklet';
  return getSelections(editStack).find((selection) => selection.id === id);
}

/** Returns the changes that set `fields` of the selection `id`, wherever it is in the stack. */
export function getSelectionChanges({ masks }: EditStack, id: string, fields: Partial<Selection>): EditChanges {
  'worklet';
  return { masks: masks.map((mask) => (mask.id === id ? { ...mask, ...fields } : mask)) };
}
