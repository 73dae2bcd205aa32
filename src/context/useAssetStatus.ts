import type { AssetStatus } from '../jobs/assets/AssetStore';
import { useServices } from './services';
import { useObservableValue } from './useObservableValue';

export function useAssetStatus(assetId: string): AssetStatus {
  return useObservableValue(useServices().assetStore.observeStatus(assetId));
}
