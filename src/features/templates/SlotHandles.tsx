import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { transformPoint, transformRect } from '../../domain/affineTransform';
import type { Framing } from '../../domain/editStack/clip';
import { UNIT_RECT, type Point, type Rect } from '../../domain/geometry';
import { dragFraming, findSlotIndex, setSlotFraming } from '../../domain/template/slotEditing';
import type { CanvasOverlayProps } from '../../editing/canvas/CanvasOverlay';
import { PIXEL_RATIO, PixelCanvas, recordPixelPicture } from '../../editing/canvas/PixelCanvas';
import { useTransformGesture, type TransformChange } from '../../editing/canvas/useTransformGesture';
import { useEditSession } from '../../editing/session/EditSession';
import { createPaint } from '../../render/paint';
import { runInFrameScope } from '../../render/renderContext';
import { colors, layout } from '../../ui/theme';

const OUTLINE_COLOR = colors.accent;

interface SlotHandlesProps extends CanvasOverlayProps {
  slotBounds: Rect[];
  selectedIndex: number;
  onSelect: (slotIndex: number) => void;
  onPress: (slotIndex: number) => void;
}

/** Outlines the selected slot. A drag pans the slot under the finger, and a pinch zooms it. */
export function SlotHandles({ geometry, viewSize, slotBounds, selectedIndex, onSelect, onPress }: SlotHandlesProps) {
  const { t } = useTranslation();
  const { editStack, liveStack, applyChanges } = useEditSession();
  const draggedIndex = useSharedValue(0);

  function onTap(point: Point) {
    'worklet';
    const index = findSlotIndex(slotBounds, transformPoint(geometry.get().viewToFrame, point));
    if (index >= 0) scheduleOnRN(onPress, index);
  }

  function onStart(point: Point) {
    'worklet';
    const filledBounds = slotBounds.slice(0, liveStack.get().clips.length);
    const index = findSlotIndex(filledBounds, transformPoint(geometry.get().viewToFrame, point));
    draggedIndex.set(index >= 0 ? index : selectedIndex);
    scheduleOnRN(onSelect, draggedIndex.get());
  }

  function onChange(change: TransformChange) {
    'worklet';
    const index = draggedIndex.get();
    const { clips } = liveStack.get();
    const framing = dragFraming(
      clips[index],
      slotBounds[index],
      transformRect(geometry.get().frameToView, UNIT_RECT),
      change,
    );
    liveStack.set({ ...liveStack.get(), clips: setSlotFraming(clips, index, framing) });
  }

  // Clips that cross runtimes become copies, which the undo history would store again.
  function saveFraming(slotIndex: number, framing: Framing) {
    applyChanges({ clips: setSlotFraming(editStack.clips, slotIndex, framing) });
  }

  function onEnd() {
    'worklet';
    scheduleOnRN(saveFraming, draggedIndex.get(), liveStack.get().clips[draggedIndex.get()].framing);
  }

  const gesture = useTransformGesture({ onStart, onChange, onEnd, onTap });
  const picture = useDerivedValue(() => {
    const rect = transformRect(geometry.get().frameToView, slotBounds[selectedIndex]);
    return recordPixelPicture(viewSize, (canvas) => {
      canvas.scale(PIXEL_RATIO, PIXEL_RATIO);
      runInFrameScope(() => canvas.drawRect(rect, createPaint(OUTLINE_COLOR, 2)));
    });
  });

  return (
    <GestureDetector gesture={gesture}>
      <View accessible role="img" aria-label={t('templates.slotHint')} style={layout.fill}>
        <PixelCanvas picture={picture} />
      </View>
    </GestureDetector>
  );
}
