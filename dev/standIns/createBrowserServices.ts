import LokiJSAdapter from '@nozbe/watermelondb/adapters/lokijs';
import { urls } from '../../app.json';
import { yieldToEventLoop } from '../../src/domain/async';
import type { Services } from '../../src/services/Services';
import { browserAudioOutput } from './audioOutput';
import { createBrowserCamera } from './camera/camera';
import { browserConnectivity } from './connectivity';
import { createFetchDownloader } from './downloader';
import { createSampleCamera } from './externalCamera';
import { createFakeBilling } from './fakeBilling';
import { createFakeMusicCatalog } from './fakeMusicCatalog';
import { browserFileSystem } from './fileSystem';
import { createBrowserGallery, downloadFile, pickFiles } from './fileTransfer';
import { openReader } from './imageReader';
import { createWriter } from './imageWriter';
import { browserModelRunner } from './modelRunner';
import { browserMicrophone } from './microphone';
import { openRawReader } from './rawReader';
import { browserSecretStore } from './secretStore';
import { browserVideoCodec } from './video/videoCodec';

/** The address of the development server, which the preview's `/environment.js` defines. */
declare const DEV_SERVER_URL: string;

const AUTOSAVE_INTERVAL_MS = 50;

export function createBrowserServices(): Services {
  const serverUrl = new URLSearchParams(location.search).get('server');
  return {
    appLinks: { getLaunchUrl: () => Promise.resolve(null) },
    audioOutput: browserAudioOutput,
    backgroundRuntime: { runWorklet: (worklet, ...args) => yieldToEventLoop().then(() => worklet(...args)) },
    camera: createBrowserCamera(),
    connectivity: browserConnectivity,
    createBilling: (server) => createFakeBilling(server, browserSecretStore),
    databaseDriver: {
      filePaths: [],
      openAdapter: (schema, migrations) =>
        Promise.resolve(
          new LokiJSAdapter({
            dbName: 'library',
            schema,
            migrations,
            useWebWorker: false,
            useIncrementalIndexedDB: true,
            extraLokiOptions: { autosaveInterval: AUTOSAVE_INTERVAL_MS },
          }),
        ),
    },
    documentPicker: { pickFiles },
    downloader: createFetchDownloader(browserFileSystem),
    externalCamera: createSampleCamera(createBrowserGallery()),
    fileSystem: browserFileSystem,
    gallery: createBrowserGallery(),
    haptics: { playTick: () => undefined },
    imageCodec: { openReader, createWriter, getEncodableFormats: () => ['jpeg', 'png'] },
    keyguard: { requestUnlock: () => Promise.resolve(true) },
    localization: { getPreferredLanguages: () => navigator.languages.map((tag) => new Intl.Locale(tag).language) },
    modelRunner: browserModelRunner,
    microphone: browserMicrophone,
    musicCatalog: serverUrl === null ? createFakeMusicCatalog(browserFileSystem) : undefined,
    rawDecoder: { openReader: openRawReader },
    secretStore: browserSecretStore,
    shareSheet: { shareFile: downloadFile },
    urls: { ...urls, server: serverUrl ?? DEV_SERVER_URL },
    screenLock: { setKeepAwake: () => undefined },
    videoCodec: browserVideoCodec,
    webBrowser: { openUrl: (url) => Promise.resolve(void window.open(url, '_blank', 'noopener')) },
  };
}
