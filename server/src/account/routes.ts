import { profileRequestSchema, settingsChangeSchema } from '@tidewren/core';
import { ApiError } from '../apiError';
import { appleRefreshTokens } from '../auth/appleSignIn';
import type { ServerParts } from '../buildServer';
import type { Api } from '../http/api';
import { writeOnce, writerOf } from '../records/writeOnce';
import { eraseAccount, forgetSignUp } from './erase';
import { exportAccount } from './export';
import { changeSettings, putProfile } from './profile';
import { passesAgeRule } from './rules';

export function addAccountRoutes(api: Api, { database, apple }: ServerParts): void {
  api.put('/profile', { schema: { body: profileRequestSchema } }, async request => {
    if (!passesAgeRule(request.body, new Date())) {
      await forgetSignUp(database, request.session.userId);
      throw new ApiError('under_age');
    }
    return writeOnce(database, writerOf(request), write => putProfile(write, request.body));
  });

  api.patch('/profile', { schema: { body: settingsChangeSchema } }, request =>
    writeOnce(database, writerOf(request), write => changeSettings(write, request.body)),
  );

  api.get('/export', ({ session }) => exportAccount(database, session.userId));

  api.delete('/account', async ({ session, log }, reply) => {
    const refreshTokens = await appleRefreshTokens(database, session.userId);
    await eraseAccount(database, session.userId);
    for (const token of refreshTokens) {
      await apple?.revoke(token).catch(err => log.warn({ err }, 'Apple did not revoke a token'));
    }
    reply.status(204);
  });
}
