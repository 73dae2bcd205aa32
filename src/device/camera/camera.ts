import type { CameraDevice, DeviceType } from 'react-native-vision-camera';
import { LENS_KINDS, type Lens } from '../../domain/camera/capabilities';
import type { Camera } from '../../services/Camera';
import { openCameraSession } from './cameraSession';
import { findLogRange } from './dynamicRange';
import { createFrameStream, type FrameStream, type StreamKind } from './frameStream';
import type { NativeCamera } from './NativeCamera';

/**
 * In order of preference. A combined device has neither RAW nor manual exposure on iOS, but many Android phones offer
 * their main lens in no other form.
 */
const DEVICE_TYPES: Record<Lens['kind'], DeviceType[]> = {
  ultraWide: ['ultra-wide-angle'],
  wide: ['wide-angle', 'dual', 'dual-wide', 'triple', 'quad', 'unknown'],
  telephoto: ['telephoto'],
};

function findLenses(devices: CameraDevice[], position: Lens['position']): Lens[] {
  const candidates = devices.filter((device) => device.position === position);
  return LENS_KINDS.flatMap((kind) => {
    const device = DEVICE_TYPES[kind]
      .flatMap((type) => candidates.filter((candidate) => candidate.type === type))
      .at(0);
    return device ? { id: device.id, position, kind } : [];
  });
}

export function createCamera(native: NativeCamera): Camera {
  const { factory } = native;
  // A stream outlives its sessions, so that its runtime keeps the shaders that it has compiled.
  const streams: Partial<Record<StreamKind, FrameStream>> = {};
  return {
    hasPermission: (permission) => factory[`${permission}PermissionStatus`] === 'authorized',
    async requestPermission(permission) {
      await (permission === 'camera' ? factory.requestCameraPermission() : factory.requestMicrophonePermission());
    },
    async listLenses() {
      const { cameraDevices } = await factory.createDeviceFactory();
      return [...findLenses(cameraDevices, 'back'), ...findLenses(cameraDevices, 'front')];
    },
    async openSession(options) {
      const device = (await factory.createDeviceFactory()).getCameraForId(options.lensId);
      if (!device) throw new Error(`No camera has the lensId ${options.lensId}`);
      if (options.hasAudio) {
        await native
          .deactivateAudioSession?.()
          .catch((error: unknown) => console.info('The audio session stays active', error));
      }
      const videoKind = native.hasLogFrames && options.prefersLog && findLogRange(device) ? 'logVideo' : 'video';
      const kind = options.format === 'video' ? videoKind : 'photo';
      streams[kind] ??= createFrameStream(native, kind);
      return openCameraSession(native, device, streams[kind], options);
    },
  };
}
