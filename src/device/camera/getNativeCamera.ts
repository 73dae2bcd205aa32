import { Platform } from 'react-native';
import { AudioManager } from 'react-native-audio-api';
import { NitroModules } from 'react-native-nitro-modules';
import type { CameraFactory } from 'react-native-vision-camera';
import { provider } from 'react-native-vision-camera-worklets';
import type { PlatformCamera2 } from '../../../modules/camera-extras/src/PlatformCamera2.nitro';
import type { PlatformPhotoCapture } from '../../../modules/camera-extras/src/PlatformPhotoCapture.nitro';
import { createAndroidControls, createIosControls } from './manualControls';
import type { NativeCamera } from './NativeCamera';

export function getNativeCamera(): NativeCamera {
  const common = {
    // This is the package's `VisionCamera` object. Importing that starts CameraX at launch, and without the camera
    // permission CameraX caches characteristics that lack the calibration for DNGs and manual white balance.
    // With the patch in `patches/`, this instance starts CameraX only when it first lists the cameras.
    factory: NitroModules.createHybridObject<CameraFactory>('CameraFactory'),
    runtimeProvider: provider,
    createPhotoCapture: () => NitroModules.createHybridObject<PlatformPhotoCapture>('PlatformPhotoCapture'),
  };
  if (Platform.OS === 'ios')
    return {
      ...common,
      createControls: createIosControls,
      deactivateAudioSession: () => AudioManager.setAudioSessionActivity(false),
      pixelFormat: 'yuv',
      hasLogFrames: true,
      movieFileType: 'mov',
    };

  const camera2 = NitroModules.createHybridObject<PlatformCamera2>('PlatformCamera2');
  return {
    ...common,
    createControls: (controller) => createAndroidControls(controller, camera2),
    // The module creates its scanner on import, and iOS does not link the scanner's package.
    scanCode: async (pixels) => (await import('./scanCode')).scanCode(pixels),
    pixelFormat: 'native',
    hasLogFrames: false,
    movieFileType: 'mp4',
  };
}
