import type { ReactNode } from 'react';
import { ServicesContext } from '../context/services';
import { useAsync } from '../context/useAsync';
import type { AppServices } from '../jobs/AppServices';
import { HapticTickContext } from '../ui/HapticTickContext';
import { PendingState } from '../ui/PendingState';

interface ServicesProviderProps {
  getAppServices: () => Promise<AppServices>;
  children: ReactNode;
}

/** Renders `children` once the database is open, or the reason why it cannot be opened. */
export function ServicesProvider({ getAppServices, children }: ServicesProviderProps) {
  const services = useAsync(getAppServices);
  if (!services.value) return <PendingState result={services} />;
  return (
    <ServicesContext value={services.value}>
      <HapticTickContext value={services.value.haptics.playTick}>{children}</HapticTickContext>
    </ServicesContext>
  );
}
