import {
  appleRequestSchema,
  batchRequestSchema,
  chatMessageSchema,
  chatRequestSchema,
  emailRequestSchema,
  logWriteSchema,
  periodWriteSchema,
  profileRequestSchema,
  settingsChangeSchema,
  sortPeriods,
  syncQuerySchema,
  verifyRequestSchema,
} from '@tidewren/core';
import { v4 as uuid } from 'uuid';
import type { ZodType } from 'zod';
import { newProfile, passesAgeRule, toExportFile } from '../../server/src/account/rules';
import { ApiError, invalidField } from '../../server/src/apiError';
import { addImportedLog, applyLogWrite, checkIdsAgree } from '../../server/src/records/rules';
import type { Account, Accounts } from './accounts';
import { CANNED, cannedReply } from './cannedAssistant';
import type { FakeRequest } from './transport';

/** Whose account any Apple identity token opens. */
const APPLE_EMAIL = 'apple@tidewren.test';

interface Call extends FakeRequest {
  accounts: Accounts;
  now: Date;
  /** The `:id` in the path. */
  id: string;
}

/** Returns the reply's body, or nothing for a 204. */
type Route = (call: Call) => unknown;

/** Runs a change unless the request's Idempotency-Key was applied before. */
type Once = (change: () => void) => void;
type AccountRoute = (call: Call, account: Account, once: Once) => unknown;

function read<Value>(schema: ZodType<Value>, input: unknown): Value {
  const { data, error } = schema.safeParse(input);
  if (error) {
    throw invalidField(error.issues[0]?.path ?? [], error.issues[0]?.message);
  }
  return data;
}

function readRecord<Value extends { id: string }>(schema: ZodType<Value>, call: Call): Value {
  const record = read(schema, call.body);
  checkIdsAgree(call, record);
  return record;
}

const signedIn =
  (route: AccountRoute): Route =>
  call => {
    const account = call.accounts.ownerOf(call.token);
    const key = `${call.method} ${call.path} ${call.idempotencyKey ?? uuid()}`;
    return route(call, account, change => {
      if (!account.appliedWrites.has(key)) {
        change();
        account.appliedWrites.add(key);
      }
    });
  };

function profileOf({ profile }: Account) {
  if (!profile) {
    throw new ApiError('profile_required');
  }
  return profile;
}

const withProfile = (route: AccountRoute): Route =>
  signedIn((call, account, once) => {
    profileOf(account);
    return route(call, account, once);
  });

const ROUTES: Record<string, Route> = {
  'GET /health': () => ({ status: 'ok' }),

  'POST /auth/email': ({ accounts, body }) =>
    accounts.mailCode(read(emailRequestSchema, body).email),

  'POST /auth/verify': ({ accounts, body }) => {
    const { email, code } = read(verifyRequestSchema, body);
    accounts.spendCode(email, code);
    return accounts.signIn(email);
  },

  'POST /auth/apple': ({ accounts, body }) => {
    read(appleRequestSchema, body);
    return accounts.signIn(APPLE_EMAIL);
  },

  'POST /auth/sign-out': signedIn(({ accounts, token }) => accounts.signOut(token)),

  'PUT /profile': signedIn(({ accounts, body, now, token }, account, once) => {
    const answers = read(profileRequestSchema, body);
    if (!passesAgeRule(answers, now)) {
      if (!account.profile) {
        accounts.erase(account);
        accounts.signOut(token);
      }
      throw new ApiError('under_age');
    }
    once(() => {
      account.profile = { ...(account.profile ?? newProfile(uuid(), answers, now)), ...answers };
    });
    return account.profile;
  }),

  'PATCH /profile': signedIn(({ body }, account, once) => {
    once(() => {
      account.profile = { ...profileOf(account), ...read(settingsChangeSchema, body) };
    });
    return account.profile;
  }),

  'GET /sync': signedIn(({ query }, { profile, records }) => ({
    profile,
    ...records.pageAfter(read(syncQuerySchema, query).since),
  })),

  'PUT /logs/:id': withProfile((call, { records }, once) => {
    const log = readRecord(logWriteSchema, call);
    once(() => records.mergeLog(log, applyLogWrite));
    return records.logOn(log.date);
  }),

  'PUT /periods/:id': withProfile((call, { records }, once) => {
    const period = readRecord(periodWriteSchema, call);
    once(() => {
      if (!records.putPeriod(period)) {
        throw new ApiError('period_overlap');
      }
    });
    return records.period(period.id);
  }),

  'DELETE /periods/:id': withProfile(({ id }, { records }) => records.deletePeriod(id)),

  'PUT /messages/:id': withProfile((call, { records }, once) => {
    const message = readRecord(chatMessageSchema, call);
    once(() => records.putMessage(message));
    return records.message(message.id);
  }),

  'DELETE /messages': withProfile((_call, { records }, once) => once(records.clearMessages)),

  'POST /batch': withProfile(({ body }, { records }, once) => {
    const { periods, logs } = read(batchRequestSchema, body);
    once(() => {
      periods.filter(({ id }) => !records.period(id)).forEach(records.putPeriod);
      logs.forEach(log => records.mergeLog(log, addImportedLog));
    });
    return {
      periods: sortPeriods(periods.flatMap(({ id }) => records.period(id) ?? [])),
      logs: [...new Set(logs.map(({ date }) => records.logOn(date)))],
    };
  }),

  'GET /export': signedIn((_call, { profile, records }) => toExportFile(profile, records.all())),
  'DELETE /account': signedIn(({ accounts }, account) => accounts.erase(account)),

  'POST /chat': signedIn(({ body }) => cannedReply(read(chatRequestSchema, body))),
  'POST /transcribe': signedIn(() => ({ text: CANNED.transcript })),
  'GET /capabilities': () => ({ voice: true }),
};

export function answer(request: FakeRequest, accounts: Accounts, now: Date): unknown {
  const { method, path } = request;
  const [, resource, id = ''] = path.split('/');
  const route = ROUTES[`${method} ${path}`] ?? ROUTES[`${method} /${resource}/:id`];
  if (!route) {
    throw new ApiError('not_found');
  }
  return route({ ...request, accounts, now, id });
}
