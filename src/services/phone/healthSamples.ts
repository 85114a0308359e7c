import {
  CategoryValueMenstrualFlow,
  CategoryValueSleepAnalysis,
  WorkoutActivityType,
} from '@kingstinct/react-native-healthkit/types';
import type {
  CategorySampleTyped,
  QueryStatisticsResponse,
  WorkoutSample,
} from '@kingstinct/react-native-healthkit/types';
import type { HealthSample } from '@tidewren/core';
import { capitalize, lowerCase } from 'es-toolkit/string';
import type { Clock } from '../clock';

type SpanField = 'uuid' | 'startDate' | 'endDate';
type Span = Pick<WorkoutSample, SpanField>;

export type SleepResult = Pick<
  CategorySampleTyped<'HKCategoryTypeIdentifierSleepAnalysis'>,
  SpanField | 'value'
>;
export type FlowResult = Pick<
  CategorySampleTyped<'HKCategoryTypeIdentifierMenstrualFlow'>,
  SpanField | 'value' | 'metadata'
>;
export type WorkoutResult = Pick<WorkoutSample, SpanField | 'workoutActivityType' | 'duration'>;

const NOT_ASLEEP = [CategoryValueSleepAnalysis.inBed, CategoryValueSleepAnalysis.awake];

const idAndTimes = ({ uuid, startDate, endDate }: Span, clock: Clock) => ({
  id: uuid,
  start: clock.localTimestamp(startDate),
  end: clock.localTimestamp(endDate),
});

/** A phone, a watch and other apps can each record the same night, so this takes their union. */
export function toSleepSamples(results: readonly SleepResult[], clock: Clock): HealthSample[] {
  const asleep = results
    .filter(result => !NOT_ASLEEP.includes(result.value))
    .sort((a, b) => a.startDate.getTime() - b.startDate.getTime());

  const stretches: { uuid: string; startDate: Date; endDate: Date }[] = [];
  for (const { uuid, startDate, endDate } of asleep) {
    const last = stretches.at(-1);
    if (!last || startDate > last.endDate) {
      stretches.push({ uuid, startDate, endDate });
    } else if (endDate > last.endDate) {
      last.endDate = endDate;
    }
  }
  return stretches.map(stretch => ({
    ...idAndTimes(stretch, clock),
    type: 'sleep',
    value: (stretch.endDate.getTime() - stretch.startDate.getTime()) / 60_000,
    unit: 'min',
  }));
}

/** A daily total has no UUID in Health, so its start names it. */
export const toStepSamples = (
  days: readonly QueryStatisticsResponse[],
  clock: Clock,
): HealthSample[] =>
  days.flatMap(({ startDate, endDate, sumQuantity }) => {
    if (!startDate || !endDate || !sumQuantity) {
      return [];
    }
    const span = { uuid: `steps-${startDate.toISOString()}`, startDate, endDate };
    return {
      ...idAndTimes(span, clock),
      type: 'steps',
      value: Math.round(sumQuantity.quantity),
      unit: 'count',
    };
  });

export const toWorkoutSamples = (results: readonly WorkoutResult[], clock: Clock): HealthSample[] =>
  results.map(result => ({
    ...idAndTimes(result, clock),
    type: 'workout',
    value: Math.round(result.duration.quantity / 60),
    unit: 'min',
    activity: capitalize(lowerCase(WorkoutActivityType[result.workoutActivityType] ?? 'workout')),
  }));

/** "Unspecified" is common, and is bleeding; only "none" is not. */
export const toFlowSamples = (results: readonly FlowResult[], clock: Clock): HealthSample[] =>
  results
    .filter(result => result.value !== CategoryValueMenstrualFlow.none)
    .map(result => ({
      ...idAndTimes(result, clock),
      type: 'flow',
      value: result.value,
      unit: 'level',
      isCycleStart: Boolean(result.metadata.HKMenstrualCycleStart),
    }));
