import { useState } from 'react';
import { useDialogs } from '../../ui/dialogs/useDialogs';
import { Toolbar } from '../../ui/Toolbar';
import type { ProjectAction } from './useProjectActions';

export function SelectionBar({ actions, projectIds }: { actions: ProjectAction[]; projectIds: string[] }) {
  const { showError } = useDialogs();
  const [isBusy, setIsBusy] = useState(false);

  async function startAction({ runAction }: ProjectAction) {
    setIsBusy(true);
    try {
      await runAction(projectIds);
    } catch (error) {
      showError(error);
    }
    setIsBusy(false);
  }

  return (
    <Toolbar
      actions={actions.map((action) => ({
        ...action,
        disabled: isBusy || projectIds.length === 0 || projectIds.length > (action.maxProjectCount ?? Infinity),
        onPress: () => void startAction(action),
      }))}
    />
  );
}
