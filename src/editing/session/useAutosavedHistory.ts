import { useCallback, useRef, useState } from 'react';
import { useServices } from '../../context/services';
import type { EditStack } from '../../domain/editStack/editStack';
import { amendPresent, recordStep, redoStep, undoStep, type History } from '../../domain/history';
import { saveEditHistory } from '../../storage/projectRepository';
import { useDialogs } from '../../ui/dialogs/useDialogs';

export interface HistoryControls<Document> {
  history: History<Document>;
  applyChanges: (changes: Partial<Document>) => void;
  /** Like `applyChanges`, for changes that depend on the latest document. */
  updateDocument: (getChanges: (document: Document) => Partial<Document>) => void;
  /** Like `updateDocument`, without an undo step. */
  amendDocument: (getChanges: (document: Document) => Partial<Document>) => void;
  undo: () => void;
  redo: () => void;
}

/** Holds a project's history and saves it at every step. A failed save is shown, and the next step saves it all again. */
export function useAutosavedHistory(projectId: string, initialHistory: History<EditStack>): HistoryControls<EditStack> {
  const services = useServices();
  const { showError } = useDialogs();
  const [history, setHistory] = useState(initialHistory);
  // Two steps can arrive before React renders the first.
  const latestHistory = useRef(initialHistory);

  const commitHistory = useCallback(
    (nextHistory: History<EditStack>) => {
      if (nextHistory === latestHistory.current) return;
      latestHistory.current = nextHistory;
      setHistory(nextHistory);
      saveEditHistory(services, projectId, nextHistory).catch(showError);
    },
    [services, projectId, showError],
  );

  const updateDocument = useCallback<HistoryControls<EditStack>['updateDocument']>(
    (getChanges) => commitHistory(recordStep(latestHistory.current, getChanges(latestHistory.current.present))),
    [commitHistory],
  );

  return {
    history,
    applyChanges: useCallback((changes) => updateDocument(() => changes), [updateDocument]),
    updateDocument,
    amendDocument: (getChanges) =>
      commitHistory(amendPresent(latestHistory.current, getChanges(latestHistory.current.present))),
    undo: () => commitHistory(undoStep(latestHistory.current)),
    redo: () => commitHistory(redoStep(latestHistory.current)),
  };
}
