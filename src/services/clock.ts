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

const MINUTE_MS = 60_000;

/** `utcOffsetAt` gives the minutes by which the phone's clock is ahead of UTC. */
export function createClock(
  now: () => Date,
  utcOffsetAt = (instant: Date) => -instant.getTimezoneOffset(),
): Clock {
  function localTimestamp(instant: Date): string {
    const offset = utcOffsetAt(instant);
    const wallTime = new Date(instant.getTime() + offset * MINUTE_MS).toISOString().slice(0, 19);
    const minutes = Math.abs(offset);
    const sign = offset < 0 ? '-' : '+';
    return `${wallTime}${sign}${twoDigits(Math.floor(minutes / 60))}:${twoDigits(minutes % 60)}`;
  }

  function instantAt(day: Day, hour: number, minute: number): Date {
    const asIfUtc = new Date(`${day}T${twoDigits(hour)}:${twoDigits(minute)}:00Z`);
    const withOffsetAt = (guess: Date) =>
      new Date(asIfUtc.getTime() - utcOffsetAt(guess) * MINUTE_MS);
    // The first guess can fall on the other side of a change of the clocks.
    return withOffsetAt(withOffsetAt(asIfUtc));
  }

  return {
    now,
    steadyMs: () => performance.now(),
    today: () => localTimestamp(now()).slice(0, 10),
    hour: () => Number(localTimestamp(now()).slice(11, 13)),
    instantAt,
    localTimestamp,
  };
}
