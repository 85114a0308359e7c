import { addEntries, entriesOf, LIMITS, NO_ENTRIES, toStorableText } from '@tidewren/core';
import type { DailyLog, Day, LogEntries, SymptomId } from '@tidewren/core';
import { dequal } from 'dequal';
import Trash from 'lucide-react-native/icons/trash';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, useOpenSheet, useSheet, useToast } from '../../components/ui';
import { useAccount } from '../../hooks/useAccount';
import { useServices } from '../../hooks/useServices';
import { logOn } from '../../store';
import { useFlowOffer } from '../periods/useFlowOffer';
import { toggled } from './toggled';

export interface LogFormOptions {
  date: Day;
  /** Entries from the assistant, shown on top of what the day already holds. */
  proposal?: { entries: Partial<LogEntries>; source: DailyLog['source']; onSaved(): void };
}

/** Drops the blank meal field, and characters that cannot be stored. */
const tidied = (entries: LogEntries): LogEntries => ({
  ...entries,
  meals: entries.meals.map(meal => toStorableText(meal).trim()).filter(Boolean),
  note: toStorableText(entries.note),
});

export function useLogForm({ date: firstDate, proposal }: LogFormOptions) {
  const { t } = useTranslation();
  const account = useAccount();
  const offerPeriod = useFlowOffer();
  const openSheet = useOpenSheet();
  const toast = useToast();
  const { close } = useSheet();
  const { haptics } = useServices();

  function formFor(day: Day) {
    const stored = entriesOf(logOn(account.records.getState(), day) ?? NO_ENTRIES);
    return {
      date: day,
      base: stored,
      entries: proposal ? addEntries(stored, proposal.entries) : stored,
    };
  }
  const [{ date, base, entries }, setForm] = useState(() => formFor(firstDate));
  const hasChanges = !dequal(tidied(entries), tidied(base));

  const change = useCallback((changes: Partial<LogEntries>) => {
    setForm(form => ({ ...form, entries: { ...form.entries, ...changes } }));
  }, []);

  const toggleSymptom = useCallback((id: SymptomId) => {
    setForm(form => ({
      ...form,
      entries: { ...form.entries, symptomIds: toggled(form.entries.symptomIds, id) },
    }));
  }, []);

  function askIfUnsaved(leave: () => void) {
    if (!hasChanges) {
      leave();
      return;
    }
    openSheet(
      <ConfirmSheet
        destructive
        glyph={Trash}
        title={t('log.discard.title')}
        message={t('log.discard.message')}
        confirmLabel={t('log.discard.confirm')}
        cancelLabel={t('log.discard.cancel')}
        onConfirm={leave}
      />,
    );
  }

  function save() {
    if (hasChanges) {
      account.saveLog(date, tidied(entries), proposal?.source ?? 'manual', base);
      haptics.success();
      toast({ message: t('log.saved') });
    }
    close();
    proposal?.onSaved();
    if (entries.flow !== base.flow) {
      offerPeriod(date, entries.flow);
    }
  }

  return {
    date,
    entries,
    /** The symptoms that the day had when it was opened. */
    savedSymptoms: base.symptomIds,
    isNoteTooLong: entries.note.length > LIMITS.noteLength,
    change,
    toggleSymptom,
    save,
    dismiss: () => askIfUnsaved(close),
    goToDay: (day: Day) => askIfUnsaved(() => setForm(formFor(day))),
  };
}

export type LogForm = ReturnType<typeof useLogForm>;
