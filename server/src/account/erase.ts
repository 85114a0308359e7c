import { forgetAppleIdentities } from '../auth/appleSignIn';
import { forgetCodes } from '../auth/signInCodes';
import type { Database } from '../db/database';

type AppleTokensToRevoke = string[];

/** The foreign keys delete the user's records, and cut their token hashes loose to answer 410. */
async function deleteUser(trx: Database, userId: string): Promise<AppleTokensToRevoke> {
  const appleTokens = await forgetAppleIdentities(trx, userId);
  const user = await trx
    .deleteFrom('users')
    .where('id', '=', userId)
    .returning('email')
    .executeTakeFirst();
  if (user?.email) {
    await forgetCodes(trx, user.email);
  }
  return appleTokens;
}

export const eraseAccount = (db: Database, userId: string): Promise<AppleTokensToRevoke> =>
  db.transaction().execute(trx => deleteUser(trx, userId));

const signUps = (db: Database) => db.selectFrom('users').select('id').where('profile', 'is', null);

/** Removes a user who has no profile, token hashes and all. One who has a profile is left alone. */
export const forgetSignUp = (db: Database, userId: string): Promise<AppleTokensToRevoke> =>
  db.transaction().execute(async trx => {
    const signUp = await signUps(trx).where('id', '=', userId).forUpdate().executeTakeFirst();
    if (!signUp) {
      return [];
    }
    await trx.deleteFrom('sessions').where('user_id', '=', userId).execute();
    return deleteUser(trx, userId);
  });

export async function forgetAbandonedSignUps(db: Database, lastSeenBefore: Date): Promise<void> {
  for (const { id } of await signUps(db).where('signed_in_at', '<', lastSeenBefore).execute()) {
    await forgetSignUp(db, id);
  }
}
