export interface ScreenLock {
  /** While true, the screen does not turn off by itself. */
  setKeepAwake(isKeptAwake: boolean): void;
}
