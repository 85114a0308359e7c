import type { Estimate } from '../cycle/estimate';
import { addDays, daysFromTo, type Day } from '../days';
import type { ReminderKind, ReminderSettings, TimeOfDay } from './settings';

/** With today's and the one before a period, this stays within the 64 that iOS keeps. */
const DAYS_AHEAD = 60;

export interface PlannedReminder {
  kind: ReminderKind;
  day: Day;
  at: Date;
}

interface PlanInput {
  settings: ReminderSettings;
  /** Null with no periods, and while estimates are paused. */
  estimate: Estimate | null;
  today: Day;
  now: Date;
  instantAt(day: Day, hour: number, minute: number): Date;
}

/** Every reminder that is still to come. */
export function planReminders({
  settings,
  estimate,
  today,
  now,
  instantAt,
}: PlanInput): PlannedReminder[] {
  const planned: PlannedReminder[] = [];
  const add = (kind: ReminderKind, day: Day, { hour, minute }: TimeOfDay) =>
    planned.push({ kind, day, at: instantAt(day, hour, minute) });

  // Only the next period: until it is logged the later ones have no date, so a late one has none.
  if (settings.beforePeriod && estimate) {
    const day = addDays(estimate.nextPeriodStart, -settings.leadDays);
    add('beforePeriod', day, settings.beforePeriodTime);
  }
  if (settings.daily) {
    for (const day of daysFromTo(today, addDays(today, DAYS_AHEAD))) {
      add('daily', day, settings.dailyTime);
    }
  }
  return planned.filter(({ at }) => at > now);
}
