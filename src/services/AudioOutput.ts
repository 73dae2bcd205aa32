export interface AudioQueue {
  /** Plays `samples`, in the mix format, after those already queued, or at once if the queue is empty. */
  enqueueSamples(samples: Float32Array): void;
  /** Returns the time of the audio hardware's clock, from an arbitrary origin. */
  getClockTimeMs(): number;
  /** Stops the sound at once. */
  close(): Promise<void>;
}

export interface AudioOutput {
  openQueue(): Promise<AudioQueue>;
}
