import { daysBetween, lastHeldDay, latestPeriod } from '@tidewren/core';
import { typicalPeriodFrom, VALID_CYCLE_DAYS } from '@tidewren/core';
import type { CycleHistory, Day, Period } from '@tidewren/core';
import { newPeriod, ownedByUser } from '../../periods/ownPeriod';

function canEndOn(day: Day, period: Period): boolean {
  if (day <= lastHeldDay(period) || day <= lastHeldDay({ ...period, endDate: null })) {
    return true;
  }
  // One that was left open may have run long, but not as long as a whole cycle.
  return period.endDate === null && daysBetween(period.startDate, day) < VALID_CYCLE_DAYS.min;
}

/**
 * The period as it stands once it has started or ended on `day`: one that is already logged that
 * way comes back unchanged. Null when there is no period to end. It may still overlap another.
 */
export function planPeriod(
  event: 'started' | 'ended',
  day: Day,
  history: CycleHistory<Period>,
): Period | null {
  const latest = latestPeriod(history.periods, day);
  if (event === 'ended') {
    return latest && canEndOn(day, latest) ? ownedByUser({ ...latest, endDate: day }) : null;
  }
  return latest?.startDate === day
    ? ownedByUser(latest)
    : { ...newPeriod(typicalPeriodFrom(day, history)), source: 'chat' };
}
