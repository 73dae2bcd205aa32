import {
  getClipFrameRect,
  getSourceTimeMs,
  isClipVisible,
  type CompositionClip,
  type MotionComposition,
} from '../../domain/composition';
import { getCroppedSize } from '../../domain/editStack/crop';
import type { EditStack } from '../../domain/editStack/editStack';
import { getLongEdge, UNIT_RECT } from '../../domain/geometry';
import type { MediaSource } from '../../domain/project';
import { getEarlyFrameMs } from '../../domain/video/frameRate';
import type { RenderResources, SourceImage } from '../../render/frame';
import type { Scene, SceneClip } from '../../render/scene';
import type { VideoSource } from '../../render/videoSource';
import type { AppServices } from '../AppServices';
import { loadGraphics } from '../layers/loadLayerResources';
import { addSharedLook, loadRenderResources } from '../loadRenderResources';
import { loadSourceImage } from '../sourceReader';
import { openVideoTrack, type VideoFile } from './videoTrack';

const PREFETCH_LEAD_MS = 1000;
/** Hardware decoders are few, and each holds several frames. */
const MAX_OPEN_MEDIA_COUNT = 3;

export interface SceneReaderOptions {
  getVideoFile: (source: MediaSource) => VideoFile;
  /** The long edge at which a still image that fills the composition is decoded. */
  stillMaxEdge: number;
}

interface ClipMedia {
  source: SourceImage | VideoSource;
  decodeFrameAt?(timeMs: number): Promise<void>;
  close?(): void;
  /** Kept while the media is open, so that editing one clip does not reload the files of the others. */
  edit?: { editStack: EditStack; resources: RenderResources };
}

function getActiveTransition(visibleClips: CompositionClip[], timeMs: number): Scene['transition'] {
  const { transition, timing } = visibleClips.at(1) ?? {};
  if (!transition || !timing) return undefined;
  return { ...transition, progress: (timeMs - timing.startMs) / transition.durationMs };
}

/** Returns the size of a clip's source relative to the composition, rounded up to a power of two and at most 1. */
function getStillScale(composition: MotionComposition, clip: CompositionClip): number {
  const frameRect = getClipFrameRect(composition, clip, composition.size);
  const magnification = frameRect.width / getCroppedSize(clip.source, clip.editStack.crop).width;
  const scale = (magnification * getLongEdge(clip.source)) / getLongEdge(composition.size);
  return Math.min(1, 2 ** Math.ceil(Math.log2(scale)));
}

/** Decodes a composition one instant at a time. Media stay open only around the time that is being read. */
export class SceneReader {
  private readonly openMedia = new Map<string, ClipMedia>();
  /** The media of the previous scene, which is on screen until its successor is ready. */
  private previousKeys: string[] = [];
  private prefetch?: { key: string; completion: Promise<unknown> };

  constructor(
    private readonly services: AppServices,
    private readonly options: SceneReaderOptions,
  ) {}

  /** Returns the scene at `timeMs`, whose video sources show their frames until the next call. Calls must not overlap. */
  async readScene(composition: MotionComposition, timeMs: number): Promise<Scene> {
    const visibleClips = composition.clips.filter((clip) => isClipVisible(clip, timeMs));
    const keys = visibleClips.map((clip) => this.getMediaKey(composition, clip));
    if (keys.some((key) => !this.previousKeys.includes(key))) await this.finishPrefetch();
    this.closeMediaExcept([...this.previousKeys, ...keys, this.prefetch?.key]);
    this.previousKeys = keys;
    const clips: SceneClip[] = [];
    for (const clip of visibleClips) clips.push(await this.readClip(composition, clip, timeMs));
    const graphics = await loadGraphics(this.services, composition, timeMs);
    return { timeMs, clips, graphics, transition: getActiveTransition(visibleClips, timeMs) };
  }

  /** Starts to open the clip that follows `timeMs` and to decode its first frame, so that playback does not stall at the cut. */
  prefetchNextClip(composition: MotionComposition, timeMs: number): void {
    const clip = composition.clips.find(({ timing }) => timing && timing.startMs > timeMs);
    const startMs = clip?.timing?.startMs ?? Infinity;
    if (!clip || startMs > timeMs + PREFETCH_LEAD_MS || this.openMedia.size >= MAX_OPEN_MEDIA_COUNT) return;
    const key = this.getMediaKey(composition, clip);
    if (this.prefetch || this.openMedia.has(key)) return;
    // A failure recurs, and is then reported, when the clip is read.
    this.prefetch = { key, completion: Promise.allSettled([this.readClip(composition, clip, startMs)]) };
  }

  /** Closes all media. A later `readScene` opens them again. */
  async close(): Promise<void> {
    await this.finishPrefetch();
    this.closeMediaExcept([]);
  }

  private async finishPrefetch(): Promise<void> {
    await this.prefetch?.completion;
    this.prefetch = undefined;
  }

  private getStillEdge(composition: MotionComposition, clip: CompositionClip): number {
    return Math.ceil(this.options.stillMaxEdge * getStillScale(composition, clip));
  }

  private getMediaKey(composition: MotionComposition, clip: CompositionClip): string {
    const { id, source } = clip;
    if (source.video) return `${id} ${this.options.getVideoFile(source).path}`;
    return `${id} ${source.sourceUri} ${this.getStillEdge(composition, clip)}`;
  }

  private closeMediaExcept(keptKeys: (string | undefined)[]): void {
    for (const [key, media] of this.openMedia) {
      if (keptKeys.includes(key)) continue;
      media.close?.();
      this.openMedia.delete(key);
    }
  }

  private async openClipMedia(composition: MotionComposition, clip: CompositionClip): Promise<ClipMedia> {
    const { source } = clip;
    if (source.video) return openVideoTrack(this.services, source, this.options.getVideoFile(source));
    return { source: await loadSourceImage(this.services, source, this.getStillEdge(composition, clip)) };
  }

  private async readClip(composition: MotionComposition, clip: CompositionClip, timeMs: number): Promise<SceneClip> {
    const key = this.getMediaKey(composition, clip);
    const media = this.openMedia.get(key) ?? (await this.openClipMedia(composition, clip));
    this.openMedia.set(key, media);
    const { editStack } = clip;
    if (media.edit?.editStack !== editStack)
      media.edit = { editStack, resources: await loadRenderResources(this.services, editStack) };
    const resources = await addSharedLook(this.services, composition, media.edit.resources);

    const { frameRate, durationMs } = composition.motion;
    const sourceTimeMs = getSourceTimeMs(clip, timeMs);
    await media.decodeFrameAt?.(sourceTimeMs + getEarlyFrameMs(clip.source.video?.frameRate ?? frameRate));
    return {
      id: clip.id,
      source: media.source,
      editStack,
      resources,
      time: { sourceTimeMs, sourceDurationMs: clip.source.durationMs ?? clip.timing?.outMs ?? durationMs, frameRate },
      frameBounds: getClipFrameRect(composition, clip, UNIT_RECT),
      visibleBounds: clip.bounds,
    };
  }
}
