import { useTranslation } from 'react-i18next';
import type { SharedValue } from 'react-native-reanimated';
import { Slider } from '../../ui/slider/Slider';
import { PERCENT_RANGE, type SliderRange } from '../../ui/slider/sliderRange';
import { DEFAULT_PAINT_SETTINGS, type BrushShape } from './paintSettings';

const RANGES: Record<keyof BrushShape, SliderRange> = {
  size: { min: 4, max: 150, step: 1, neutral: 4, resetValue: DEFAULT_PAINT_SETTINGS.size },
  softness: { ...PERCENT_RANGE, resetValue: DEFAULT_PAINT_SETTINGS.softness },
};

interface BrushSliderProps {
  field: keyof BrushShape;
  shape: BrushShape;
  /** Holds the changing shape during a drag, and otherwise null. */
  previewShape: SharedValue<BrushShape | null>;
  onCommit: (value: number) => void;
}

export function BrushSlider({ field, shape, previewShape, onCommit }: BrushSliderProps) {
  const { t } = useTranslation();
  return (
    <Slider
      label={t(`masks.${field}`)}
      value={shape[field]}
      range={RANGES[field]}
      onDrag={(value) => {
        'worklet';
        previewShape.set({ ...shape, [field]: value });
      }}
      onCommit={(value) => {
        previewShape.set(null);
        onCommit(value);
      }}
    />
  );
}
