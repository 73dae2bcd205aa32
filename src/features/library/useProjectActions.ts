import Blend from 'lucide-react-native/icons/blend';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import ClipboardCopy from 'lucide-react-native/icons/clipboard-copy';
import Contrast from 'lucide-react-native/icons/contrast';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Download from 'lucide-react-native/icons/download';
import FolderIcon from 'lucide-react-native/icons/folder';
import FolderInput from 'lucide-react-native/icons/folder-input';
import FolderMinus from 'lucide-react-native/icons/folder-minus';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Trash from 'lucide-react-native/icons/trash';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { useTranslation } from 'react-i18next';
import { useRootNavigation } from '../../context/routes';
import { useServices } from '../../context/services';
import type { Folder } from '../../domain/project';
import { UserError } from '../../domain/userError';
import { useDeleteProjects } from '../../editing/projects/useDeleteProjects';
import { useCopyLook } from '../../editing/session/useCopyLook';
import { createFolder } from '../../storage/folderRepository';
import { duplicateProjects, moveProjects } from '../../storage/projectBatchRepository';
import { getStoredProject } from '../../storage/projectRepository';
import { useDialogs } from '../../ui/dialogs/useDialogs';
import type { IconGlyph } from '../../ui/Icon';
import { useLogConversion } from './useLogConversion';

export interface ProjectAction {
  label: string;
  icon: IconGlyph;
  isDestructive?: boolean;
  /** Also lists the action in each Folder's menu, where it runs on all of the Folder's projects. */
  appliesToFolder?: boolean;
  /** Disables the action for a larger selection. */
  maxProjectCount?: number;
  /** Receives at least one id. A rejection is shown as an error. */
  runAction: (projectIds: string[]) => unknown;
}

/** Returns the actions of the selection bar, from left to right. `onComplete` is called when one has been carried out. */
export function useProjectActions(
  folders: Folder[],
  openNewTimeline: (projectIds: string[]) => Promise<boolean>,
  onComplete: () => void,
): ProjectAction[] {
  const { t } = useTranslation();
  const services = useServices();
  const navigation = useRootNavigation();
  const { showMenu, requestName } = useDialogs();
  const copyLook = useCopyLook();
  const convertLogClips = useLogConversion();
  const deleteProjects = useDeleteProjects();

  async function copyProjectLook([projectId]: string[]) {
    const { history } = await getStoredProject(services, projectId);
    if (!history) throw new UserError('editStackTooNew');
    await copyLook(history.present);
    onComplete();
  }

  function chooseDestination(projectIds: string[]) {
    const moveTo = (folderId: string | null) => moveProjects(services, projectIds, folderId).then(onComplete);
    const saveName = async (name: string) => moveTo((await createFolder(services, name)).id);
    showMenu(t('organize.moveTitle'), [
      {
        label: t('organize.newFolder'),
        icon: FolderPlus,
        onSelect: () => requestName({ title: t('organize.newFolder'), initialName: '', saveName }),
      },
      ...folders.map(({ id, name }) => ({ label: name, icon: FolderIcon, onSelect: () => moveTo(id) })),
      { label: t('organize.noFolder'), icon: FolderMinus, onSelect: () => moveTo(null) },
    ]);
  }

  return [
    {
      label: t('organize.applyLook'),
      icon: Blend,
      appliesToFolder: true,
      runAction: (projectIds) => navigation.navigate('ApplyLook', { projectIds }),
    },
    {
      label: t('shoot.matchSet'),
      icon: WandSparkles,
      appliesToFolder: true,
      runAction: (projectIds) => navigation.navigate('MatchSet', { projectIds }),
    },
    {
      label: t('exporting.title'),
      icon: Download,
      appliesToFolder: true,
      runAction: (projectIds) => navigation.navigate('BatchExport', { projectIds }),
    },
    { label: t('video.logTo709'), icon: Contrast, runAction: convertLogClips },
    { label: t('copyLook.title'), icon: ClipboardCopy, maxProjectCount: 1, runAction: copyProjectLook },
    {
      label: t('library.types.timeline'),
      icon: Clapperboard,
      async runAction(projectIds) {
        if (await openNewTimeline(projectIds)) onComplete();
      },
    },
    { label: t('organize.move'), icon: FolderInput, runAction: chooseDestination },
    {
      label: t('organize.duplicate'),
      icon: CopyPlus,
      runAction: (projectIds) => duplicateProjects(services, projectIds).then(onComplete),
    },
    {
      label: t('common.delete'),
      icon: Trash,
      isDestructive: true,
      async runAction(projectIds) {
        if (await deleteProjects(projectIds)) onComplete();
      },
    },
  ];
}
