import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PresetGrade } from '../../../domain/editStack/gradePreset';
import { LookStrip, type LookSelectionProps } from '../../../editing/looks/LookStrip';
import { PresetStrip } from '../../../editing/looks/PresetStrip';
import { useLookList } from '../../../editing/looks/useLookList';
import { useLooks } from '../../../editing/looks/useLooks';
import { ChipRow } from '../../../ui/ChipRow';

interface LockedLookPickerProps extends LookSelectionProps {
  onSelectPreset: (grade: PresetGrade) => void;
}

/** Only selects looks and presets. The full picker also leads to the LUT manager and deletes presets. */
export function LockedLookPicker({ onSelectPreset, ...props }: LockedLookPickerProps) {
  const { t } = useTranslation();
  const [tab, setTab] = useState('looks');
  const listedIds = [...useLookList('favoriteLookIds'), ...useLookList('recentLookIds')];
  const looks = useLooks().filter((look) => !look.premium || listedIds.includes(look.id));
  return (
    <>
      <ChipRow
        options={[
          { value: 'looks', label: t('looks.title') },
          { value: 'presets', label: t('shoot.presets.title') },
        ]}
        selectedValue={tab}
        onSelect={setTab}
      />
      {tab === 'looks' ? (
        <LookStrip {...props} looks={looks} />
      ) : (
        <PresetStrip {...props} isReadOnly onSelect={onSelectPreset} />
      )}
    </>
  );
}
