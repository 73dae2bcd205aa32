import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ClipboardCopy from 'lucide-react-native/icons/clipboard-copy';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Info from 'lucide-react-native/icons/info';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { useRootNavigation } from '../../context/routes';
import { useServices } from '../../context/services';
import { getPasteChanges } from '../../domain/editStack/copiedLook';
import type { Project } from '../../domain/project';
import { useDeleteProjects } from '../../editing/projects/useDeleteProjects';
import { useEditSession } from '../../editing/session/EditSession';
import { useCopyLook } from '../../editing/session/useCopyLook';
import { getCopiedLook } from '../../storage/copiedLookRepository';
import { useDialogs } from '../../ui/dialogs/useDialogs';
import { IconButton } from '../../ui/IconButton';
import { useGradeMenuItems } from './useGradeMenuItems';
import type { ProjectStepper } from './useProjectStepper';

interface EditorMenuButtonProps {
  project: Project;
  isReadOnly: boolean;
  stepper: ProjectStepper;
}

/** Opens the actions on the whole project. */
export function EditorMenuButton({ project, isReadOnly, stepper }: EditorMenuButtonProps) {
  const { t } = useTranslation();
  const services = useServices();
  const navigation = useRootNavigation();
  const { showMenu, showError } = useDialogs();
  const { editStack, applyChanges } = useEditSession();
  const gradeItems = useGradeMenuItems(project.id);
  const copyLook = useCopyLook();
  const deleteProjects = useDeleteProjects();

  async function deleteProject() {
    if (await deleteProjects([project.id])) navigation.goBack();
  }

  async function openMenu() {
    const copiedLook = await getCopiedLook(services);
    showMenu(project.name, [
      { label: t('copyLook.title'), icon: ClipboardCopy, disabled: isReadOnly, onSelect: () => copyLook(editStack) },
      {
        label: t('copyLook.paste'),
        icon: ClipboardPaste,
        disabled: isReadOnly || !copiedLook,
        onSelect: () => applyChanges(getPasteChanges(editStack, copiedLook ?? {})),
      },
      ...(isReadOnly ? [] : gradeItems),
      {
        label: t('editor.previousProject'),
        icon: ArrowLeft,
        disabled: !stepper.hasProject(-1),
        onSelect: () => stepper.stepToProject(-1),
      },
      {
        label: t('editor.nextProject'),
        icon: ArrowRight,
        disabled: !stepper.hasProject(1),
        onSelect: () => stepper.stepToProject(1),
      },
      { label: t('info.title'), icon: Info, onSelect: () => navigation.navigate('Info', { projectId: project.id }) },
      { label: t('common.delete'), icon: Trash, isDestructive: true, onSelect: deleteProject },
    ]);
  }

  return <IconButton label={t('editor.more')} icon={Ellipsis} onPress={() => void openMenu().catch(showError)} />;
}
