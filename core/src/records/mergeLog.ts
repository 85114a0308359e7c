import { dequal } from 'dequal';
import { joinMethods, splitMethods } from '../catalog/lifestyle';
import { LIMITS } from '../limits';
import { NO_ENTRIES, type LogEntries } from './dailyLog';

/** `items` less one match for each of `removed`, so two equal walks stay two. */
function without<Item>(items: Item[], removed: Item[]): Item[] {
  const rest = [...items];
  for (const item of removed) {
    const index = rest.findIndex(other => dequal(other, item));
    if (index >= 0) {
      rest.splice(index, 1);
    }
  }
  return rest;
}

function mergeList<Item>(stored: Item[], base: Item[], edited: Item[]): Item[] {
  if (dequal(base, edited)) {
    return stored;
  }
  // A change that both sides made counts once.
  const removed = without(without(base, edited), without(base, stored));
  const added = without(without(edited, base), without(stored, base));
  return [...without(stored, removed), ...added];
}

const holdsLines = (note: string, lines: string) => `\n${note}\n`.includes(`\n${lines}\n`);

function joinNotes(first: string, second: string): string {
  if (second === '' || holdsLines(first, second)) {
    return first;
  }
  return first === '' || holdsLines(second, first) ? second : `${first}\n${second}`;
}

function mergeNote(stored: string, base: string, edited: string): string {
  if (edited === base) {
    return stored;
  }
  return stored === base ? edited : joinNotes(stored, edited);
}

/**
 * Applies what changed from `base` to `edited` onto `stored`, so edits from two phones both
 * survive. Joined notes and lists can pass their limits: validate the result before storing it.
 */
export function mergeLogEdit(
  stored: LogEntries,
  base: LogEntries | null,
  edited: LogEntries,
): LogEntries {
  const before = base ?? NO_ENTRIES;
  const latest = <Field extends keyof LogEntries>(field: Field) =>
    edited[field] === before[field] ? stored[field] : edited[field];

  return {
    flow: latest('flow'),
    symptomIds: [...new Set(mergeList(stored.symptomIds, before.symptomIds, edited.symptomIds))],
    contraception: latest('contraception'),
    exercise: mergeList(stored.exercise, before.exercise, edited.exercise),
    meals: mergeList(stored.meals, before.meals, edited.meals),
    travel: latest('travel'),
    stress: latest('stress'),
    note: mergeNote(stored.note, before.note, edited.note),
  };
}

/**
 * Adds entries to a day and removes none; adding the same ones again changes nothing. A flow or
 * stress level replaces the day's. As with `mergeLogEdit`, the note can pass its limit.
 */
export function addEntries(log: LogEntries, added: Partial<LogEntries>): LogEntries {
  return {
    flow: added.flow ?? log.flow,
    symptomIds: [...new Set([...log.symptomIds, ...(added.symptomIds ?? [])])],
    contraception: joinMethods([log.contraception, added.contraception].flatMap(splitMethods)),
    exercise: mergeList(log.exercise, [], added.exercise ?? []),
    meals: mergeList(log.meals, [], added.meals ?? []),
    travel: log.travel || Boolean(added.travel),
    stress: added.stress ?? log.stress,
    note: joinNotes(log.note, added.note ?? ''),
  };
}

/** Fills in what a day lacks, as far as the limits allow. What the day already holds stays. */
export function addMissingEntries(log: LogEntries, added: LogEntries): LogEntries {
  const joined = addEntries(log, added);
  return {
    ...joined,
    flow: log.flow ?? added.flow,
    contraception: log.contraception ?? added.contraception,
    stress: log.stress ?? added.stress,
    exercise: joined.exercise.slice(0, LIMITS.itemsPerDay),
    meals: joined.meals.slice(0, LIMITS.itemsPerDay),
    note: joined.note.length <= LIMITS.noteLength ? joined.note : log.note,
  };
}
