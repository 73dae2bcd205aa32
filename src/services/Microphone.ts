import type { PickedFile } from './PickedFile';

export interface Recording {
  /** Releases the microphone and returns what it recorded. */
  stop(): Promise<PickedFile>;
}

export interface Microphone {
  /** Asks for the permission if the user has not decided yet. Resolves with whether it is granted. */
  requestPermission(): Promise<boolean>;
  /** `onSamples` receives the latest mono samples about 20 times a second, for a level meter. */
  startRecording(onSamples: (samples: Float32Array) => void): Promise<Recording>;
}
