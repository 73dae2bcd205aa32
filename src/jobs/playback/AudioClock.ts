import { waitForDuration } from '../../domain/async';
import type { AudioQueue } from '../../services/AudioOutput';
import type { AudioMixer } from '../audio/AudioMixer';

const CHUNK_DURATION_MS = 200;
const BUFFER_DURATION_MS = 800;

/** Plays a mixer from `startMs` to `endMs`, and tells the composition time that is being heard. */
export class AudioClock {
  private queuedUntilMs: number;
  /** Composition time minus hardware clock time. */
  private offsetMs = Infinity;

  constructor(
    private readonly queue: AudioQueue,
    private readonly mixer: Pick<AudioMixer, 'readSamplesUntil'>,
    startMs: number,
    private readonly endMs: number,
  ) {
    this.queuedUntilMs = startMs;
  }

  /** The time stands still whenever the queue runs empty. */
  getTimeMs(): number {
    return Math.min(this.queue.getClockTimeMs() + this.offsetMs, this.queuedUntilMs);
  }

  /** Keeps the queue filled, and resolves when everything is queued or `signal` aborts. */
  async feedQueue(signal: AbortSignal): Promise<void> {
    while (this.queuedUntilMs < this.endMs && !signal.aborted) {
      const chunkEndMs = Math.min(this.endMs, this.queuedUntilMs + CHUNK_DURATION_MS);
      const samples = await this.mixer.readSamplesUntil(chunkEndMs);
      this.offsetMs = Math.min(this.offsetMs, this.queuedUntilMs - this.queue.getClockTimeMs());
      if (samples.length > 0) this.queue.enqueueSamples(samples);
      this.queuedUntilMs = chunkEndMs;
      await waitForDuration(this.queuedUntilMs - this.getTimeMs() - BUFFER_DURATION_MS, signal);
    }
  }
}
