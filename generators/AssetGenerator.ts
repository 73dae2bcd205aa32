import type { Asset } from '../src/domain/asset';

export interface AssetDefinition {
  asset: Asset;
  /** Returns the same bytes on every run. */
  renderFile: () => Promise<Uint8Array>;
  /** Returns the file at `asset.thumbnailPath`. */
  renderThumbnail?: () => Promise<Uint8Array>;
}

/** Produces the assets of one kind. */
export interface AssetGenerator {
  /** The directories, relative to the repository, that determine the output. A change in one invalidates the cached files. */
  sourceDirectories: string[];
  /** Renders nothing, so it is fast. */
  listAssets(): AssetDefinition[];
}
