import type { AssetDefinition, AssetGenerator } from './AssetGenerator';
import { fontGenerator } from './fonts/fontGenerator';
import { lookGenerator } from './looks/lookGenerator';

export const ASSET_GENERATORS: AssetGenerator[] = [lookGenerator, fontGenerator];

export function listAllAssets(): AssetDefinition[] {
  return ASSET_GENERATORS.flatMap((generator) => generator.listAssets());
}
