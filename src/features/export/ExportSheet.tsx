import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../context/routes';
import { useServices } from '../../context/services';
import { useAsync } from '../../context/useAsync';
import { UserError } from '../../domain/userError';
import { getStoredProject } from '../../storage/projectRepository';
import { PendingState } from '../../ui/PendingState';
import { Sheet } from '../../ui/Sheet';
import { PhotoExportForm } from './PhotoExportForm';

export function ExportSheet({ route, navigation }: ScreenProps<'Export'>) {
  const { t } = useTranslation();
  const services = useServices();
  const { projectId } = route.params;
  const loadEdit = useCallback(async () => {
    const { project, history } = await getStoredProject(services, projectId);
    if (!history) throw new UserError('editStackTooNew');
    return { project, editStack: history.present };
  }, [services, projectId]);
  const edit = useAsync(loadEdit);

  return (
    <Sheet title={t('exporting.title')} onClose={() => navigation.goBack()}>
      {edit.value ? <PhotoExportForm {...edit.value} /> : <PendingState result={edit} />}
    </Sheet>
  );
}
