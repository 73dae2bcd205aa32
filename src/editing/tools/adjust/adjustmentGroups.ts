import { MAX_EXPOSURE_EV, type AdjustmentName } from '../../../domain/editStack/adjustments';
import type { OperationName } from '../../../render/frame';
import { PERCENT_RANGE, SIGNED_PERCENT_RANGE, type SliderRange } from '../../../ui/slider/sliderRange';

interface AdjustmentControl {
  name: AdjustmentName;
  range: SliderRange;
  gradientColors?: readonly string[];
}

export interface AdjustmentGroup {
  name: 'light' | 'color' | 'effects' | 'detail';
  operations: readonly OperationName[];
  controls: readonly AdjustmentControl[];
}

const EXPOSURE_RANGE: SliderRange = { min: -MAX_EXPOSURE_EV, max: MAX_EXPOSURE_EV, step: 0.01, neutral: 0 };

export const ADJUSTMENT_GROUPS: readonly AdjustmentGroup[] = [
  {
    name: 'light',
    operations: ['exposure', 'localTone', 'tone'],
    controls: [
      { name: 'exposure', range: EXPOSURE_RANGE },
      { name: 'contrast', range: SIGNED_PERCENT_RANGE },
      { name: 'highlights', range: SIGNED_PERCENT_RANGE },
      { name: 'shadows', range: SIGNED_PERCENT_RANGE },
      { name: 'whites', range: SIGNED_PERCENT_RANGE },
      { name: 'blacks', range: SIGNED_PERCENT_RANGE },
    ],
  },
  {
    name: 'color',
    operations: ['whiteBalance', 'saturation'],
    controls: [
      { name: 'temp', range: SIGNED_PERCENT_RANGE, gradientColors: ['#4d8dff', '#bdbdbd', '#ffb840'] },
      { name: 'tint', range: SIGNED_PERCENT_RANGE, gradientColors: ['#4cc95f', '#bdbdbd', '#e35bd8'] },
      { name: 'vibrance', range: SIGNED_PERCENT_RANGE },
      { name: 'saturation', range: SIGNED_PERCENT_RANGE },
    ],
  },
  {
    name: 'effects',
    operations: ['dehaze', 'localTone', 'vignette', 'fade'],
    controls: [
      { name: 'clarity', range: SIGNED_PERCENT_RANGE },
      { name: 'dehaze', range: SIGNED_PERCENT_RANGE },
      { name: 'fade', range: PERCENT_RANGE },
      { name: 'vignette', range: SIGNED_PERCENT_RANGE },
    ],
  },
  {
    name: 'detail',
    operations: ['detail'],
    controls: [
      { name: 'sharpening', range: PERCENT_RANGE },
      { name: 'noiseReduction', range: PERCENT_RANGE },
    ],
  },
];
