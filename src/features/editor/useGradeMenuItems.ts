import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import Box from 'lucide-react-native/icons/box';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { useTranslation } from 'react-i18next';
import { useRootNavigation } from '../../context/routes';
import { useServices } from '../../context/services';
import { toUserLook } from '../../domain/look';
import { useMediaSources } from '../../editing/importing/useMediaSources';
import { useEditSession } from '../../editing/session/EditSession';
import { matchReference } from '../../jobs/matchReference';
import { createGradePreset } from '../../storage/gradePresetRepository';
import { useDialogs, type MenuItem } from '../../ui/dialogs/useDialogs';

/** Returns the menu items that derive a reusable grade: from a reference picture, as a preset, or as a .cube file. */
export function useGradeMenuItems(projectId: string): MenuItem[] {
  const { t } = useTranslation();
  const services = useServices();
  const navigation = useRootNavigation();
  const { showMenu, requestName } = useDialogs();
  const { editStack, thumbnailSource, applyChanges } = useEditSession();
  const referenceSources = useMediaSources(async ([file]) => {
    const userLut = await matchReference(services, thumbnailSource, editStack, file);
    applyChanges({ lookId: toUserLook(userLut).id, lookStrength: 100 });
  });
  const savePreset = () =>
    requestName({
      title: t('shoot.presets.save'),
      initialName: '',
      saveName: (name) => createGradePreset(services, name, editStack),
    });

  return [
    { label: t('shoot.presets.save'), icon: BookmarkPlus, onSelect: savePreset },
    {
      label: t('shoot.matchReference'),
      icon: WandSparkles,
      onSelect: () => showMenu(t('shoot.matchReference'), referenceSources),
    },
    {
      label: t('shoot.lut.title'),
      icon: Box,
      onSelect: () => navigation.navigate('Export', { projectId, isLut: true }),
    },
  ];
}
