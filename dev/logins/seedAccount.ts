import { LIMITS } from '@tidewren/core';
import type { ChatMessage, DailyLog, Period, Profile, VerifyRequest } from '@tidewren/core';
import axios from 'axios';
import { chunk } from 'es-toolkit/array';
import { signInByEmail } from '../../server/src/auth/sessions';
import { forgetCodes, issueCode } from '../../server/src/auth/signInCodes';
import type { Database } from '../../server/src/db/database';
import { aProfile } from '../testing/factories';

export interface AccountSeed {
  profile?: Partial<Profile>;
  periods?: Period[];
  logs?: DailyLog[];
  messages?: ChatMessage[];
}

interface RunningServer {
  url: string;
  database: Database;
}

/** Fills a new account through the real API. One that already has a profile is left as it is. */
export async function seedAccount(server: RunningServer, email: string, seed: AccountSeed) {
  const { token, profile } = await signInByEmail(server.database, email);
  if (profile) {
    return;
  }
  const headers = { Authorization: `Bearer ${token}` };
  const http = axios.create({ baseURL: server.url, proxy: false, headers });
  await http.put('/profile', aProfile(seed.profile));
  await http.patch('/profile', aProfile(seed.profile));
  for (const periods of chunk(seed.periods ?? [], LIMITS.recordsPerBatch)) {
    await http.post('/batch', { periods, logs: [] });
  }
  for (const logs of chunk(seed.logs ?? [], LIMITS.recordsPerBatch)) {
    await http.post('/batch', { periods: [], logs });
  }
  for (const message of seed.messages ?? []) {
    await http.put(`/messages/${message.id}`, message);
  }
}

/** A real sign-in code, with no mail sent and no hourly limit. */
export async function codeWithoutMail(database: Database, email: string): Promise<VerifyRequest> {
  await forgetCodes(database, email);
  return { email, code: await issueCode(database, email) };
}
