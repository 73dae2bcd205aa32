import { useEffect } from 'react';
import { useServices } from '../../context/services';
import { useIsOnline } from '../../context/useIsOnline';
import { useObservableValue } from '../../context/useObservableValue';

/** Synchronizes the trial's counter on mount, after each capture, when the user changes and on reconnection. */
export function useCounterSync(): void {
  const { api, captureTrial } = useServices();
  const userId = useObservableValue(api.session)?.user.id;
  const counter = useObservableValue(captureTrial.counter);
  const isOnline = useIsOnline();
  useEffect(() => {
    if (isOnline)
      captureTrial.syncCounter().catch((error: unknown) => console.info('Using the local capture count', error));
  }, [captureTrial, userId, counter, isOnline]);
}
