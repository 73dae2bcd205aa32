import type { Lens } from '../../../src/domain/camera/capabilities';
import type { Camera, CameraPermission } from '../../../src/services/Camera';
import { closeStream } from '../microphone';
import { openSession } from './cameraSession';
import { listDeviceIds, SAMPLE_LENSES } from './frameSource';

/** The webcam, or sample photos where there is none. */
export function createBrowserCamera(): Camera {
  const grantedPermissions = new Set<CameraPermission>();
  return {
    hasPermission: (permission) => grantedPermissions.has(permission),
    async requestPermission(permission) {
      const isCamera = permission === 'camera';
      const request = navigator.mediaDevices.getUserMedia({ video: isCamera, audio: !isCamera });
      const [result] = await Promise.allSettled([request.then(closeStream)]);
      const deviceIds = await listDeviceIds(isCamera ? 'videoinput' : 'audioinput');
      if (result.status === 'fulfilled' || deviceIds.length === 0) grantedPermissions.add(permission);
    },
    async listLenses() {
      const deviceIds = (await listDeviceIds('videoinput')).slice(0, 2);
      const webcams = deviceIds.map((id, index): Lens => ({
        id,
        position: index === 0 ? 'back' : 'front',
        kind: 'wide',
      }));
      return webcams.length > 0 ? webcams : SAMPLE_LENSES;
    },
    openSession,
  };
}
