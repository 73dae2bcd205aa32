import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';
import { useServices } from '../../context/services';
import { yieldToEventLoop } from '../../domain/async';
import type { Selection } from '../../domain/editStack/selection';
import type { Stroke } from '../../domain/selection/stroke';
import { storeStroke } from '../../jobs/selection/refineSelection';
import { Slider } from '../../ui/slider/Slider';
import { PERCENT_RANGE } from '../../ui/slider/sliderRange';
import type { CanvasOverlay } from '../canvas/CanvasOverlay';
import { useEditSession } from '../session/EditSession';
import { useCanvasOverlay } from '../session/useCanvasOverlay';
import { BRUSH_SIZE_RANGE, BrushOverlay, type Brush } from './BrushOverlay';
import type { QueuePaint } from './usePaintQueue';

interface BrushControlsProps {
  selection: Selection;
  queuePaint: QueuePaint;
  brush: Brush;
  onBrushChange: (brush: Brush) => void;
}

export function BrushControls({ selection, queuePaint, brush, onBrushChange }: BrushControlsProps) {
  const { t } = useTranslation();
  const services = useServices();
  const { mediaSource } = useEditSession();
  const strokes = useSharedValue<Stroke[]>([]);
  const selectionId = selection.id;

  const overlay = useMemo((): CanvasOverlay => {
    function removeOldestStroke(): void {
      'worklet';
      strokes.set(strokes.get().slice(1));
    }
    async function saveStroke(stroke: Stroke): Promise<void> {
      await queuePaint((latestSelection) => storeStroke(services, mediaSource, latestSelection, stroke));
      // The stroke stays highlighted until React has rendered its paint.
      await yieldToEventLoop();
      scheduleOnUI(removeOldestStroke);
    }
    return {
      highlight: { selectionId, strokes },
      renderContent: (props) => (
        <BrushOverlay {...props} brush={brush} strokes={strokes} onStroke={(stroke) => void saveStroke(stroke)} />
      ),
    };
  }, [services, mediaSource, selectionId, brush, strokes, queuePaint]);
  useCanvasOverlay(overlay);

  return (
    <>
      <Slider
        label={t('masks.size')}
        value={brush.size}
        range={BRUSH_SIZE_RANGE}
        onCommit={(size) => onBrushChange({ ...brush, size })}
      />
      <Slider
        label={t('masks.softness')}
        value={brush.softness}
        range={PERCENT_RANGE}
        onCommit={(softness) => onBrushChange({ ...brush, softness })}
      />
    </>
  );
}
