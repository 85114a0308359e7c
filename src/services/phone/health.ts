import {
  isHealthDataAvailable,
  queryCategorySamples,
  queryStatisticsCollectionForQuantity,
  queryWorkoutSamples,
  requestAuthorization,
} from '@kingstinct/react-native-healthkit';
import type { Day, HealthType } from '@tidewren/core';
import { Platform } from 'react-native';
import type { Clock } from '../clock';
import type { HealthSource } from '../health';
import { toFlowSamples, toSleepSamples, toStepSamples, toWorkoutSamples } from './healthSamples';

const IDENTIFIERS = {
  sleep: 'HKCategoryTypeIdentifierSleepAnalysis',
  steps: 'HKQuantityTypeIdentifierStepCount',
  workouts: 'HKWorkoutTypeIdentifier',
  flow: 'HKCategoryTypeIdentifierMenstrualFlow',
} as const;

const NO_LIMIT = 0;

/** HealthKit rejects the request when Screen Time or a managed profile restricts Health. */
const requestAccess = (types: HealthType[]) =>
  requestAuthorization({ toRead: types.map(type => IDENTIFIERS[type]) }).catch(() => false);

async function read(type: HealthType, since: Day, clock: Clock) {
  const startDate = clock.instantAt(since, 0, 0);
  const filter = { date: { startDate } };
  const query = { filter, limit: NO_LIMIT };
  switch (type) {
    case 'sleep':
      return toSleepSamples(await queryCategorySamples(IDENTIFIERS.sleep, query), clock);
    case 'flow':
      return toFlowSamples(await queryCategorySamples(IDENTIFIERS.flow, query), clock);
    case 'workouts':
      return toWorkoutSamples(await queryWorkoutSamples(query), clock);
    case 'steps': {
      // Daily statistics count once the steps that both the phone and a watch recorded.
      const days = await queryStatisticsCollectionForQuantity(
        IDENTIFIERS.steps,
        ['cumulativeSum'],
        startDate,
        { day: 1 },
        { filter, unit: 'count' },
      );
      return toStepSamples(days, clock);
    }
  }
}

export const createHealth = (clock: Clock): HealthSource | null =>
  Platform.OS === 'ios' && isHealthDataAvailable()
    ? { requestAccess, read: (type, since) => read(type, since, clock) }
    : null;
