import type { AssetDefinition, AssetGenerator } from './AssetGenerator';
import { lookGenerator } from './looks/lookGenerator';

export const ASSET_GENERATORS: AssetGenerator[] = [lookGenerator];

export function listAllAssets(): AssetDefinition[] {
  return ASSET_GENERATORS.flatMap((generator) => generator.listAssets());
}
