import { useCallback, useMemo, useState } from 'react';
import { View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';
import { useServices } from '../../context/services';
import { useAsync } from '../../context/useAsync';
import type { EditStack } from '../../domain/editStack/editStack';
import type { Project } from '../../domain/project';
import { createTemplateComposition } from '../../domain/template/templateComposition';
import { CompositionCanvas } from '../../editing/canvas/CompositionCanvas';
import { PlayButton } from '../../editing/playback/PlayButton';
import { Timecode } from '../../editing/playback/Timecode';
import { usePlayer } from '../../editing/playback/usePlayer';
import { EditSessionProvider } from '../../editing/session/EditSessionProvider';
import type { HistoryControls } from '../../editing/session/useAutosavedHistory';
import { looksTool } from '../../editing/tools/looks/looksTool';
import { overlaysTool } from '../../editing/tools/overlays/overlaysTool';
import { textTool } from '../../editing/tools/text/textTool';
import type { Tool } from '../../editing/tools/Tool';
import { Workspace } from '../../editing/workspace/Workspace';
import { THUMBNAIL_SOURCE_MAX_EDGE } from '../../jobs/openProject';
import { loadSourceImage } from '../../jobs/sourceReader';
import { PendingState } from '../../ui/PendingState';
import { layout } from '../../ui/theme';
import { slotsTool } from './slotsTool';

const TEMPLATE_TOOLS = [slotsTool, looksTool, textTool, overlaysTool];
/** The player shows a template of photos as a video of one frame. */
const SINGLE_FRAME = { durationMs: 1000, frameRate: 1 };

export function TemplateWorkspace({ project, controls }: { project: Project; controls: HistoryControls<EditStack> }) {
  const services = useServices();
  const [selectedTool, setSelectedTool] = useState<Tool>();
  const editStack = controls.history.present;
  const composition = useMemo(() => createTemplateComposition(editStack), [editStack]);
  const playerState = usePlayer(
    useMemo(() => ({ ...composition, motion: composition.motion ?? SINGLE_FRAME }), [composition]),
  );
  const { scene } = playerState;
  const timeMs = useDerivedValue(() => scene.get().timeMs);
  const [firstSource] = useState(editStack.clips[0].source);
  const thumbnail = useAsync(
    useCallback(() => loadSourceImage(services, firstSource, THUMBNAIL_SOURCE_MAX_EDGE), [services, firstSource]),
  );

  if (!thumbnail.value) return <PendingState result={thumbnail} />;
  return (
    <EditSessionProvider
      editStack={editStack}
      mediaSource={project}
      thumbnailSource={thumbnail.value}
      applyChanges={controls.applyChanges}
    >
      <Workspace
        tools={TEMPLATE_TOOLS}
        selectedTool={selectedTool}
        onSelectTool={setSelectedTool}
        renderCanvas={(viewSize) => (
          <CompositionCanvas scene={scene} compositionSize={composition.size} viewSize={viewSize} />
        )}
      >
        {composition.motion && (
          <View style={layout.row}>
            <PlayButton playerState={playerState} />
            <Timecode timeMs={timeMs} {...composition.motion} />
          </View>
        )}
      </Workspace>
    </EditSessionProvider>
  );
}
