import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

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

  useFocusEffect(
    useCallback(() => {
      if (!isSelecting || Platform.OS !== 'android') return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        endSelection();
        return true;
      });
      return () => subscription.remove();
    }, [isSelecting, endSelection]),
  );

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
