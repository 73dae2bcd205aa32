import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { transformPoint } from '../../domain/affineTransform';
import type { Selection } from '../../domain/editStack/selection';
import { findSelection, getSelectionChanges } from '../../domain/editStack/stackSelections';
import { dragGradient, getGradientHandles } from '../../domain/selection/gradientHandles';
import { layout } from '../../ui/theme';
import type { CanvasOverlayProps } from '../canvas/CanvasOverlay';
import { PIXEL_RATIO, PixelCanvas, recordPixelPicture } from '../canvas/PixelCanvas';
import { useEditSession } from '../session/EditSession';
import { drawGradientGuides } from './drawGradientGuides';

/** How far from a handle a touch still takes it, in points. */
const HANDLE_TOLERANCE = 28;

/** The guides of a linear or radial selection. Dragging a handle reshapes it, and dragging anywhere else moves it. */
export function GradientOverlay({ geometry, viewSize, selection }: CanvasOverlayProps & { selection: Selection }) {
  const { t } = useTranslation();
  const { liveStack, applyChanges } = useEditSession();
  const dragStart = useSharedValue({ x: 0, y: 0, handleIndex: -1 });
  const draggedFields = useSharedValue<Partial<Selection>>({});

  const drag = usePanGesture({
    minDistance: 1,
    maxPointers: 1,
    onBegin: ({ x, y }) => {
      'worklet';
      const { sourceToView, viewToSource } = geometry.get();
      const handleIndex = getGradientHandles(selection)
        .map((handle) => transformPoint(sourceToView, handle))
        .findIndex((handle) => Math.hypot(handle.x - x, handle.y - y) <= HANDLE_TOLERANCE);
      dragStart.set({ ...transformPoint(viewToSource, { x, y }), handleIndex });
      draggedFields.set({});
    },
    onUpdate: (event) => {
      'worklet';
      const { x, y, handleIndex } = dragStart.get();
      const point = transformPoint(geometry.get().viewToSource, event);
      draggedFields.set(dragGradient(selection, handleIndex, { x: point.x - x, y: point.y - y }));
      liveStack.set({ ...liveStack.get(), ...getSelectionChanges(liveStack.get(), selection.id, draggedFields.get()) });
    },
    onDeactivate: () => {
      'worklet';
      scheduleOnRN(applyChanges, getSelectionChanges(liveStack.get(), selection.id, draggedFields.get()));
    },
  });

  const picture = useDerivedValue(() => {
    const liveSelection = findSelection(liveStack.get(), selection.id) ?? selection;
    const { sourceToView } = geometry.get();
    return recordPixelPicture(viewSize, (canvas) => {
      canvas.scale(PIXEL_RATIO, PIXEL_RATIO);
      drawGradientGuides(canvas, liveSelection, sourceToView);
    });
  });

  return (
    <GestureDetector gesture={drag}>
      <View accessible role="img" aria-label={t('masks.gradientHint')} style={layout.fill}>
        <PixelCanvas picture={picture} />
      </View>
    </GestureDetector>
  );
}
