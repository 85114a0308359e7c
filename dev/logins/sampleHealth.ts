import { addDays, type Day, type HealthSample } from '@tidewren/core';
import { range } from 'es-toolkit/math';
import { flowOn, sleepFrom, stepsOn, workoutOn } from '../testing/healthSamples';

/** Half a year of sleep, steps and swims, and one period that began three weeks ago. */
export function sampleHealth(today: Day): HealthSample[] {
  const daily = range(180).flatMap(daysAgo => {
    const wave = Math.sin((daysAgo / 28) * 2 * Math.PI);
    return [
      sleepFrom(`${addDays(today, -daysAgo - 1)}T23:00`, Math.round(440 + 25 * wave)),
      stepsOn(addDays(today, -daysAgo), Math.round(7600 + 1500 * wave)),
    ];
  });
  const swims = range(0, 180, 7).map(daysAgo =>
    workoutOn(addDays(today, -daysAgo), 'Swimming', 35),
  );
  const flow = range(18, 22).map(daysAgo => flowOn(addDays(today, -daysAgo)));
  return [...daily, ...swims, ...flow];
}
