import type { MusicQuery, MusicSearchResult } from '@color-grading/contract';
import { useCallback, useState } from 'react';
import { useServices } from '../../../context/services';
import { useAsync } from '../../../context/useAsync';
import { throwIfAborted, waitForDuration } from '../../../domain/async';

const TYPING_DELAY_MS = 250;

/** Searches the catalog, and accumulates its pages. */
export function useTrackSearch(kind: MusicQuery['kind']) {
  const { musicCatalog } = useServices();
  const [{ query, earlierTracks }, setRequest] = useState<{
    query: MusicQuery;
    earlierTracks: MusicSearchResult['tracks'];
  }>({
    query: { kind, text: '', offset: 0 },
    earlierTracks: [],
  });
  const loadPage = useCallback(
    async (signal: AbortSignal) => {
      await waitForDuration(query.text === '' ? 0 : TYPING_DELAY_MS, signal);
      throwIfAborted(signal);
      const page = await musicCatalog.searchTracks(query, signal);
      return { ...page, query, tracks: [...earlierTracks, ...page.tracks] };
    },
    [musicCatalog, query, earlierTracks],
  );
  const result = useAsync(loadPage);

  function loadNextPage() {
    const page = result.value;
    if (page?.query === query && page.nextOffset !== null)
      setRequest({ query: { ...query, offset: page.nextOffset }, earlierTracks: page.tracks });
  }

  const changeQuery = (fields: Partial<MusicQuery>) =>
    setRequest({ query: { ...query, ...fields, offset: 0 }, earlierTracks: [] });
  return { query, result, changeQuery, loadNextPage };
}
