import { useServices } from './services';
import { useObservableValue } from './useObservableValue';

/** Returns the address of the signed-in user, or null when signed out. */
export function useAccountEmail(): string | null {
  return useObservableValue(useServices().api.session)?.user.email ?? null;
}
