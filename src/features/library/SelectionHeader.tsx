import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/services';
import type { ProjectFilter } from '../../domain/project';
import { Button } from '../../ui/Button';
import { useDialogs } from '../../ui/dialogs/useDialogs';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { getImportOrderIds } from './getImportOrderIds';
import type { Selection } from './useSelection';

export function SelectionHeader({ selection, filter }: { selection: Selection; filter: ProjectFilter }) {
  const { t } = useTranslation();
  const services = useServices();
  const { showError } = useDialogs();
  return (
    <ScreenHeader title={t('organize.selectedCount', { projectCount: selection.selectedIds?.size ?? 0 })}>
      <Button
        isCompact
        variant="plain"
        label={t('organize.selectAll')}
        onPress={() => void getImportOrderIds(services, filter).then(selection.selectProjects, showError)}
      />
      <Button isCompact variant="plain" label={t('organize.done')} onPress={selection.endSelection} />
    </ScreenHeader>
  );
}
