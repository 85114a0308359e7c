import { useSyncExternalStore } from 'react';
import { useServices } from '../../hooks/useServices';

/** Read again each time the app comes back to the front. */
export function usePartOfDay() {
  const { clock, lifecycle } = useServices();
  const hour = useSyncExternalStore(lifecycle.watch, clock.hour);
  if (hour >= 4 && hour < 12) {
    return 'morning';
  }
  return hour >= 12 && hour < 18 ? 'afternoon' : 'evening';
}
