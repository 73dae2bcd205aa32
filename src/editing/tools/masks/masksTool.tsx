import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { createInitialSelection, createMask, MAX_MASK_COUNT, type Mask } from '../../../domain/editStack/mask';
import { isSegmentedKind, type SelectionKind } from '../../../domain/editStack/selection';
import { Button } from '../../../ui/Button';
import { Progress } from '../../../ui/Progress';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme';
import { useSegmentation } from '../../selection/useSegmentation';
import { useEditSession } from '../../session/EditSession';
import { ButtonRow } from '../ButtonRow';
import { SliderList } from '../SliderList';
import type { Tool } from '../Tool';
import { MaskEditor } from './MaskEditor';
import { NewMaskGrid } from './NewMaskGrid';

function MasksPanel() {
  const { t } = useTranslation();
  const { editStack, liveStack, mediaSource, applyChanges } = useEditSession();
  const { progress, requestSelection, cancelTask } = useSegmentation();
  const [openMaskId, setOpenMaskId] = useState<string>();
  const closeMask = useCallback(() => setOpenMaskId(undefined), []);
  const { masks } = editStack;
  const openMask = masks.find((mask) => mask.id === openMaskId);

  function getMaskName(mask: Mask): string {
    const sameKindMasks = masks.filter((other) => other.kind === mask.kind);
    const kindName = t(`masks.kinds.${mask.kind}`);
    return sameKindMasks.length > 1 ? `${kindName} ${sameKindMasks.indexOf(mask) + 1}` : kindName;
  }

  async function addMask(kind: SelectionKind): Promise<void> {
    const selection = isSegmentedKind(kind) ? await requestSelection(kind) : createInitialSelection(kind, mediaSource);
    if (!selection) return;
    applyChanges({ masks: [...liveStack.get().masks, createMask(selection)] });
    setOpenMaskId(selection.id);
  }

  if (progress !== null) {
    return (
      <View style={styles.progress}>
        <Progress label={t('masks.analyzing')} progress={progress} onCancel={cancelTask} />
      </View>
    );
  }
  if (openMask) {
    return <MaskEditor key={openMask.id} mask={openMask} name={getMaskName(openMask)} onClose={closeMask} />;
  }
  return (
    <>
      <ButtonRow>
        {masks.length === 0 && (
          <Text variant="label" color="textMuted">
            {t('masks.empty')}
          </Text>
        )}
        {masks.map((mask) => (
          <Button
            key={mask.id}
            isCompact
            icon={CircleDashed}
            label={getMaskName(mask)}
            aria-label={t('masks.edit', { name: getMaskName(mask) })}
            onPress={() => setOpenMaskId(mask.id)}
          />
        ))}
      </ButtonRow>
      <SliderList>
        {masks.length < MAX_MASK_COUNT ? (
          <NewMaskGrid onSelect={(kind) => void addMask(kind)} />
        ) : (
          <Text color="textMuted">{t('masks.limit', { maxCount: MAX_MASK_COUNT })}</Text>
        )}
      </SliderList>
    </>
  );
}

export const masksTool: Tool = {
  labelKey: 'masks.title',
  icon: CircleDashed,
  Panel: MasksPanel,
  hasChanges: ({ masks }) => masks.length > 0,
};

const styles = StyleSheet.create({ progress: { flex: 1, justifyContent: 'center', paddingHorizontal: spacing.lg } });
