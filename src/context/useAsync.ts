import { useCallback } from 'react';
import type { LiveQuery } from '../storage/Storage';
import { useLiveQuery, type AsyncResult } from './useLiveQuery';

/** Runs `loadValue`, which must be memoized. Its signal aborts when it is replaced or the component unmounts. */
export function useAsync<Value>(loadValue: (signal: AbortSignal) => Promise<Value>): AsyncResult<Value> {
  const query = useCallback<LiveQuery<Value>>(
    (onValue, onError) => {
      const controller = new AbortController();
      loadValue(controller.signal).then(
        (value) => {
          if (!controller.signal.aborted) onValue(value);
        },
        (error: unknown) => {
          if (!controller.signal.aborted) onError(error);
        },
      );
      return () => controller.abort();
    },
    [loadValue],
  );
  return useLiveQuery(query);
}
