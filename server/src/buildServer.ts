import { sql } from 'kysely';
import { addAccountRoutes } from './account/routes';
import type { LanguageModel } from './assistant/model/languageModel';
import { addChatRoute } from './assistant/routes';
import type { AppleVerifier } from './auth/appleVerifier';
import { addLinkRoutes } from './auth/linkRoutes';
import type { Mailer } from './auth/mailer';
import { addSignInRoutes, addSignOutRoute } from './auth/routes';
import { requireSession } from './auth/sessions';
import type { Database } from './db/database';
import { createApi, type Api } from './http/api';
import { limitPerMinute } from './http/limitPerMinute';
import type { LogOutput } from './http/logging';
import { addRecordRoutes } from './records/routes';
import type { Settings } from './settings';
import { addCapabilitiesRoute, addTranscribeRoute } from './speech/routes';
import type { SpeechEngine } from './speech/speechEngine';

/** Everything outside the server's own code. `main.ts` hands in the real ones. */
export interface ServerParts {
  settings: Settings;
  database: Database;
  mailer: Mailer;
  /** Null when Sign in with Apple is not set up. */
  apple: AppleVerifier | null;
  /** Null when none is set up: every reply is then composed from the facts and the articles. */
  languageModel: LanguageModel | null;
  /** Null when voice is not set up. */
  speechEngine: SpeechEngine | null;
  /** Nothing is logged without it. */
  log?: LogOutput;
}

export function buildServer(parts: ServerParts): Api {
  const { settings, database } = parts;
  const server = createApi(settings.trustedProxies, parts.log);

  server.get('/health', async () => {
    await sql`select 1`.execute(database);
    return { status: 'ok' };
  });

  server.register(async (open: Api) => {
    open.addHook('onRequest', limitPerMinute(open, 'client', settings.requestsPerMinute));
    addSignInRoutes(open, parts);
    addLinkRoutes(open, settings);
    addCapabilitiesRoute(open, parts);

    open.register(async (signedIn: Api) => {
      requireSession(signedIn, database);
      addSignOutRoute(signedIn, database);
      addAccountRoutes(signedIn, parts);
      addRecordRoutes(signedIn, database);
      addChatRoute(signedIn, parts);
      addTranscribeRoute(signedIn, parts);
    });
  });
  return server;
}
