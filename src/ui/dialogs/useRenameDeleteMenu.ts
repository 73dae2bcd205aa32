import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { useDialogs } from './useDialogs';

interface NamedItem {
  name: string;
  deleteMessage: string;
  saveName: (name: string) => Promise<void>;
  deleteItem: () => Promise<void>;
}

/** Returns a function that shows the menu of an item that can be renamed, or deleted after a confirmation. */
export function useRenameDeleteMenu(): (item: NamedItem) => void {
  const { t } = useTranslation();
  const { showMenu, requestName, requestConfirmation } = useDialogs();

  async function confirmDeletion({ name, deleteMessage, deleteItem }: NamedItem) {
    const options = {
      title: t('common.deleteTitle', { name }),
      message: deleteMessage,
      confirmLabel: t('common.delete'),
      isDestructive: true,
    };
    if (await requestConfirmation(options)) await deleteItem();
  }

  return (item) =>
    showMenu(item.name, [
      {
        label: t('common.rename'),
        icon: Pencil,
        onSelect: () => requestName({ title: t('common.rename'), initialName: item.name, saveName: item.saveName }),
      },
      { label: t('common.delete'), icon: Trash, isDestructive: true, onSelect: () => confirmDeletion(item) },
    ]);
}
