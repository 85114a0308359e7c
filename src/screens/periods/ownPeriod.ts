import { isFromHealth, type Period, type PeriodDates } from '@tidewren/core';
import { v4 as uuid } from 'uuid';

export const newPeriod = (dates: PeriodDates): Period => ({
  ...dates,
  id: uuid(),
  source: 'manual',
});

/** Editing or confirming a period from Apple Health makes it the user's own, and so it syncs. */
export const ownedByUser = (period: Period): Period =>
  isFromHealth(period) ? { ...period, source: 'manual' } : period;
