import { useTranslation } from 'react-i18next';
import type { GraphicLayer } from '../../domain/editStack/layer';
import { MAX_LAYER_SCALE, MIN_LAYER_SCALE, type LayerTransform } from '../../domain/editStack/layerFields';
import { updateLayer } from '../../domain/layers/layerEditing';
import type { SliderRange } from '../../ui/slider/sliderRange';
import { EditSlider } from '../session/EditSlider';
import { SliderList } from '../tools/SliderList';

const POSITION_RANGE = { min: 0, max: 1, step: 0.01, neutral: 0.5 };

const SLIDERS: { field: keyof LayerTransform; range: SliderRange }[] = [
  { field: 'scale', range: { min: MIN_LAYER_SCALE, max: MAX_LAYER_SCALE, step: 0.01, neutral: 1 } },
  { field: 'rot', range: { min: -180, max: 180, step: 1, neutral: 0 } },
  { field: 'x', range: POSITION_RANGE },
  { field: 'y', range: POSITION_RANGE },
];

/** The canvas gestures as sliders, for one thumb and for screen readers. */
export function TransformControls({ layer: { id, transform } }: { layer: GraphicLayer }) {
  const { t } = useTranslation();
  return (
    <SliderList>
      {SLIDERS.map(({ field, range }) => (
        <EditSlider
          key={field}
          label={t(`layers.transform.${field}`)}
          range={range}
          value={transform[field]}
          getChanges={(editStack, value) => {
            'worklet';
            return updateLayer(editStack, id, { transform: { ...transform, [field]: value } });
          }}
        />
      ))}
    </SliderList>
  );
}
