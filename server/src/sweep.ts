import { forgetAbandonedSignUps } from './account/erase';
import { TOKEN_LIFETIME } from './auth/sessions';
import type { Database } from './db/database';
import { ago, DAY } from './time';

/** A phone that is away for this long still learns of an erase, and its retry still counts once. */
const LONGEST_ABSENCE = 365 * DAY;

/** Removes what nothing needs any more. Safe to run from several server copies at once. */
export async function sweep(db: Database): Promise<void> {
  const yesterday = ago(DAY);
  await forgetAbandonedSignUps(db, yesterday);
  await db.deleteFrom('sign_in_codes').where('sent_at', '<', yesterday).execute();
  await db.deleteFrom('used_apple_nonces').where('expires_at', '<', yesterday).execute();
  await db.deleteFrom('applied_writes').where('applied_at', '<', ago(LONGEST_ABSENCE)).execute();
  await db
    .deleteFrom('sessions')
    .where('used_at', '<', ago(TOKEN_LIFETIME))
    .where(eb => eb('user_id', 'is not', null).or('used_at', '<', ago(LONGEST_ABSENCE)))
    .execute();
}
