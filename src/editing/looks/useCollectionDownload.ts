import { useCallback } from 'react';
import { useServices } from '../../context/services';
import { useAsync } from '../../context/useAsync';
import { getAssets } from '../../domain/asset';

/** Downloads the LUTs of a catalog collection, so that all of it works offline. Each tile's badge shows the outcome. */
export function useCollectionDownload(collection: string): void {
  const { assetStore } = useServices();
  const downloadLooks = useCallback(() => {
    const looks = getAssets('look').filter(({ category }) => category === collection);
    return Promise.all(looks.map(({ id }) => assetStore.ensureAvailable(id)));
  }, [assetStore, collection]);
  useAsync(downloadLooks);
}
