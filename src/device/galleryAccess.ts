import { iosRequestReadWriteGalleryPermission } from '@react-native-camera-roll/camera-roll';
import { PermissionsAndroid, Platform, type Permission } from 'react-native';
import type { GalleryAccess } from '../services/Gallery';

const ANDROID_13_API_LEVEL = 33;
const ANDROID_14_API_LEVEL = 34;

async function requestAndroidAccess(apiLevel: number): Promise<GalleryAccess> {
  const { PERMISSIONS } = PermissionsAndroid;
  const fullAccess =
    apiLevel >= ANDROID_13_API_LEVEL
      ? [PERMISSIONS.READ_MEDIA_IMAGES, PERMISSIONS.READ_MEDIA_VIDEO]
      : [PERMISSIONS.READ_EXTERNAL_STORAGE];
  const limitedAccess = apiLevel >= ANDROID_14_API_LEVEL ? [PERMISSIONS.READ_MEDIA_VISUAL_USER_SELECTED] : [];
  // Without ACCESS_MEDIA_LOCATION, Android removes the coordinates from every file that the app reads.
  const results = await PermissionsAndroid.requestMultiple([
    ...fullAccess,
    ...limitedAccess,
    PERMISSIONS.ACCESS_MEDIA_LOCATION,
  ]);
  const isGranted = (permission: Permission) => results[permission] === 'granted';
  if (fullAccess.every(isGranted)) return 'granted';
  return limitedAccess.some(isGranted) ? 'limited' : 'denied';
}

export async function requestGalleryAccess(): Promise<GalleryAccess> {
  if (Platform.OS === 'android') return requestAndroidAccess(Platform.Version);
  const status = await iosRequestReadWriteGalleryPermission();
  return status === 'granted' || status === 'limited' ? status : 'denied';
}
