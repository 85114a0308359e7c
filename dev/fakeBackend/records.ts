import { findOverlap } from '@tidewren/core';
import type { ChatMessage, DailyLog, Day, Period } from '@tidewren/core';
import { v4 as uuid } from 'uuid';
import { blankLog, reopensProposal } from '../../server/src/records/rules';
import { PAGE_SIZE, toSyncPage, type Change } from '../../server/src/records/syncPage';

type ChangeOf<Type> = Extract<Change, { type: Type }>;

/** One account's periods, logs and messages. */
export function createRecords() {
  const logs = new Map<Day, ChangeOf<'log'>>();
  const logIds = new Set<string>();
  const periods = new Map<string, ChangeOf<'period'>>();
  const messages = new Map<string, ChangeOf<'message'>>();
  let cursor = 0;

  const changesAfter = (after: number) =>
    [...logs.values(), ...periods.values(), ...messages.values()]
      .filter(change => change.cursor > after)
      .sort((a, b) => a.cursor - b.cursor);

  const storePeriod = (id: string, record: Period | null) =>
    periods.set(id, { type: 'period', id, record, cursor: ++cursor });

  const storeMessage = (id: string, record: ChatMessage | null) =>
    messages.set(id, { type: 'message', id, record, cursor: ++cursor });

  return {
    logOn: (day: Day) => logs.get(day)?.record,
    period: (id: string) => periods.get(id)?.record,
    message: (id: string) => messages.get(id)?.record,
    all: () => toSyncPage(changesAfter(0), 0),

    pageAfter(since: number) {
      const after = since > cursor ? 0 : since;
      return toSyncPage(changesAfter(after).slice(0, PAGE_SIZE), after);
    },

    mergeLog<Sent extends DailyLog>(sent: Sent, merge: (stored: DailyLog, sent: Sent) => DailyLog) {
      const id = logIds.has(sent.id) ? uuid() : sent.id;
      const record = merge(logs.get(sent.date)?.record ?? blankLog({ ...sent, id }), sent);
      logs.set(record.date, { type: 'log', id: record.id, record, cursor: ++cursor });
      logIds.add(record.id);
    },

    /** False when it overlaps another. A deleted period stays deleted. */
    putPeriod(period: Period): boolean {
      if (periods.get(period.id)?.record === null) {
        return true;
      }
      const live = [...periods.values()].flatMap(change => change.record ?? []);
      const others = live.filter(other => other.id !== period.id);
      if (findOverlap(period, others)) {
        return false;
      }
      storePeriod(period.id, period);
      return true;
    },

    deletePeriod(id: string) {
      storePeriod(id, null);
    },

    putMessage(message: ChatMessage) {
      const stored = messages.get(message.id);
      if (!stored || (stored.record && !reopensProposal(stored.record, message))) {
        storeMessage(message.id, message);
      }
    },

    clearMessages() {
      for (const { id } of [...messages.values()].filter(change => change.record)) {
        storeMessage(id, null);
      }
    },
  };
}

export type Records = ReturnType<typeof createRecords>;
