import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector, useCompetingGestures, usePanGesture, useTapGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { transformPoint } from '../../domain/affineTransform';
import { getLongEdge, type Point } from '../../domain/geometry';
import type { Stroke } from '../../domain/selection/stroke';
import { layout } from '../../ui/theme';
import type { CanvasOverlayProps } from '../canvas/CanvasOverlay';
import { useEditSession } from '../session/EditSession';
import { BrushPreview } from './BrushPreview';
import type { Brush, BrushShape } from './paintSettings';

/** In points of the view. */
const MIN_POINT_SPACING = 3;

interface BrushOverlayProps extends CanvasOverlayProps {
  brush: Brush;
  previewShape: SharedValue<BrushShape | null>;
  /** The overlay appends the stroke under the finger, and its owner removes finished ones. */
  strokes: SharedValue<Stroke[]>;
  onStroke: (stroke: Stroke) => void;
}

/** Turns one-finger drags and taps into strokes. The canvas shows them through `CanvasOverlay.highlight`. */
export function BrushOverlay({ geometry, brush, previewShape, strokes, onStroke }: BrushOverlayProps) {
  const { t } = useTranslation();
  const { sourceSize } = useEditSession().thumbnailSource;
  const viewPoints = useSharedValue<Point[]>([]);

  function createStroke(points: Point[]): Stroke {
    'worklet';
    const { viewToSource } = geometry.get();
    const pixelsPerPoint = Math.hypot(viewToSource[0] * sourceSize.width, viewToSource[3] * sourceSize.height);
    return {
      points: points.map((point) => transformPoint(viewToSource, point)),
      radiusFraction: (pixelsPerPoint * brush.size) / 2 / getLongEdge(sourceSize),
      softness: brush.softness / 100,
      isErasing: brush.isErasing,
    };
  }

  const drag = usePanGesture({
    minDistance: MIN_POINT_SPACING,
    maxPointers: 1,
    onBegin: ({ x, y }) => {
      'worklet';
      viewPoints.set([{ x, y }]);
    },
    onActivate: () => {
      'worklet';
      strokes.set([...strokes.get(), createStroke(viewPoints.get())]);
    },
    onUpdate: ({ x, y }) => {
      'worklet';
      const [lastPoint] = viewPoints.get().slice(-1);
      if (Math.hypot(x - lastPoint.x, y - lastPoint.y) < MIN_POINT_SPACING) return;
      viewPoints.set([...viewPoints.get(), { x, y }]);
      strokes.set([...strokes.get().slice(0, -1), createStroke(viewPoints.get())]);
    },
    onDeactivate: ({ canceled }) => {
      'worklet';
      // A second finger cancels the stroke and zooms instead.
      if (canceled) strokes.set(strokes.get().slice(0, -1));
      else scheduleOnRN(onStroke, createStroke(viewPoints.get()));
    },
  });
  const tap = useTapGesture({
    maxDistance: MIN_POINT_SPACING,
    onActivate: ({ x, y }) => {
      'worklet';
      const stroke = createStroke([{ x, y }]);
      strokes.set([...strokes.get(), stroke]);
      scheduleOnRN(onStroke, stroke);
    },
  });
  const gesture = useCompetingGestures(drag, tap);

  return (
    <GestureDetector gesture={gesture}>
      <View accessible role="img" aria-label={t('masks.brushArea')} style={layout.fill}>
        <BrushPreview shape={previewShape} />
      </View>
    </GestureDetector>
  );
}
