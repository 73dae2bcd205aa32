import { useEffect, useMemo, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { useRootNavigation } from '../../context/routes';
import { useTier } from '../../context/tier';
import { getMaxClipCount } from '../../domain/tier';
import { createTimelineComposition } from '../../domain/timeline/timelineComposition';
import { getTimelineItems } from '../../domain/timeline/timelineItems';
import { usePlayer } from '../../editing/playback/usePlayer';
import type { LoadedProject } from '../../editing/projects/ProjectScreen';
import { useAutosavedHistory } from '../../editing/session/useAutosavedHistory';
import { ClipSubjectsProvider } from '../../editing/subjects/ClipSubjectsProvider';
import { ClipEditor } from '../../editing/workspace/ClipEditor';
import { StudioLayout } from './StudioLayout';
import { StudioContext, type StudioMode, type StudioSession } from './StudioSession';
import { TitleEditor } from './TitleEditor';

/** Holds a timeline's history, player and selection. */
export function TimelineEditor({ project, initialHistory }: LoadedProject) {
  const navigation = useRootNavigation();
  const limit = getMaxClipCount(useTier());
  const controls = useAutosavedHistory(project.id, initialHistory);
  const [selectedId, selectItem] = useState<string>();
  const [mode, setMode] = useState<StudioMode>('tracks');
  const playheadMs = useSharedValue(0);

  const editStack = controls.history.present;
  const items = useMemo(() => getTimelineItems(editStack), [editStack]);
  // The microphone must not pick up the timeline's own sound.
  const isSilent = mode === 'voiceover';
  const composition = useMemo(
    () => ({ ...createTimelineComposition(editStack), ...(isSilent && { audioItems: [] }) }),
    [editStack, isSilent],
  );
  const playerState = usePlayer(composition);
  const { durationMs } = composition.motion;
  useEffect(() => playheadMs.set(Math.min(playheadMs.get(), durationMs)), [playheadMs, durationMs]);

  const editTimeline: StudioSession['editTimeline'] = (getChanges) =>
    controls.updateDocument((latestStack) => {
      const changes = getChanges(latestStack);
      if (!changes.clips || changes.clips.length <= Math.max(limit, latestStack.clips.length)) return changes;
      navigation.navigate('Paywall', { reason: { kind: 'clipCount', limit } });
      return {};
    });

  const selectedItem = items.find(({ id }) => id === selectedId);
  const selectedClip = editStack.clips.find(({ id }) => id === selectedId);

  function renderMode() {
    if (mode === 'grade' && selectedClip)
      return <ClipEditor clip={selectedClip} controls={controls} onClose={() => setMode('tracks')} />;
    if (mode === 'text' && editStack.clips.length > 0) return <TitleEditor project={project} controls={controls} />;
    return <StudioLayout project={project} controls={controls} mode={mode} />;
  }

  return (
    <StudioContext
      value={{
        ...playerState,
        editStack,
        composition,
        items,
        playheadMs,
        selectedItem,
        selectItem,
        setMode,
        editTimeline,
      }}
    >
      <ClipSubjectsProvider composition={composition} controls={controls}>
        {renderMode()}
      </ClipSubjectsProvider>
    </StudioContext>
  );
}
