import { randomInt } from 'node:crypto';
import { SIGN_IN_CODE_LENGTH } from '@tidewren/core';
import { sql } from 'kysely';
import { ApiError } from '../apiError';
import type { Database } from '../db/database';
import { sha256 } from '../sha256';
import { checkMailLimit, CODE_ALPHABET, judgeTry, tidyCode } from './codeRules';

const randomCharacter = () => CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length));

const hashCode = (email: string, code: string) => sha256(`${email} ${code}`);

/** Other requests for this address, on any server copy, wait until the transaction ends. */
async function lockCodes(trx: Database, email: string) {
  const emailHash = sha256(email);
  await sql`select pg_advisory_xact_lock(hashtext(${emailHash}))`.execute(trx);
  return trx
    .selectFrom('sign_in_codes')
    .select(['id', 'code_hash as hash', 'sent_at as sentAt', 'wrong_tries as wrongTries', 'used'])
    .where('email_hash', '=', emailHash)
    .orderBy('id', 'desc')
    .execute();
}

export async function issueCode(db: Database, email: string): Promise<string> {
  const code = Array.from({ length: SIGN_IN_CODE_LENGTH }, randomCharacter).join('');
  await db.transaction().execute(async trx => {
    checkMailLimit(await lockCodes(trx, email), new Date());
    await trx
      .insertInto('sign_in_codes')
      .values({ email_hash: sha256(email), code_hash: hashCode(email, code) })
      .execute();
  });
  return code;
}

/** For a code that was never delivered: the one before it works again, and no mail is counted. */
export async function withdrawCode(db: Database, email: string, code: string): Promise<void> {
  await db
    .deleteFrom('sign_in_codes')
    .where('email_hash', '=', sha256(email))
    .where('code_hash', '=', hashCode(email, code))
    // Guesses made in the meantime stay counted.
    .where('wrong_tries', '=', 0)
    .execute();
}

export async function spendCode(db: Database, email: string, typed: string): Promise<void> {
  const typedHash = hashCode(email, tidyCode(typed));
  const { refusal } = await db.transaction().execute(async trx => {
    const codes = await lockCodes(trx, email);
    const match = codes.find(code => code.hash === typedHash);
    const verdict = judgeTry(codes, match, new Date());
    if (verdict.changed) {
      const { id, wrongTries, used } = verdict.changed;
      await trx
        .updateTable('sign_in_codes')
        .set({ wrong_tries: wrongTries, used })
        .where('id', '=', id)
        .execute();
    }
    return verdict;
  });
  // Thrown after the commit, so that a wrong try stays counted.
  if (refusal) {
    throw new ApiError(refusal);
  }
}

export async function forgetCodes(db: Database, email: string): Promise<void> {
  await db.deleteFrom('sign_in_codes').where('email_hash', '=', sha256(email)).execute();
}
