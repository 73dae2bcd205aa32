import type { CameraController, CameraFactory, RuntimeThreadProvider } from 'react-native-vision-camera';
import type { BarcodeScanner } from 'react-native-vision-camera-barcode-scanner';
import type { PlatformPhotoCapture } from '../../../modules/camera-extras/src/PlatformPhotoCapture.nitro';
import type { ManualControls } from './manualControls';

/** The native objects behind the camera service, with everything that differs between iOS and Android. */
export interface NativeCamera {
  factory: CameraFactory;
  runtimeProvider: RuntimeThreadProvider;
  createPhotoCapture: () => PlatformPhotoCapture;
  createControls: (controller: CameraController) => ManualControls;
  /** Android scans its frames for QR codes. Without a scanner the system does, through an object output. */
  createFrameScanner?: () => Promise<BarcodeScanner>;
  /** Filming changes the category of iOS's audio session, and playback sets its own only on an inactive session. */
  deactivateAudioSession?: () => Promise<void>;
  movieFileType: 'mov' | 'mp4';
}
