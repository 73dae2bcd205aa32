import { useIsFocused } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { EditChanges, EditStack } from '../../domain/editStack/editStack';
import type { Project } from '../../domain/project';
import { getTitlesAt, setTitlesAt } from '../../domain/timeline/titles';
import { getFrameIndex, getFrameTimeMs } from '../../domain/video/frameRate';
import { HistoryButtons } from '../../editing/session/HistoryButtons';
import type { HistoryControls } from '../../editing/session/useAutosavedHistory';
import { textTool } from '../../editing/tools/text/textTool';
import { CompositionWorkspace } from '../../editing/workspace/CompositionWorkspace';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { useBackButton } from '../../ui/useBackButton';
import { useStudio } from './StudioSession';

const TITLE_TOOLS = [textTool];

/** The Editor's text tool on the titles under the playhead. */
export function TitleEditor({ project, controls }: { project: Project; controls: HistoryControls<EditStack> }) {
  const { t } = useTranslation();
  const { editStack, composition, scene, playheadMs, setMode } = useStudio();
  const { durationMs, frameRate } = composition.motion;
  const [timeMs] = useState(() =>
    getFrameTimeMs(getFrameIndex(Math.min(playheadMs.get(), durationMs - 1), frameRate), frameRate),
  );
  const [selectedTool, setSelectedTool] = useState(textTool);
  const showTracks = () => setMode('tracks');
  useBackButton(useIsFocused() ? showTracks : undefined);

  const { updateDocument } = controls;
  const applyChanges = useCallback(
    ({ layers }: EditChanges) =>
      updateDocument((latestStack) => (layers ? setTitlesAt(latestStack, timeMs, layers) : {})),
    [updateDocument, timeMs],
  );
  return (
    <>
      <ScreenHeader title={t('studio.tracks.text')} onBack={showTracks}>
        <HistoryButtons controls={controls} />
      </ScreenHeader>
      <CompositionWorkspace
        tools={TITLE_TOOLS}
        selectedTool={selectedTool}
        onSelectTool={setSelectedTool}
        canvas={{ scene, compositionSize: composition.size }}
        editStack={useMemo(() => ({ ...editStack, layers: getTitlesAt(editStack, timeMs) }), [editStack, timeMs])}
        mediaSource={project}
        applyChanges={applyChanges}
      />
    </>
  );
}
