import { useCompetingGestures, useExclusiveGestures, usePanGesture, useTapGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  ensureCurvePoint,
  findCurvePoint,
  moveCurvePoint,
  removeCurvePoint,
} from '../../../domain/editStack/curveEditing';
import type { CurveChannel } from '../../../domain/editStack/curves';
import type { Point, Size } from '../../../domain/geometry';
import { clamp } from '../../../domain/math';
import { MIN_TOUCH_SIZE } from '../../../ui/theme';
import { useEditSession } from '../../session/EditSession';
import { PLOT_INSET } from './drawCurveGraph';

const ACTIVATION_DISTANCE = 4;

interface CurveGestureOptions {
  channel: CurveChannel;
  plotSize: Size;
  /** Receives the index of the point being dragged, or -1. */
  activeIndex: SharedValue<number>;
  onCommit: (points: Point[]) => void;
}

/**
 * A tap adds a point, a drag moves one and a double tap removes one. A touch selects by its horizontal position alone,
 * so the finger need not cover the point.
 */
export function useCurveGesture({ channel, plotSize, activeIndex, onCommit }: CurveGestureOptions) {
  const { liveStack } = useEditSession();
  const touchX = useSharedValue(0);
  const startPoint = useSharedValue<Point>({ x: 0, y: 0 });
  const tolerance = MIN_TOUCH_SIZE / 2 / plotSize.width;

  function getPoints(): Point[] {
    'worklet';
    return liveStack.get().curves[channel];
  }

  function previewPoints(points: Point[]) {
    'worklet';
    const editStack = liveStack.get();
    liveStack.set({ ...editStack, curves: { ...editStack.curves, [channel]: points } });
  }

  function toCurveX(viewX: number): number {
    'worklet';
    return clamp((viewX - PLOT_INSET) / plotSize.width, 0, 1);
  }

  const drag = usePanGesture({
    minDistance: ACTIVATION_DISTANCE,
    onBegin: ({ x }) => {
      'worklet';
      touchX.set(x);
    },
    onActivate: () => {
      'worklet';
      const { points, index } = ensureCurvePoint(getPoints(), toCurveX(touchX.get()), tolerance);
      previewPoints(points);
      activeIndex.set(index);
      startPoint.set(points[index]);
    },
    onUpdate: ({ translationX, translationY }) => {
      'worklet';
      const { x, y } = startPoint.get();
      const target = { x: x + translationX / plotSize.width, y: y - translationY / plotSize.height };
      // An undo with another finger can remove the point during the drag.
      if (activeIndex.get() < getPoints().length) previewPoints(moveCurvePoint(getPoints(), activeIndex.get(), target));
    },
    onDeactivate: () => {
      'worklet';
      activeIndex.set(-1);
      scheduleOnRN(onCommit, getPoints());
    },
  });
  const remove = useTapGesture({
    numberOfTaps: 2,
    maxDistance: MIN_TOUCH_SIZE / 2,
    onActivate: ({ x }) => {
      'worklet';
      const index = findCurvePoint(getPoints(), toCurveX(x), tolerance);
      if (index >= 0) scheduleOnRN(onCommit, removeCurvePoint(getPoints(), index));
    },
  });
  const add = useTapGesture({
    onActivate: ({ x }) => {
      'worklet';
      scheduleOnRN(onCommit, ensureCurvePoint(getPoints(), toCurveX(x), tolerance).points);
    },
  });
  return useCompetingGestures(drag, useExclusiveGestures(remove, add));
}
