import { useCallback, useEffect, useState } from 'react';
import type { LiveQuery } from '../storage/Storage';

export interface AsyncResult<Value> {
  /** Undefined before the first result. The previous value stays while a newer one loads. */
  value: Value | undefined;
  error: unknown;
  retry: () => void;
}

/** Subscribes to `query`, which must be memoized. */
export function useLiveQuery<Value>(query: LiveQuery<Value>): AsyncResult<Value> {
  const [state, setState] = useState<{ value?: Value; error?: unknown }>({});
  const [attemptCount, setAttemptCount] = useState(1);

  useEffect(
    () =>
      query(
        (value) => setState({ value }),
        (error) => setState({ error }),
      ),
    [query, attemptCount],
  );

  const retry = useCallback(() => {
    setState({});
    setAttemptCount((count) => count + 1);
  }, []);
  return { value: state.value, error: state.error, retry };
}
