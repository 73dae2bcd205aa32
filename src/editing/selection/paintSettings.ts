export interface BrushShape {
  /** The diameter in points of the view, so zooming in paints finer detail. */
  size: number;
  /** From 0 to 100. */
  softness: number;
}

export interface Brush extends BrushShape {
  isErasing: boolean;
}

/** The settings of the brush and the magic wand, which share `isErasing`. */
export interface PaintSettings extends Brush {
  /** From 0 to 100. */
  tolerance: number;
}

export const DEFAULT_PAINT_SETTINGS: PaintSettings = { size: 40, softness: 50, tolerance: 20, isErasing: false };
