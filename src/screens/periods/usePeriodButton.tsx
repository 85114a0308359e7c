import {
  isFromHealth,
  justEndedPeriod,
  keepOpen,
  openPeriod,
  periodExtent,
  type Period,
} from '@tidewren/core';
import Droplet from 'lucide-react-native/icons/droplet';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as uuid } from 'uuid';
import { ConfirmSheet, useOpenSheet, useToast } from '../../components/ui';
import { useAccount } from '../../hooks/useAccount';
import { useDates } from '../../hooks/useDates';
import { useOverview } from '../../hooks/useOverview';
import { useServices } from '../../hooks/useServices';
import { newPeriod, ownedByUser } from './ownPeriod';
import { PeriodSheet } from './PeriodSheet';

/** The second half of a double tap would end the period that the first half started. */
const DOUBLE_TAP_MS = 350;

/** The one-tap button: it ends the open period today, or starts one. */
export function usePeriodButton() {
  const { t } = useTranslation();
  const account = useAccount();
  const dates = useDates();
  const openSheet = useOpenSheet();
  const toast = useToast();
  const { clock, haptics } = useServices();
  const { history } = useOverview();
  const lastPressAt = useRef(-Infinity);
  const { today } = history;
  const open = openPeriod(history);

  function undo(saved: Period, previous?: Period) {
    if (!previous) {
      account.deletePeriod(saved.id);
    } else if (isFromHealth(previous)) {
      // The edit sent it to the server, where a Health period must not stay.
      account.deletePeriod(saved.id);
      account.savePeriod({ ...previous, id: uuid() });
    } else {
      account.savePeriod(previous);
    }
  }

  function save(changed: Period, message: string, previous?: Period) {
    const period = ownedByUser(changed);
    const problem = account.savePeriod(period);
    if (problem) {
      toast({ message: t(`periods.problems.${problem.kind}`), isError: true });
      return;
    }
    const changeDate = () =>
      openSheet(<PeriodSheet period={period} picking={period.endDate ? 'end' : 'start'} />);
    haptics.success();
    toast({
      message,
      actions: [
        { label: t('common.undo'), onPress: () => undo(period, previous) },
        { label: t('periods.changeDate'), onPress: changeDate },
      ],
    });
  }

  function offerToResume(ended: Period) {
    const { lastDay } = periodExtent(ended, history);
    openSheet(
      <ConfirmSheet
        glyph={Droplet}
        title={t(lastDay < today ? 'periods.flowOffer.extendTitle' : 'periods.problems.overlap')}
        message={t('periods.resume.message', { days: dates.range(ended.startDate, lastDay) })}
        confirmLabel={t('periods.resume.confirm')}
        onConfirm={() => save(keepOpen(ended, today), t('periods.resume.done'), ended)}
      />,
    );
  }

  function press() {
    const now = clock.now().getTime();
    if (Math.abs(now - lastPressAt.current) < DOUBLE_TAP_MS) {
      return;
    }
    lastPressAt.current = now;

    const justEnded = justEndedPeriod(history);
    if (open) {
      save({ ...open, endDate: today }, t('periods.endedToday'), open);
    } else if (justEnded) {
      offerToResume(justEnded);
    } else {
      save(newPeriod({ startDate: today, endDate: null }), t('periods.startedToday'));
    }
  }

  return { isOpen: open !== undefined, press };
}
