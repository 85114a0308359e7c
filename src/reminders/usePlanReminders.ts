import { planReminders } from '@tidewren/core';
import { useCallback } from 'react';
import { useOverview } from '../hooks/useOverview';
import { useServices } from '../hooks/useServices';
import { useToday } from '../hooks/useStores';
import { useReminderSettings } from './useReminderSettings';

/** Gives a function, because the plan also depends on the time and time zone at which it is made. */
export function usePlanReminders() {
  const { clock } = useServices();
  const [settings] = useReminderSettings();
  const { estimate } = useOverview();
  const today = useToday();
  return useCallback(
    () =>
      planReminders({ settings, estimate, today, now: clock.now(), instantAt: clock.instantAt }),
    [settings, estimate, today, clock],
  );
}
