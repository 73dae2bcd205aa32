import { useEffect } from 'react';
import type { CanvasOverlay } from '../canvas/CanvasOverlay';
import { useEditSession } from './EditSession';

/** Shows `overlay`, which must be memoized, on the canvas while the calling panel is open. */
export function useCanvasOverlay(overlay: CanvasOverlay | null): void {
  const { setCanvasOverlay } = useEditSession();
  useEffect(() => {
    setCanvasOverlay(overlay);
    return () => setCanvasOverlay(null);
  }, [setCanvasOverlay, overlay]);
}
