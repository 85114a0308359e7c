import { addDays, type Day, type Period } from '@tidewren/core';
import { dequal } from 'dequal';
import { useTranslation } from 'react-i18next';
import { useOpenSheet, useToast } from '../../../components/ui';
import { useAccount } from '../../../hooks/useAccount';
import { useDates } from '../../../hooks/useDates';
import { useOverview } from '../../../hooks/useOverview';
import { newPeriod } from '../../periods/ownPeriod';
import { PeriodSheet } from '../../periods/PeriodSheet';
import { planPeriod } from './planPeriod';

/** Saves a proposed start or end, and says what happened. Gives false when it was refused. */
export function useProposedPeriod() {
  const { t } = useTranslation();
  const account = useAccount();
  const dates = useDates();
  const openSheet = useOpenSheet();
  const toast = useToast();
  const { history } = useOverview();

  const editing = (period: Period, label: string) => [
    { label, onPress: () => openSheet(<PeriodSheet period={period} />) },
  ];

  function refuse(reason: string, actions: ReturnType<typeof editing>) {
    toast({ message: t('chat.proposal.periodRefused', { reason }), isError: true, actions });
    return false;
  }

  return (event: 'started' | 'ended', day: Day): boolean => {
    // Read now: the Log sheet may have been open for a while.
    const { periods } = account.records.getState();
    const period = planPeriod(event, day, { ...history, periods });
    if (!period) {
      const likely = { startDate: addDays(day, 1 - history.defaultPeriodLength), endDate: day };
      return refuse(t('chat.proposal.nothingToEnd'), editing(newPeriod(likely), t('periods.add')));
    }
    if (periods.some(other => dequal(other, period))) {
      toast({ message: t('chat.proposal.alreadyLogged') });
      return true;
    }

    const problem = account.savePeriod(period);
    if (problem) {
      const toFix = problem.kind === 'overlap' ? problem.other : period;
      return refuse(t(`periods.problems.${problem.kind}`), editing(toFix, t('periods.edit')));
    }
    const { startDate, endDate } = period;
    toast(
      endDate
        ? {
            message: t('chat.proposal.periodSaved', { range: dates.range(startDate, endDate) }),
            actions: editing(period, t('periods.changeDate')),
          }
        : { message: t('periods.saved') },
    );
    return true;
  };
}
