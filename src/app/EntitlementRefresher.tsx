import { useCallback, useEffect } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../context/services';
import { useObservableValue } from '../context/useObservableValue';
import { clamp } from '../domain/math';

const MIN_INTERVAL_MS = 1000;
const MAX_INTERVAL_MS = 60 * 60 * 1000;

/** Refreshes the entitlement at launch, on return to the foreground, when the user changes and when it expires. */
export function EntitlementRefresher() {
  const { api, subscription } = useServices();
  const userId = useObservableValue(api.session)?.user.id;
  const proExpiresAt = useObservableValue(subscription.proExpiresAt);

  const refreshEntitlement = useCallback(() => {
    subscription.refreshEntitlement().catch((error: unknown) => console.info('Using the cached entitlement', error));
  }, [subscription]);

  useEffect(refreshEntitlement, [refreshEntitlement, userId]);

  useEffect(() => {
    const listener = AppState.addEventListener('change', (state) => {
      if (state === 'active') refreshEntitlement();
    });
    return () => listener.remove();
  }, [refreshEntitlement]);

  useEffect(() => {
    if (proExpiresAt === null) return;
    const remainingMs = Date.parse(proExpiresAt) - Date.now();
    const timer = setInterval(
      refreshEntitlement,
      clamp(remainingMs + MIN_INTERVAL_MS, MIN_INTERVAL_MS, MAX_INTERVAL_MS),
    );
    return () => clearInterval(timer);
  }, [refreshEntitlement, proExpiresAt]);

  return null;
}
