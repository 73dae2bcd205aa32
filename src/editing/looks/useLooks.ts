import { useMemo } from 'react';
import builtinLooks from '../../../assets/looks/catalog.json';
import { useUserLuts } from '../../context/useUserLuts';
import { toUserLook, type Look } from '../../domain/look';

/** Returns the built-in looks in catalog order, followed by the imported LUTs. */
export function useLooks(): Look[] {
  const userLuts = useUserLuts().value;
  return useMemo(() => [...(builtinLooks as Look[]), ...(userLuts ?? []).map(toUserLook)], [userLuts]);
}
