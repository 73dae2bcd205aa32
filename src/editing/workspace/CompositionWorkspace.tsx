import { useCallback, useState, type ReactNode } from 'react';
import { useServices } from '../../context/services';
import { useAsync } from '../../context/useAsync';
import { THUMBNAIL_SOURCE_MAX_EDGE } from '../../jobs/openProject';
import { loadSourceImage } from '../../jobs/sourceReader';
import { PendingState } from '../../ui/PendingState';
import { CompositionCanvas } from '../canvas/CompositionCanvas';
import type { SceneCanvasProps } from '../playback/SceneCanvas';
import type { EditSession } from '../session/EditSession';
import { EditSessionProvider } from '../session/EditSessionProvider';
import type { Tool } from '../tools/Tool';
import { Workspace, type ToolSelection } from './Workspace';

interface CompositionWorkspaceProps
  extends ToolSelection, Pick<EditSession, 'editStack' | 'mediaSource' | 'applyChanges'> {
  tools: readonly Tool[];
  canvas: Omit<SceneCanvasProps, 'viewSize'>;
  children?: ReactNode;
}

/** An edit session and its workspace on a template or a timeline, which must have a clip. */
export function CompositionWorkspace({
  tools,
  selectedTool,
  onSelectTool,
  canvas,
  children,
  ...session
}: CompositionWorkspaceProps) {
  const services = useServices();
  const [firstSource] = useState(session.editStack.clips[0].source);
  const thumbnail = useAsync(
    useCallback(() => loadSourceImage(services, firstSource, THUMBNAIL_SOURCE_MAX_EDGE), [services, firstSource]),
  );

  if (!thumbnail.value) return <PendingState result={thumbnail} />;
  return (
    <EditSessionProvider {...session} thumbnailSource={thumbnail.value}>
      <Workspace
        tools={tools}
        selectedTool={selectedTool}
        onSelectTool={onSelectTool}
        renderCanvas={(viewSize) => <CompositionCanvas {...canvas} viewSize={viewSize} />}
      >
        {children}
      </Workspace>
    </EditSessionProvider>
  );
}
