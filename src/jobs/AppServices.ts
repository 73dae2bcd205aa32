import type { SkImage } from '@shopify/react-native-skia';
import { ApiClient } from '../api/ApiClient';
import { CaptureTrial } from '../api/CaptureTrial';
import { createEntitlementServer } from '../api/entitlementServer';
import { createMusicCatalog } from '../api/musicCatalog';
import { Subscription } from '../api/Subscription';
import { getAssetCatalog } from '../domain/asset';
import { AsyncCache } from '../domain/AsyncCache';
import type { CameraSettings } from '../domain/camera/cameraSettings';
import { ObservableValue } from '../domain/ObservableValue';
import type { LookTextures, SourceImage } from '../render/frame';
import type { LoadedFont, LoadedOverlay } from '../render/layers/layerResources';
import type { Segmentation } from '../render/selection/selectionTextures';
import type { MusicCatalog } from '../services/MusicCatalog';
import type { Services } from '../services/Services';
import { getCameraSettings } from '../storage/cameraSettingsRepository';
import { deleteTemporaryFiles } from '../storage/files';
import { deleteOrphanedFiles } from '../storage/fileReferences';
import { openDatabase } from '../storage/openDatabase';
import type { Storage } from '../storage/Storage';
import { AssetStore } from './assets/AssetStore';
import { createAssetFetcher } from './assets/createAssetFetcher';
import { RenderQueue } from './RenderQueue';

const FILMSTRIP_CACHE_CAPACITY = 160;
const FONT_CACHE_CAPACITY = 32;
const LUT_CACHE_CAPACITY = 24;
const OVERLAY_CACHE_CAPACITY = 32;
const PAINT_CACHE_CAPACITY = 6;
const PATCH_CACHE_CAPACITY = 64;
const SEGMENTATION_CACHE_CAPACITY = 4;

/** The phone's services together with the long-lived objects that the app builds on them. Every job takes it. */
export interface AppServices extends Services, Storage {
  api: ApiClient;
  assetStore: AssetStore;
  /** Keeps two runs of the export queue from taking the same job. */
  batchQueue: RenderQueue;
  /** Opens one camera session at a time. */
  cameraQueue: RenderQueue;
  /** Shared by the Camera tab and the lock screen. */
  cameraSettings: ObservableValue<CameraSettings>;
  /** Saves one capture at a time. */
  captureQueue: RenderQueue;
  captureTrial: CaptureTrial;
  /** While true, the Camera tab leaves the camera to Android's lock-screen activity, which shares this runtime. */
  isLockedCameraOpen: ObservableValue<boolean>;
  filmstripCache: AsyncCache<SourceImage>;
  fontCache: AsyncCache<LoadedFont>;
  lutCache: AsyncCache<LookTextures>;
  paintCache: AsyncCache<SkImage>;
  patchCache: AsyncCache<SkImage>;
  musicCatalog: MusicCatalog;
  overlayCache: AsyncCache<LoadedOverlay>;
  /** Renders one proxy at a time, since each holds a hardware decoder and encoder. */
  proxyQueue: RenderQueue;
  renderQueue: RenderQueue;
  segmentationCache: AsyncCache<Segmentation>;
  subscription: Subscription;
}

/** Reads only local state, so the first screen never waits for the network. */
export async function openAppServices(services: Services, getCatalog = getAssetCatalog): Promise<AppServices> {
  const { createBilling, downloader, fileSystem, secretStore, urls } = services;
  const api = new ApiClient(urls.server, secretStore);
  const assetStore = new AssetStore(fileSystem, createAssetFetcher(urls.server, downloader), getCatalog);
  const subscription = new Subscription(createBilling(createEntitlementServer(api)), secretStore);
  const captureTrial = new CaptureTrial(api, secretStore);
  const [database] = await Promise.all([
    openDatabase(services),
    deleteTemporaryFiles(fileSystem),
    api.loadSession(),
    assetStore.loadDownloads(),
    subscription.loadCache(),
    captureTrial.loadCounter(),
  ]);
  await deleteOrphanedFiles({ database, fileSystem });
  return {
    ...services,
    api,
    assetStore,
    database,
    batchQueue: new RenderQueue(),
    cameraQueue: new RenderQueue(),
    cameraSettings: new ObservableValue(await getCameraSettings({ database, fileSystem })),
    captureQueue: new RenderQueue(),
    captureTrial,
    isLockedCameraOpen: new ObservableValue(false),
    filmstripCache: new AsyncCache(FILMSTRIP_CACHE_CAPACITY),
    fontCache: new AsyncCache(FONT_CACHE_CAPACITY),
    lutCache: new AsyncCache(LUT_CACHE_CAPACITY),
    paintCache: new AsyncCache(PAINT_CACHE_CAPACITY),
    musicCatalog: services.musicCatalog ?? createMusicCatalog(urls.server, downloader),
    overlayCache: new AsyncCache(OVERLAY_CACHE_CAPACITY),
    patchCache: new AsyncCache(PATCH_CACHE_CAPACITY),
    proxyQueue: new RenderQueue(),
    renderQueue: new RenderQueue(),
    segmentationCache: new AsyncCache(SEGMENTATION_CACHE_CAPACITY),
    subscription,
  };
}
