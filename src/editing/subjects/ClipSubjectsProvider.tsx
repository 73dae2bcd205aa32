import { useCallback, useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import type { Composition, CompositionClip } from '../../domain/composition';
import type { EditStack } from '../../domain/editStack/editStack';
import {
  getClipsMissingSubject,
  getOccludingClips,
  setClipSubjects,
  type SubjectsByClipId,
} from '../../domain/layers/clipSubjects';
import { useDialogs } from '../../ui/dialogs/useDialogs';
import type { HistoryControls } from '../session/useAutosavedHistory';
import { ClipEditor } from '../workspace/ClipEditor';
import { ClipSubjectsContext } from './ClipSubjects';
import { SubjectAnalysisSheet } from './SubjectAnalysisSheet';
import { subjectTool } from './subjectTool';

interface ClipSubjectsProviderProps {
  /** The memoized composition of the present edit stack of `controls`. */
  composition: Composition;
  controls: HistoryControls<EditStack>;
  children: ReactNode;
}

/**
 * Segments each clip that an edit puts under a `behindSubject` layer. Canceling the analysis undoes that edit. While a
 * subject is refined, its clip's editor replaces `children`.
 */
export function ClipSubjectsProvider({ composition, controls, children }: ClipSubjectsProviderProps) {
  const { showDialog } = useDialogs();
  const [refinedClipId, setRefinedClipId] = useState<string>();
  const [returnLayerId, setReturnLayerId] = useState<string>();
  const clearReturnLayer = useCallback(() => setReturnLayerId(undefined), []);
  const isAnalyzing = useRef(false);

  const analyzeClips = useEffectEvent(async (clips: CompositionClip[]) => {
    isAnalyzing.current = true;
    const subjects = await showDialog<SubjectsByClipId | null>((close) => (
      <SubjectAnalysisSheet clips={clips} allClips={composition.clips} onClose={close} />
    ));
    isAnalyzing.current = false;
    if (subjects) controls.amendDocument((editStack) => ({ clips: setClipSubjects(editStack.clips, subjects) }));
    else controls.undo();
  });
  useEffect(() => {
    const clips = getClipsMissingSubject(composition);
    if (clips.length > 0 && !isAnalyzing.current) void analyzeClips(clips);
  }, [composition]);

  function refineSubject(clipId: string, layerId: string) {
    setRefinedClipId(clipId);
    setReturnLayerId(layerId);
  }
  const closeEditor = () => setRefinedClipId(undefined);
  // An undo can remove the refined clip, or turn Behind subject off.
  if (refinedClipId && !getOccludingClips(composition).some(({ id }) => id === refinedClipId)) closeEditor();

  const refinedClip = controls.history.present.clips.find(({ id }) => id === refinedClipId);
  if (refinedClip)
    return <ClipEditor clip={refinedClip} tool={subjectTool} controls={controls} onClose={closeEditor} />;
  return (
    <ClipSubjectsContext value={{ composition, refineSubject, returnLayerId, clearReturnLayer }}>
      {children}
    </ClipSubjectsContext>
  );
}
