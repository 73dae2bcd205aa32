import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import type { OperationName } from '../../render/frame';
import type { CanvasOverlay } from '../canvas/CanvasOverlay';
import { useRenderResources } from '../canvas/useRenderResources';
import { EditSessionContext, type EditSession } from './EditSession';

interface EditSessionProviderProps extends Pick<
  EditSession,
  'editStack' | 'mediaSource' | 'thumbnailSource' | 'applyChanges'
> {
  children: ReactNode;
}

export function EditSessionProvider({
  editStack,
  mediaSource,
  thumbnailSource,
  applyChanges,
  children,
}: EditSessionProviderProps) {
  const liveStack = useSharedValue(editStack);
  const pinnedOperations = useSharedValue<readonly OperationName[]>([]);
  const resources = useRenderResources(editStack);
  const [canvasOverlay, setCanvasOverlay] = useState<CanvasOverlay | null>(null);

  useEffect(() => liveStack.set(editStack), [liveStack, editStack]);

  const session = useMemo(
    () => ({
      editStack,
      liveStack,
      mediaSource,
      pinnedOperations,
      resources,
      thumbnailSource,
      canvasOverlay,
      setCanvasOverlay,
      applyChanges,
    }),
    [editStack, liveStack, mediaSource, pinnedOperations, resources, thumbnailSource, canvasOverlay, applyChanges],
  );
  return <EditSessionContext value={session}>{children}</EditSessionContext>;
}
