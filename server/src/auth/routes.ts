import { appleRequestSchema, emailRequestSchema, verifyRequestSchema } from '@tidewren/core';
import { ApiError } from '../apiError';
import type { ServerParts } from '../buildServer';
import type { Database } from '../db/database';
import type { Api } from '../http/api';
import { limitPerMinute } from '../http/limitPerMinute';
import { signInWithApple } from './appleSignIn';
import { endSession, signInByEmail } from './sessions';
import { issueCode, spendCode, withdrawCode } from './signInCodes';
import { signInMail } from './signInMail';

/** Keeps one client from mailing address after address. Each address has its own limit too. */
const mailsPerMinute = (requestsPerMinute: number) => Math.max(10, requestsPerMinute / 20);

export function addSignInRoutes(
  api: Api,
  { database, mailer, apple, settings }: ServerParts,
): void {
  api.post(
    '/auth/email',
    {
      schema: { body: emailRequestSchema },
      onRequest: limitPerMinute(api, 'client', mailsPerMinute(settings.requestsPerMinute)),
    },
    async ({ body: { email } }, reply) => {
      const code = await issueCode(database, email);
      try {
        await mailer.send(signInMail(settings.publicUrl, email, code));
      } catch (cause) {
        await withdrawCode(database, email, code);
        throw new ApiError('mail_failed', { cause });
      }
      reply.status(204);
    },
  );

  api.post('/auth/verify', { schema: { body: verifyRequestSchema } }, async ({ body }) => {
    await spendCode(database, body.email, body.code);
    return signInByEmail(database, body.email);
  });

  api.post('/auth/apple', { schema: { body: appleRequestSchema } }, async ({ body }) => {
    if (!apple) {
      throw new ApiError('unavailable', { message: 'Apple sign-in is not set up on this server.' });
    }
    return signInWithApple(database, apple, body);
  });
}

export function addSignOutRoute(api: Api, db: Database): void {
  api.post('/auth/sign-out', async ({ session }, reply) => {
    await endSession(db, session);
    reply.status(204);
  });
}
