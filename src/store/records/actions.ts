import { checkPeriod, entriesOf, isFromHealth, NO_ENTRIES, toStorableText } from '@tidewren/core';
import type { ChatMessage, DailyLog, Day, LogEntries } from '@tidewren/core';
import type { Period, PeriodProblem, SettingsChange } from '@tidewren/core';
import { dequal } from 'dequal';
import { v4 as uuid } from 'uuid';
import type { Clock } from '../../services/clock';
import type { Replica } from '../../sync/replica';
import { logOn, messagesSince } from './records';

const storableEntries = (entries: LogEntries): LogEntries => ({
  ...entriesOf(entries),
  contraception: entries.contraception && toStorableText(entries.contraception),
  exercise: entries.exercise.map(({ type, minutes }) => ({ type: toStorableText(type), minutes })),
  meals: entries.meals.map(toStorableText),
  note: toStorableText(entries.note),
});

export type RecordActions = ReturnType<typeof recordActions>;

/** Each action changes the records at once. Storing and sending follow by themselves. */
export function recordActions(replica: Replica, clock: Clock) {
  const shown = replica.records.getState;

  /** A new message goes after the last one, whatever this phone's clock says. */
  function timeOf({ id, createdAt }: ChatMessage): string {
    const { messages } = shown();
    const last = messages.at(-1);
    const earliest = last ? Date.parse(last.createdAt) + 1 : 0;
    const sinceWritten = messagesSince(messages, new Date(createdAt).toISOString());
    return (
      sinceWritten.find(message => message.id === id)?.createdAt ??
      new Date(Math.max(Date.parse(createdAt), earliest)).toISOString()
    );
  }

  return {
    /** `base` is what the form opened with, so that an edit pulled since then survives. */
    saveLog(
      date: Day,
      entries: LogEntries,
      source: DailyLog['source'],
      base: LogEntries = logOn(shown(), date) ?? NO_ENTRIES,
    ): void {
      const edited = storableEntries(entries);
      if (dequal(edited, entriesOf(base))) {
        return;
      }
      const id = logOn(shown(), date)?.id ?? uuid();
      const log = { ...edited, id, date, source, updatedAt: clock.now().toISOString() };
      replica.edit({ kind: 'saveLog', log, base: entriesOf(base) });
    },

    /** Saves nothing when it returns a problem. */
    savePeriod(period: Period): PeriodProblem | null {
      const { periods } = shown();
      const ownInReach = periods
        .filter(({ endDate }) => endDate === null || endDate >= period.startDate)
        .filter(other => !isFromHealth(other));
      const problem = checkPeriod(period, { periods: ownInReach, today: clock.today() });
      if (problem) {
        return problem;
      }
      if (isFromHealth(period)) {
        const confirmed = periods.find(other => other.id === period.id && !isFromHealth(other));
        if (confirmed) {
          return { kind: 'overlap', other: confirmed };
        }
        replica.settle({ periods: [period] });
      } else {
        replica.edit({ kind: 'savePeriod', period });
      }
      return null;
    },

    /** A deleted period stays deleted: to undo this, save it under a new id. */
    deletePeriod(id: string): void {
      const period = shown().periods.find(other => other.id === id);
      if (period && isFromHealth(period)) {
        replica.settle({ deleted: [{ type: 'period', id }] });
      } else if (period) {
        replica.edit({ kind: 'deletePeriod', period });
      }
    },

    changeSettings(change: SettingsChange): void {
      replica.edit({ kind: 'changeSettings', change });
    },

    /** To change a message, pass it again with the same id and time. */
    saveMessage(message: ChatMessage): void {
      replica.edit({
        kind: 'saveMessage',
        message: { ...message, text: toStorableText(message.text), createdAt: timeOf(message) },
      });
    },

    clearMessages(): void {
      replica.edit({ kind: 'clearMessages' });
    },
  };
}
