import { dequal } from 'dequal';
import { findOverlap, lastHeldDay } from '../cycle/periods';
import type { Day } from '../days';
import type { ChatMessage } from '../records/chatMessage';
import { entriesOf, type DailyLog, type LogEntries } from '../records/dailyLog';
import { addEntries, addMissingEntries } from '../records/mergeLog';
import { isFromHealth, type Period, type PeriodDates } from '../records/period';
import type { FoundHistory, FoundLog, FoundPeriod } from './foundHistory';
import { SkipList, type Skipped } from './skipped';

export interface ExistingRecords {
  periods: readonly Period[];
  logOn(day: Day): DailyLog | null | undefined;
  messages: readonly ChatMessage[];
}

export interface ImportPlan {
  /** To add. Only those from Health keep an id. */
  periods: FoundPeriod[];
  /** Health periods that give way, because one of `periods` covers some of their days. */
  replacedPeriods: Period[];
  /** To save as they are. A day that had a log keeps its id, and holds the old and new entries. */
  logs: FoundLog[];
  /** To add, each under a new id: its old one may belong to a chat that was cleared. */
  messages: ChatMessage[];
  alreadyThere: { periods: number; logs: number; messages: number };
  /** What could not be read, then what gives way to the user's own records. */
  skipped: Skipped[];
}

const SINGLE_VALUES = ['flow', 'contraception', 'stress'] as const;
const LIMITED_FIELDS = ['exercise', 'meals', 'note'] as const;

/** A deleted period stays deleted, so one restored from a backup needs a new id. */
function withoutId(period: FoundPeriod): FoundPeriod {
  const copy = { ...period };
  delete copy.id;
  return copy;
}

/** Works out each open period's last day once, not once for every comparison. */
const heldDays = (periods: readonly PeriodDates[]): PeriodDates[] =>
  periods.map(period => ({ startDate: period.startDate, endDate: lastHeldDay(period) }));

/** Sorts periods into new and already there. One that overlaps an existing period is skipped. */
function comparePeriods(found: FoundPeriod[], existing: Period[], today: Day, skipped: SkipList) {
  // An open period runs to today, so it is the same as one that the file ends today.
  const datesOf = ({ startDate, endDate }: PeriodDates) => `${startDate} ${endDate ?? today}`;
  const existingDates = new Set(existing.map(datesOf));
  const existingIds = new Set<FoundPeriod['id']>(existing.map(period => period.id));
  const taken = heldDays(existing);

  const added: FoundPeriod[] = [];
  let alreadyThere = 0;
  for (const period of found) {
    if (existingIds.has(period.id) || existingDates.has(datesOf(period))) {
      alreadyThere += 1;
    } else if (findOverlap(period, taken)) {
      skipped.add('overlap', { day: period.startDate }, period.startDate);
    } else {
      added.push(period);
    }
  }
  return { added, alreadyThere };
}

/** The user's own periods go first. Those from Health, on either side, get the days left over. */
function planPeriods(
  found: FoundPeriod[],
  existing: readonly Period[],
  today: Day,
  skipped: SkipList,
) {
  const isOwn = (period: FoundPeriod) => !isFromHealth(period);
  const own = comparePeriods(found.filter(isOwn), existing.filter(isOwn), today, skipped);

  const newlyTaken = heldDays(own.added);
  const replaced = existing.filter(
    period => isFromHealth(period) && findOverlap(period, newlyTaken),
  );
  const remaining = existing.filter(period => !replaced.includes(period));
  const health = comparePeriods(found.filter(isFromHealth), remaining, today, skipped);

  return {
    added: [...own.added.map(withoutId), ...health.added],
    replaced,
    alreadyThere: own.alreadyThere + health.alreadyThere,
  };
}

function reportLeftOut(found: FoundLog, merged: LogEntries, skipped: SkipList) {
  const where = { day: found.date };
  for (const field of SINGLE_VALUES) {
    if (found[field] !== null && found[field] !== merged[field]) {
      skipped.add('alreadyLogged', where, field);
    }
  }
  const unlimited = addEntries(merged, found);
  for (const field of LIMITED_FIELDS) {
    if (unlimited[field].length > merged[field].length) {
      skipped.add('overLimit', where, field);
    }
  }
}

function planLogs(found: FoundLog[], existing: ExistingRecords, skipped: SkipList): FoundLog[] {
  return found.flatMap(log => {
    const logged = existing.logOn(log.date);
    if (!logged) {
      return [log];
    }
    const merged = addMissingEntries(logged, log);
    reportLeftOut(log, merged, skipped);
    const { id, date, source } = logged;
    return dequal(merged, entriesOf(logged)) ? [] : [{ ...merged, id, date, source }];
  });
}

/** A restored message has a new id, so it is known by when it was sent, by whom, and its text. */
const messageKey = ({ createdAt, role, text }: ChatMessage) =>
  `${Date.parse(createdAt)} ${role} ${text}`;

function planMessages(found: ChatMessage[], existing: readonly ChatMessage[]): ChatMessage[] {
  const known = new Set(existing.map(messageKey));
  return found.filter(message => !known.has(messageKey(message)));
}

/** What importing would change. What the user logged here wins, so a second import adds nothing. */
export function planImport(
  found: FoundHistory,
  existing: ExistingRecords,
  { today }: { today: Day },
): ImportPlan {
  const skipped = new SkipList();
  const periods = planPeriods(found.periods, existing.periods, today, skipped);
  const logs = planLogs(found.logs, existing, skipped);
  const messages = planMessages(found.messages, existing.messages);

  return {
    periods: periods.added,
    replacedPeriods: periods.replaced,
    logs,
    messages,
    alreadyThere: {
      periods: periods.alreadyThere,
      logs: found.logs.length - logs.length,
      messages: found.messages.length - messages.length,
    },
    skipped: [...found.skipped, ...skipped.items()],
  };
}
