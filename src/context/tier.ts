import { createContext, useContext } from 'react';
import type { Tier } from '../domain/tier';

/** A user without a verified subscription is on the free tier. */
const TierContext = createContext<Tier>('free');

export function useTier(): Tier {
  return useContext(TierContext);
}
