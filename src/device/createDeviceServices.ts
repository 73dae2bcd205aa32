import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import NetInfo from '@react-native-community/netinfo';
import * as documents from '@react-native-documents/picker';
import * as nativeFs from '@dr.pogodin/react-native-fs';
import { Linking, Platform } from 'react-native';
import { loadTensorflowModel } from 'react-native-fast-tflite';
import HapticFeedback from 'react-native-haptic-feedback';
import * as iap from 'react-native-iap';
import { InAppBrowser } from 'react-native-inappbrowser-reborn';
import * as keychain from 'react-native-keychain';
import { getLocales } from 'react-native-localize';
import { NitroModules } from 'react-native-nitro-modules';
import Share from 'react-native-share';
import { createWorkletRuntime, runOnRuntimeAsync } from 'react-native-worklets';
import { urls } from '../../app.json';
import type { PlatformKeyguard } from '../../modules/camera-extras/src/PlatformKeyguard.nitro';
import type { PlatformFiles } from '../../modules/image-codec/src/PlatformFiles.nitro';
import type { PlatformImageCodec } from '../../modules/image-codec/src/PlatformImageCodec.nitro';
import type { PlatformCameraBrowser } from '../../modules/raw-import/src/PlatformCameraBrowser.nitro';
import type { PlatformPhotoLibrary } from '../../modules/raw-import/src/PlatformPhotoLibrary.nitro';
import type { PlatformRawDecoder } from '../../modules/raw-import/src/PlatformRawDecoder.nitro';
import type { PlatformVideoCodec } from '../../modules/video-codec/src/PlatformVideoCodec.nitro';
import type { BackgroundRuntime, Services } from '../services/Services';
import { appLinks } from './appLinks';
import { audioOutput } from './audioOutput';
import { createStoreBilling } from './billing';
import { createCamera } from './camera/camera';
import { getNativeCamera } from './camera/getNativeCamera';
import { createDatabaseDriver } from './databaseDriver';
import { createDocumentPicker } from './documentPicker';
import { createDownloader } from './downloader';
import { createCameraBrowser, createSystemCameraPicker } from './externalCamera';
import { createFileSystem, toFileUri } from './fileSystem';
import { createGallery } from './gallery';
import { requestGalleryAccess } from './galleryAccess';
import { createMediaStoreFileLister, createPhotoKitFileLister } from './galleryFiles';
import { createModelRunner } from './modelRunner';
import { createMicrophone } from './microphone';
import { restrictToForeground } from './restrictToForeground';
import { retainLatestReader } from './retainLatestReader';
import { screenLock } from './screenLock';
import { createSecretStore } from './secretStore';
import { createVideoCodec } from './videoCodec';

export function createDeviceServices(): Services {
  const fileSystem = createFileSystem(nativeFs, NitroModules.createHybridObject<PlatformFiles>('PlatformFiles'));
  // By default the library polls a Google address to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const workletRuntime = createWorkletRuntime({ name: 'background-render' });
  const backgroundRuntime: BackgroundRuntime = {
    runWorklet: (worklet, ...args) => runOnRuntimeAsync(workletRuntime, worklet, ...args),
  };
  return {
    appLinks,
    audioOutput,
    backgroundRuntime: Platform.OS === 'ios' ? restrictToForeground(backgroundRuntime) : backgroundRuntime,
    camera: createCamera(getNativeCamera()),
    connectivity: {
      observeIsOnline: (listener) => NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
    },
    createBilling: (server) => createStoreBilling(iap, Platform.OS === 'ios' ? 'apple' : 'google', server),
    databaseDriver: createDatabaseDriver(fileSystem.documentsDirectory),
    documentPicker: createDocumentPicker(documents, fileSystem),
    downloader: createDownloader(nativeFs),
    externalCamera:
      Platform.OS === 'ios'
        ? createCameraBrowser(
            NitroModules.createHybridObject<PlatformCameraBrowser>('PlatformCameraBrowser'),
            fileSystem,
          )
        : createSystemCameraPicker(createDocumentPicker(documents, fileSystem), fileSystem),
    fileSystem,
    gallery: createGallery(
      CameraRoll,
      requestGalleryAccess,
      Platform.OS === 'ios'
        ? createPhotoKitFileLister(NitroModules.createHybridObject<PlatformPhotoLibrary>('PlatformPhotoLibrary'))
        : createMediaStoreFileLister(fileSystem),
    ),
    haptics: { playTick: () => HapticFeedback.trigger('selection') },
    imageCodec: NitroModules.createHybridObject<PlatformImageCodec>('PlatformImageCodec'),
    // iOS never shows the app while the phone is locked.
    keyguard:
      Platform.OS === 'ios'
        ? { requestUnlock: () => Promise.resolve(true) }
        : NitroModules.createHybridObject<PlatformKeyguard>('PlatformKeyguard'),
    localization: { getPreferredLanguages: () => getLocales().map((locale) => locale.languageCode) },
    modelRunner: createModelRunner(loadTensorflowModel, nativeFs, fileSystem),
    microphone: createMicrophone(fileSystem),
    rawDecoder: retainLatestReader(NitroModules.createHybridObject<PlatformRawDecoder>('PlatformRawDecoder')),
    secretStore: createSecretStore(keychain),
    shareSheet: {
      async shareFile(path, mimeType) {
        await Share.open({ url: toFileUri(path), type: mimeType, failOnCancel: false });
      },
    },
    urls,
    webBrowser: {
      async openUrl(url) {
        await ((await InAppBrowser.isAvailable()) ? InAppBrowser.open(url) : Linking.openURL(url));
      },
    },
    screenLock,
    videoCodec: createVideoCodec(NitroModules.createHybridObject<PlatformVideoCodec>('PlatformVideoCodec')),
  };
}
