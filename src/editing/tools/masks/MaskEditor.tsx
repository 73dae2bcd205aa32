import { useIsFocused } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import SquaresExclude from 'lucide-react-native/icons/squares-exclude';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { AdjustmentName } from '../../../domain/editStack/adjustments';
import type { EditChanges, EditStack } from '../../../domain/editStack/editStack';
import type { Mask } from '../../../domain/editStack/mask';
import { getSelectionChanges } from '../../../domain/editStack/stackSelections';
import { ChipRow } from '../../../ui/ChipRow';
import { IconButton } from '../../../ui/IconButton';
import { spacing } from '../../../ui/theme';
import { useBackButton } from '../../../ui/useBackButton';
import { DEFAULT_PAINT_SETTINGS } from '../../selection/paintSettings';
import { SelectionControls } from '../../selection/SelectionControls';
import { useEditSession } from '../../session/EditSession';
import { ADJUSTMENT_GROUPS } from '../adjust/adjustmentGroups';
import { AdjustmentSliders } from '../adjust/AdjustmentSliders';

interface MaskEditorProps {
  mask: Mask;
  name: string;
  onClose: () => void;
}

/** One mask: its highlighted selection on the first tab, and its adjustments on the second. */
export function MaskEditor({ mask, name, onClose }: MaskEditorProps) {
  const { t } = useTranslation();
  const { editStack, applyChanges } = useEditSession();
  const [tab, setTab] = useState<'selection' | 'adjustments'>('selection');
  const [paintSettings, setPaintSettings] = useState(DEFAULT_PAINT_SETTINGS);
  useBackButton(useIsFocused() ? onClose : undefined);
  const { id, invert, adjustments } = mask;
  const groups = ADJUSTMENT_GROUPS.map((group) => ({
    ...group,
    controls: group.controls.filter((control) => control.name in adjustments),
  })).filter((group) => group.controls.length > 0);

  function getAdjustmentChanges({ masks }: EditStack, adjustmentName: AdjustmentName, value: number): EditChanges {
    'worklet';
    return {
      masks: masks.map((other) =>
        other.id === id ? { ...other, adjustments: { ...other.adjustments, [adjustmentName]: value } } : other,
      ),
    };
  }

  return (
    <>
      <View style={styles.header}>
        <IconButton label={t('masks.allMasks')} icon={ChevronLeft} onPress={onClose} />
        <View style={styles.tabs}>
          <ChipRow
            options={[
              { value: 'selection', label: name },
              { value: 'adjustments', label: t('adjust.title'), hasChanges: Object.values(adjustments).some(Boolean) },
            ]}
            selectedValue={tab}
            onSelect={setTab}
          />
        </View>
        <IconButton
          role="switch"
          aria-checked={invert}
          label={t('masks.invert')}
          icon={SquaresExclude}
          color={invert ? 'accent' : 'text'}
          onPress={() => applyChanges(getSelectionChanges(editStack, id, { invert: !invert }))}
        />
        <IconButton
          label={t('masks.delete')}
          icon={Trash}
          onPress={() => applyChanges({ masks: editStack.masks.filter((other) => other.id !== id) })}
        />
      </View>
      {tab === 'selection' ? (
        <SelectionControls selection={mask} initialSettings={paintSettings} onSettingsChange={setPaintSettings} />
      ) : (
        <AdjustmentSliders groups={groups} adjustments={adjustments} getChanges={getAdjustmentChanges} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', paddingHorizontal: spacing.xs },
  tabs: { flex: 1 },
});
