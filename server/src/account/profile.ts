import type { Profile, ProfileRequest, SettingsChange } from '@tidewren/core';
import { ApiError } from '../apiError';
import type { Database } from '../db/database';
import type { Write } from '../records/writeOnce';
import { newProfile } from './rules';

export const readUser = (db: Database, userId: string) =>
  db
    .selectFrom('users')
    .select(['profile', 'cursor'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(() => new ApiError('account_erased'));

async function storeProfile({ trx, userId }: Write, profile: Profile) {
  await trx.updateTable('users').set({ profile }).where('id', '=', userId).execute();
  return profile;
}

const changeProfile = (write: Write, profile: Profile, change: Partial<Profile>) =>
  write.isReplay ? profile : storeProfile(write, { ...profile, ...change });

export async function putProfile(write: Write, answers: ProfileRequest): Promise<Profile> {
  const { profile } = await readUser(write.trx, write.userId);
  return profile
    ? changeProfile(write, profile, answers)
    : storeProfile(write, newProfile(write.userId, answers, new Date()));
}

export async function changeSettings(write: Write, change: SettingsChange): Promise<Profile> {
  const { profile } = await readUser(write.trx, write.userId);
  if (!profile) {
    throw new ApiError('profile_required');
  }
  return changeProfile(write, profile, change);
}
