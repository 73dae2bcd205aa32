import { useEffect, useState } from 'react';
import { useServices } from './services';

export function useIsOnline(): boolean {
  const { connectivity } = useServices();
  const [isOnline, setIsOnline] = useState(true);
  useEffect(() => connectivity.observeIsOnline(setIsOnline), [connectivity]);
  return isOnline;
}
