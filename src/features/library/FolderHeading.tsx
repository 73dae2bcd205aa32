import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../context/services';
import type { Folder } from '../../domain/project';
import { deleteFolder, renameFolder } from '../../storage/folderRepository';
import { useDialogs } from '../../ui/dialogs/useDialogs';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { layout, spacing } from '../../ui/theme';
import { getImportOrderIds } from './getImportOrderIds';
import type { ProjectAction } from './useProjectActions';

interface FolderHeadingProps {
  folder: Folder;
  isEmpty: boolean;
  actions: ProjectAction[];
}

export function FolderHeading({ folder: { id, name }, isEmpty, actions }: FolderHeadingProps) {
  const { t } = useTranslation();
  const services = useServices();
  const { showMenu, requestName, requestConfirmation } = useDialogs();

  async function confirmDeletion() {
    const options = { title: t('organize.deleteFolderTitle', { name }), message: t('organize.deleteFolderMessage') };
    if (await requestConfirmation({ ...options, confirmLabel: t('common.delete'), isDestructive: true })) {
      await deleteFolder(services, id);
    }
  }

  function showActions() {
    const saveName = (text: string) => renameFolder(services, id, text);
    const projectItems = actions
      .filter((action) => action.appliesToFolder)
      .map(({ label, icon, runAction }) => ({
        label,
        icon,
        disabled: isEmpty,
        onSelect: () => getImportOrderIds(services, { folderId: id }).then(runAction),
      }));
    showMenu(name, [
      ...projectItems,
      {
        label: t('common.rename'),
        icon: Pencil,
        onSelect: () => requestName({ title: t('organize.renameFolder'), initialName: name, saveName }),
      },
      { label: t('organize.deleteFolder'), icon: Trash, isDestructive: true, onSelect: confirmDeletion },
    ]);
  }

  return (
    <View style={[layout.topRule, styles.heading]}>
      <View style={layout.row}>
        <Text role="heading" variant="title" numberOfLines={1} style={layout.fill}>
          {name}
        </Text>
        <IconButton label={t('common.actionsFor', { name })} icon={Ellipsis} color="textMuted" onPress={showActions} />
      </View>
      {isEmpty && (
        <Text variant="label" color="textMuted">
          {t('organize.emptyFolder')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { marginHorizontal: spacing.xs, marginTop: spacing.sm, paddingBottom: spacing.xs },
});
