import type { Day, HealthSample } from '@tidewren/core';

/** `from` is the phone's local time, such as 2027-03-01T23:00. */
function aSample(type: HealthSample['type'], from: string, minutes: number): HealthSample {
  const end = new Date(Date.parse(`${from}Z`) + minutes * 60_000).toISOString().slice(0, 19);
  return {
    id: `health-${type}-${from}`,
    type,
    start: `${from}:00+01:00`,
    end: `${end}+01:00`,
    value: minutes,
    unit: 'min',
  };
}

export const sleepFrom = (time: string, minutes: number) => aSample('sleep', time, minutes);

export const stepsOn = (day: Day, value: number) => ({
  ...aSample('steps', `${day}T00:00`, 24 * 60),
  value,
  unit: 'count',
});

export const workoutOn = (day: Day, activity: string, minutes: number) => ({
  ...aSample('workout', `${day}T07:00`, minutes),
  activity,
});

export const flowOn = (day: Day) => ({
  ...aSample('flow', `${day}T12:00`, 0),
  value: 3,
  unit: 'level',
});
