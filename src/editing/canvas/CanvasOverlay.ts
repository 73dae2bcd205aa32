import type { ReactNode } from 'react';
import type { DerivedValue } from 'react-native-reanimated';
import type { Size } from '../../domain/geometry';
import type { Stroke } from '../../domain/selection/stroke';
import type { CanvasGeometry } from './canvasGeometry';

export interface CanvasOverlayProps {
  /** Follows the zoom and the live crop on the UI thread. */
  geometry: DerivedValue<CanvasGeometry>;
  viewSize: Size;
  /** The source time of the frame on the canvas. */
  timeMs?: DerivedValue<number>;
}

/** Controls that cover the canvas. They receive one-finger gestures, while two fingers still zoom and pan. */
export interface CanvasOverlay {
  renderContent: (props: CanvasOverlayProps) => ReactNode;
  /** Takes two-finger gestures too. */
  handlesPinch?: boolean;
  /** Shows the uncropped source, without zoom, in place of the frame. */
  showsWholeSource?: boolean;
  /** Tints a selection of the stack, and the strokes that are being painted. */
  highlight?: { selectionId: string | null; strokes?: DerivedValue<Stroke[]> };
}
