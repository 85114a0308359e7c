import { profileRequestSchema, settingsChangeSchema } from '@tidewren/core';
import type { FastifyRequest } from 'fastify';
import { ApiError } from '../apiError';
import type { ServerParts } from '../buildServer';
import type { Api } from '../http/api';
import { writeOnce, writerOf } from '../records/writeOnce';
import { eraseAccount, forgetSignUp } from './erase';
import { exportAccount } from './export';
import { changeSettings, putProfile } from './profile';
import { passesAgeRule } from './rules';

export function addAccountRoutes(api: Api, { database, apple }: ServerParts): void {
  /** Comes after the erase, which a failure here must not undo or hide. */
  async function revokeAtApple({ log }: FastifyRequest, refreshTokens: string[]) {
    for (const token of refreshTokens) {
      await apple?.revoke(token).catch(err => log.warn({ err }, 'Apple did not revoke a token'));
    }
  }

  api.put('/profile', { schema: { body: profileRequestSchema } }, async request => {
    if (!passesAgeRule(request.body, new Date())) {
      await revokeAtApple(request, await forgetSignUp(database, request.session.userId));
      throw new ApiError('under_age');
    }
    return writeOnce(database, writerOf(request), write => putProfile(write, request.body));
  });

  api.patch('/profile', { schema: { body: settingsChangeSchema } }, request =>
    writeOnce(database, writerOf(request), write => changeSettings(write, request.body)),
  );

  api.get('/export', ({ session }) => exportAccount(database, session.userId));

  api.delete('/account', async (request, reply) => {
    await revokeAtApple(request, await eraseAccount(database, request.session.userId));
    reply.status(204);
  });
}
