import { Skia, type SkCanvas } from '@shopify/react-native-skia';
import type { GraphicLayer } from '../../domain/editStack/layer';
import { expandRect, type Rect } from '../../domain/geometry';
import { getLayerToFrame, getPixelsPerUnit } from '../../domain/layers/layerGeometry';
import type { SnapTargets } from '../../domain/layers/snapping';
import { getLayerBounds } from '../../render/layers/layerBounds';
import type { LayerResources } from '../../render/layers/layerResources';
import { createPaint } from '../../render/paint';
import { disposeAfterFrame, runInFrameScope } from '../../render/renderContext';
import { colors } from '../../ui/theme';

const GUIDE_COLOR = colors.accent;
/** In points. */
const TEXT_OUTLINE_MARGIN = 6;

interface LayerGuides {
  layer: GraphicLayer;
  resources: LayerResources;
  snapTargets: SnapTargets;
  /** The frame in points of the view. */
  frameRect: Rect;
}

/** Draws the outline of the selected layer and the lines to which it has snapped. */
export function drawLayerGuides(canvas: SkCanvas, { layer, resources, snapTargets, frameRect }: LayerGuides): void {
  'worklet';
  const bounds = getLayerBounds(layer, resources, frameRect);
  if (!bounds) return;
  const { width, height } = frameRect;
  const { x, y } = snapTargets;
  const unitsPerPoint = 1 / getPixelsPerUnit(layer, frameRect);
  const margin = layer.kind === 'text' ? TEXT_OUTLINE_MARGIN * unitsPerPoint : 0;
  runInFrameScope(() => {
    canvas.translate(frameRect.x, frameRect.y);
    if (x !== undefined) canvas.drawLine(x * width, 0, x * width, height, createPaint(GUIDE_COLOR, 1));
    if (y !== undefined) canvas.drawLine(0, y * height, width, y * height, createPaint(GUIDE_COLOR, 1));
    canvas.concat(disposeAfterFrame(Skia.Matrix([...getLayerToFrame(layer, frameRect), 0, 0, 1])));
    canvas.drawRect(expandRect(bounds, margin), createPaint(GUIDE_COLOR, unitsPerPoint));
  });
}
