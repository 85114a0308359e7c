import { isWithin, monthOf } from '@tidewren/core';
import type { ChatMessage, DailyLog, Day, Month, Period, Profile } from '@tidewren/core';
import { takeRightWhile } from 'es-toolkit/array';

export interface RecordsState {
  profile: Profile;
  /** Oldest first. */
  periods: Period[];
  /** By month, so that a save copies little. Each month is oldest first. */
  logs: Record<Month, DailyLog[]>;
  /** Oldest first. */
  messages: ChatMessage[];
}

type WithLogs = Pick<RecordsState, 'logs'>;

export const logOn = ({ logs }: WithLogs, day: Day): DailyLog | undefined =>
  logs[monthOf(day)]?.find(log => log.date === day);

/** Oldest first, with both days included. */
export function logsBetween({ logs }: WithLogs, first: Day, last: Day): DailyLog[] {
  const firstMonth = monthOf(first);
  const lastMonth = monthOf(last);
  return Object.keys(logs)
    .filter(month => month >= firstMonth && month <= lastMonth)
    .sort()
    .flatMap(month => logs[month] ?? [])
    .filter(log => isWithin(log.date, first, last));
}

/** Oldest first. */
export const allLogs = (state: WithLogs): DailyLog[] =>
  logsBetween(state, '0000-01-01', '9999-12-31');

/** The messages written at `time` or later. Reads from the end, so older ones cost nothing. */
export const messagesSince = (messages: ChatMessage[], time: string): ChatMessage[] =>
  takeRightWhile(messages, message => message.createdAt >= time);
