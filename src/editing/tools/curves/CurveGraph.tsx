import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';
import { ensureCurvePoint, moveCurvePoint } from '../../../domain/editStack/curveEditing';
import type { CurveChannel } from '../../../domain/editStack/curves';
import type { Point, Size } from '../../../domain/geometry';
import { LiveText } from '../../../ui/LiveText';
import { layout, spacing } from '../../../ui/theme';
import { PixelCanvas, recordPixelPicture } from '../../canvas/PixelCanvas';
import { useEditSession } from '../../session/EditSession';
import { drawCurveGraph, PLOT_INSET } from './drawCurveGraph';
import { useCurveGesture } from './useCurveGesture';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const ACCESSIBILITY_STEP = 0.05;

/** Formats a point as its input and output code values. */
function formatPoint({ x, y }: Point): string {
  'worklet';
  return `${Math.round(x * 255)} → ${Math.round(y * 255)}`;
}

function shiftMidtones(curve: Point[], offset: number): Point[] {
  const { points, index } = ensureCurvePoint(curve, 0.5, ACCESSIBILITY_STEP);
  return moveCurvePoint(points, index, { x: points[index].x, y: points[index].y + offset });
}

interface CurveGraphProps {
  channel: CurveChannel;
  viewSize: Size;
  onCommit: (points: Point[]) => void;
}

/** The editable curve of one channel. For a screen reader it is a slider that moves the midtones. */
export function CurveGraph({ channel, viewSize, onCommit }: CurveGraphProps) {
  const { t } = useTranslation();
  const { editStack, liveStack, pinnedOperations, resources, thumbnailSource: source } = useEditSession();
  const points = editStack.curves[channel];
  const plotSize = { width: viewSize.width - 2 * PLOT_INSET, height: viewSize.height - 2 * PLOT_INSET };
  const activeIndex = useSharedValue(-1);
  const gesture = useCurveGesture({ channel, plotSize, activeIndex, onCommit });

  const picture = useDerivedValue(() => {
    const frame = { source, editStack: liveStack.get(), resources, pinnedOperations: pinnedOperations.get() };
    const content = { frame, channel, activeIndex: activeIndex.get(), plotSize };
    return recordPixelPicture(viewSize, (canvas) => drawCurveGraph(canvas, content));
  });
  const readout = useDerivedValue(() => {
    const activePoint = liveStack.get().curves[channel].find((_point, index) => index === activeIndex.get());
    return activePoint ? formatPoint(activePoint) : ' ';
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="slider"
        aria-label={t('curves.graph', { channel: t(`curves.channels.${channel}`) })}
        aria-valuetext={points.map(formatPoint).join(', ')}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          onCommit(
            shiftMidtones(points, nativeEvent.actionName === 'increment' ? ACCESSIBILITY_STEP : -ACCESSIBILITY_STEP),
          )
        }
        style={layout.fill}
      >
        <PixelCanvas picture={picture} />
        <LiveText text={readout} renderedText="" style={styles.readout} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ readout: { width: 120, margin: PLOT_INSET + spacing.xs } });
