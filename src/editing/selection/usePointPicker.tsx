import { useMemo } from 'react';
import type { Point } from '../../domain/geometry';
import type { EditedMedia } from '../../jobs/sourceFrame';
import type { CanvasOverlay } from '../canvas/CanvasOverlay';
import { SourcePointPicker } from '../canvas/SourcePointPicker';
import { useEditSession } from '../session/EditSession';
import { useCanvasOverlay } from '../session/useCanvasOverlay';

export type PickHandler = (media: EditedMedia, point: Point) => void;

/** Highlights a selection, and calls `onPick`, which must be memoized, with the shown frame and each tapped point. */
export function usePointPicker(selectionId: string, hint: string, onPick: PickHandler): void {
  const { mediaSource, liveStack } = useEditSession();
  const overlay = useMemo(
    (): CanvasOverlay => ({
      highlight: { selectionId },
      renderContent: (props) => (
        <SourcePointPicker
          {...props}
          hint={hint}
          onPick={(point) => onPick({ mediaSource, editStack: liveStack.get(), timeMs: props.timeMs?.get() }, point)}
        />
      ),
    }),
    [selectionId, hint, onPick, mediaSource, liveStack],
  );
  useCanvasOverlay(overlay);
}
