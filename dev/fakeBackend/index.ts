import type { ExportFile, Profile } from '@tidewren/core';
import axios, { type AxiosInstance } from 'axios';
import { toExportFile } from '../../server/src/account/rules';
import { addImportedLog } from '../../server/src/records/rules';
import type { AccountSeed } from '../logins/seedAccount';
import { anEmail, aProfile } from '../testing/factories';
import { createAccounts } from './accounts';
import { answer } from './routes';
import { createTransport, type FakeRequest, type Faults } from './transport';

export { CANNED } from './cannedAssistant';

interface Seed extends AccountSeed {
  email?: string;
}

export interface FakeBackend {
  /** Stands in for the client that points at the server. */
  http: AxiosInstance;
  faults: Faults;
  /** Every request sent so far, failed ones too. */
  requests: FakeRequest[];
  /** The newest sign-in code mailed to the address. */
  mailedCode(email: string): string | undefined;
  /** Creates the account, or adds to it, and gives a new token for it. */
  seedAccount(seed?: Seed): { email: string; token: string; profile: Profile };
  /** What the backend holds for the address. Null when it has no account. */
  stored(email: string): ExportFile | null;
}

/** The API in memory, on the server's own rules. `dev/apiTests` keeps the two alike. */
export function createFakeBackend(now = () => new Date()): FakeBackend {
  const accounts = createAccounts(now);
  const faults: Faults = { delayMs: 0, failure: null, appliesTo: () => true };
  const requests: FakeRequest[] = [];
  const adapter = createTransport(faults, requests, request => answer(request, accounts, now()));

  return {
    http: axios.create({ adapter }),
    faults,
    requests,
    mailedCode: email => accounts.codesFor(email)[0]?.code,

    seedAccount({ email = anEmail(), profile, periods = [], logs = [], messages = [] } = {}) {
      const { token } = accounts.signIn(email);
      const account = accounts.ownerOf(token);
      account.profile = aProfile({ ...account.profile, ...profile });
      if (!periods.every(account.records.putPeriod)) {
        throw new Error('The seeded periods overlap.');
      }
      logs.forEach(log => account.records.mergeLog(log, addImportedLog));
      messages.forEach(account.records.putMessage);
      return { email, token, profile: account.profile };
    },

    stored(email) {
      const account = accounts.find(email);
      return account ? toExportFile(account.profile, account.records.all()) : null;
    },
  };
}
