import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { createFetchDownloader } from '../../dev/standIns/downloader';
import { listAllAssets } from '../../generators/assetGenerators';
import { generateServerAssets } from '../../generators/generateServerAssets';
import { setUpTestServer } from '../../server/test/testServer';
import { getAssetCatalog } from '../../src/domain/asset';
import { AssetStore } from '../../src/jobs/assets/AssetStore';
import { createAssetFetcher } from '../../src/jobs/assets/createAssetFetcher';
import { createNodeFileSystem, listFiles } from '../fakes/nodeFileSystem';
import { PREMIUM_LOOK, STARTER_LOOK } from '../support/looks';

const ASSET_IDS = [PREMIUM_LOOK.id, STARTER_LOOK.id];
const directory = mkdtempSync(`${tmpdir()}/color-grading-assets-`);
const serverDirectory = `${directory}/server`;
const server = setUpTestServer({ variables: { ASSETS_DIRECTORY: serverDirectory } });

beforeAll(() => generateServerAssets(serverDirectory, ASSET_IDS));
afterEach(() => jest.restoreAllMocks().useRealTimers());
afterAll(() => rmSync(directory, { recursive: true }));

async function openStore(root = mkdtempSync(`${directory}/phone-`)) {
  const fileSystem = createNodeFileSystem(root);
  const downloader = createFetchDownloader(fileSystem);
  const store = new AssetStore(fileSystem, createAssetFetcher(server.url, downloader), getAssetCatalog);
  await store.loadDownloads();
  const readLook = async (look = PREMIUM_LOOK) => Buffer.from(await store.readBytes(look.id));
  return {
    root,
    readLook,
    downloadFile: jest.spyOn(downloader, 'downloadFile'),
    status: store.observeStatus(PREMIUM_LOOK.id),
  };
}

const isServerFile = (bytes, look) => bytes.equals(readFileSync(`${serverDirectory}/${look.path}`));
const failNextRequest = () =>
  jest.spyOn(globalThis, 'fetch').mockRejectedValueOnce(new TypeError('Network request failed'));

test('the committed catalog is that of the generators', () => {
  expect(getAssetCatalog()).toEqual(listAllAssets().map(({ asset }) => asset));
});

test('asset ids are unique across kinds', () => {
  expect(new Set(getAssetCatalog().map(({ id }) => id)).size).toBe(getAssetCatalog().length);
});

test('the manifest also describes bundled assets', async () => {
  const { id, category, path } = STARTER_LOOK;
  expect((await server.getJson('/assets/manifest.json')).body.assets).toContainEqual({
    id,
    kind: 'look',
    category,
    path: `assets/${path}`,
    premium: false,
    sha256: expect.stringMatching(/^[0-9a-f]{64}$/),
    byteCount: readFileSync(`assets/${path}`).length,
  });
});

test('generating again renders nothing', async () => {
  expect(await generateServerAssets(serverDirectory, ASSET_IDS)).toBe(0);
});

test('a bundled asset is read offline', async () => {
  failNextRequest();
  expect(isServerFile(await (await openStore()).readLook(STARTER_LOOK), STARTER_LOOK)).toBe(true);
});

test('a downloaded asset is read offline after a restart', async () => {
  const { root, readLook } = await openStore();
  await readLook();
  failNextRequest();
  expect(isServerFile(await (await openStore(root)).readLook(), PREMIUM_LOOK)).toBe(true);
});

test('a download reports its progress', async () => {
  const { readLook, status } = await openStore();
  const statuses = [];
  status.addListener(() => statuses.push(status.getValue()));
  await readLook();
  expect(statuses).toEqual([
    { state: 'downloading', progress: 0 },
    { state: 'downloading', progress: 1 },
    { state: 'available' },
  ]);
});

test('concurrent reads share one download', async () => {
  const { readLook, downloadFile } = await openStore();
  await Promise.all([readLook(), readLook()]);
  expect(downloadFile).toHaveBeenCalledTimes(1);
});

test('an asset stays remote when offline', async () => {
  const { readLook, status } = await openStore();
  failNextRequest();
  await expect(readLook()).rejects.toMatchObject({ code: 'assetOffline' });
  expect(status.getValue()).toEqual({ state: 'remote' });
});

test('a file with the wrong hash is discarded', async () => {
  const { root, readLook } = await openStore();
  const manifestResponse = await fetch(`${server.url}/assets/manifest.json`);
  jest
    .spyOn(globalThis, 'fetch')
    .mockResolvedValueOnce(manifestResponse)
    .mockResolvedValueOnce(new Response('corrupt'));
  await expect(readLook()).rejects.toThrow('SHA-256');
  expect(await listFiles(root)).toEqual([]);
});

test('a download fails after 20 seconds, and a retry succeeds', async () => {
  const { readLook, downloadFile, status } = await openStore();
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  downloadFile.mockImplementationOnce(() => new Promise(() => jest.advanceTimersByTime(20_000)));
  await expect(readLook()).rejects.toThrow('20000 ms');
  expect(status.getValue()).toEqual({ state: 'failed' });
  expect(isServerFile(await readLook(), PREMIUM_LOOK)).toBe(true);
});
