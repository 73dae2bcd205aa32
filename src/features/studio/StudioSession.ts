import { createContext } from 'react';
import type { SharedValue } from 'react-native-reanimated';
import type { MotionComposition } from '../../domain/composition';
import type { EditChanges, EditStack } from '../../domain/editStack/editStack';
import type { TimelineItem } from '../../domain/timeline/timelineItems';
import type { PlayerState } from '../../editing/playback/usePlayer';
import { useRequiredContext } from '../../ui/useRequiredContext';

/** A panel replaces the tracks. `grade` and `text` replace the whole screen. */
export type PanelName = 'look' | 'format' | 'voiceover' | 'framing' | 'transition' | 'levels';
export type StudioMode = 'tracks' | 'grade' | 'text' | PanelName;

/** What the tracks, the toolbar and the panels of Studio share. */
export interface StudioSession extends PlayerState {
  editStack: EditStack;
  composition: MotionComposition;
  items: TimelineItem[];
  /** The time under the playhead. During a scroll it runs ahead of the scene. */
  playheadMs: SharedValue<number>;
  selectedItem: TimelineItem | undefined;
  selectItem: (itemId: string | undefined) => void;
  setMode: (mode: StudioMode) => void;
  /** Records one undo step, or opens the Paywall if the changes add a clip beyond the tier's limit. */
  editTimeline: (getChanges: (editStack: EditStack) => EditChanges) => void;
}

export const StudioContext = createContext<StudioSession | null>(null);

export function useStudio(): StudioSession {
  return useRequiredContext(StudioContext);
}
