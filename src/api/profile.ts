import type { Profile, ProfileRequest, SettingsChange } from '@tidewren/core';
import type { Client } from './client';
import { appliedOnce } from './idempotency';

export const profileApi = (client: Client) => ({
  create: (data: ProfileRequest) =>
    client.reply<Profile>('uid', { method: 'PUT', url: '/profile', data }),

  changeSettings: (data: SettingsChange, key: string) =>
    client.reply<Profile>('uid', {
      method: 'PATCH',
      url: '/profile',
      data,
      headers: appliedOnce(key),
    }),
});
