import {
  composeTransforms,
  createRotation,
  createScaling,
  createTranslation,
  invertTransform,
  transformPoint,
  type AffineTransform,
} from '../affineTransform';
import type { GraphicLayer } from '../editStack/layer';
import type { Point, Rect, Size } from '../geometry';
import type { OverlayFit } from './layerAssets';

/** Content is laid out around the origin in layer units. At scale 1, the frame's short edge is this many of them. */
export const SHORT_EDGE_UNITS = 10_000;

/** In layer units. It is large because Skia rounds baselines to whole units. */
export const FONT_SIZE = 1000;

export function getPixelsPerUnit(layer: GraphicLayer, frameSize: Size): number {
  'worklet';
  return (layer.transform.scale * Math.min(frameSize.width, frameSize.height)) / SHORT_EDGE_UNITS;
}

/** Returns the transform from layer units to pixels of the frame. */
export function getLayerToFrame(layer: GraphicLayer, frameSize: Size): AffineTransform {
  'worklet';
  const { x, y, rot } = layer.transform;
  const scale = getPixelsPerUnit(layer, frameSize);
  return composeTransforms([
    createScaling(layer.flipHorizontal ? -scale : scale, layer.flipVertical ? -scale : scale),
    createRotation(rot),
    createTranslation(x * frameSize.width, y * frameSize.height),
  ]);
}

export function getCenteredRect({ width, height }: Size): Rect {
  'worklet';
  return { x: -width / 2, y: -height / 2, width, height };
}

/** Returns the bounds of an overlay in layer units. */
export function getOverlayBounds(fit: OverlayFit, { width, height }: Size): Rect {
  'worklet';
  const unitsPerPixel = SHORT_EDGE_UNITS / Math.min(width, height);
  if (fit === 'border') return getCenteredRect({ width: width * unitsPerPixel, height: height * unitsPerPixel });
  const edge = fit === 'cover' ? Math.max(width, height) * unitsPerPixel : SHORT_EDGE_UNITS / 2;
  return getCenteredRect({ width: edge, height: edge });
}

/** Returns the distance from `point` to a layer's centered `bounds`, or 0 inside them. Both are in pixels of the frame. */
export function getLayerDistance(layer: GraphicLayer, bounds: Rect, frameSize: Size, point: Point): number {
  'worklet';
  const { x, y } = transformPoint(invertTransform(getLayerToFrame(layer, frameSize)), point);
  return (
    Math.max(0, Math.abs(x) - bounds.width / 2, Math.abs(y) - bounds.height / 2) * getPixelsPerUnit(layer, frameSize)
  );
}
