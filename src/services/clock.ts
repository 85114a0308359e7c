import type { Day } from '@tidewren/core';

/** The only part of the app that knows the time zone. */
export interface Clock {
  now(): Date;
  /** A counter that setting the clock does not move. It may stop while the phone sleeps. */
  steadyMs(): number;
  today(): Day;
  /** 0 to 23, on the phone's own clock. */
  hour(): number;
  /** The instant at which the phone's clock shows this time on this day. */
  instantAt(day: Day, hour: number, minute: number): Date;
  /** An ISO timestamp with the phone's UTC offset, so it starts with the local day. */
  localTimestamp(instant: Date): string;
}

// React Native has this global, but its types leave it out.
declare const performance: { now(): number };

const twoDigits = (value: number) => String(value).padStart(2, '0');

function localTimestamp(instant: Date): string {
  const offset = -instant.getTimezoneOffset();
  const wallTime = new Date(instant.getTime() + offset * 60_000).toISOString().slice(0, 19);
  const minutes = Math.abs(offset);
  const sign = offset < 0 ? '-' : '+';
  return `${wallTime}${sign}${twoDigits(Math.floor(minutes / 60))}:${twoDigits(minutes % 60)}`;
}

/** A clock in the system's time zone. */
export const createClock = (now: () => Date): Clock => ({
  now,
  steadyMs: () => performance.now(),
  today: () => localTimestamp(now()).slice(0, 10),
  hour: () => now().getHours(),
  // A date and time with no offset is read as local time.
  instantAt: (day, hour, minute) => new Date(`${day}T${twoDigits(hour)}:${twoDigits(minute)}:00`),
  localTimestamp,
});
