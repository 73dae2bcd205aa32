import Contrast from 'lucide-react-native/icons/contrast';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NEUTRAL_EDIT_STACK } from '../../../domain/editStack/editStack';
import type { SplitTone } from '../../../domain/editStack/splitTone';
import type { OperationName } from '../../../render/frame';
import { ChipRow } from '../../../ui/ChipRow';
import type { SliderProps } from '../../../ui/slider/Slider';
import { HUE_RANGE, PERCENT_RANGE, SIGNED_PERCENT_RANGE } from '../../../ui/slider/sliderRange';
import { useEditSession } from '../../session/EditSession';
import { EditSlider } from '../../session/EditSlider';
import { usePinnedOperations } from '../../session/usePinnedOperations';
import { formatHueColor, HUE_COLORS } from '../formatHueColor';
import { SliderList } from '../SliderList';
import type { Tool } from '../Tool';

const SPLIT_TONE_OPERATIONS: readonly OperationName[] = ['splitTone'];
const ZONES = ['shadow', 'highlight'] as const;

interface SplitToneSliderProps extends Pick<SliderProps, 'label' | 'range' | 'gradientColors'> {
  field: keyof SplitTone;
}

function SplitToneSlider({ field, ...props }: SplitToneSliderProps) {
  const { splitTone } = useEditSession().editStack;
  return (
    <EditSlider
      {...props}
      value={splitTone[field]}
      getChanges={(editStack, value) => {
        'worklet';
        return { splitTone: { ...editStack.splitTone, [field]: value } };
      }}
    />
  );
}

function SplitTonePanel() {
  const { t } = useTranslation();
  const { splitTone } = useEditSession().editStack;
  const [zone, setZone] = useState<(typeof ZONES)[number]>('shadow');
  const hue = splitTone[`${zone}Hue`];
  usePinnedOperations(SPLIT_TONE_OPERATIONS);

  const zoneOptions = ZONES.map((value) => ({
    value,
    label: t(`splitTone.zones.${value}`),
    hasChanges: splitTone[`${value}Saturation`] > 0,
  }));

  return (
    <>
      <ChipRow options={zoneOptions} selectedValue={zone} onSelect={setZone} />
      <SliderList key={zone}>
        <SplitToneSlider
          field={`${zone}Hue`}
          label={t('hsl.components.h')}
          range={{ ...HUE_RANGE, resetValue: NEUTRAL_EDIT_STACK.splitTone[`${zone}Hue`] }}
          gradientColors={HUE_COLORS}
        />
        <SplitToneSlider
          field={`${zone}Saturation`}
          label={t('hsl.components.s')}
          range={PERCENT_RANGE}
          gradientColors={[formatHueColor(hue, 0), formatHueColor(hue)]}
        />
        <SplitToneSlider field="balance" label={t('splitTone.balance')} range={SIGNED_PERCENT_RANGE} />
      </SliderList>
    </>
  );
}

export const splitToneTool: Tool = {
  labelKey: 'splitTone.title',
  icon: Contrast,
  Panel: SplitTonePanel,
  hasChanges: ({ splitTone }) => splitTone.shadowSaturation > 0 || splitTone.highlightSaturation > 0,
};
