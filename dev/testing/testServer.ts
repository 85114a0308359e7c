import { randomUUID } from 'node:crypto';
import type { Profile, ProfileRequest } from '@tidewren/core';
import axios, { type AxiosInstance } from 'axios';
import { createSmtpMailer } from '../../server/src/auth/mailer';
import { signInByEmail } from '../../server/src/auth/sessions';
import { buildServer, type ServerParts } from '../../server/src/buildServer';
import { openDatabase } from '../../server/src/db/database';
import { readSettings } from '../../server/src/settings';
import { dropDatabase, prepareDatabase } from '../database';
import { startMailCatcher } from '../mailCatcher';
import { withToken } from './apiCalls';
import { anEmail, aProfileRequest } from './factories';

/** Parts to use instead of the usual ones, and settings by their names in the environment. */
type Options = Partial<Omit<ServerParts, 'settings' | 'database'>> & {
  env?: Record<string, string>;
};

export interface TestUser {
  email: string;
  token: string;
  /** Sends the token, and resolves whatever the status. */
  http: AxiosInstance;
}

async function listen({ env = {}, ...parts }: Options) {
  const settings = readSettings(env);
  const database = openDatabase(settings.databaseUrl);
  const mailer = createSmtpMailer(settings);
  const server = buildServer({
    settings,
    database,
    mailer,
    apple: null,
    languageModel: null,
    speechEngine: null,
    ...parts,
  });
  const url = await server.listen({ host: settings.host, port: settings.port });
  return {
    url,
    database,
    /** Signed out. Resolves whatever the status. */
    http: axios.create({ baseURL: url, proxy: false, validateStatus: null }),
    async close() {
      await server.close();
      await database.destroy();
    },
  };
}

/** The real server on a free port, with a mail catcher and a database that `close` drops. */
export async function startTestServer(options: Options = {}) {
  const databaseName = `tidewren_test_${randomUUID().replaceAll('-', '')}`;
  const databaseUrl = await prepareDatabase(databaseName);
  const mail = await startMailCatcher();
  const env = {
    DATABASE_URL: databaseUrl,
    SMTP_URL: mail.url,
    MAIL_FROM: 'Tidewren <hello@tidewren.test>',
    PUBLIC_URL: 'https://tidewren.test',
    PORT: '0',
    REQUESTS_PER_MINUTE: '10000000',
    ...options.env,
  };
  const first = await listen({ ...options, env });
  const copies = [first];

  /** Gives a token with no mail sent. Signing an address in again stands for a second phone. */
  async function signIn(email = anEmail()): Promise<TestUser> {
    const { token } = await signInByEmail(first.database, email);
    return { email, token, http: withToken(first.http, token) };
  }

  return {
    ...first,
    databaseUrl,
    env,
    mail,
    signIn,

    /** Signs in and creates the profile, so that records can be saved. */
    async signUp(email?: string, answers?: Partial<ProfileRequest>) {
      const user = await signIn(email);
      const { data: profile } = await user.http.put<Profile>('/profile', aProfileRequest(answers));
      return { ...user, profile };
    },

    /** Another server on the same database and mail catcher. It closes with this one. */
    async startCopy(changes: Options = {}) {
      const copy = await listen({ ...options, ...changes, env: { ...env, ...changes.env } });
      copies.push(copy);
      return copy;
    },

    async close() {
      await Promise.all(copies.map(copy => copy.close()));
      await mail.close();
      await dropDatabase(databaseName);
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
