import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipRow } from '../../../ui/ChipRow';
import { useKelvinFormat } from '../../raw/useKelvinFormat';
import { useEditSession } from '../../session/EditSession';
import { EditSlider } from '../../session/EditSlider';
import { usePinnedOperations } from '../../session/usePinnedOperations';
import { SliderList } from '../SliderList';
import type { Tool } from '../Tool';
import { ADJUSTMENT_GROUPS } from './adjustmentGroups';

function AdjustPanel() {
  const { t } = useTranslation();
  const { adjustments } = useEditSession().editStack;
  const formatKelvin = useKelvinFormat();
  const [groupIndex, setGroupIndex] = useState(0);
  const group = ADJUSTMENT_GROUPS[groupIndex];
  usePinnedOperations(group.operations);

  const groupOptions = ADJUSTMENT_GROUPS.map(({ name, controls }, index) => ({
    value: index,
    label: t(`adjust.groups.${name}`),
    hasChanges: controls.some((control) => adjustments[control.name] !== 0),
  }));

  return (
    <>
      <ChipRow options={groupOptions} selectedValue={groupIndex} onSelect={setGroupIndex} />
      <SliderList key={group.name}>
        {group.controls.map(({ name, ...control }) => (
          <EditSlider
            key={name}
            {...control}
            label={t(`adjust.${name}`)}
            value={adjustments[name]}
            formatValue={name === 'temp' ? formatKelvin : undefined}
            getChanges={(editStack, value) => {
              'worklet';
              return { adjustments: { ...editStack.adjustments, [name]: value } };
            }}
          />
        ))}
      </SliderList>
    </>
  );
}

export const adjustTool: Tool = {
  labelKey: 'adjust.title',
  icon: SlidersHorizontal,
  Panel: AdjustPanel,
  hasChanges: ({ adjustments }) => Object.values(adjustments).some((value) => value !== 0),
};
