import { useMemo } from 'react';
import { useUserLuts } from '../../context/useUserLuts';
import { getAssets } from '../../domain/asset';
import { toUserLook, type Look } from '../../domain/look';

const BUILTIN_LOOKS = getAssets('look').map(({ id, category, name, premium }): Look => ({
  id,
  collection: category,
  name,
  premium,
  source: 'builtin',
}));

/** Returns the built-in looks in catalog order, followed by the imported LUTs. */
export function useLooks(): Look[] {
  const userLuts = useUserLuts().value;
  return useMemo(() => [...BUILTIN_LOOKS, ...(userLuts ?? []).map(toUserLook)], [userLuts]);
}
