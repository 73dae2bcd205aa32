/** How the camera reaches the rest of the app, which differs between its tab and the lock screen. */
export interface CameraHost {
  isLocked: boolean;
  isVisible: boolean;
  openPaywall: () => void;
  openProject: (projectId: string) => void;
  openUrl: (url: string) => void;
}
