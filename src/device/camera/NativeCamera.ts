import type { RawPixelData } from 'react-native-nitro-image';
import type { CameraController, CameraFactory, RuntimeThreadProvider } from 'react-native-vision-camera';
import type { PlatformPhotoCapture } from '../../../modules/camera-extras/src/PlatformPhotoCapture.nitro';
import type { ManualControls } from './manualControls';

/** The native objects behind the camera service, with everything that differs between iOS and Android. */
export interface NativeCamera {
  factory: CameraFactory;
  runtimeProvider: RuntimeThreadProvider;
  createPhotoCapture: () => PlatformPhotoCapture;
  createControls: (controller: CameraController) => ManualControls;
  /** Android scans its frames for QR codes. Without `scanCode` the system does, through an object output. */
  scanCode?: (pixels: RawPixelData) => Promise<string | undefined>;
  /** The format of SDR frames. Some Android GPUs cannot sample a `yuv` buffer, which is allocated for the CPU. */
  pixelFormat: 'yuv' | 'native';
  /** CameraX delivers SDR frames even while it records HLG. */
  hasLogFrames: boolean;
  /** Filming changes the category of iOS's audio session, and playback sets its own only on an inactive session. */
  deactivateAudioSession?: () => Promise<void>;
  movieFileType: 'mov' | 'mp4';
}
