import { isGraphicLayer, type GraphicLayer, type Layer } from './layer';
import type { Mask } from './mask';
import { createSelection, type Selection } from './selection';

const SUBJECT_SELECTION = createSelection({ kind: 'subject' });

/** The fields of an edit stack that may hold selections. */
interface SelectionOwners {
  masks: Mask[];
  layers: Layer[];
  subject: Selection | null;
}

/** Returns the area that stays in front of `layer`, as a selection with the layer's id. */
export function getOcclusion({ id, occlusionMaskUri, occlusionPaintUri }: GraphicLayer): Selection {
  'worklet';
  return { ...SUBJECT_SELECTION, id, bitmapUri: occlusionMaskUri, paintUri: occlusionPaintUri };
}

/** Returns every selection of a stack. Their files are kept and loaded, and `SelectionControls` can edit them. */
export function getSelections({ masks = [], layers = [], subject }: Partial<SelectionOwners>): Selection[] {
  'worklet';
  const occludedLayers = layers.filter(isGraphicLayer).filter((layer) => layer.behindSubject);
  return [...masks, ...occludedLayers.map(getOcclusion), ...(subject ? [subject] : [])];
}

export function findSelection(editStack: SelectionOwners, id: string | null): Selection | undefined {
  'worklet';
  return getSelections(editStack).find((selection) => selection.id === id);
}

/** Returns the changes that set `fields` of the selection `id`, wherever it is in the stack. */
export function getSelectionChanges(
  { masks, layers, subject }: SelectionOwners,
  id: string,
  fields: Partial<Selection>,
): Partial<SelectionOwners> {
  'worklet';
  if (subject?.id === id) return { subject: { ...subject, ...fields } };
  const owner = layers.filter(isGraphicLayer).find((layer) => layer.id === id);
  if (!owner) return { masks: masks.map((mask) => (mask.id === id ? { ...mask, ...fields } : mask)) };
  const { bitmapUri, paintUri } = { ...getOcclusion(owner), ...fields };
  const changedLayer = { ...owner, occlusionMaskUri: bitmapUri, occlusionPaintUri: paintUri };
  return { layers: layers.map((layer) => (layer === owner ? changedLayer : layer)) };
}
