import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';
import logger from '@nozbe/watermelondb/utils/common/logger';
import { createFetchDownloader } from '../../dev/standIns/downloader';
import { createFakeBilling } from '../../dev/standIns/fakeBilling';
import { openAppServices } from '../../src/jobs/AppServices';
import { importLut } from '../../src/jobs/importLut';
import { importMedia } from '../../src/jobs/importMedia';
import type { Services } from '../../src/services/Services';
import { openDatabase } from '../../src/storage/openDatabase';
import { createCubeText, invertColor } from '../support/cubeText';
import { createSolidPng } from '../support/images';
import { brightnessModelRunner } from './brightnessModelRunner';
import { createFakeCamera } from './fakeCamera';
import { createFakeVideoCodec, fakeAudioOutput } from './fakeVideoCodec';
import { grayRawDecoder } from './grayRawDecoder';
import { createMemorySecretStore } from './memorySecretStore';
import { createNodeFileSystem } from './nodeFileSystem';
import { sharpImageCodec } from './sharpImageCodec';

logger.silence();

const suiteDirectory = mkdtempSync(path.join(tmpdir(), 'color-grading-test-'));
afterAll(() => rmSync(suiteDirectory, { recursive: true, maxRetries: 5 }));

export function createStorageRoot() {
  return mkdtempSync(path.join(suiteDirectory, 'storage-'));
}

/** Returns services on real SQLite and real files. Passing the same `rootDirectory` again simulates a restart. */
export function createTestServices(overrides = {}, rootDirectory = createStorageRoot()): Services {
  const fileSystem = createNodeFileSystem(rootDirectory);
  const secretStore = createMemorySecretStore();
  const databasePath = `${rootDirectory}/library.db`;
  return {
    appLinks: { getLaunchUrl: async () => null },
    audioOutput: fakeAudioOutput,
    backgroundRuntime: { runWorklet: async (worklet, ...args) => worklet(...args) },
    camera: createFakeCamera(),
    connectivity: { observeIsOnline: () => () => {} },
    createBilling: (server) => createFakeBilling(server, secretStore),
    databaseDriver: {
      filePaths: [databasePath],
      async openAdapter(schema, migrations) {
        const adapter = new SQLiteAdapter({ dbName: databasePath, schema, migrations });
        await adapter.initializingPromise;
        return adapter;
      },
    },
    documentPicker: { pickFiles: async () => [] },
    downloader: createFetchDownloader(fileSystem),
    externalCamera: { kind: 'systemPicker', pickFiles: async () => [] },
    fileSystem,
    gallery: {
      requestReadAccess: async () => 'granted',
      getPage: async () => ({ items: [] }),
      saveFile: jest.fn(async () => {}),
    },
    haptics: { playTick: jest.fn() },
    imageCodec: sharpImageCodec,
    keyguard: { requestUnlock: jest.fn(async () => false) },
    localization: { getPreferredLanguages: () => ['en'] },
    modelRunner: brightnessModelRunner,
    rawDecoder: grayRawDecoder,
    secretStore,
    shareSheet: { shareFile: jest.fn(async () => {}) },
    // Nothing listens on port 0, so the app is offline.
    urls: { server: 'http://127.0.0.1:0', terms: '', privacy: '' },
    microphone: {
      requestPermission: async () => true,
      startRecording: async () => ({ stop: async () => createPickedFile('voiceover.m4a', 'audio') }),
    },
    screenLock: { setKeepAwake: jest.fn() },
    videoCodec: createFakeVideoCodec(),
    webBrowser: { openUrl: jest.fn(async () => {}) },
    ...overrides,
  };
}

export function openTestServices(overrides?, rootDirectory?) {
  return openAppServices(createTestServices(overrides, rootDirectory));
}

/** Opens the database again. A `Database` caches its records, so it does not see what a rendered app has changed. */
export async function reopenStorage(services) {
  return { ...services, database: await openDatabase(services) };
}

export function createPickedFile(name, content) {
  return { name, copyTo: (destinationPath) => writeFile(destinationPath, content) };
}

export async function importTestPhoto(services, name = 'photo.png') {
  return importMedia(services, createPickedFile(name, await createSolidPng([200, 100, 50])));
}

export function importTestClip(services, fixtureName = 'counter.mp4') {
  return importMedia(services, createPickedFile('clip.mp4', readFileSync(`test/fixtures/video/${fixtureName}`)));
}

export function importInvertingLut(services) {
  return importLut(services, createPickedFile('Invert.cube', createCubeText(2, invertColor)));
}

/** Resolves with the first result of a live query. */
export async function readLiveQuery(query) {
  let unsubscribe;
  const value = await new Promise((resolve, reject) => (unsubscribe = query(resolve, reject)));
  unsubscribe();
  return value;
}
