const STANDARD_FRAME_RATES = [24000 / 1001, 24, 25, 30000 / 1001, 30, 48, 50, 60000 / 1001, 60];
const DEFAULT_FRAME_RATE = 30;
const MIN_STANDARD_FRAME_RATE = 22;
const MAX_EARLY_FRAME_MS = 1000 / 90;
/** Absorbs the rounding error of a time that is a whole number of frames. */
const FRAME_EPSILON = 1e-3;

/** Returns the constant rate, at most 60, at which a clip with the average rate `measuredRate` is edited and exported. */
export function getNominalFrameRate(measuredRate: number): number {
  if (!(measuredRate > 0)) return DEFAULT_FRAME_RATE;
  if (measuredRate < MIN_STANDARD_FRAME_RATE) return Math.max(1, Math.round(measuredRate));
  return STANDARD_FRAME_RATES.reduce((nearest, rate) =>
    Math.abs(rate - measuredRate) < Math.abs(nearest - measuredRate) ? rate : nearest,
  );
}

/** Returns the index of the frame that is shown at `timeMs`. */
export function getFrameIndex(timeMs: number, frameRate: number): number {
  'worklet';
  return Math.floor((timeMs * frameRate) / 1000 + FRAME_EPSILON);
}

export function getFrameTimeMs(frameIndex: number, frameRate: number): number {
  'worklet';
  return (frameIndex * 1000) / frameRate;
}

export function getFrameCount(durationMs: number, frameRate: number): number {
  'worklet';
  return Math.max(1, Math.round((durationMs * frameRate) / 1000));
}

/** Returns the frame boundary nearest to `timeMs`. */
export function snapToFrame(timeMs: number, frameRate: number): number {
  'worklet';
  return getFrameTimeMs(Math.round((timeMs * frameRate) / 1000), frameRate);
}

/** Returns how early a frame counts as due, so that the jitter of a variable frame rate repeats and drops no frame. */
export function getEarlyFrameMs(frameRate: number): number {
  return Math.min(1000 / frameRate / 3, MAX_EARLY_FRAME_MS);
}

/** Formats `durationMs` as minutes and seconds: `1:05`. */
export function formatDuration(durationMs: number): string {
  'worklet';
  const seconds = Math.round(durationMs / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** Formats `timeMs` as minutes, seconds and frames: `1:05.12`. */
export function formatTimecode(timeMs: number, frameRate: number): string {
  'worklet';
  const seconds = Math.floor(timeMs / 1000 + FRAME_EPSILON);
  const frameIndex = Math.max(0, getFrameIndex(timeMs - seconds * 1000, frameRate));
  return `${formatDuration(seconds * 1000)}.${String(frameIndex).padStart(2, '0')}`;
}
