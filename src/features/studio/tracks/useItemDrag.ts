import { useContext, useEffect } from 'react';
import { usePanGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { getEndMs } from '../../../domain/composition';
import { clamp } from '../../../domain/math';
import { getTrimLimits, moveItem, snapOffset, trimItem, type ItemEdge } from '../../../domain/timeline/timelineEditing';
import type { TimelineItem } from '../../../domain/timeline/timelineItems';
import { HapticTickContext } from '../../../ui/HapticTickContext';
import { useStudio } from '../StudioSession';

const SNAP_DISTANCE = 8;
const HOLD_DURATION_MS = 300;

/** Returns a gesture that drags an edge of `item`, or all of it after a hold. It snaps to other edges and the playhead. */
export function useItemDrag(item: TimelineItem, part: ItemEdge | 'whole', pointsPerMs: number) {
  const { items, playheadMs, editTimeline } = useStudio();
  const playTick = useContext(HapticTickContext);
  const offsetMs = useSharedValue(0);
  const edgesMs = { start: [item.startMs], end: [getEndMs(item)], whole: [item.startMs, getEndMs(item)] }[part];
  const targetsMs = items.flatMap((other) => (other === item ? [] : [other.startMs, getEndMs(other)]));
  const [minOffsetMs, maxOffsetMs] = part === 'whole' ? [-item.startMs, Infinity] : getTrimLimits(item, part);

  useEffect(() => offsetMs.set(0), [offsetMs, item]);

  function commitOffset(finalOffsetMs: number) {
    editTimeline((editStack) =>
      part === 'whole' ? moveItem(editStack, item, finalOffsetMs) : trimItem(editStack, item, part, finalOffsetMs),
    );
    offsetMs.set(0);
  }

  const gesture = usePanGesture({
    activateAfterLongPress: part === 'whole' ? HOLD_DURATION_MS : undefined,
    minDistance: part === 'whole' ? undefined : 1,
    onActivate: () => {
      'worklet';
      scheduleOnRN(playTick);
    },
    onUpdate: ({ translationX }) => {
      'worklet';
      const draggedMs = translationX / pointsPerMs;
      const snappedMs = snapOffset(draggedMs, edgesMs, [...targetsMs, playheadMs.get()], SNAP_DISTANCE / pointsPerMs);
      const nextOffsetMs = clamp(snappedMs, minOffsetMs, maxOffsetMs);
      if (nextOffsetMs !== draggedMs && nextOffsetMs !== offsetMs.get()) scheduleOnRN(playTick);
      offsetMs.set(nextOffsetMs);
    },
    onDeactivate: () => {
      'worklet';
      scheduleOnRN(commitOffset, offsetMs.get());
    },
  });
  return { gesture, offsetMs };
}
