import Aperture from 'lucide-react-native/icons/aperture';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CAMERA_ENCODINGS } from '../../../domain/color/cameraEncodings';
import { NEUTRAL_EDIT_STACK, type EditStack } from '../../../domain/editStack/editStack';
import { Button } from '../../../ui/Button';
import { ListRow } from '../../../ui/ListRow';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { Text } from '../../../ui/Text';
import { layout, spacing } from '../../../ui/theme';
import { useEditSession } from '../../session/EditSession';
import { SliderList } from '../SliderList';
import type { Tool } from '../Tool';
import { LogButton } from './LogButton';
import { useSourceEncoding } from './useSourceEncoding';

const RANGE_OPTIONS = ['auto', 'limited', 'full'] as const;

function hasSourceChanges({ logTo709, sourceOverride }: EditStack): boolean {
  return logTo709 || sourceOverride.encoding !== null || sourceOverride.range !== null;
}

function SourcePanel() {
  const { t } = useTranslation();
  const { editStack, applyChanges } = useEditSession();
  const { encoding, requestEncoding } = useSourceEncoding();
  const { sourceOverride } = editStack;
  if (encoding === 'linear') {
    return (
      <Text color="textMuted" style={styles.notice}>
        {t('video.rawNeedsNoConversion')}
      </Text>
    );
  }
  return (
    <SliderList>
      <View style={[layout.row, styles.actions]}>
        <LogButton />
        <Button
          isCompact
          variant="plain"
          label={t('video.resetSource')}
          disabled={!hasSourceChanges(editStack)}
          onPress={() => applyChanges({ logTo709: false, sourceOverride: NEUTRAL_EDIT_STACK.sourceOverride })}
        />
      </View>
      <ListRow label={t('video.encoding')} onPress={requestEncoding}>
        <Text color="textMuted">
          {encoding === 'srgb' ? t('video.standardEncoding') : CAMERA_ENCODINGS[encoding].name}
        </Text>
      </ListRow>
      <SegmentedControl
        label={t('video.range')}
        options={RANGE_OPTIONS.map((value) => ({ value, label: t(`video.ranges.${value}`) }))}
        selectedValue={sourceOverride.range ?? 'auto'}
        onSelect={(range) =>
          applyChanges({ sourceOverride: { ...sourceOverride, range: range === 'auto' ? null : range } })
        }
      />
    </SliderList>
  );
}

export const sourceTool: Tool = {
  labelKey: 'video.source',
  icon: Aperture,
  Panel: SourcePanel,
  hasChanges: hasSourceChanges,
};

const styles = StyleSheet.create({
  actions: { justifyContent: 'space-between', paddingVertical: spacing.xs },
  notice: { padding: spacing.xl, textAlign: 'center' },
});
