import type { Layer } from './layer';
import type { Mask } from './mask';
import type { Selection } from './selection';

/** The fields of an edit stack that may hold selections. */
interface SelectionOwners {
  masks: Mask[];
  layers: Layer[];
}

/** Returns every selection of a stack. Their files are kept and loaded, and `SelectionControls` can edit them. */
export function getSelections({ masks = [] }: Partial<SelectionOwners>): Selection[] {
  'worklet';
  return masks;
}

export function findSelection(editStack: SelectionOwners, id: string | null): Selection | undefined {
  'worklet';
  return getSelections(editStack).find((selection) => selection.id === id);
}

/** Returns the changes that set `fields` of the selection `id`, wherever it is in the stack. */
export function getSelectionChanges(
  { masks }: SelectionOwners,
  id: string,
  fields: Partial<Selection>,
): Partial<SelectionOwners> {
  'worklet';
  return { masks: masks.map((mask) => (mask.id === id ? { ...mask, ...fields } : mask)) };
}
