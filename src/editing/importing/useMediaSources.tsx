import FolderOpen from 'lucide-react-native/icons/folder-open';
import Images from 'lucide-react-native/icons/images';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/services';
import type { PickedFile } from '../../services/PickedFile';
import { useDialogs, type MenuItem } from '../../ui/dialogs/useDialogs';
import { GalleryPicker } from './GalleryPicker';

/** Returns one menu item for each origin of media. Each opens its picker and passes the chosen files to `onPick`. */
export function useMediaSources(onPick: (files: PickedFile[]) => Promise<unknown>): MenuItem[] {
  const { t } = useTranslation();
  const { documentPicker } = useServices();
  const { showDialog } = useDialogs();

  async function handleSelection(selection: Promise<PickedFile[] | undefined>): Promise<void> {
    const files = await selection;
    if (files?.length) await onPick(files);
  }

  return [
    {
      label: t('importing.gallery'),
      icon: Images,
      onSelect: () => handleSelection(showDialog<PickedFile[]>((close) => <GalleryPicker onClose={close} />)),
    },
    { label: t('importing.files'), icon: FolderOpen, onSelect: () => handleSelection(documentPicker.pickFiles()) },
  ];
}
