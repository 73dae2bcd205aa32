import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useServices } from '../../context/services';
import { transformRect } from '../../domain/affineTransform';
import { isGraphicLayer, type GraphicLayer } from '../../domain/editStack/layer';
import { MAX_LAYER_SCALE, MIN_LAYER_SCALE } from '../../domain/editStack/layerFields';
import { UNIT_RECT, type Point } from '../../domain/geometry';
import { updateLayer } from '../../domain/layers/layerEditing';
import { getLayerDistance } from '../../domain/layers/layerGeometry';
import { findSnapTargets, normalizeDegrees, type SnapTargets } from '../../domain/layers/snapping';
import { clamp } from '../../domain/math';
import { getLayerBounds } from '../../render/layers/layerBounds';
import type { CanvasOverlayProps } from '../canvas/CanvasOverlay';
import { useTransformGesture, type TransformChange } from '../canvas/useTransformGesture';
import { useEditSession } from '../session/EditSession';

/** How far outside a layer a touch still takes it, in points. */
const TOUCH_TOLERANCE = 12;

export interface LayerGestureOptions extends Pick<CanvasOverlayProps, 'geometry'> {
  /** The kind of the layers that respond to touches. */
  kind: GraphicLayer['kind'];
  selectedId: string;
  onSelect: (id: string) => void;
}

/** Selects, moves, scales and rotates layers. One gesture is one undo step, during which it updates `snapTargets`. */
export function useLayerGesture(
  { geometry, kind, selectedId, onSelect }: LayerGestureOptions,
  snapTargets: SharedValue<SnapTargets>,
) {
  const { playTick } = useServices().haptics;
  const { editStack, liveStack, resources, applyChanges } = useEditSession();
  const visibleLayers = editStack.layers.filter(isGraphicLayer).filter((layer) => !layer.isHidden);
  // Its transform follows the fingers without snapping, so that the layer can leave a guide again.
  const draggedLayer = useSharedValue<GraphicLayer | undefined>(undefined);

  /** Returns the layers within reach of `point`: the nearest first, and the topmost first among equally near ones. */
  function findLayersAt({ x, y }: Point): GraphicLayer[] {
    'worklet';
    const frameRect = transformRect(geometry.get().frameToView, UNIT_RECT);
    const point = { x: x - frameRect.x, y: y - frameRect.y };
    return visibleLayers
      .map((layer, index) => {
        const bounds = layer.kind === kind ? getLayerBounds(layer, resources, frameRect) : null;
        return { layer, index, distance: bounds ? getLayerDistance(layer, bounds, frameRect, point) : Infinity };
      })
      .filter(({ distance }) => distance <= TOUCH_TOLERANCE)
      .sort((first, second) => first.distance - second.distance || second.index - first.index)
      .map(({ layer }) => layer);
  }

  function onTap(point: Point) {
    'worklet';
    const layer = findLayersAt(point).at(0);
    if (layer) scheduleOnRN(onSelect, layer.id);
  }

  function onStart(point: Point) {
    'worklet';
    const touchedLayers = findLayersAt(point);
    const keepsSelection = touchedLayers.length === 0 || touchedLayers.some(({ id }) => id === selectedId);
    draggedLayer.set(keepsSelection ? visibleLayers.find(({ id }) => id === selectedId) : touchedLayers[0]);
    if (!keepsSelection) scheduleOnRN(onSelect, touchedLayers[0].id);
  }

  function onChange(change: TransformChange) {
    'worklet';
    const layer = draggedLayer.get();
    if (!layer) return;
    const frameRect = transformRect(geometry.get().frameToView, UNIT_RECT);
    const transform = {
      x: clamp(layer.transform.x + change.x / frameRect.width, 0, 1),
      y: clamp(layer.transform.y + change.y / frameRect.height, 0, 1),
      scale: clamp(layer.transform.scale * change.scale, MIN_LAYER_SCALE, MAX_LAYER_SCALE),
      rot: normalizeDegrees(layer.transform.rot + change.degrees),
    };
    const otherCenters = visibleLayers.filter(({ id }) => id !== layer.id).map((other) => other.transform);
    const targets = findSnapTargets(transform, otherCenters, frameRect);
    if (Object.keys(targets).length > Object.keys(snapTargets.get()).length) scheduleOnRN(playTick);
    snapTargets.set(targets);
    draggedLayer.set({ ...layer, transform });
    liveStack.set({
      ...liveStack.get(),
      ...updateLayer(liveStack.get(), layer.id, { transform: { ...transform, ...targets } }),
    });
  }

  function onEnd() {
    'worklet';
    snapTargets.set({});
    if (draggedLayer.get()) scheduleOnRN(applyChanges, { layers: liveStack.get().layers });
  }

  return useTransformGesture({ onStart, onChange, onEnd, onTap });
}
