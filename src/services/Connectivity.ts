export interface Connectivity {
  /** Calls `listener` with whether the phone has a network, now and on each change. Returns a function that stops it. */
  observeIsOnline(listener: (isOnline: boolean) => void): () => void;
}
