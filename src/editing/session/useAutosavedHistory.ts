import { useCallback, useRef, useState } from 'react';
import { recordStep, redoStep, undoStep, type History } from '../../domain/history';
import { useDialogs } from '../../ui/dialogs/useDialogs';

export interface HistoryControls<Document> {
  history: History<Document>;
  applyChanges: (changes: Partial<Document>) => void;
  /** Like `applyChanges`, for changes that depend on the latest document. */
  updateDocument: (getChanges: (document: Document) => Partial<Document>) => void;
  undo: () => void;
  redo: () => void;
}

/** Holds an undo history and saves it at every step. A failed save is shown, and the next step saves everything again. */
export function useAutosavedHistory<Document>(
  initialHistory: History<Document>,
  saveHistory: (history: History<Document>) => Promise<void>,
): HistoryControls<Document> {
  const { showError } = useDialogs();
  const [history, setHistory] = useState(initialHistory);
  // Two steps can arrive before React renders the first.
  const latestHistory = useRef(initialHistory);

  const commitHistory = useCallback(
    (nextHistory: History<Document>) => {
      if (nextHistory === latestHistory.current) return;
      latestHistory.current = nextHistory;
      setHistory(nextHistory);
      saveHistory(nextHistory).catch(showError);
    },
    [saveHistory, showError],
  );

  const updateDocument = useCallback<HistoryControls<Document>['updateDocument']>(
    (getChanges) => commitHistory(recordStep(latestHistory.current, getChanges(latestHistory.current.present))),
    [commitHistory],
  );

  return {
    history,
    applyChanges: useCallback((changes) => updateDocument(() => changes), [updateDocument]),
    updateDocument,
    undo: () => commitHistory(undoStep(latestHistory.current)),
    redo: () => commitHistory(redoStep(latestHistory.current)),
  };
}
