import { useCallback, useEffect, useRef, useState } from 'react';
import { useServices } from '../../context/services';
import type { Selection } from '../../domain/editStack/selection';
import { getSelectionChanges } from '../../domain/editStack/stackSelections';
import { loadRenderResources } from '../../jobs/loadRenderResources';
import { RenderQueue } from '../../jobs/RenderQueue';
import { useDialogs } from '../../ui/dialogs/useDialogs';
import { useEditSession } from '../session/EditSession';

/** Resolves with the `paintUri` that `selection` has after one refinement. */
type StorePaint = (selection: Selection) => Promise<string>;

/** Applies refinements in order, each as one undo step. It shows a failure and never rejects. */
export type QueuePaint = (storePaint: StorePaint) => Promise<void>;

/** The brush and the wand must share one queue, because each refinement builds on the result of the previous one. */
export function usePaintQueue(selection: Selection): QueuePaint {
  const services = useServices();
  const { showError } = useDialogs();
  const { liveStack, applyChanges } = useEditSession();
  const [queue] = useState(() => new RenderQueue());
  // The next refinement can start before React renders the previous one.
  const latestSelection = useRef(selection);
  useEffect(() => {
    latestSelection.current = selection;
  }, [selection]);

  return useCallback(
    (storePaint) => {
      async function applyPaint(): Promise<void> {
        const paintUri = await storePaint(latestSelection.current);
        const getChanges = () => getSelectionChanges(liveStack.get(), latestSelection.current.id, { paintUri });
        // With its texture already cached, the new paint appears as soon as the step is recorded.
        await loadRenderResources(services, { ...liveStack.get(), ...getChanges() });
        latestSelection.current = { ...latestSelection.current, paintUri };
        applyChanges(getChanges());
      }
      return queue.runTask('interactive', applyPaint).catch(showError);
    },
    [services, queue, liveStack, applyChanges, showError],
  );
}
