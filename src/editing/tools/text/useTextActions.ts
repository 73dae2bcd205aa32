import { useTranslation } from 'react-i18next';
import { useServices } from '../../../context/services';
import { getCroppedSize } from '../../../domain/editStack/crop';
import { MIN_LAYER_SCALE } from '../../../domain/editStack/layerFields';
import { createTextLayer, type TextLayer } from '../../../domain/editStack/textLayer';
import { getContainScale } from '../../../domain/geometry';
import { replaceLayer } from '../../../domain/layers/layerEditing';
import { getPixelsPerUnit } from '../../../domain/layers/layerGeometry';
import { clamp } from '../../../domain/math';
import { loadFont } from '../../../jobs/layers/loadLayerResources';
import { breakText, type TextUnit } from '../../../render/layers/breakText';
import { layOutText } from '../../../render/layers/textLayout';
import { runInFrameScope } from '../../../render/renderContext';
import { useDialogs } from '../../../ui/dialogs/useDialogs';
import { useEditSession } from '../../session/EditSession';
import { useTextRequest } from './useTextRequest';

/** The largest part of the frame that new text takes. */
const MAX_FRAME_FRACTION = 0.9;

export interface TextActions {
  addText: () => void;
  /** Removing all of the text deletes the layer. */
  editText: (layer: TextLayer) => void;
  breakApart: (layer: TextLayer, unit: TextUnit) => Promise<void>;
}

export function useTextActions(selectLayer: (id: string) => void): TextActions {
  const { t } = useTranslation();
  const services = useServices();
  const { showError } = useDialogs();
  const { editStack, mediaSource, applyChanges } = useEditSession();
  const requestText = useTextRequest();
  const frameSize = getCroppedSize(mediaSource, editStack.crop);

  async function addText() {
    const layer = createTextLayer({ text: await requestText(t('text.add'), '') });
    if (layer.text === '') return;
    const font = await loadFont(services, layer.fontId);
    const { bounds } = runInFrameScope(() => layOutText(layer, font));
    const fittingScale = (MAX_FRAME_FRACTION * getContainScale(bounds, frameSize)) / getPixelsPerUnit(layer, frameSize);
    const transform = { ...layer.transform, scale: clamp(fittingScale, MIN_LAYER_SCALE, 1) };
    applyChanges({ layers: [...editStack.layers, { ...layer, transform }] });
    selectLayer(layer.id);
  }

  async function editText(layer: TextLayer) {
    const text = await requestText(t('text.edit'), layer.text);
    if (text !== layer.text) applyChanges(replaceLayer(editStack, layer.id, text === '' ? [] : [{ ...layer, text }]));
  }

  return {
    addText: () => void addText().catch(showError),
    editText: (layer) => void editText(layer).catch(showError),
    async breakApart(layer, unit) {
      const parts = breakText(layer, unit, await loadFont(services, layer.fontId), frameSize);
      applyChanges(replaceLayer(editStack, layer.id, parts));
      selectLayer(parts[0].id);
    },
  };
}
