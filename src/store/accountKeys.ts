import { NOTICES } from '../sync/notices';
import { QUEUE } from '../sync/queue';
import { DELETION } from '../sync/syncStore';

const ACCOUNTS = 'accounts/';

export const accountPrefix = (uid: string) => `${ACCOUNTS}${uid}/`;

/** What an expired session of another account left behind, apart from what it has yet to send. */
export function isLeftByAnother(uid: string, key: string): boolean {
  const [, owner = ''] = key.split('/');
  const isUnsent = [QUEUE, NOTICES, DELETION].some(name =>
    key.startsWith(accountPrefix(owner) + name),
  );
  return key.startsWith(ACCOUNTS) && owner !== uid && !isUnsent;
}
