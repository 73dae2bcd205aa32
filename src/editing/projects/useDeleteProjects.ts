import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/services';
import { deleteProjects } from '../../storage/projectRepository';
import { useDialogs } from '../../ui/dialogs/useDialogs';

/** Returns a function that deletes projects after a confirmation, and resolves with whether it did. */
export function useDeleteProjects(): (projectIds: string[]) => Promise<boolean> {
  const { t } = useTranslation();
  const services = useServices();
  const { requestConfirmation } = useDialogs();
  return async (projectIds) => {
    const isConfirmed = await requestConfirmation({
      title: t('library.deleteTitle', { count: projectIds.length }),
      message: t('library.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await deleteProjects(services, projectIds);
    return isConfirmed;
  };
}
