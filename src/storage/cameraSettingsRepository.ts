import { DEFAULT_CAMERA_SETTINGS, type CameraSettings } from '../domain/camera/cameraSettings';
import { getReferencedPaths } from '../domain/editStack/editStack';
import { getReferencingValue, saveReferencingValue } from './referencingValue';
import type { Storage } from './Storage';

const CAMERA_SETTINGS_KEY = 'camera_settings';

export async function getCameraSettings(storage: Storage): Promise<CameraSettings> {
  return { ...DEFAULT_CAMERA_SETTINGS, ...(await getReferencingValue<CameraSettings>(storage, CAMERA_SETTINGS_KEY)) };
}

/** The settings hold a reference to their imported LUT, so the camera keeps its look after the LUT is deleted. */
export function saveCameraSettings(storage: Storage, settings: CameraSettings): Promise<void> {
  return saveReferencingValue(storage, CAMERA_SETTINGS_KEY, settings, ({ grade }) => getReferencedPaths(grade));
}
