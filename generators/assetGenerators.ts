import type { AssetDefinition, AssetGenerator } from './AssetGenerator';
import { fontGenerator } from './fonts/fontGenerator';
import { lookGenerator } from './looks/lookGenerator';
import { templateGenerator } from './templates/templateGenerator';

export const ASSET_GENERATORS: AssetGenerator[] = [lookGenerator, fontGenerator, templateGenerator];

export function listAllAssets(): AssetDefinition[] {
  return ASSET_GENERATORS.flatMap((generator) => generator.listAssets());
}
