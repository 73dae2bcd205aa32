import { useEffect, useMemo, type ReactNode } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import type { OperationName } from '../../render/frame';
import { EditSessionContext, type EditSession } from './EditSession';

interface EditSessionProviderProps extends Omit<EditSession, 'liveStack' | 'pinnedOperations'> {
  children: ReactNode;
}

export function EditSessionProvider({ editStack, thumbnailSource, applyChanges, children }: EditSessionProviderProps) {
  const liveStack = useSharedValue(editStack);
  const pinnedOperations = useSharedValue<readonly OperationName[]>([]);

  useEffect(() => liveStack.set(editStack), [liveStack, editStack]);

  const session = useMemo(
    () => ({ editStack, liveStack, pinnedOperations, thumbnailSource, applyChanges }),
    [editStack, liveStack, pinnedOperations, thumbnailSource, applyChanges],
  );
  return <EditSessionContext value={session}>{children}</EditSessionContext>;
}
