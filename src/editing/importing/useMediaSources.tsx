import FolderOpen from 'lucide-react-native/icons/folder-open';
import Images from 'lucide-react-native/icons/images';
import Usb from 'lucide-react-native/icons/usb';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/services';
import type { GalleryItem } from '../../services/Gallery';
import type { PickedFile } from '../../services/PickedFile';
import { useDialogs, type MenuItem } from '../../ui/dialogs/useDialogs';
import { CameraPicker } from './CameraPicker';
import { GalleryPicker } from './GalleryPicker';

/** Returns one menu item for each origin of media. Each opens its picker and passes the chosen files to `onPick`. */
export function useMediaSources(onPick: (files: PickedFile[]) => Promise<unknown>): MenuItem[] {
  const { t } = useTranslation();
  const { documentPicker, externalCamera } = useServices();
  const { showDialog } = useDialogs();

  async function handleSelection(selection: Promise<PickedFile[] | undefined>): Promise<void> {
    const files = await selection;
    if (files?.length) await onPick(files);
  }

  async function pickGalleryFiles(): Promise<PickedFile[]> {
    const items = (await showDialog<GalleryItem[]>((close) => <GalleryPicker onClose={close} />)) ?? [];
    return (await Promise.all(items.map((item) => item.listFiles()))).flat();
  }

  function pickCameraFiles(): Promise<PickedFile[] | undefined> {
    if (externalCamera.kind === 'systemPicker') return externalCamera.pickFiles();
    return showDialog<PickedFile[]>((close) => <CameraPicker browser={externalCamera} onClose={close} />);
  }

  return [
    {
      label: t('importing.gallery'),
      icon: Images,
      onSelect: () => handleSelection(pickGalleryFiles()),
    },
    { label: t('importing.files'), icon: FolderOpen, onSelect: () => handleSelection(documentPicker.pickFiles()) },
    { label: t('usbCamera.title'), icon: Usb, onSelect: () => handleSelection(pickCameraFiles()) },
  ];
}
