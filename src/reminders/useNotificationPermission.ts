import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from '../hooks/useServices';
import { useReminderSettings } from './useReminderSettings';

/** Whether the phone blocks a reminder that is on. Asked again on each return to the app. */
export function useNotificationPermission() {
  const { lifecycle, notifications } = useServices();
  const [{ beforePeriod, daily }] = useReminderSettings();
  const isNeeded = beforePeriod || daily;
  const {
    data: isAllowed,
    isLoading,
    refetch,
  } = useQuery({
    queryKey: ['notificationsAllowed'],
    queryFn: () => notifications.isAllowed(),
    enabled: isNeeded,
  });

  useEffect(
    () => lifecycle.watch(activity => isNeeded && activity === 'active' && refetch()),
    [lifecycle, isNeeded, refetch],
  );

  return { isChecking: isLoading, isDenied: isNeeded && isAllowed === false };
}
