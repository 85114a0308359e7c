import type { ChatMessage, DailyLog, Period, SyncReply } from '@tidewren/core';

export const PAGE_SIZE = 1000;

/** A record as it now stands. Null when it was deleted. */
export type Change = { id: string; cursor: number } & (
  | { type: 'log'; record: DailyLog }
  | { type: 'period'; record: Period | null }
  | { type: 'message'; record: ChatMessage | null }
);

type SyncPage = Omit<SyncReply, 'profile'>;

/** `changes` are those after the cursor `after`, in cursor order. */
export function toSyncPage(changes: Change[], after: number): SyncPage {
  const page: SyncPage = {
    periods: [],
    logs: [],
    messages: [],
    deleted: [],
    cursor: changes.at(-1)?.cursor ?? after,
    hasMore: changes.length >= PAGE_SIZE,
  };
  for (const change of changes) {
    if (change.type === 'log') {
      page.logs.push(change.record);
    } else if (change.record === null) {
      page.deleted.push({ type: change.type, id: change.id });
    } else if (change.type === 'period') {
      page.periods.push(change.record);
    } else {
      page.messages.push(change.record);
    }
  }
  return page;
}
