import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../context/services';
import { undoBatchEdit, type BatchEdit } from '../../jobs/applyLook';
import { Button } from '../../ui/Button';
import { useDialogs } from '../../ui/dialogs/useDialogs';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { colors, layout, spacing } from '../../ui/theme';

/** Confirms that a look was applied, and offers to undo it in every project at once. */
export function BatchEditBar({ batchEdit, onClose }: { batchEdit: BatchEdit; onClose: () => void }) {
  const { t } = useTranslation();
  const services = useServices();
  const { showError } = useDialogs();
  return (
    <View style={[layout.row, styles.bar]}>
      <Text role="status" aria-live="polite" variant="label" style={layout.fill}>
        {t('organize.lookApplied', { count: Object.keys(batchEdit).length })}
      </Text>
      <Button
        isCompact
        variant="plain"
        label={t('editor.undo')}
        onPress={() => void undoBatchEdit(services, batchEdit).then(onClose, showError)}
      />
      <IconButton label={t('common.close')} icon={X} color="textMuted" onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { padding: spacing.xs, paddingLeft: spacing.lg, backgroundColor: colors.surface },
});
