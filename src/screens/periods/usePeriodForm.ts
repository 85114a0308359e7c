import { keepOpen, latestPeriod, periodExtent, typicalPeriodFrom } from '@tidewren/core';
import type { Day, Period, PeriodProblem } from '@tidewren/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as uuid } from 'uuid';
import { useSheet, useToast } from '../../components/ui';
import { keepHealthOffDays } from '../../health/periods';
import { useAccount } from '../../hooks/useAccount';
import { useOverview } from '../../hooks/useOverview';
import { ownedByUser } from './ownPeriod';

export type PeriodEdge = 'start' | 'end';

export function usePeriodForm(opened: Period, firstPick: PeriodEdge) {
  const { t } = useTranslation();
  const account = useAccount();
  const toast = useToast();
  const { close } = useSheet();
  const { history } = useOverview();
  const { today, periods } = history;

  const stored = periods.find(({ id }) => id === opened.id);
  const period = stored ?? opened;
  const [isNew] = useState(!stored);
  const [picking, setPicking] = useState(firstPick);
  const [problem, setProblem] = useState<PeriodProblem | null>(null);

  // Only the user's edits are held here, so a date that another phone sends meanwhile shows through.
  const [edits, setEdits] = useState<Partial<Period>>({});
  const { state, lastDay } = periodExtent(period, history);
  const draft = { ...period, endDate: state === 'open' ? null : lastDay, ...edits };

  const change = (changes: Partial<Period>) => {
    setEdits({ ...edits, ...changes });
    setProblem(null);
  };

  function pickDay(day: Day) {
    if (picking === 'end' && day >= draft.startDate) {
      change({ endDate: day });
    } else if (isNew || day > (draft.endDate ?? today)) {
      change(typicalPeriodFrom(day, history));
      setPicking('end');
    } else {
      change({ startDate: day });
    }
  }

  function save() {
    const refusal = account.savePeriod(ownedByUser(draft.endDate ? draft : keepOpen(draft, today)));
    setProblem(refusal);
    if (!refusal) {
      close();
      toast({ message: t('periods.saved') });
    }
  }

  function remove() {
    account.deletePeriod(period.id);
    const allowAgain = keepHealthOffDays(account, { ...period, endDate: lastDay });
    const restore = () => {
      allowAgain();
      // A deleted id stays deleted on the server, so Undo needs a new one.
      account.savePeriod({ ...period, id: uuid() });
    };
    close();
    toast({
      message: t('periods.deleted'),
      actions: [{ label: t('common.undo'), onPress: restore }],
    });
  }

  const others = periods.filter(({ id }) => id !== period.id);
  const isLatest = latestPeriod([draft, ...others], today) === draft;

  return { draft, isNew, isLatest, picking, problem, setPicking, pickDay, change, save, remove };
}
