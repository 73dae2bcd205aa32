import { useTranslation } from 'react-i18next';
import type { GraphicLayer } from '../../domain/editStack/layer';
import { BLEND_MODES } from '../../domain/editStack/layerFields';
import { updateLayer } from '../../domain/layers/layerEditing';
import { ChipRow } from '../../ui/ChipRow';
import { PERCENT_RANGE, SIGNED_PERCENT_RANGE } from '../../ui/slider/sliderRange';
import { useEditSession } from '../session/EditSession';
import { EditSlider } from '../session/EditSlider';
import { SliderList } from '../tools/SliderList';
import { LayerSlider } from './LayerSlider';

const OPACITY_RANGE = { ...PERCENT_RANGE, resetValue: 100 };

export function BlendControls({ layer }: { layer: GraphicLayer }) {
  const { t } = useTranslation();
  const { editStack, applyChanges } = useEditSession();
  const { id } = layer;
  return (
    <>
      <ChipRow
        options={BLEND_MODES.map((value) => ({ value, label: t(`layers.blendModes.${value}`) }))}
        selectedValue={layer.blendMode}
        onSelect={(blendMode) => applyChanges(updateLayer(editStack, id, { blendMode }))}
      />
      <SliderList>
        <EditSlider
          label={t('layers.fields.opacity')}
          range={OPACITY_RANGE}
          value={layer.opacity * 100}
          getChanges={(latestStack, percent) => {
            'worklet';
            return updateLayer(latestStack, id, { opacity: percent / 100 });
          }}
        />
        <LayerSlider layer={layer} field="feather" />
        <LayerSlider layer={layer} field="temp" range={SIGNED_PERCENT_RANGE} />
        <LayerSlider layer={layer} field="tint" range={SIGNED_PERCENT_RANGE} />
      </SliderList>
    </>
  );
}
