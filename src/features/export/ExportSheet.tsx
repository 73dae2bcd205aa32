import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../context/routes';
import { useServices } from '../../context/services';
import { useAsync } from '../../context/useAsync';
import type { EditStack } from '../../domain/editStack/editStack';
import { getGlobalGrade } from '../../domain/lut/lutExport';
import type { Project } from '../../domain/project';
import { createProjectComposition } from '../../domain/projectComposition';
import { getPremiumItems } from '../../domain/tier';
import { UserError } from '../../domain/userError';
import { ExportGate } from '../../editing/premium/ExportGate';
import { getStoredProject } from '../../storage/projectRepository';
import { PendingState } from '../../ui/PendingState';
import { Sheet } from '../../ui/Sheet';
import { LutExportForm } from './LutExportForm';
import { PhotoExportForm } from './PhotoExportForm';
import { VideoExportForm } from './VideoExportForm';

function ExportForm({ project, editStack }: { project: Project; editStack: EditStack }) {
  const { motion, ...composition } = createProjectComposition(project, editStack);
  if (motion) return <VideoExportForm name={project.name} composition={{ ...composition, motion }} />;
  return <PhotoExportForm project={project} editStack={editStack} />;
}

export function ExportSheet({ route, navigation }: ScreenProps<'Export'>) {
  const { t } = useTranslation();
  const services = useServices();
  const { projectId, isLut } = route.params;
  const Form = isLut ? LutExportForm : ExportForm;
  const loadEdit = useCallback(async () => {
    const { project, history } = await getStoredProject(services, projectId);
    if (!history) throw new UserError('editStackTooNew');
    return { project, editStack: history.present };
  }, [services, projectId]);
  const { value: edit, ...pendingResult } = useAsync(loadEdit);

  return (
    <Sheet title={t(isLut ? 'shoot.lut.title' : 'exporting.title')} onClose={() => navigation.goBack()}>
      {edit ? (
        <ExportGate items={getPremiumItems([isLut ? getGlobalGrade(edit.editStack, false) : edit.editStack])}>
          {(getExportedStack) => <Form project={edit.project} editStack={getExportedStack(edit.editStack)} />}
        </ExportGate>
      ) : (
        <PendingState result={pendingResult} />
      )}
    </Sheet>
  );
}
