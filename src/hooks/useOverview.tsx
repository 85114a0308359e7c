import { cycleOverview, type CycleOverview } from '@tidewren/core';
import { createContext, useDeferredValue, useMemo, type ReactNode } from 'react';
import { logsBetween } from '../store';
import { useRecords } from './useAccount';
import { useRequiredContext } from './useRequiredContext';
import { useToday } from './useStores';

const OverviewContext = createContext<CycleOverview | null>(null);

/** The estimate and patterns that every screen shows. */
export const useOverview = (): CycleOverview => useRequiredContext(OverviewContext);

export function OverviewProvider({ children }: { children: ReactNode }) {
  const today = useToday();
  const profile = useRecords(records => records.profile);
  const periods = useRecords(records => records.periods);
  // A save shows at once; the patterns that it changes can follow a moment later.
  const logs = useDeferredValue(useRecords(records => records.logs));
  const overview = useMemo(
    () =>
      cycleOverview({
        today,
        profile,
        periods,
        logsBetween: (first, last) => logsBetween({ logs }, first, last),
      }),
    [today, profile, periods, logs],
  );
  return <OverviewContext value={overview}>{children}</OverviewContext>;
}
