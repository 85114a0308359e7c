import type { PlannedReminder } from '@tidewren/core';
import { dequal } from 'dequal';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../components/ui';
import { useServices } from '../hooks/useServices';
import { useNotificationPermission } from './useNotificationPermission';
import { usePlanReminders } from './usePlanReminders';

/** Keeps the phone's scheduled notifications in step with the plan. */
export function ScheduleReminders() {
  const { t } = useTranslation(undefined, { keyPrefix: 'reminders' });
  const { lifecycle, notifications } = useServices();
  const toast = useToast();
  const makePlan = usePlanReminders();
  const { isChecking, isDenied } = useNotificationPermission();
  const scheduled = useRef<PlannedReminder[]>(null);

  const toNotification = ({ kind, day, at }: PlannedReminder) => ({
    id: `${kind}-${day}`,
    title: t(`notification.${kind}.title`),
    body: t(`notification.${kind}.body`),
    at,
  });

  const schedule = useEffectEvent((plan: PlannedReminder[]) => {
    if (dequal(plan, scheduled.current)) {
      return;
    }
    scheduled.current = plan;
    notifications.replaceAll(plan.map(toNotification)).catch(() => {
      scheduled.current = null;
      toast({ message: t('failed'), isError: true });
    });
  });

  useEffect(() => {
    if (isChecking) {
      return;
    }
    const update = () => schedule(isDenied ? [] : makePlan());
    update();
    // Nothing announces a new time zone, so look again whenever the app comes or goes.
    return lifecycle.watch(update);
  }, [lifecycle, makePlan, isChecking, isDenied]);

  return null;
}
