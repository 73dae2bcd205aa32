import { createContext } from 'react';
import type { SharedValue } from 'react-native-reanimated';
import type { EditChanges, EditStack } from '../../domain/editStack/editStack';
import type { MediaSource } from '../../domain/project';
import type { OperationName, RenderResources, SourceImage } from '../../render/frame';
import { useRequiredContext } from '../../ui/useRequiredContext';
import type { CanvasOverlay } from '../canvas/CanvasOverlay';

/** What the canvas and the tool panels share while one edit stack is open. */
export interface EditSession {
  /** The stack as of the latest undo step. */
  editStack: EditStack;
  /** The stack that the canvas draws. During a gesture it runs ahead of `editStack`. */
  liveStack: SharedValue<EditStack>;
  mediaSource: MediaSource;
  /** The operations whose controls are on screen. */
  pinnedOperations: SharedValue<readonly OperationName[]>;
  resources: RenderResources;
  /** A small image of the whole source, for thumbnails and analysis. */
  thumbnailSource: SourceImage;
  /** The open tool's controls on the canvas. Panels set it with `useCanvasOverlay`. */
  canvasOverlay: CanvasOverlay | null;
  setCanvasOverlay: (overlay: CanvasOverlay | null) => void;
  /** Records `changes` as one undo step and saves it. */
  applyChanges: (changes: EditChanges) => void;
}

export const EditSessionContext = createContext<EditSession | null>(null);

export function useEditSession(): EditSession {
  return useRequiredContext(EditSessionContext);
}
