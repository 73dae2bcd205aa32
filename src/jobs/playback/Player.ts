import type { MotionComposition } from '../../domain/composition';
import type { TimeRange } from '../../domain/editStack/trim';
import { clamp } from '../../domain/math';
import type { MediaSource } from '../../domain/project';
import { getFrameCount, getFrameIndex, getFrameTimeMs } from '../../domain/video/frameRate';
import type { Scene } from '../../render/scene';
import type { AppServices } from '../AppServices';
import { getVideoProxy } from '../video/createProxy';
import { SceneReader } from '../video/SceneReader';
import { getOriginalVideoFile, type VideoFile } from '../video/videoTrack';
import { playRange } from './playRange';

const STILL_MAX_EDGE = 1920;

export interface PlayerListener {
  onScene: (scene: Scene) => void;
  onPlayingChange: (isPlaying: boolean) => void;
  onError: (error: unknown) => void;
}

/**
 * Shows a composition: from proxies while it plays or is scrubbed, and from the originals when it rests.
 * Each command replaces the one before it, so a burst of seeks decodes only the latest.
 */
export class Player {
  private readonly originalReader: SceneReader;
  private readonly proxyReader: SceneReader;
  /** By source URI. Null while there is no proxy. */
  private readonly proxies = new Map<string, VideoFile | null>();
  private readonly proxyController = new AbortController();
  private commandController = new AbortController();
  private commandChain = Promise.resolve();
  private timeMs = 0;
  private isPlaying = false;
  private range: TimeRange = { inMs: 0, outMs: Infinity };
  private isLooping = false;

  constructor(
    private readonly services: AppServices,
    private composition: MotionComposition,
    private readonly listener: PlayerListener,
  ) {
    const getOriginal = (source: MediaSource) => getOriginalVideoFile(services, source);
    const getProxy = (source: MediaSource) => this.proxies.get(source.sourceUri) ?? getOriginal(source);
    this.originalReader = new SceneReader(services, { getVideoFile: getOriginal, stillMaxEdge: STILL_MAX_EDGE });
    this.proxyReader = new SceneReader(services, { getVideoFile: getProxy, stillMaxEdge: STILL_MAX_EDGE });
  }

  /** Continues at the same time in `composition`, and starts to create its proxies in the background. */
  setComposition(composition: MotionComposition): void {
    this.composition = composition;
    if (this.isPlaying) this.play();
    else this.pause();
    for (const { source } of composition.clips) {
      if (source.video && !this.proxies.has(source.sourceUri)) void this.loadProxy(source);
    }
  }

  setPlaybackRange(range: TimeRange, isLooping: boolean): void {
    this.range = range;
    this.isLooping = isLooping;
    if (this.isPlaying) this.play();
  }

  /**
   * Plays to the end of the playback range: from the current time, or from its start if nothing of it lies ahead.
   * Returns the time from which it plays.
   */
  play(): number {
    const { frameRate, durationMs } = this.composition.motion;
    const range = { ...this.range, outMs: Math.min(this.range.outMs, durationMs) };
    const canResume =
      this.timeMs >= range.inMs && getFrameIndex(this.timeMs, frameRate) + 1 < getFrameCount(range.outMs, frameRate);
    if (!canResume) this.timeMs = range.inMs;
    this.runCommand(true, async (controller) => {
      await this.playWithSound(range, controller);
      if (!controller.signal.aborted) this.seekTo(getFrameTimeMs(getFrameCount(range.outMs, frameRate) - 1, frameRate));
    });
    return this.timeMs;
  }

  pause(): void {
    this.seekTo(this.timeMs);
  }

  /** Pauses at `timeMs` during a drag, which ends with `seekTo`. */
  scrubTo(timeMs: number): void {
    this.timeMs = timeMs;
    this.runCommand(false, () => this.showFrame(this.proxyReader, timeMs));
  }

  seekTo(timeMs: number): void {
    this.timeMs = timeMs;
    this.runCommand(false, () => this.showFrame(this.originalReader, timeMs));
  }

  close(): void {
    this.proxyController.abort();
    this.commandController.abort();
    this.commandChain = this.commandChain.then(async () => {
      await this.originalReader.close();
      await this.proxyReader.close();
    });
  }

  private setPlaying(isPlaying: boolean): void {
    this.isPlaying = isPlaying;
    this.listener.onPlayingChange(isPlaying);
  }

  private runCommand(isPlaying: boolean, command: (controller: AbortController) => Promise<void>): void {
    const controller = new AbortController();
    this.commandController.abort();
    this.commandController = controller;
    this.setPlaying(isPlaying);
    this.commandChain = this.commandChain
      .then(() => (controller.signal.aborted ? undefined : command(controller)))
      .catch((error: unknown) => {
        if (controller === this.commandController) this.setPlaying(false);
        this.listener.onError(error);
      });
  }

  private async playWithSound(range: TimeRange, controller: AbortController): Promise<void> {
    const showFrame = async (timeMs: number) => {
      if (controller.signal.aborted) return;
      this.timeMs = timeMs;
      await this.showFrame(this.proxyReader, timeMs);
      this.proxyReader.prefetchNextClip(this.composition, timeMs);
    };
    const queue = await this.services.audioOutput.openQueue();
    const playback = { composition: this.composition, range, queue, showFrame, controller };
    try {
      await playRange(this.services, { ...playback, range: { ...range, inMs: this.timeMs } });
      while (this.isLooping && !controller.signal.aborted) await playRange(this.services, playback);
    } finally {
      await queue.close();
    }
  }

  private async showFrame(reader: SceneReader, timeMs: number): Promise<void> {
    const { durationMs, frameRate } = this.composition.motion;
    const frameIndex = clamp(getFrameIndex(timeMs, frameRate), 0, getFrameCount(durationMs, frameRate) - 1);
    this.listener.onScene(await reader.readScene(this.composition, getFrameTimeMs(frameIndex, frameRate)));
    const idleReader = reader === this.proxyReader ? this.originalReader : this.proxyReader;
    await idleReader.close();
  }

  private async loadProxy(source: MediaSource): Promise<void> {
    const { signal } = this.proxyController;
    this.proxies.set(source.sourceUri, null);
    try {
      this.proxies.set(source.sourceUri, await getVideoProxy(this.services, source, { signal }));
    } catch (error) {
      if (!signal.aborted) this.listener.onError(error);
    }
  }
}
