import type { PickedFile } from './PickedFile';

export interface CameraFile extends PickedFile {
  id: string;
  /** Returns a URI for `<Image>`. */
  loadThumbnailUri: () => Promise<string>;
}

export interface CameraState {
  status: 'denied' | 'disconnected' | 'loading' | 'ready' | 'failed';
  cameraName?: string;
  /** From newest to oldest. Empty unless `status` is `ready`. */
  files: CameraFile[];
}

/** A platform on which the app lists the camera's files itself. */
export interface CameraBrowser {
  kind: 'browser';
  /** Calls `onState` with the current state and after each change, and returns its unsubscribe function. */
  observeCamera: (onState: (state: CameraState) => void) => () => void;
}

/** A platform whose system file picker lists connected cameras. */
export interface SystemCameraPicker {
  kind: 'systemPicker';
  /** Returns no files if the user cancels. */
  pickFiles(): Promise<PickedFile[]>;
}

/** Read-only access to a camera on USB. An interrupted copy rejects with the `cameraTransferFailed` error. */
export type ExternalCamera = CameraBrowser | SystemCameraPicker;
