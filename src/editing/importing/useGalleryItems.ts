import { useCallback, useState } from 'react';
import { useServices } from '../../context/services';
import { useAsync } from '../../context/useAsync';
import type { AsyncResult } from '../../context/useLiveQuery';
import type { GalleryPage } from '../../services/Gallery';

/** Returns the gallery pages loaded so far, merged into one. */
export function useGalleryItems(): AsyncResult<GalleryPage> & { loadNextPage: () => void } {
  const { gallery } = useServices();
  const [earlierPages, setEarlierPages] = useState<GalleryPage>({ items: [], nextCursor: undefined });
  const loadPage = useCallback(async () => {
    const page = await gallery.getPage(earlierPages.nextCursor);
    return { ...page, items: [...earlierPages.items, ...page.items] };
  }, [gallery, earlierPages]);
  const result = useAsync(loadPage);

  function loadNextPage() {
    if (result.value?.nextCursor !== undefined) setEarlierPages(result.value);
  }
  return { ...result, loadNextPage };
}
