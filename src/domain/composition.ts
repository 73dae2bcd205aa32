import { CENTERED_FRAMING, type Framing, type Transition } from './editStack/clip';
import { getCroppedSize } from './editStack/crop';
import type { EditStack } from './editStack/editStack';
import { isGraphicLayer, type Layer } from './editStack/layer';
import type { Template } from './editStack/template';
import { resolveTrim } from './editStack/trim';
import { getCoverScale, toPixelRect, UNIT_RECT, type Rect, type Size } from './geometry';
import type { MediaSource } from './project';

/** The part `inMs` to `outMs` of a source plays from `startMs` of the composition. */
export interface Timing {
  startMs: number;
  inMs: number;
  outMs: number;
}

interface Fades {
  fadeInMs: number;
  fadeOutMs: number;
}

/** A graded source located in space and time: a whole photo, a template slot or a timeline clip. */
export interface CompositionClip {
  /** Stable across edits, so that a player keeps the clip's decoder open. */
  id: string;
  source: MediaSource;
  editStack: EditStack;
  /** In fractions of the composition's size. */
  bounds: Rect;
  framing: Framing;
  /** Null shows the clip for the whole composition: a video plays its trim and then holds its last frame. */
  timing: Timing | null;
  /** The transition from the previous clip. */
  transition: Transition | null;
}

interface CompositionLayer extends Fades {
  layer: Layer;
  /** Null shows the layer for the whole composition. */
  timing: Timing | null;
}

export interface CompositionAudio extends Timing, Fades {
  track: 'video' | 'music' | 'sfx' | 'voice';
  sourceUri: string;
  volume: number;
}

interface Motion {
  durationMs: number;
  frameRate: number;
}

/** What a photo, a clip, a template and a timeline each evaluate to, and what thumbnails and exports consume. */
export interface Composition {
  /** The full resolution in pixels. */
  size: Size;
  /** Null for a still image. */
  motion: Motion | null;
  /** From bottom to top. */
  clips: CompositionClip[];
  /** One look over every clip, applied after the clip's own grade. */
  sharedLook: Pick<EditStack, 'lookId' | 'lookStrength'> | null;
  /** Text and overlays above all clips, from bottom to top. */
  layers: CompositionLayer[];
  /** Shows wherever the clips leave the frame uncovered. */
  backgroundColor?: string;
  /** The artwork below and above the clips. */
  template?: Template;
  audioItems: CompositionAudio[];
}

export interface MotionComposition extends Composition {
  motion: Motion;
}

/** Absorbs the rounding error between a frame's time and a cut that falls on that frame. */
const TIME_EPSILON_MS = 0.01;

export function createPhotoComposition(source: MediaSource, editStack: EditStack): Composition {
  return {
    size: getCroppedSize(source, editStack.crop),
    motion: null,
    clips: [
      { id: 'source', source, editStack, bounds: UNIT_RECT, framing: CENTERED_FRAMING, timing: null, transition: null },
    ],
    sharedLook: null,
    layers: [],
    audioItems: [],
  };
}

/** Returns the composition of a single video, cut to its trim. */
export function createVideoComposition(source: MediaSource, editStack: EditStack): MotionComposition {
  const { video, durationMs, sourceUri } = source;
  if (!video || durationMs === null) throw new Error(`${sourceUri} is not a video`);
  const timing = { startMs: 0, ...resolveTrim(editStack.trim, durationMs) };
  if (timing.inMs >= timing.outMs)
    throw new Error(`trim.inMs ${editStack.trim.inMs} is past the end of the clip at ${durationMs} ms`);
  const still = createPhotoComposition(source, editStack);
  const audio: CompositionAudio = { ...timing, track: 'video', sourceUri, volume: 1, fadeInMs: 0, fadeOutMs: 0 };
  return {
    ...still,
    motion: { durationMs: timing.outMs - timing.inMs, frameRate: video.frameRate },
    clips: still.clips.map((clip) => ({ ...clip, timing })),
    audioItems: video.hasAudio && !editStack.isMuted ? [audio] : [],
  };
}

export function getEndMs({ startMs, inMs, outMs }: Timing): number {
  'worklet';
  return startMs + outMs - inMs;
}

/** Returns the level, from 0 to 1, of an item with linear fades at the composition time `timeMs`. */
export function getFadeLevel(item: Timing & Fades, timeMs: number): number {
  'worklet';
  const fadeInLevel = item.fadeInMs > 0 ? (timeMs - item.startMs) / item.fadeInMs : 1;
  const fadeOutLevel = item.fadeOutMs > 0 ? (getEndMs(item) - timeMs) / item.fadeOutMs : 1;
  return Math.max(0, Math.min(1, fadeInLevel, fadeOutLevel));
}

export function isClipVisible({ timing }: Pick<CompositionClip, 'timing'>, timeMs: number): boolean {
  const shownTimeMs = timeMs + TIME_EPSILON_MS;
  return timing === null || (shownTimeMs >= timing.startMs && shownTimeMs < getEndMs(timing));
}

/** Returns the layers that are shown at `timeMs`, with their fades applied to their opacity. */
export function getVisibleLayers({ layers }: Composition, timeMs: number): Layer[] {
  return layers
    .filter((item) => isClipVisible(item, timeMs))
    .map(({ layer, timing, ...fades }) => {
      const level = timing ? getFadeLevel({ ...timing, ...fades }, timeMs) : 1;
      return level < 1 && isGraphicLayer(layer) ? { ...layer, opacity: layer.opacity * level } : layer;
    });
}

/** Returns the time in a clip's source that is shown at the composition time `timeMs`. */
export function getSourceTimeMs({ timing, source, editStack }: CompositionClip, timeMs: number): number {
  if (timing) return timing.inMs + timeMs - timing.startMs;
  if (!source.video || source.durationMs === null) return timeMs;
  const { inMs, outMs } = resolveTrim(editStack.trim, source.durationMs);
  return Math.max(inMs, Math.min(inMs + timeMs, outMs - 1000 / source.video.frameRate));
}

/** Returns the rectangle, in pixels of an output of `outputSize`, of a clip's whole frame, including its overflow. */
export function getClipFrameRect(
  composition: Pick<Composition, 'size'>,
  clip: CompositionClip,
  outputSize: Size,
): Rect {
  'worklet';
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
