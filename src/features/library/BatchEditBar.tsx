import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRootNavigation } from '../../context/routes';
import { useServices } from '../../context/services';
import { undoBatchEdit, type BatchEdit } from '../../jobs/applyLook';
import { Button } from '../../ui/Button';
import { useDialogs } from '../../ui/dialogs/useDialogs';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { colors, layout, spacing } from '../../ui/theme';

interface BatchEditBarProps {
  /** Every project of the batch, including those that `edit` left unchanged. */
  projectIds: string[];
  edit: BatchEdit;
  onClose: () => void;
}

/** Confirms a batch edit, and offers to undo it in every project at once or to export the batch. */
export function BatchEditBar({ projectIds, edit, onClose }: BatchEditBarProps) {
  const { t } = useTranslation();
  const services = useServices();
  const navigation = useRootNavigation();
  const { showError } = useDialogs();
  return (
    <View style={[layout.row, styles.bar]}>
      <Text role="status" aria-live="polite" variant="label" style={layout.fill}>
        {t('organize.changedCount', { count: Object.keys(edit).length })}
      </Text>
      <Button
        isCompact
        variant="plain"
        label={t('editor.undo')}
        onPress={() => void undoBatchEdit(services, edit).then(onClose, showError)}
      />
      <Button
        isCompact
        variant="primary"
        label={t('exporting.title')}
        onPress={() => navigation.navigate('BatchExport', { projectIds })}
      />
      <IconButton label={t('common.close')} icon={X} color="textMuted" onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { padding: spacing.xs, paddingLeft: spacing.lg, backgroundColor: colors.surface },
});
