import { memoize } from 'es-toolkit/function';

const WALL_TIME = {
  year: 'numeric',
  month: 'numeric',
  day: 'numeric',
  hour: 'numeric',
  minute: 'numeric',
  hour12: false,
} as const;

/**
 * On Hermes, `Date` keeps the time zone that the app started in, even after a flight. A new Intl
 * formatter takes the present one, so the offset is read from a formatter made in each zone.
 */
export function createUtcOffset(zoneName: () => string) {
  const formatterIn = memoize((_zone: string) => new Intl.DateTimeFormat('en-US', WALL_TIME));
  return (instant: Date) => offsetOf(formatterIn(zoneName()).format(instant), instant);
}

/** The minutes by which `wallTime`, such as "5/10/2026, 23:30", is ahead of UTC. */
export function offsetOf(wallTime: string, instant: Date): number {
  const [month = 1, day, year = 0, hour = 0, minute] = wallTime.split(/\D+/).map(Number);
  // Some formatters write midnight as 24.
  const asIfUtc = Date.UTC(year, month - 1, day, hour % 24, minute);
  return asIfUtc / 60_000 - Math.floor(instant.getTime() / 60_000);
}
