import { useMemo } from 'react';
import type { UserLut } from '../domain/look';
import { observeUserLuts } from '../storage/userLutRepository';
import { useServices } from './services';
import { useLiveQuery, type AsyncResult } from './useLiveQuery';

export function useUserLuts(): AsyncResult<UserLut[]> {
  const services = useServices();
  return useLiveQuery(useMemo(() => observeUserLuts(services), [services]));
}
