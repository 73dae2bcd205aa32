import type { ManifestEntry } from '@color-grading/contract';
import type { TemplateFormat } from './editStack/template';
import type { OverlayDefaults } from './layers/layerAssets';

/** A look, overlay, font or template. The app knows all of them offline, whether or not it has their files. */
export interface Asset {
  /** Unique across all kinds. */
  id: string;
  kind: ManifestEntry['kind'];
  category: string;
  name: string;
  /** Relative to the asset directory of the app or the server. */
  path: string;
  premium: boolean;
  /** Whether the file ships in the app. Any other is downloaded on first use. */
  isBundled: boolean;
  /** A small picture of the asset, which always ships in the app. */
  thumbnailPath?: string;
  overlay?: OverlayDefaults;
  templateFormat?: TemplateFormat;
}

/** Loads the catalog on first use, so that start-up does not. Do not call it at module level. */
export function getAssetCatalog(): readonly Asset[] {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- An import would be evaluated with this module.
  return require('../../assets/catalog.json') as readonly Asset[];
}

let assetsById: Map<string, Asset> | undefined;

export function findAsset(assetId: string | null): Asset | undefined {
  if (assetId === null) return undefined;
  assetsById ??= new Map(getAssetCatalog().map((asset) => [asset.id, asset]));
  return assetsById.get(assetId);
}

export function getAssets(kind: Asset['kind']): Asset[] {
  return getAssetCatalog().filter((asset) => asset.kind === kind);
}
