import type { ExportFile, Period } from '@tidewren/core';

export const datesOf = ({ startDate, endDate }: Period) => `${startDate} to ${endDate}`;
export const linesOf = (note: string) => note.split('\n').filter(line => line !== '');

export const CYCLE_LENGTH_SLOT = 'cycle length';
export const contraceptionSlot = (date: string) => `contraception on ${date}`;
export const periodSlot = (period: Period) => `period ${period.id}`;

/** Each value that was saved in a slot, and the one that the user saw there at the time. */
type History = Map<string, string | null>;

const itemsIn = ({ logs, messages }: ExportFile) => [
  ...logs.flatMap(log => [...log.meals, ...log.symptomIds, ...new Set(linesOf(log.note))]),
  ...messages.map(message => message.text),
];

const slotsIn = ({ profiles, logs, periods }: ExportFile) =>
  new Map([
    [CYCLE_LENGTH_SLOT, String(profiles[0]?.defaultCycleLength)],
    ...logs.map(log => [contraceptionSlot(log.date), log.contraception] as const),
    ...periods.map(period => [periodSlot(period), datesOf(period)] as const),
  ]);

function valuesBefore(value: string, history: History): string[] {
  const seen = history.get(value);
  return seen ? [seen, ...valuesBefore(seen, history)] : [];
}

export type Ledger = ReturnType<typeof createLedger>;

/**
 * What the user did and was told, to judge the end by. It uses none of the app's merging. An item
 * (a meal, symptom, note line or message) is added only once in a run, and a slot (a single value
 * or a period) never gets the same value twice, so each can be traced.
 */
export function createLedger() {
  const items = new Map<string, 'kept' | 'removed' | 'either'>();
  const slots = new Map<string, History>();
  const deletedSlots = new Set<string>();
  const refusals = new Set<string>();

  function itemProblems(found: string[]): string[] {
    return [...items].flatMap(([item, fate]) => {
      const count = found.filter(other => other === item).length;
      const isRight = fate === 'either' || count === (fate === 'kept' ? 1 : 0);
      return isRight ? [] : `"${item.slice(0, 24)}" was ${fate}, and is there ${count} times`;
    });
  }

  function slotProblems(slot: string, history: History, found: string | null): string[] {
    if (deletedSlots.has(slot)) {
      return found ? [`${slot} was deleted, and is back`] : [];
    }
    const replaced = new Set(history.values());
    const stands = (value: string) =>
      found !== null && history.has(found) && !valuesBefore(value, history).includes(found);
    return [...history.keys()]
      .filter(value => !replaced.has(value) && !refusals.has(slot + value) && !stands(value))
      .map(value => `${slot} was set to ${value}, and ends as the earlier ${found}`);
  }

  return {
    added: (item: string) => items.set(item, 'kept'),
    removed: (item: string) => items.set(item, 'removed'),
    /** A later edit may have replaced it. */
    excuse(item: string) {
      if (items.get(item) === 'kept') {
        items.set(item, 'either');
      }
    },
    items: () => [...items.keys()],

    wasSet: (slot: string, value: string) => slots.get(slot)?.has(value) ?? false,
    set(slot: string, value: string, seen: string | null) {
      slots.set(slot, (slots.get(slot) ?? new Map()).set(value, seen));
    },
    deleted: (slot: string) => deletedSlots.add(slot),
    toldOfRefusal: (slot: string, value: string) => refusals.add(slot + value),

    problemsIn(end: ExportFile): string[] {
      const found = slotsIn(end);
      return [
        ...itemProblems(itemsIn(end)),
        ...[...slots].flatMap(([slot, history]) =>
          slotProblems(slot, history, found.get(slot) ?? null),
        ),
      ];
    },
  };
}
