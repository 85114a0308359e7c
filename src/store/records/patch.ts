import { findOverlap, isFromHealth, monthOf } from '@tidewren/core';
import type { ChatMessage, DailyLog, Period } from '@tidewren/core';
import { dequal } from 'dequal';
import { groupBy } from 'es-toolkit/array';
import sortedIndexBy from 'es-toolkit/compat/sortedIndexBy';
import type { RecordsState } from './records';

/** New versions of records by id, or by day for logs. Null removes one. */
export type Patch<Item> = Map<string, Item | null>;

/** What has not changed keeps its identity, so it is neither drawn nor stored again. */
export const keepIfEqual = <Value>(before: Value, after: Value): Value =>
  dequal(before, after) ? before : after;

function patchSorted<Item>(
  items: Item[],
  patch: Patch<Item>,
  keyOf: (item: Item) => string,
  orderOf: (item: Item) => string,
): Item[] {
  if (patch.size === 0) {
    return items;
  }
  const patched = items.filter(item => !patch.has(keyOf(item)));
  patch.forEach(item => {
    if (item) {
      patched.splice(sortedIndexBy(patched, item, orderOf), 0, item);
    }
  });
  return keepIfEqual(items, patched);
}

/** A period also displaces any Health period that it overlaps. */
export function patchPeriods(periods: Period[], patch: Patch<Period>): Period[] {
  const fromHealth = patch.size > 0 ? periods.filter(isFromHealth) : [];
  const saved = [...patch.values()].filter(period => period !== null);
  const displaced = fromHealth
    .filter(period => findOverlap(period, saved))
    .map(({ id }): [string, null] => [id, null]);
  return patchSorted(
    periods,
    new Map([...displaced, ...patch]),
    period => period.id,
    period => period.startDate,
  );
}

/** The id breaks ties, so every phone shows the same order. */
export const patchMessages = (messages: ChatMessage[], patch: Patch<ChatMessage>): ChatMessage[] =>
  patchSorted(
    messages,
    patch,
    message => message.id,
    message => message.createdAt + message.id,
  );

const dateOf = (log: DailyLog) => log.date;

export function patchLogs(
  logs: RecordsState['logs'],
  patch: Patch<DailyLog>,
): RecordsState['logs'] {
  const changed: RecordsState['logs'] = {};
  for (const [month, days] of Object.entries(groupBy([...patch], ([day]) => monthOf(day)))) {
    const before = logs[month] ?? [];
    const after = patchSorted(before, new Map(days), dateOf, dateOf);
    if (after !== before) {
      changed[month] = after;
    }
  }
  return Object.keys(changed).length > 0 ? { ...logs, ...changed } : logs;
}
