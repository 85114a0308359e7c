import { dayOfSample, healthSampleSchema, monthOf } from '@tidewren/core';
import type { HealthSample, HealthType, Month } from '@tidewren/core';
import { dequal } from 'dequal';
import { groupBy, unionBy } from 'es-toolkit/array';
import { z } from 'zod';
import type { Account } from '../store';

export const SAMPLE_TYPES = {
  sleep: 'sleep',
  steps: 'steps',
  workouts: 'workout',
  flow: 'flow',
} as const;

// Samples are kept in one store for each type and month, such as "healthSamples/sleep/2027-03".
const ROOT = 'healthSamples/';
const folderOf = (type: HealthType) => `${ROOT}${SAMPLE_TYPES[type]}/`;
const storeNameOf = (sample: HealthSample) =>
  `${ROOT}${sample.type}/${monthOf(dayOfSample(sample))}`;

const samplesSchema = z.object({ samples: z.array(healthSampleSchema) });
const storeNamed = (account: Account, name: string) =>
  account.persisted(name, samplesSchema, { samples: [] });

const samplesIn = (account: Account, names: string[]) =>
  names.flatMap(name => storeNamed(account, name).getState().samples);

export const monthOfSamples = (account: Account, type: HealthType, month: Month) =>
  storeNamed(account, folderOf(type) + month);

export const allSamples = (account: Account) => samplesIn(account, account.persistedNames(ROOT));

export function samplesSince(
  account: Account,
  type: HealthType,
  firstMonth: Month,
): HealthSample[] {
  const names = account.persistedNames(folderOf(type));
  return samplesIn(
    account,
    names.filter(name => name >= folderOf(type) + firstMonth),
  );
}

/** Makes these the only samples of the type from `firstMonth` on. */
export function replaceSamplesSince(
  account: Account,
  type: HealthType,
  firstMonth: Month,
  fresh: HealthSample[],
) {
  const byStore = groupBy(fresh, storeNameOf);
  const names = new Set([...account.persistedNames(folderOf(type)), ...Object.keys(byStore)]);
  for (const name of [...names].filter(other => other >= folderOf(type) + firstMonth)) {
    const store = storeNamed(account, name);
    const samples = byStore[name] ?? [];
    if (!dequal(samples, store.getState().samples)) {
      store.setState({ samples });
    }
  }
}

/** Adds samples from an export, beside those that the phone has. */
export function restoreSamples(account: Account, restored: HealthSample[]) {
  const marked = restored.map(sample => ({ ...sample, isRestored: true }));
  for (const [name, added] of Object.entries(groupBy(marked, storeNameOf))) {
    storeNamed(account, name).setState(({ samples }) => ({
      samples: unionBy(samples, added, sample => sample.id),
    }));
  }
}
