import { ClipOp, Skia, type SkCanvas } from '@shopify/react-native-skia';
import { transformRect } from '../../domain/affineTransform';
import { isGraphicLayer, type GraphicLayer, type Layer } from '../../domain/editStack/layer';
import { expandRect, type Size } from '../../domain/geometry';
import { getLayerToFrame } from '../../domain/layers/layerGeometry';
import { disposeAfterFrame } from '../renderContext';
import { drawGroup } from './drawGroup';
import { drawOverlay } from './drawOverlay';
import { drawText, TEXT_OVERFLOW } from './drawText';
import { eraseSubject } from './eraseSubject';
import { getLayerBounds } from './layerBounds';
import { createLayerPaint } from './layerPaint';
import type { LayerResources } from './layerResources';

interface LayerTarget {
  /** The size of the frame in pixels. */
  size: Size;
  resources: LayerResources;
  /** Draws the matte of the subject that `layer` is behind. */
  drawMatte: (layer: GraphicLayer) => void;
}

function drawLayer(canvas: SkCanvas, layer: GraphicLayer, { size, resources, drawMatte }: LayerTarget): void {
  'worklet';
  const bounds = getLayerBounds(layer, resources, size);
  if (!bounds) return;
  const font = resources.fonts[layer.id];
  const overlay = resources.overlays[layer.id];
  const layerToFrame = getLayerToFrame(layer, size);
  const paintBounds = transformRect(layerToFrame, expandRect(bounds, font ? TEXT_OVERFLOW : 0));
  drawGroup(canvas, paintBounds, createLayerPaint(layer), () => {
    canvas.save();
    canvas.concat(disposeAfterFrame(Skia.Matrix([...layerToFrame, 0, 0, 1])));
    if (layer.kind === 'text' && font) drawText(canvas, layer, font);
    if (overlay) drawOverlay(canvas, overlay.image, bounds, layer.feather);
    canvas.restore();
    if (layer.behindSubject) eraseSubject(canvas, () => drawMatte(layer));
  });
}

/** Draws the visible overlays and text of `layers`, from bottom to top. Call it inside a frame scope. */
export function drawLayers(canvas: SkCanvas, layers: Layer[], target: LayerTarget): void {
  'worklet';
  canvas.save();
  canvas.clipRect({ x: 0, y: 0, width: target.size.width, height: target.size.height }, ClipOp.Intersect, false);
  for (const layer of layers) {
    if (isGraphicLayer(layer) && !layer.isHidden) drawLayer(canvas, layer, target);
  }
  canvas.restore();
}
