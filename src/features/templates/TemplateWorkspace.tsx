import { useMemo } from 'react';
import { View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';
import type { Composition } from '../../domain/composition';
import type { EditStack } from '../../domain/editStack/editStack';
import type { Project } from '../../domain/project';
import { PlayButton } from '../../editing/playback/PlayButton';
import { Timecode } from '../../editing/playback/Timecode';
import { usePlayer } from '../../editing/playback/usePlayer';
import type { HistoryControls } from '../../editing/session/useAutosavedHistory';
import { looksTool } from '../../editing/tools/looks/looksTool';
import { overlaysTool } from '../../editing/tools/overlays/overlaysTool';
import { textTool } from '../../editing/tools/text/textTool';
import { CompositionWorkspace } from '../../editing/workspace/CompositionWorkspace';
import type { ToolSelection } from '../../editing/workspace/Workspace';
import { layout } from '../../ui/theme';
import { slotsTool } from './slotsTool';

const TEMPLATE_TOOLS = [slotsTool, looksTool, textTool, overlaysTool];
/** The player shows a template of photos as a video of one frame. */
const SINGLE_FRAME = { durationMs: 1000, frameRate: 1 };

interface TemplateWorkspaceProps extends ToolSelection {
  project: Project;
  composition: Composition;
  controls: HistoryControls<EditStack>;
}

export function TemplateWorkspace({ project, composition, controls, ...toolSelection }: TemplateWorkspaceProps) {
  const playerState = usePlayer(
    useMemo(() => ({ ...composition, motion: composition.motion ?? SINGLE_FRAME }), [composition]),
  );
  const { scene } = playerState;
  const timeMs = useDerivedValue(() => scene.get().timeMs);

  return (
    <CompositionWorkspace
      {...toolSelection}
      editStack={controls.history.present}
      mediaSource={project}
      applyChanges={controls.applyChanges}
      tools={TEMPLATE_TOOLS}
      canvas={{ scene, compositionSize: composition.size }}
    >
      {composition.motion && (
        <View style={layout.row}>
          <PlayButton playerState={playerState} />
          <Timecode timeMs={timeMs} {...composition.motion} />
        </View>
      )}
    </CompositionWorkspace>
  );
}
