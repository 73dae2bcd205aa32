import { useTranslation } from 'react-i18next';
import type { TextLayer } from '../../domain/editStack/textLayer';
import { updateLayer } from '../../domain/layers/layerEditing';
import { PERCENT_RANGE, type SliderRange } from '../../ui/slider/sliderRange';
import { EditSlider } from '../session/EditSlider';

type NumberField = { [Field in keyof TextLayer]: TextLayer[Field] extends number ? Field : never }[keyof TextLayer];

interface LayerSliderProps<Field extends NumberField> {
  layer: { id: string } & Record<NoInfer<Field>, number>;
  field: Field;
  range?: SliderRange;
}

export function LayerSlider<Field extends NumberField>({
  layer,
  field,
  range = PERCENT_RANGE,
}: LayerSliderProps<Field>) {
  const { t } = useTranslation();
  const { id } = layer;
  const labelKey: `layers.fields.${NumberField}` = `layers.fields.${field}`;
  return (
    <EditSlider
      label={t(labelKey)}
      range={range}
      value={layer[field]}
      getChanges={(editStack, value) => {
        'worklet';
        return updateLayer(editStack, id, { [field]: value });
      }}
    />
  );
}
