import { addDays, cycleOverview, isWithin, NO_ENTRIES } from '@tidewren/core';
import type { ChatMessage, CycleHistory, DailyLog, Day, Period, Profile } from '@tidewren/core';
import type { ProfileRequest } from '@tidewren/core';
import { v4 as uuid } from 'uuid';

export const anEmail = (): string => `${uuid()}@tidewren.test`;

export const aProfileRequest = (changes: Partial<ProfileRequest> = {}): ProfileRequest => ({
  birthYear: 1998,
  region: 'US',
  defaultCycleLength: 28,
  defaultPeriodLength: 5,
  ...changes,
});

export const aProfile = (changes: Partial<Profile> = {}): Profile => ({
  ...aProfileRequest(),
  uid: uuid(),
  createdAt: '2026-01-01T09:00:00.000Z',
  pauseReason: null,
  hideFertileWindow: false,
  ...changes,
});

/** Five days long unless told otherwise. */
export const aPeriod = (startDate: Day, changes: Partial<Period> = {}): Period => ({
  id: uuid(),
  startDate,
  endDate: addDays(startDate, 4),
  source: 'manual',
  ...changes,
});

export const aLog = (date: Day, changes: Partial<DailyLog> = {}): DailyLog => ({
  ...NO_ENTRIES,
  id: uuid(),
  date,
  source: 'manual',
  updatedAt: `${date}T20:00:00.000Z`,
  ...changes,
});

export const aMessage = (text: string, changes: Partial<ChatMessage> = {}): ChatMessage => ({
  id: uuid(),
  role: 'user',
  text,
  createdAt: '2026-01-01T09:00:00.000Z',
  proposedLog: null,
  proposalState: 'none',
  ...changes,
});

/** Periods that make cycles of these lengths, with the last one starting on `lastStart`. */
export function periodsUpTo(lastStart: Day, cycleLengths: number[]): Period[] {
  const periods = [aPeriod(lastStart)];
  let start = lastStart;
  for (const length of [...cycleLengths].reverse()) {
    start = addDays(start, -length);
    periods.unshift(aPeriod(start));
  }
  return periods;
}

export const aHistory = (today: Day, periods: Period[]): CycleHistory<Period> => ({
  today,
  periods,
  defaultCycleLength: 28,
  defaultPeriodLength: 5,
});

interface OverviewParts {
  periods?: Period[];
  /** Oldest first. */
  logs?: DailyLog[];
  profile?: Partial<Profile>;
}

export const anOverview = (today: Day, { periods = [], logs = [], profile }: OverviewParts = {}) =>
  cycleOverview({
    today,
    periods,
    profile: aProfile(profile),
    logsBetween: (first, last) => logs.filter(log => isWithin(log.date, first, last)),
  });
