import { compareDays, EXPORT_VERSION, HEALTH_OFF, isOldEnough, sortPeriods } from '@tidewren/core';
import type { ExportFile, Profile, ProfileRequest } from '@tidewren/core';
import { HOUR } from '../time';

const FURTHEST_AHEAD_OF_UTC = 14 * HOUR;

/** The phone's time zone is unknown, so a year counts from when it begins anywhere. */
export const passesAgeRule = (person: ProfileRequest, now: Date): boolean =>
  isOldEnough(person, new Date(now.getTime() + FURTHEST_AHEAD_OF_UTC).getUTCFullYear());

export const newProfile = (uid: string, answers: ProfileRequest, now: Date): Profile => ({
  uid,
  ...answers,
  createdAt: now.toISOString(),
  pauseReason: null,
  hideFertileWindow: false,
});

/** Lists each kind of record oldest first. The server has no Health data to put in. */
export const toExportFile = (
  profile: Profile | null,
  { periods, logs, messages }: Pick<ExportFile, 'periods' | 'logs' | 'messages'>,
): ExportFile => ({
  schemaVersion: EXPORT_VERSION,
  profiles: profile ? [{ ...profile, ...HEALTH_OFF }] : [],
  periods: sortPeriods(periods),
  logs: logs.toSorted((a, b) => compareDays(a.date, b.date)),
  messages: messages.toSorted((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt)),
  healthSamples: [],
});
