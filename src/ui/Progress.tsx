import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from './Button';
import { Text } from './Text';
import { colors, layout, spacing } from './theme';

interface ProgressProps {
  label: string;
  /** From 0 to 1. */
  progress: number;
  onCancel: () => void;
}

/** The progress of long work, with its Cancel button. */
export function Progress({ label, progress, onCancel }: ProgressProps) {
  const { t } = useTranslation();
  const percent = Math.round(progress * 100);
  return (
    <View style={[layout.row, styles.container]}>
      <View style={[layout.fill, styles.status]}>
        <View style={layout.row}>
          <Text variant="label" style={layout.fill}>
            {label}
          </Text>
          <Text variant="readout" color="textMuted">{`${percent}%`}</Text>
        </View>
        <View
          role="progressbar"
          aria-label={label}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={styles.track}
        >
          <View style={[styles.bar, { width: `${percent}%` }]} />
        </View>
      </View>
      <Button isCompact label={t('common.cancel')} onPress={onCancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.lg, minHeight: 48 },
  status: { gap: spacing.sm },
  track: { height: 2, backgroundColor: colors.track },
  bar: { height: 2, backgroundColor: colors.accent },
});
