import { addMissingEntries, LIMITS, mergeLogEdit } from '@tidewren/core';
import type { ChatMessage, DailyLog, Day, LogEntries, Period, Profile } from '@tidewren/core';
import {
  keepIfEqual,
  patchLogs,
  patchMessages,
  patchPeriods,
  type Patch,
} from '../store/records/patch';
import { logOn, messagesSince, type RecordsState } from '../store/records/records';
import type { Write } from './writes';

const replayProfile = (from: Profile, writes: Write[]) =>
  writes.reduce(
    (profile, write) =>
      write.kind === 'changeSettings' ? { ...profile, ...write.change } : profile,
    from,
  );

function replayPeriods(from: Period[], writes: Write[]) {
  const patch: Patch<Period> = new Map();
  for (const write of writes) {
    if (write.kind === 'savePeriod') {
      patch.set(write.period.id, write.period);
    } else if (write.kind === 'deletePeriod') {
      patch.set(write.period.id, null);
    } else if (write.kind === 'import') {
      write.periods.forEach(period => patch.set(period.id, period));
    }
  }
  return patchPeriods(from, patch);
}

function replayMessages(from: ChatMessage[], writes: Write[]) {
  const patch = new Map<string, ChatMessage>();
  let messages = from;
  for (const write of writes) {
    if (write.kind === 'saveMessage') {
      patch.set(write.message.id, write.message);
    } else if (write.kind === 'clearMessages') {
      messages = [];
      patch.clear();
    }
  }
  const [oldest] = [...patch.values()].map(message => message.createdAt).sort();
  if (oldest === undefined) {
    return messages;
  }
  // A changed message keeps its time, so none before the oldest of these is replaced.
  const recent = messagesSince(messages, oldest);
  return messages.slice(0, messages.length - recent.length).concat(patchMessages(recent, patch));
}

function replayLogs(from: RecordsState, writes: Write[], days: Day[]) {
  const patch: Patch<DailyLog> = new Map(days.map(day => [day, logOn(from, day) ?? null]));

  function merge(log: DailyLog, combine: (current: LogEntries) => LogEntries) {
    if (patch.has(log.date)) {
      const current = patch.get(log.date);
      const merged = current ? combine(current) : log;
      // Of two notes too long to join, this phone's shows until the server refuses it.
      const note = merged.note.length > LIMITS.noteLength ? log.note : merged.note;
      patch.set(log.date, { ...log, ...merged, note });
    }
  }

  for (const write of writes) {
    if (write.kind === 'saveLog') {
      merge(write.log, current => mergeLogEdit(current, write.base, write.log));
    } else if (write.kind === 'import') {
      write.logs.forEach(log => merge(log, current => addMissingEntries(current, log)));
    }
  }
  return patch;
}

interface Replay {
  from: RecordsState;
  writes: Write[];
  /** Only these days' logs are worked out again. */
  days: Day[];
}

/** Brings `shown` to what the server will hold once it has applied `writes` to `from`. */
export const replay = (shown: RecordsState, { from, writes, days }: Replay): RecordsState => ({
  profile: keepIfEqual(shown.profile, replayProfile(from.profile, writes)),
  periods: keepIfEqual(shown.periods, replayPeriods(from.periods, writes)),
  logs: patchLogs(shown.logs, replayLogs(from, writes, days)),
  messages: keepIfEqual(shown.messages, replayMessages(from.messages, writes)),
});
