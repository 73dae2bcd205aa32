import { useState } from 'react';
import { useCompetingGestures, usePanGesture, usePinchGesture } from 'react-native-gesture-handler';
import { useAnimatedReaction, useAnimatedStyle, useSharedValue, withDecay } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { clamp } from '../../../domain/math';
import { useStudio } from '../StudioSession';
import type { TimelineWindow } from './trackStyles';

const POINTS_PER_MS = { min: 0.004, initial: 0.04, max: 0.6 };
const ACTIVATION_DISTANCE = 8;

/** Scrolls the tracks under the fixed playhead with a drag, and zooms them with a pinch. */
export function useTimelineScroll(width: number) {
  const { composition, player, playheadMs } = useStudio();
  const { durationMs } = composition.motion;
  const [pointsPerMs, setPointsPerMs] = useState(POINTS_PER_MS.initial);
  const [pageIndex, setPageIndex] = useState(0);
  const livePointsPerMs = useSharedValue(POINTS_PER_MS.initial);
  const isScrolling = useSharedValue(false);
  const pageMs = width / pointsPerMs;
  const scrubTo = (timeMs: number) => player.scrubTo(timeMs);
  const seekTo = (timeMs: number) => player.seekTo(timeMs);

  useAnimatedReaction(
    () => playheadMs.get(),
    (timeMs) => {
      if (isScrolling.get()) scheduleOnRN(scrubTo, timeMs);
      if (Math.round(timeMs / pageMs) !== pageIndex) scheduleOnRN(setPageIndex, Math.round(timeMs / pageMs));
    },
  );

  const pan = usePanGesture({
    maxPointers: 1,
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onUpdate: ({ changeX }) => {
      'worklet';
      playheadMs.set(clamp(playheadMs.get() - changeX / pointsPerMs, 0, durationMs));
      isScrolling.set(true);
    },
    onDeactivate: ({ velocityX }) => {
      'worklet';
      const decay = withDecay(
        { velocity: -velocityX / pointsPerMs, deceleration: 0.99, clamp: [0, durationMs] },
        (isFinished) => {
          isScrolling.set(false);
          if (isFinished) scheduleOnRN(seekTo, playheadMs.get());
        },
      );
      playheadMs.set(decay);
    },
  });
  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange }) => {
      'worklet';
      livePointsPerMs.set(clamp(livePointsPerMs.get() * scaleChange, POINTS_PER_MS.min, POINTS_PER_MS.max));
    },
    onDeactivate: () => {
      'worklet';
      scheduleOnRN(setPointsPerMs, livePointsPerMs.get());
    },
  });

  // A pinch stretches the tracks, and React lays them out again only when it ends.
  const contentStyle = useAnimatedStyle(() => ({
    transform: [
      { scaleX: livePointsPerMs.get() / pointsPerMs },
      { translateX: width / 2 - playheadMs.get() * pointsPerMs },
    ],
  }));
  const timelineWindow: TimelineWindow = {
    pointsPerMs,
    startMs: (pageIndex - 1.5) * pageMs,
    endMs: (pageIndex + 1.5) * pageMs,
  };
  return { gesture: useCompetingGestures(pinch, pan), contentStyle, timelineWindow };
}
