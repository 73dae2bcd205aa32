import { useIsFocused } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useBackButton } from '../../ui/useBackButton';

export interface Selection {
  /** Null outside selection mode. */
  selectedIds: ReadonlySet<string> | null;
  selectProjects: (projectIds: string[]) => void;
  toggleProject: (projectId: string) => void;
  endSelection: () => void;
}

/** Holds the Library's selection mode, which Android's back button ends. */
export function useSelection(): Selection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const isSelecting = selectedIds !== null;
  const endSelection = useCallback(() => setSelectedIds(null), []);

  useBackButton(useIsFocused() && isSelecting ? endSelection : undefined);

  function toggleProject(projectId: string) {
    setSelectedIds((previousIds) => {
      const nextIds = new Set(previousIds);
      if (!nextIds.delete(projectId)) nextIds.add(projectId);
      return nextIds;
    });
  }

  return {
    selectedIds,
    selectProjects: (projectIds) => setSelectedIds(new Set(projectIds)),
    toggleProject,
    endSelection,
  };
}
