import type { ManifestEntry } from '@color-grading/contract';
import catalog from '../../assets/catalog.json';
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

export const ASSET_CATALOG = catalog as readonly Asset[];

const ASSETS_BY_ID = new Map(ASSET_CATALOG.map((asset) => [asset.id, asset]));

export function findAsset(assetId: string | null): Asset | undefined {
  return assetId === null ? undefined : ASSETS_BY_ID.get(assetId);
}

export function getAssets(kind: Asset['kind']): Asset[] {
  return ASSET_CATALOG.filter((asset) => asset.kind === kind);
}
