import { estimateCycle } from '@tidewren/core';
import { askClock } from '../../dev/testing/clockInZone';
import { aHistory, aPeriod } from '../../dev/testing/factories';

const TORONTO_10_MAY_23_30 = '2026-05-11T03:30:00Z';

it('is still 10 May at 23:30 in Toronto', () => {
  expect(askClock('America/Toronto', TORONTO_10_MAY_23_30, 'clock.today()')).toBe('2026-05-10');
});

it('is 11 May in Berlin at that same instant', () => {
  expect(askClock('Europe/Berlin', TORONTO_10_MAY_23_30, 'clock.today()')).toBe('2026-05-11');
});

it('gives the hour on the phone’s own clock', () => {
  expect(askClock('America/Toronto', TORONTO_10_MAY_23_30, 'clock.hour()')).toBe(23);
});

it('makes 30 March day 30 in Berlin, just after the clocks changed', () => {
  const today = askClock('Europe/Berlin', '2026-03-30T00:30:00+02:00', 'clock.today()');

  expect(estimateCycle(aHistory(today, [aPeriod('2026-03-01')])).cycleDay).toBe(30);
});

it('finds 09:00 on a day after the clocks change', () => {
  const nineOClock = "clock.instantAt('2026-03-30', 9, 0)";

  expect(askClock('Europe/Berlin', '2026-03-01T12:00:00Z', nineOClock)).toBe(
    '2026-03-30T07:00:00.000Z',
  );
});

it.each([
  ['America/St_Johns', '2026-05-11T01:00:00-02:30'],
  ['Asia/Kathmandu', '2026-05-11T09:15:00+05:45'],
])('writes a timestamp in %s with its own offset', (zone, timestamp) => {
  expect(askClock(zone, TORONTO_10_MAY_23_30, 'clock.localTimestamp(clock.now())')).toBe(timestamp);
});
