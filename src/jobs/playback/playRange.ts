import { waitForDuration } from '../../domain/async';
import type { MotionComposition } from '../../domain/composition';
import type { TimeRange } from '../../domain/editStack/trim';
import { getFrameIndex, getFrameTimeMs } from '../../domain/video/frameRate';
import type { AudioQueue } from '../../services/AudioOutput';
import type { AppServices } from '../AppServices';
import { AudioMixer } from '../audio/AudioMixer';
import { AudioClock } from './AudioClock';

interface Playback {
  composition: MotionComposition;
  range: TimeRange;
  queue: AudioQueue;
  showFrame: (timeMs: number) => Promise<void>;
  /** Stops playback. A failure of the sound or of the picture also aborts it, which stops the other. */
  controller: AbortController;
}

/** Always shows the frame that is being heard, so a slow decoder drops frames and never drifts. */
async function followClock(
  clock: AudioClock,
  { composition, range, showFrame, controller: { signal } }: Playback,
): Promise<void> {
  const { frameRate } = composition.motion;
  let shownIndex = getFrameIndex(range.inMs, frameRate);
  for (let timeMs = clock.getTimeMs(); timeMs < range.outMs && !signal.aborted; timeMs = clock.getTimeMs()) {
    if (getFrameIndex(timeMs, frameRate) > shownIndex) {
      shownIndex = getFrameIndex(timeMs, frameRate);
      await showFrame(timeMs);
    }
    await waitForDuration(getFrameTimeMs(shownIndex + 1, frameRate) - clock.getTimeMs(), signal);
  }
}

/** Plays `range` of a composition once. */
export async function playRange(services: AppServices, playback: Playback): Promise<void> {
  const { composition, range, queue, controller } = playback;
  // The sound starts only after the seek, which may be slow.
  await playback.showFrame(range.inMs);
  const mixer = new AudioMixer(services, composition.audioItems, range.inMs);
  const clock = new AudioClock(queue, mixer, range.inMs, range.outMs);
  const tasks = [clock.feedQueue(controller.signal), followClock(clock, playback)];
  try {
    await Promise.all(tasks);
  } catch (error) {
    controller.abort();
    await Promise.allSettled(tasks);
    throw error;
  } finally {
    mixer.close();
  }
}
