import { useEffect, useMemo, useRef, useState } from 'react';
import { fillSlots, swapSlots } from '../../domain/template/slotEditing';
import { getSlotBounds } from '../../domain/template/templateComposition';
import type { CanvasOverlay } from '../../editing/canvas/CanvasOverlay';
import { useClipPicker } from '../../editing/projects/useClipPicker';
import { useEditSession } from '../../editing/session/EditSession';
import { useCanvasOverlay } from '../../editing/session/useCanvasOverlay';
import { useRequiredContext } from '../../ui/useRequiredContext';
import { SlotHandles } from './SlotHandles';
import { SlotSelectionContext } from './SlotSelection';

/** Selects, fills, replaces and swaps slots, from the panel and from the canvas. */
export function useSlotActions() {
  const { editStack, applyChanges } = useEditSession();
  const { slotIndex, selectSlot } = useRequiredContext(SlotSelectionContext);
  const { clips, template } = editStack;
  const slotBounds = useMemo(() => (template ? getSlotBounds(template) : []), [template]);
  const [isSwapping, setIsSwapping] = useState(false);
  const pickerStartIndex = useRef(0);
  const { showClipPicker, progressBar } = useClipPicker((newClips) =>
    applyChanges({ clips: fillSlots(clips, pickerStartIndex.current, newClips, slotBounds.length) }),
  );

  function pickClips(startIndex: number) {
    pickerStartIndex.current = startIndex;
    showClipPicker();
  }

  function pressSlot(pressedIndex: number) {
    setIsSwapping(false);
    if (pressedIndex >= clips.length) {
      pickClips(clips.length);
      return;
    }
    if (isSwapping) applyChanges({ clips: swapSlots(clips, slotIndex, pressedIndex) });
    selectSlot(pressedIndex);
  }

  // The overlay must be memoized, while `pressSlot` changes with every render.
  const latestPressSlot = useRef(pressSlot);
  useEffect(() => {
    latestPressSlot.current = pressSlot;
  });
  const overlay = useMemo<CanvasOverlay>(
    () => ({
      renderContent: (props) => (
        <SlotHandles
          {...props}
          slotBounds={slotBounds}
          selectedIndex={slotIndex}
          onSelect={selectSlot}
          onPress={(index) => latestPressSlot.current(index)}
        />
      ),
    }),
    [slotBounds, slotIndex, selectSlot],
  );
  useCanvasOverlay(overlay);

  return { isSwapping, setIsSwapping, pressSlot, replaceSlot: () => pickClips(slotIndex), progressBar };
}
