import { LIMITS, SYMPTOM_IDS, type Day, type LogEntries } from '@tidewren/core';
import type { Dice } from './dice';
import { contraceptionSlot, linesOf, type Ledger } from './ledger';

type LogEdit = (seen: LogEntries, date: Day) => Partial<LogEntries>;

/** Gives a function that makes up one change to a day's log, and enters it in the ledger. */
export function logEditor(
  dice: Dice,
  ledger: Ledger,
  uniqueText: (kind: string) => string,
): LogEdit {
  function plus<Item extends string>(items: Item[], item: Item): Item[] {
    ledger.added(item);
    return [...items, item];
  }

  function minusOne<Item extends string>(items: Item[]): Item[] {
    if (items.length === 0) {
      return items;
    }
    const item = dice.pick(items);
    ledger.removed(item);
    return items.filter(other => other !== item);
  }

  const unusedSymptom = () => dice.pick(SYMPTOM_IDS.filter(id => !ledger.items().includes(id)));

  const setContraception: LogEdit = (seen, date) => {
    const contraception = uniqueText('method');
    ledger.set(contraceptionSlot(date), contraception, seen.contraception);
    return { contraception };
  };

  const writeNote: LogEdit = seen => {
    // Two long lines are too long to join.
    const line = uniqueText('line').padEnd(dice.chance(30) ? 600 : 0, '.');
    const startsOver = dice.chance(20) || seen.note.length + line.length >= LIMITS.noteLength;
    if (startsOver) {
      linesOf(seen.note).forEach(ledger.excuse);
    }
    return { note: plus(startsOver ? [] : linesOf(seen.note), line).join('\n') };
  };

  const edits: [number, LogEdit][] = [
    [3, seen => ({ meals: plus(seen.meals, uniqueText('meal')) })],
    [1, seen => ({ meals: minusOne(seen.meals) })],
    [2, seen => ({ symptomIds: plus(seen.symptomIds, unusedSymptom()) })],
    [1, seen => ({ symptomIds: minusOne(seen.symptomIds) })],
    [2, setContraception],
    [3, writeNote],
  ];
  return (seen, date) => dice.weighted(edits)(seen, date);
}
