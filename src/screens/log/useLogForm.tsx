import { addEntries, entriesOf, NO_ENTRIES, toStorableText } from '@tidewren/core';
import type { DailyLog, Day, LogEntries } from '@tidewren/core';
import { dequal } from 'dequal';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createStore } from 'zustand';
import { ConfirmSheet, useOpenSheet, useSheet, useToast } from '../../components/ui';
import { useAccount } from '../../hooks/useAccount';
import { useServices } from '../../hooks/useServices';
import { logOn } from '../../store';
import { useFlowOffer } from '../periods/useFlowOffer';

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
    const shown = proposal ? addEntries(stored, proposal.entries) : stored;
    return { date: day, base: stored, draft: createStore(() => shown) };
  }
  const [{ date, base, draft }, setForm] = useState(() => formFor(firstDate));
  const hasChanges = () => !dequal(tidied(draft.getState()), tidied(base));

  function askIfUnsaved(leave: () => void) {
    if (!hasChanges()) {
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
    const entries = tidied(draft.getState());
    if (hasChanges()) {
      account.saveLog(date, entries, proposal?.source ?? 'manual', base);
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
    draft,
    save,
    dismiss: () => askIfUnsaved(close),
    goToDay: (day: Day) => askIfUnsaved(() => setForm(formFor(day))),
  };
}
