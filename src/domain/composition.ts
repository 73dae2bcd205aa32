import { getCroppedSize } from './editStack/crop';
import type { EditStack } from './editStack/editStack';
import type { Layer } from './editStack/layer';
import { getCoverScale, toPixelRect, UNIT_RECT, type Rect, type Size } from './geometry';
import type { MediaSource } from './project';

/** The part `inMs` to `outMs` of a source plays from `startMs` of the composition. */
interface Timing {
  startMs: number;
  inMs: number;
  outMs: number;
}

interface Fades {
  fadeInMs: number;
  fadeOutMs: number;
}

/** How a cropped source fills its bounds: `zoom` 1 just covers them, and `x` and `y` pan the overflow from 0 to 1. */
export interface Framing {
  x: number;
  y: number;
  zoom: number;
}

/** A graded source located in space and time: a whole photo, a template slot or a timeline clip. */
export interface CompositionClip {
  source: MediaSource;
  editStack: EditStack;
  /** In fractions of the composition's size. */
  bounds: Rect;
  framing: Framing;
  /** Null shows the clip for the whole composition. */
  timing: Timing | null;
  /** The transition from the previous clip. */
  transition: { type: string; durationMs: number } | null;
}

interface CompositionLayer extends Fades {
  layer: Layer;
  /** Null shows the layer for the whole composition. */
  timing: Timing | null;
}

interface CompositionAudio extends Timing, Fades {
  track: 'video' | 'music' | 'sfx' | 'voice';
  sourceUri: string;
  volume: number;
}

/** What a photo, a clip, a template and a timeline each evaluate to, and what thumbnails and exports consume. */
export interface Composition {
  /** The full resolution in pixels. */
  size: Size;
  /** Null for a still image. */
  motion: { durationMs: number; frameRate: number } | null;
  /** From bottom to top. */
  clips: CompositionClip[];
  /** One look over every clip, applied after the clip's own grade. */
  sharedLook: Pick<EditStack, 'lookId' | 'lookStrength'> | null;
  /** Text and overlays above all clips, from bottom to top. */
  layers: CompositionLayer[];
  audioItems: CompositionAudio[];
}

const CENTERED_FRAMING: Framing = { x: 0.5, y: 0.5, zoom: 1 };

export function createPhotoComposition(source: MediaSource, editStack: EditStack): Composition {
  return {
    size: getCroppedSize(source, editStack.crop),
    motion: null,
    clips: [{ source, editStack, bounds: UNIT_RECT, framing: CENTERED_FRAMING, timing: null, transition: null }],
    sharedLook: null,
    layers: [],
    audioItems: [],
  };
}

/** Returns the rectangle, in pixels of an output of `outputSize`, of a clip's whole frame, including its overflow. */
export function getClipFrameRect(composition: Composition, clip: CompositionClip, outputSize: Size): Rect {
  const bounds = toPixelRect(clip.bounds, composition.size);
  const croppedSize = getCroppedSize(clip.source, clip.editStack.crop);
  const scale = getCoverScale(croppedSize, bounds) * clip.framing.zoom;
  const outputBounds = toPixelRect(clip.bounds, outputSize);
  const width = outputBounds.width * ((croppedSize.width * scale) / bounds.width);
  const height = outputBounds.height * ((croppedSize.height * scale) / bounds.height);
  return {
    x: outputBounds.x + (outputBounds.width - width) * clip.framing.x,
    y: outputBounds.y + (outputBounds.height - height) * clip.framing.y,
    width,
    height,
  };
}
