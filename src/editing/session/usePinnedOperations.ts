import { useEffect } from 'react';
import type { OperationName } from '../../render/frame';
import { useEditSession } from './EditSession';

/** Keeps `operations`, a constant array, in the canvas shader while the calling panel is open. */
export function usePinnedOperations(operations: readonly OperationName[]): void {
  const { pinnedOperations } = useEditSession();
  useEffect(() => {
    pinnedOperations.set(operations);
    return () => pinnedOperations.set([]);
  }, [pinnedOperations, operations]);
}
