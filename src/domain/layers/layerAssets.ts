import type { BlendModeName } from '../editStack/layerFields';

export const FONT_CATEGORIES = ['serif', 'sans', 'display', 'script', 'handwritten', 'mono'] as const;

export type FontCategory = (typeof FONT_CATEGORIES)[number];

export const OVERLAY_CATEGORIES = [
  'sun',
  'flares',
  'leaks',
  'shadows',
  'fog',
  'bokeh',
  'prism',
  'sparkles',
  'dust',
  'paper',
  'plastic',
  'rain',
  'snow',
  'frames',
  'doodles',
  'tape',
] as const;

export type OverlayCategory = (typeof OVERLAY_CATEGORIES)[number];

/** At scale 1 a square overlay covers the frame, follows its four edges, or takes half of its short edge. */
export type OverlayFit = 'cover' | 'border' | 'sticker';

export interface OverlayDefaults {
  blendMode: BlendModeName;
  fit: OverlayFit;
}
