import type { Asset } from '../../domain/asset';
import { ObservableValue } from '../../domain/ObservableValue';
import { hasErrorCode } from '../../domain/userError';
import type { FileSystem } from '../../services/FileSystem';
import { getDocumentPath, publishFile, runWithTemporaryPath } from '../../storage/files';

export type AssetStatus = { state: 'available' | 'remote' | 'failed' } | { state: 'downloading'; progress: number };

/** Writes the verified file of `asset` to `path`, reporting progress from 0 to 1. */
export type FetchAsset = (asset: Asset, path: string, onProgress: (progress: number) => void) => Promise<void>;

interface Entry {
  asset: Asset;
  status: ObservableValue<AssetStatus>;
  download?: Promise<void>;
}

/** In the documents directory, because the system may empty the cache directory while a project needs an asset. */
const DOWNLOADS_DIRECTORY = 'downloads';

/** The directory is flat, so that one listing at launch finds every download. */
function getFileName(asset: Asset): string {
  return asset.path.replaceAll('/', '--');
}

/** Provides the files of looks, overlays, fonts and templates by id, whether they are bundled or downloaded. */
export class AssetStore {
  private entries?: Map<string, Entry>;
  private earlierDownloadNames = new Set<string>();

  constructor(
    private readonly fileSystem: FileSystem,
    private readonly fetchAsset: FetchAsset,
    private readonly getCatalog: () => readonly Asset[],
  ) {}

  /** Finds the downloads of earlier launches, without loading the catalog. Call it before any other method. */
  async loadDownloads(): Promise<void> {
    const directory = getDocumentPath(this.fileSystem, DOWNLOADS_DIRECTORY);
    if (!(await this.fileSystem.hasPath(directory))) return;
    this.earlierDownloadNames = new Set(await this.fileSystem.listDirectory(directory));
  }

  observeStatus(assetId: string): ObservableValue<AssetStatus> {
    return this.getEntry(assetId).status;
  }

  /** Reads an asset's file, and downloads it first if necessary. */
  async readBytes(assetId: string): Promise<ArrayBuffer> {
    const { asset } = this.getEntry(assetId);
    if (asset.isBundled) return this.fileSystem.readBundledBytes(asset.path);
    await this.ensureAvailable(assetId);
    return this.fileSystem.readBytes(this.getDownloadPath(asset));
  }

  /** Downloads the asset unless it is available. Concurrent calls share one download. */
  async ensureAvailable(assetId: string): Promise<void> {
    const entry = this.getEntry(assetId);
    if (entry.status.getValue().state === 'available') return;
    entry.download ??= this.downloadAsset(entry).finally(() => (entry.download = undefined));
    await entry.download;
  }

  listDownloads(): { assetId: string; path: string }[] {
    return [...this.getEntries().values()]
      .filter(({ asset, status }) => !asset.isBundled && status.getValue().state === 'available')
      .map(({ asset }) => ({ assetId: asset.id, path: this.getDownloadPath(asset) }));
  }

  async deleteDownload(assetId: string): Promise<void> {
    const { asset, status } = this.getEntry(assetId);
    await this.fileSystem.deletePath(this.getDownloadPath(asset));
    status.setValue({ state: 'remote' });
  }

  private async downloadAsset({ asset, status }: Entry): Promise<void> {
    const reportProgress = (progress: number) => status.setValue({ state: 'downloading', progress });
    reportProgress(0);
    try {
      await runWithTemporaryPath(this.fileSystem, async (temporaryPath) => {
        await this.fetchAsset(asset, temporaryPath, reportProgress);
        await publishFile(this.fileSystem, temporaryPath, this.getDownloadPath(asset));
      });
      status.setValue({ state: 'available' });
    } catch (error) {
      status.setValue({ state: hasErrorCode(error, 'assetOffline') ? 'remote' : 'failed' });
      throw error;
    }
  }

  private getDownloadPath(asset: Asset): string {
    return getDocumentPath(this.fileSystem, `${DOWNLOADS_DIRECTORY}/${getFileName(asset)}`);
  }

  private getEntries(): Map<string, Entry> {
    this.entries ??= new Map(
      this.getCatalog().map((asset) => {
        const isAvailable = asset.isBundled || this.earlierDownloadNames.has(getFileName(asset));
        const status = new ObservableValue<AssetStatus>({ state: isAvailable ? 'available' : 'remote' });
        return [asset.id, { asset, status }];
      }),
    );
    return this.entries;
  }

  private getEntry(assetId: string): Entry {
    const entry = this.getEntries().get(assetId);
    if (!entry) throw new Error(`The catalog has no asset with the id "${assetId}"`);
    return entry;
  }
}
