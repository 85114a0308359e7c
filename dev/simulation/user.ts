import { addDays, CYCLE_LENGTH, NO_ENTRIES } from '@tidewren/core';
import type { Day, LogEntries, Period } from '@tidewren/core';
import { logOn } from '../../src/store';
import { aLog, aMessage, aPeriod } from '../testing/factories';
import type { Dice } from './dice';
import type { HeadlessPhone } from './headlessPhone';
import { CYCLE_LENGTH_SLOT, datesOf, linesOf, periodSlot, type Ledger } from './ledger';
import { logEditor } from './logEdits';

// Few days, so that the phones often edit the same log, and periods often overlap.
const LOG_DAYS = ['2020-01-30', '2020-01-31', '2020-02-01'];
const PERIOD_DAYS = 40;

type Edit = (phone: HeadlessPhone) => unknown;

/** One person with several phones. All that they save, and are told, goes in the ledger. */
export function createUser(dice: Dice, ledger: Ledger) {
  let textCount = 0;
  const uniqueText = (kind: string) => `${kind} ${++textCount}`;
  const editLog = logEditor(dice, ledger, uniqueText);
  const openForms = new Map<HeadlessPhone, { date: Day; base: LogEntries }>();

  function newForm(phone: HeadlessPhone) {
    const date = dice.pick(LOG_DAYS);
    return { date, base: logOn(phone.records(), date) ?? NO_ENTRIES };
  }

  const leaveFormOpen: Edit = phone => openForms.set(phone, newForm(phone));

  const saveLog: Edit = phone => {
    const { date, base } = openForms.get(phone) ?? newForm(phone);
    openForms.delete(phone);
    phone.account().saveLog(date, { ...base, ...editLog(base, date) }, 'manual', base);
  };

  const importLogs: Edit = phone => {
    const logs = LOG_DAYS.map(date => aLog(date, { meals: [uniqueText('meal')] }));
    logs.flatMap(log => log.meals).forEach(ledger.added);
    return phone.account().importRecords({ periods: [], logs }, () => {});
  };

  const savePeriod: Edit = phone => {
    const { periods } = phone.records();
    const seen: Period | undefined =
      periods.length > 0 && dice.chance(50) ? dice.pick(periods) : undefined;
    const startDate = addDays('2020-01-01', dice.between(0, PERIOD_DAYS));
    const period = {
      ...(seen ?? aPeriod(startDate)),
      startDate,
      endDate: addDays(startDate, dice.between(1, 6)),
    };
    if (
      !ledger.wasSet(periodSlot(period), datesOf(period)) &&
      !phone.account().savePeriod(period)
    ) {
      ledger.set(periodSlot(period), datesOf(period), seen ? datesOf(seen) : null);
    }
  };

  const deletePeriod: Edit = phone => {
    if (phone.records().periods.length > 0) {
      const period = dice.pick(phone.records().periods);
      ledger.deleted(periodSlot(period));
      phone.account().deletePeriod(period.id);
    }
  };

  const changeCycleLength: Edit = phone => {
    const length = dice.between(CYCLE_LENGTH.default + 1, CYCLE_LENGTH.max);
    if (!ledger.wasSet(CYCLE_LENGTH_SLOT, String(length))) {
      ledger.set(
        CYCLE_LENGTH_SLOT,
        String(length),
        String(phone.records().profile.defaultCycleLength),
      );
      phone.account().changeSettings({ defaultCycleLength: length });
    }
  };

  const saveMessage: Edit = phone => {
    const message = aMessage(uniqueText('message'), { createdAt: phone.clock.now().toISOString() });
    ledger.added(message.text);
    phone.account().saveMessage(message);
  };

  const clearMessages: Edit = phone => {
    phone.records().messages.forEach(message => ledger.removed(message.text));
    phone.account().clearMessages();
  };

  const edits: [number, Edit][] = [
    [24, saveLog],
    [4, leaveFormOpen],
    [1, importLogs],
    [12, savePeriod],
    [2, deletePeriod],
    [2, changeCycleLength],
    [6, saveMessage],
    [1, clearMessages],
  ];

  return {
    edit: (phone: HeadlessPhone) => dice.weighted(edits)(phone),

    /** Returns the kinds of the notices that there were. */
    answerNotices(phone: HeadlessPhone): string[] {
      const { notices, keepNote, dismiss } = phone.sync();
      for (const notice of notices) {
        if (notice.kind === 'periodsTakenBack') {
          notice.periods.forEach(period =>
            ledger.toldOfRefusal(periodSlot(period), datesOf(period)),
          );
          dismiss(notice.id);
        } else if (notice.kind === 'notesTooLong') {
          const choice = dice.chance(50) ? 'mine' : 'theirs';
          linesOf(choice === 'mine' ? notice.theirs : notice.mine).forEach(ledger.excuse);
          keepNote(notice.id, choice);
        }
      }
      return notices.map(notice => notice.kind);
    },

    /** Clearing the chat also takes messages that the clearing phone had not seen yet. */
    onMessagesCleared() {
      ledger
        .items()
        .filter(item => item.startsWith('message '))
        .forEach(ledger.excuse);
    },
  };
}
