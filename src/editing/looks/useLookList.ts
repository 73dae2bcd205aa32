import { useMemo } from 'react';
import { useServices } from '../../context/services';
import { useLiveQuery } from '../../context/useLiveQuery';
import { observeLookList, type LookListKey } from '../../storage/lookLists';

/** Returns the ids of the favorite or the recent looks, newest first. */
export function useLookList(key: LookListKey): string[] {
  const services = useServices();
  const { value: lookIds = [] } = useLiveQuery(useMemo(() => observeLookList(services, key), [services, key]));
  return lookIds;
}
