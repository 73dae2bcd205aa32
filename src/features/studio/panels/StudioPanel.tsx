import { useIsFocused } from '@react-navigation/native';
import { useCallback, type ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../ui/Button';
import { Text } from '../../../ui/Text';
import { layout, spacing } from '../../../ui/theme';
import { useBackButton } from '../../../ui/useBackButton';
import { useStudio, type PanelName } from '../StudioSession';
import { FormatPanel } from './FormatPanel';
import { FramingPanel } from './FramingPanel';
import { LevelsPanel } from './LevelsPanel';
import { LookPanel } from './LookPanel';
import { TransitionPanel } from './TransitionPanel';
import { VoiceoverPanel } from './VoiceoverPanel';

const PANELS: Record<PanelName, ComponentType> = {
  format: FormatPanel,
  framing: FramingPanel,
  levels: LevelsPanel,
  look: LookPanel,
  transition: TransitionPanel,
  voiceover: VoiceoverPanel,
};

export function StudioPanel({ name }: { name: PanelName }) {
  const { t } = useTranslation();
  const { setMode } = useStudio();
  const closePanel = useCallback(() => setMode('tracks'), [setMode]);
  useBackButton(useIsFocused() ? closePanel : undefined);
  const Panel = PANELS[name];
  return (
    <>
      <View style={[layout.row, layout.topRule, styles.header]}>
        <Text role="heading" variant="title" style={layout.fill}>
          {t(`studio.panels.${name}`)}
        </Text>
        <Button isCompact label={t('studio.done')} onPress={closePanel} />
      </View>
      <Panel />
    </>
  );
}

const styles = StyleSheet.create({ header: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs } });
