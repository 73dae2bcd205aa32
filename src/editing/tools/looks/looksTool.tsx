import Blend from 'lucide-react-native/icons/blend';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { OperationName } from '../../../render/frame';
import { PERCENT_RANGE } from '../../../ui/slider/sliderRange';
import { layout, spacing } from '../../../ui/theme';
import { FavoriteButton } from '../../looks/FavoriteButton';
import { LookPicker } from '../../looks/LookPicker';
import { useEditSession } from '../../session/EditSession';
import { EditSlider } from '../../session/EditSlider';
import { usePinnedOperations } from '../../session/usePinnedOperations';
import type { Tool } from '../Tool';

const LOOK_OPERATIONS: readonly OperationName[] = ['look'];
const FULL_STRENGTH = 100;
export const STRENGTH_RANGE = { ...PERCENT_RANGE, resetValue: FULL_STRENGTH };

function LooksPanel() {
  const { t } = useTranslation();
  const { editStack, thumbnailSource, applyChanges } = useEditSession();
  usePinnedOperations(LOOK_OPERATIONS);

  function selectLook(lookId: string | null) {
    if (lookId !== editStack.lookId) applyChanges({ lookId, lookStrength: FULL_STRENGTH });
  }

  return (
    <ScrollView alwaysBounceVertical={false}>
      <LookPicker source={thumbnailSource} editStack={editStack} onSelect={selectLook} onSelectPreset={applyChanges} />
      {editStack.lookId !== null && (
        <View style={[layout.row, styles.strength]}>
          <View style={layout.fill}>
            <EditSlider
              label={t('looks.strength')}
              range={STRENGTH_RANGE}
              value={editStack.lookStrength}
              getChanges={(_editStack, lookStrength) => {
                'worklet';
                return { lookStrength };
              }}
            />
          </View>
          <FavoriteButton lookId={editStack.lookId} />
        </View>
      )}
    </ScrollView>
  );
}

export const looksTool: Tool = {
  labelKey: 'looks.title',
  icon: Blend,
  Panel: LooksPanel,
  hasChanges: ({ lookId }) => lookId !== null,
};

const styles = StyleSheet.create({
  strength: { paddingLeft: spacing.lg, paddingRight: spacing.xs, paddingTop: spacing.sm },
});
