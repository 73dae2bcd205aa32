import { useContext, useState } from 'react';
import type { GraphicLayer } from '../../domain/editStack/layer';
import { useEditSession } from '../session/EditSession';
import { ClipSubjectsContext } from '../subjects/ClipSubjects';

export interface LayerSelection<Selected extends GraphicLayer = GraphicLayer> {
  /** The layers that the open tool edits, from bottom to top. */
  layers: Selected[];
  layer: Selected | undefined;
  /** Null selects nothing. */
  selectLayer: (id: string | null) => void;
}

/** Selects among the layers of one kind. The top one is selected at first, and after the selected one is removed. */
export function useLayerSelection<Kind extends GraphicLayer['kind']>(
  kind: Kind,
): LayerSelection<Extract<GraphicLayer, { kind: Kind }>> {
  const { editStack } = useEditSession();
  const returnLayerId = useContext(ClipSubjectsContext)?.returnLayerId;
  const [selectedId, selectLayer] = useState<string | null | undefined>(returnLayerId);
  const layers = editStack.layers.filter(
    (layer): layer is Extract<GraphicLayer, { kind: Kind }> => layer.kind === kind,
  );
  const layer = selectedId === null ? undefined : (layers.find(({ id }) => id === selectedId) ?? layers.at(-1));
  return { layers, layer, selectLayer };
}
