import LokiJSAdapter from '@nozbe/watermelondb/adapters/lokijs';
import { yieldToEventLoop } from '../../src/domain/async';
import type { Services } from '../../src/services/Services';
import { createSampleCamera } from './externalCamera';
import { browserFileSystem } from './fileSystem';
import { createBrowserGallery, downloadFile, pickFiles } from './fileTransfer';
import { openReader } from './imageReader';
import { createWriter } from './imageWriter';
import { openRawReader } from './rawReader';

const AUTOSAVE_INTERVAL_MS = 50;

export function createBrowserServices(): Services {
  return {
    backgroundRuntime: { runWorklet: (worklet, ...args) => yieldToEventLoop().then(() => worklet(...args)) },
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
    externalCamera: createSampleCamera(createBrowserGallery()),
    fileSystem: browserFileSystem,
    gallery: createBrowserGallery(),
    haptics: { playTick: () => undefined },
    imageCodec: { openReader, createWriter, getEncodableFormats: () => ['jpeg', 'png'] },
    localization: { getPreferredLanguages: () => navigator.languages.map((tag) => new Intl.Locale(tag).language) },
    rawDecoder: { openReader: openRawReader },
    shareSheet: { shareFile: downloadFile },
  };
}
