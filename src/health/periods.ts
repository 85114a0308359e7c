import {
  isFromHealth,
  periodsFromFlow,
  type Day,
  type HealthSample,
  type PeriodDates,
} from '@tidewren/core';
import { partition } from 'es-toolkit/array';
import { v4 as uuid } from 'uuid';
import type { Account } from '../store';
import { healthState } from './state';

/** Makes the phone's Health periods match these flow samples. The user's own are never touched. */
export function updateHealthPeriods(account: Account, flow: HealthSample[], today: Day) {
  const [existing, own] = partition(account.records.getState().periods, isFromHealth);
  const { deletedPeriods } = healthState(account).getState();
  const wanted = periodsFromFlow(flow, [...own, ...deletedPeriods], today);

  for (const { id, startDate } of existing) {
    if (!wanted.some(dates => dates.startDate === startDate)) {
      account.deletePeriod(id);
    }
  }
  for (const dates of wanted) {
    const current = existing.find(period => period.startDate === dates.startDate);
    if (current?.endDate !== dates.endDate) {
      account.savePeriod({ ...dates, id: current?.id ?? uuid(), source: 'health' });
    }
  }
}

/** Stops Health from bringing back a period that the user deleted. Returns how to undo that. */
export function keepHealthOffDays(account: Account, { startDate, endDate }: PeriodDates) {
  const store = healthState(account);
  const days = { startDate, endDate };
  store.setState(({ deletedPeriods }) => ({ deletedPeriods: [...deletedPeriods, days] }));
  return () =>
    store.setState(({ deletedPeriods }) => ({
      deletedPeriods: deletedPeriods.filter(other => other !== days),
    }));
}
