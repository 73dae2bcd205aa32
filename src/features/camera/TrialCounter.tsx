import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getMaxCaptureCount } from '../../domain/tier';
import { useDialogs } from '../../ui/dialogs/useDialogs';
import { Text } from '../../ui/Text';
import { layout } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

/** The free captures that are left, like a film camera's frame counter. A tap explains the trial. */
export function TrialCounter({ remainingCount }: { remainingCount: number }) {
  const { t } = useTranslation();
  const { showMessage } = useDialogs();
  const label = t('camera.remaining', { remaining: remainingCount });
  const explainTrial = () => void showMessage(label, t('camera.trialMessage', { limit: getMaxCaptureCount('free') }));
  return (
    <Touchable aria-label={label} style={layout.centered} onPress={explainTrial}>
      <Text variant="readout" color={remainingCount === 0 ? 'danger' : 'text'} style={styles.count}>
        {remainingCount}
      </Text>
      <Text variant="caption" color="textMuted">
        {t('camera.remainingCaption')}
      </Text>
    </Touchable>
  );
}

// The line is as tall as the icons beside it.
const styles = StyleSheet.create({ count: { fontSize: 16, lineHeight: 20 } });
