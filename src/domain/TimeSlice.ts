import { yieldToEventLoop } from './async';

const SLICE_DURATION_MS = 16;

/** Divides a long loop by time, so that it delays input as little on a slow phone as on a fast one. */
export class TimeSlice {
  private endMs = Date.now() + SLICE_DURATION_MS;

  hasExpired(): boolean {
    return Date.now() >= this.endMs;
  }

  async waitForNext(): Promise<void> {
    await yieldToEventLoop();
    this.endMs = Date.now() + SLICE_DURATION_MS;
  }
}
