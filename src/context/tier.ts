import type { Tier } from '../domain/tier';
import { useServices } from './services';
import { useObservableValue } from './useObservableValue';

export function useTier(): Tier {
  return useObservableValue(useServices().subscription.proExpiresAt) === null ? 'free' : 'pro';
}
