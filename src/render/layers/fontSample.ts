import { Skia } from '@shopify/react-native-skia';
import type { TextLayer } from '../../domain/editStack/textLayer';
import { getContainScale, type Size } from '../../domain/geometry';
import { renderDrawingUri } from '../offscreen';
import { drawText } from './drawText';
import type { LoadedFont } from './layerResources';
import { layOutText } from './textLayout';

const WIDTH_FRACTION = 0.86;
const HEIGHT_FRACTION = 0.55;

/** Returns `layer` fitted into `size` over its background color, as a data URI. */
export function renderFontSample(layer: TextLayer, font: LoadedFont, size: Size): string {
  'worklet';
  return renderDrawingUri(size, (canvas) => {
    const textArea = { width: size.width * WIDTH_FRACTION, height: size.height * HEIGHT_FRACTION };
    const scale = getContainScale(layOutText(layer, font).bounds, textArea);
    canvas.drawColor(Skia.Color(layer.backgroundColor));
    canvas.translate(size.width / 2, size.height / 2);
    canvas.scale(scale, scale);
    drawText(canvas, layer, font);
  });
}
