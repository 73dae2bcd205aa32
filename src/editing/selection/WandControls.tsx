import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/services';
import type { Selection } from '../../domain/editStack/selection';
import { storeWandFill } from '../../jobs/selection/refineSelection';
import { Slider } from '../../ui/slider/Slider';
import { PERCENT_RANGE } from '../../ui/slider/sliderRange';
import { DEFAULT_PAINT_SETTINGS, type PaintSettings } from './paintSettings';
import type { QueuePaint } from './usePaintQueue';
import { usePointPicker, type PickHandler } from './usePointPicker';

const TOLERANCE_RANGE = { ...PERCENT_RANGE, resetValue: DEFAULT_PAINT_SETTINGS.tolerance };

interface WandControlsProps {
  selection: Selection;
  queuePaint: QueuePaint;
  settings: PaintSettings;
  onChange: (changes: Partial<PaintSettings>) => void;
}

export function WandControls({ selection, queuePaint, settings, onChange }: WandControlsProps) {
  const { t } = useTranslation();
  const services = useServices();
  const { tolerance, isErasing } = settings;

  const fillArea = useCallback<PickHandler>(
    (media, point) =>
      void queuePaint((latestSelection) =>
        storeWandFill(services, media, latestSelection, { point, tolerance, isErasing }),
      ),
    [services, queuePaint, tolerance, isErasing],
  );
  usePointPicker(selection.id, t(isErasing ? 'masks.wandEraseHint' : 'masks.wandAddHint'), fillArea);

  return (
    <Slider
      label={t('masks.tolerance')}
      value={tolerance}
      range={TOLERANCE_RANGE}
      onCommit={(value) => onChange({ tolerance: value })}
    />
  );
}
