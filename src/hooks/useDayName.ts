import { daysBetween, type Day } from '@tidewren/core';
import { useTranslation } from 'react-i18next';
import { useDates } from './useDates';
import { useToday } from './useStores';

const NEAR_DAYS = ['yesterday', 'today', 'tomorrow'] as const;

/** "Today", "Yesterday" or "Mon 22 Mar". */
export function useDayName(day: Day): string {
  const { t } = useTranslation();
  const dates = useDates();
  const name = NEAR_DAYS[daysBetween(useToday(), day) + 1];
  return name ? t(`common.${name}`) : dates.nearDay(day);
}
