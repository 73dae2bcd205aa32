import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { AdjustmentName, Adjustments } from '../../../domain/editStack/adjustments';
import type { EditChanges, EditStack } from '../../../domain/editStack/editStack';
import { ChipRow } from '../../../ui/ChipRow';
import { EditSlider } from '../../session/EditSlider';
import { usePinnedOperations } from '../../session/usePinnedOperations';
import { SliderList } from '../SliderList';
import type { AdjustmentGroup } from './adjustmentGroups';

interface AdjustmentSlidersProps {
  groups: readonly AdjustmentGroup[];
  adjustments: Partial<Adjustments>;
  /** A worklet that returns the changes that set the adjustment `name`, wherever `adjustments` is in the stack. */
  getChanges: (editStack: EditStack, name: AdjustmentName, value: number) => EditChanges;
  /** Shown above the sliders of a group. */
  groupHeaders?: Partial<Record<AdjustmentGroup['name'], ReactNode>>;
  /** Worklets that return a slider's readout, in place of the plain number. */
  valueFormats?: Partial<Record<AdjustmentName, (value: number) => string>>;
}

/** Group tabs above the sliders of one set of adjustments. */
export function AdjustmentSliders({
  groups,
  adjustments,
  getChanges,
  groupHeaders,
  valueFormats,
}: AdjustmentSlidersProps) {
  const { t } = useTranslation();
  const [groupIndex, setGroupIndex] = useState(0);
  const group = groups[groupIndex];
  usePinnedOperations(group.operations);

  const groupOptions = groups.map(({ name, controls }, index) => ({
    value: index,
    label: t(`adjust.groups.${name}`),
    hasChanges: controls.some((control) => adjustments[control.name] !== 0),
  }));

  return (
    <>
      <ChipRow options={groupOptions} selectedValue={groupIndex} onSelect={setGroupIndex} />
      <SliderList key={group.name}>
        {groupHeaders?.[group.name]}
        {group.controls.map(({ name, ...control }) => (
          <EditSlider
            key={name}
            {...control}
            label={t(`adjust.${name}`)}
            value={adjustments[name] ?? 0}
            formatValue={valueFormats?.[name]}
            getChanges={(editStack, value) => {
              'worklet';
              return getChanges(editStack, name, value);
            }}
          />
        ))}
      </SliderList>
    </>
  );
}
