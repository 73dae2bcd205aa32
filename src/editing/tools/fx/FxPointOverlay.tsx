import type { ParseKeys } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { transformPoint } from '../../../domain/affineTransform';
import type { EditStack } from '../../../domain/editStack/editStack';
import { getFxParams, setFxParams, type FxType } from '../../../domain/editStack/fx';
import type { Point } from '../../../domain/geometry';
import { PERCENT_RANGE, snapToRange } from '../../../ui/slider/sliderRange';
import { Text } from '../../../ui/Text';
import { colors, layout, MIN_TOUCH_SIZE } from '../../../ui/theme';
import type { CanvasGeometry } from '../../canvas/canvasGeometry';
import { CanvasLabel } from '../../canvas/CanvasLabel';
import type { CanvasOverlayProps } from '../../canvas/CanvasOverlay';
import { useEditSession } from '../../session/EditSession';
import { getSliderValue, type FxSliderName } from './fxControls';

const DOT_SIZE = 18;

/** Two parameters of an effect that locate a point, in percentages of the frame. */
export interface FxPoint {
  type: FxType;
  xName: FxSliderName;
  yName: FxSliderName;
  labelKey?: ParseKeys;
}

function getViewPoint({ type, xName, yName }: FxPoint, { fx }: EditStack, { frameToView }: CanvasGeometry): Point {
  'worklet';
  const params = getFxParams(fx, type);
  return transformPoint(frameToView, {
    x: getSliderValue(params, xName) / 100,
    y: getSliderValue(params, yName) / 100,
  });
}

function PointMarker({ point, geometry }: { point: FxPoint } & Pick<CanvasOverlayProps, 'geometry'>) {
  const { t } = useTranslation();
  const { liveStack } = useEditSession();
  const positionStyle = useAnimatedStyle(() => {
    const { x, y } = getViewPoint(point, liveStack.get(), geometry.get());
    return { transform: [{ translateX: x }, { translateY: y }] };
  });
  return (
    <Animated.View style={[layout.centered, styles.marker, positionStyle]}>
      <View style={[layout.centered, styles.dot, point.labelKey && styles.labeledDot]}>
        {point.labelKey && <Text variant="caption">{t(point.labelKey)}</Text>}
      </View>
    </Animated.View>
  );
}

interface FxPointOverlayProps extends CanvasOverlayProps {
  points: FxPoint[];
  hintKey: ParseKeys;
}

/** Marks `points` on the canvas. A drag moves the one that is nearest to where it starts. */
export function FxPointOverlay({ geometry, points, hintKey }: FxPointOverlayProps) {
  const { t } = useTranslation();
  const { liveStack, applyChanges } = useEditSession();
  const draggedIndex = useSharedValue(0);

  const drag = usePanGesture({
    minDistance: 1,
    maxPointers: 1,
    onBegin: (touch) => {
      'worklet';
      const viewPoints = points.map((point) => getViewPoint(point, liveStack.get(), geometry.get()));
      const distances = viewPoints.map(({ x, y }) => Math.hypot(x - touch.x, y - touch.y));
      draggedIndex.set(distances.lastIndexOf(Math.min(...distances)));
    },
    onUpdate: (touch) => {
      'worklet';
      const { type, xName, yName } = points[draggedIndex.get()];
      const { x, y } = transformPoint(geometry.get().viewToFrame, touch);
      const changes = { [xName]: snapToRange(100 * x, PERCENT_RANGE), [yName]: snapToRange(100 * y, PERCENT_RANGE) };
      liveStack.set({ ...liveStack.get(), fx: setFxParams(liveStack.get().fx, type, changes) });
    },
    onDeactivate: () => {
      'worklet';
      scheduleOnRN(applyChanges, { fx: liveStack.get().fx });
    },
  });

  return (
    <GestureDetector gesture={drag}>
      <View collapsable={false} style={styles.overlay}>
        <CanvasLabel text={t(hintKey)} />
        {points.map((point) => (
          <PointMarker key={point.xName} point={point} geometry={geometry} />
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, overflow: 'hidden' },
  marker: {
    position: 'absolute',
    left: -MIN_TOUCH_SIZE / 2,
    top: -MIN_TOUCH_SIZE / 2,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    pointerEvents: 'none',
  },
  dot: {
    width: DOT_SIZE,
    aspectRatio: 1,
    borderRadius: MIN_TOUCH_SIZE / 2,
    borderWidth: 1.5,
    borderColor: colors.text,
    backgroundColor: colors.scrim,
  },
  // Opaque, so that the labels of coincident points do not overprint.
  labeledDot: { width: MIN_TOUCH_SIZE, backgroundColor: colors.control },
});
