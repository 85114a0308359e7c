import {
  compareDays,
  joinMethods,
  LIMITS,
  splitMethods,
  type Day,
  type ProposedLog,
} from '@tidewren/core';
import { MORE_EXACT } from './vocabulary';

/** Each proposal is a card to confirm, so a message that names more days keeps the latest. */
const MOST_PROPOSALS = 14;

const distinct = <Item>(first: Item[] = [], second: Item[]) => [...new Set([...first, ...second])];

/** Lists grow; of two flows or stress levels, the one said last stands. */
function combine(log: ProposedLog, more: ProposedLog): ProposedLog {
  const { symptomIds, exercise, meals, contraception } = more;
  return {
    ...log,
    ...more,
    ...(symptomIds && { symptomIds: distinct(log.symptomIds, symptomIds) }),
    ...(exercise && {
      exercise: [...(log.exercise ?? []), ...exercise].slice(0, LIMITS.itemsPerDay),
    }),
    ...(meals && { meals: distinct(log.meals, meals).slice(0, LIMITS.itemsPerDay) }),
    ...(contraception && {
      contraception: joinMethods([...splitMethods(log.contraception), contraception]),
    }),
  };
}

/** "migraine, my head is pounding" is one symptom. */
function withoutVaguerSymptoms(log: ProposedLog): ProposedLog {
  const { symptomIds } = log;
  return symptomIds
    ? {
        ...log,
        symptomIds: symptomIds.filter(
          id => !MORE_EXACT[id]?.some(other => symptomIds.includes(other)),
        ),
      }
    : log;
}

/** One proposal a day, oldest first. */
export function gatherByDay(entries: ProposedLog[]): ProposedLog[] {
  const logs = new Map<Day, ProposedLog>();
  for (const entry of entries) {
    logs.set(entry.date, combine(logs.get(entry.date) ?? { date: entry.date }, entry));
  }
  return [...logs.values()]
    .map(withoutVaguerSymptoms)
    .sort((a, b) => compareDays(a.date, b.date))
    .slice(-MOST_PROPOSALS);
}
