import { addDays, CYCLE_LENGTH, FLOWS, lastHeldDay, LIMITS, PERIOD_LENGTH } from '@tidewren/core';
import type { CycleHistory, LogEntries, Period } from '@tidewren/core';
import fc from 'fast-check';
import { aPeriod } from './factories';

/** Checks `holds` on generated values. The seed is fixed, so a failure can be repeated. */
export function forAll<Value>(values: fc.Arbitrary<Value>, holds: (value: Value) => void): void {
  fc.assert(fc.property(values, holds), { seed: 2027, numRuns: 300 });
}

export const anyDay = fc.integer({ min: 0, max: 7300 }).map(days => addDays('2010-01-01', days));

/** A period's length (null while it has no end) and the days until the next one. */
const anyStretch = fc.record({
  bleedingDays: fc.option(fc.integer({ min: 1, max: 12 })),
  dryDays: fc.oneof(fc.integer({ min: 15, max: 30 }), fc.integer({ min: 0, max: 90 })),
});

/** Histories that the app can hold: no period overlaps another, or reaches past today. */
export const anyHistory: fc.Arbitrary<CycleHistory<Period>> = fc
  .record({
    firstStart: fc.integer({ min: 0, max: 365 }).map(days => addDays('2023-06-01', days)),
    stretches: fc.array(anyStretch, { minLength: 1, maxLength: 12 }),
    daysSinceLast: fc.integer({ min: 0, max: 70 }),
    defaultCycleLength: fc.integer(CYCLE_LENGTH),
    defaultPeriodLength: fc.integer(PERIOD_LENGTH),
  })
  .map(({ firstStart, stretches, daysSinceLast, ...defaults }) => {
    const periods: Period[] = [];
    let start = firstStart;
    let today = firstStart;
    for (const { bleedingDays, dryDays } of stretches) {
      const endDate = bleedingDays ? addDays(start, bleedingDays - 1) : null;
      const period = aPeriod(start, { endDate });
      periods.push(period);
      today = addDays(endDate ?? start, daysSinceLast);
      start = addDays(lastHeldDay(period), dryDays + 1);
    }
    return { periods, today, ...defaults };
  });

/** Drawn from few values, so that two logs often share some. */
export const anyEntries: fc.Arbitrary<LogEntries> = fc.record(
  {
    flow: fc.constantFrom(null, ...FLOWS),
    symptomIds: fc.shuffledSubarray(['acne', 'cramps', 'sad', 'tired']),
    contraception: fc.constantFrom(null, 'Pill', 'Pill, Condom'),
    exercise: fc.array(fc.constantFrom({ type: 'Walk', minutes: 20 }, { type: 'Run', minutes: 0 })),
    meals: fc.array(fc.constantFrom('Soup', 'Rice'), {
      maxLength: LIMITS.itemsPerDay,
      size: 'max',
    }),
    travel: fc.boolean(),
    stress: fc.constantFrom(null, 0, 3),
    note: fc.constantFrom('', 'Dentist', 'Swim', 'Dentist\nSwim', 'a'.repeat(LIMITS.noteLength)),
  },
  { noNullPrototype: true },
);
