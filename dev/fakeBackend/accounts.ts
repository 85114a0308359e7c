import { SIGN_IN_CODE_LENGTH, type Profile, type SignInReply } from '@tidewren/core';
import { v4 as uuid } from 'uuid';
import { ApiError } from '../../server/src/apiError';
import { checkMailLimit, CODE_ALPHABET, judgeTry, tidyCode } from '../../server/src/auth/codeRules';
import type { SentCode } from '../../server/src/auth/codeRules';
import { createRecords, type Records } from './records';

export interface Account {
  email: string;
  profile: Profile | null;
  records: Records;
  appliedWrites: Set<string>;
}

interface MailedCode extends SentCode {
  code: string;
}

const randomCharacter = () =>
  CODE_ALPHABET.charAt(Math.floor(Math.random() * CODE_ALPHABET.length));

/** The accounts, and the codes and tokens that lead to them. */
export function createAccounts(now: () => Date) {
  const byEmail = new Map<string, Account>();
  const byToken = new Map<string, Account>();
  const codes = new Map<string, MailedCode[]>();

  /** Newest first. */
  const codesFor = (email: string) => codes.get(email) ?? [];

  function erase({ email }: Account) {
    byEmail.delete(email);
    codes.delete(email);
  }

  return {
    codesFor,
    erase,
    find: (email: string) => byEmail.get(email),

    mailCode(email: string) {
      checkMailLimit(codesFor(email), now());
      const code = Array.from({ length: SIGN_IN_CODE_LENGTH }, randomCharacter).join('');
      codes.set(email, [{ code, sentAt: now(), wrongTries: 0, used: false }, ...codesFor(email)]);
    },

    spendCode(email: string, typed: string) {
      const sent = codesFor(email);
      const match = sent.find(({ code }) => code === tidyCode(typed));
      const { refusal, changed } = judgeTry(sent, match, now());
      if (changed) {
        sent[0] = changed;
      }
      if (refusal) {
        throw new ApiError(refusal);
      }
    },

    signIn(email: string): SignInReply {
      const account = byEmail.get(email) ?? {
        email,
        profile: null,
        records: createRecords(),
        appliedWrites: new Set(),
      };
      const token = uuid();
      byEmail.set(email, account);
      byToken.set(token, account);
      return { token, profile: account.profile, email };
    },

    signOut(token: string) {
      byToken.delete(token);
    },

    ownerOf(token: string): Account {
      const account = byToken.get(token);
      if (!account) {
        throw new ApiError('unauthorized');
      }
      if (byEmail.get(account.email) !== account) {
        throw new ApiError('account_erased');
      }
      return account;
    },
  };
}

export type Accounts = ReturnType<typeof createAccounts>;
