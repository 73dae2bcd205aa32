import { useMemo } from 'react';
import { useUserLuts } from '../../context/useUserLuts';
import { getAssets, type Asset } from '../../domain/asset';
import { toUserLook, type Look } from '../../domain/look';

function toBuiltinLook({ id, category, name, premium }: Asset): Look {
  return { id, collection: category, name, premium, source: 'builtin' };
}

/** Returns the built-in looks in catalog order, followed by the imported LUTs. */
export function useLooks(): Look[] {
  const userLuts = useUserLuts().value;
  return useMemo(() => [...getAssets('look').map(toBuiltinLook), ...(userLuts ?? []).map(toUserLook)], [userLuts]);
}
