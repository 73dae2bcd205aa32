import { useMemo } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';
import { useServices } from '../../context/services';
import { yieldToEventLoop } from '../../domain/async';
import type { Selection } from '../../domain/editStack/selection';
import type { Stroke } from '../../domain/selection/stroke';
import { storeStroke } from '../../jobs/selection/refineSelection';
import type { CanvasOverlay } from '../canvas/CanvasOverlay';
import { useEditSession } from '../session/EditSession';
import { useCanvasOverlay } from '../session/useCanvasOverlay';
import { BrushOverlay } from './BrushOverlay';
import { BrushSlider } from './BrushSlider';
import type { Brush, BrushShape } from './paintSettings';
import type { QueuePaint } from './usePaintQueue';

interface BrushControlsProps {
  selection: Selection;
  queuePaint: QueuePaint;
  brush: Brush;
  onChange: (changes: Partial<BrushShape>) => void;
}

export function BrushControls({ selection, queuePaint, brush, onChange }: BrushControlsProps) {
  const services = useServices();
  const { mediaSource } = useEditSession();
  const strokes = useSharedValue<Stroke[]>([]);
  const previewShape = useSharedValue<BrushShape | null>(null);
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
        <BrushOverlay
          {...props}
          brush={brush}
          previewShape={previewShape}
          strokes={strokes}
          onStroke={(stroke) => void saveStroke(stroke)}
        />
      ),
    };
  }, [services, mediaSource, selectionId, brush, previewShape, strokes, queuePaint]);
  useCanvasOverlay(overlay);

  return (
    <>
      <BrushSlider field="size" shape={brush} previewShape={previewShape} onCommit={(size) => onChange({ size })} />
      <BrushSlider
        field="softness"
        shape={brush}
        previewShape={previewShape}
        onCommit={(softness) => onChange({ softness })}
      />
    </>
  );
}
