import type { AssetDefinition, AssetGenerator } from './AssetGenerator';
import { fontGenerator } from './fonts/fontGenerator';
import { lookGenerator } from './looks/lookGenerator';
import { overlayGenerator } from './overlays/overlayGenerator';
import { templateGenerator } from './templates/templateGenerator';

export const ASSET_GENERATORS: AssetGenerator[] = [lookGenerator, fontGenerator, templateGenerator, overlayGenerator];

export function listAllAssets(): AssetDefinition[] {
  return ASSET_GENERATORS.flatMap((generator) => generator.listAssets());
}
