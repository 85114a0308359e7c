import { keepOpen, openPeriod, type Period, type PeriodDates } from '@tidewren/core';
import Droplet from 'lucide-react-native/icons/droplet';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, useOpenSheet, useToast } from '../../components/ui';
import { useAccount } from '../../hooks/useAccount';
import { useDates } from '../../hooks/useDates';
import { useOverview } from '../../hooks/useOverview';
import { useServices } from '../../hooks/useServices';
import { newPeriod, ownedByUser } from './ownPeriod';
import { PeriodSheet } from './PeriodSheet';

/** The one-tap button: it ends the open period today, or starts one. */
export function usePeriodButton() {
  const { t } = useTranslation();
  const account = useAccount();
  const dates = useDates();
  const openSheet = useOpenSheet();
  const toast = useToast();
  const { haptics } = useServices();
  const { history } = useOverview();
  const { today } = history;
  const open = openPeriod(history);

  function save(period: Period, message: string, previous?: Period) {
    const problem = account.savePeriod(period);
    if (problem?.kind === 'overlap' && problem.other.endDate === today) {
      offerToResume(problem.other);
    } else if (problem) {
      toast({ message: t(`periods.problems.${problem.kind}`), isError: true });
    } else {
      const undo = () =>
        previous ? account.savePeriod(previous) : account.deletePeriod(period.id);
      const changeDate = () =>
        openSheet(<PeriodSheet period={period} picking={period.endDate ? 'end' : 'start'} />);
      haptics.success();
      toast({
        message,
        actions: [
          { label: t('common.undo'), onPress: undo },
          { label: t('periods.changeDate'), onPress: changeDate },
        ],
      });
    }
  }

  function change(period: Period, changed: PeriodDates, message: string) {
    const previous = ownedByUser(period);
    save({ ...changed, id: previous.id, source: previous.source }, message, previous);
  }

  function offerToResume(ended: Period) {
    openSheet(
      <ConfirmSheet
        glyph={Droplet}
        title={t('periods.problems.overlap')}
        message={t('periods.resume.message', { start: dates.short(ended.startDate) })}
        confirmLabel={t('periods.resume.confirm')}
        onConfirm={() => change(ended, keepOpen(ended, today), t('periods.resume.done'))}
      />,
    );
  }

  const press = () =>
    open
      ? change(open, { ...open, endDate: today }, t('periods.endedToday'))
      : save(newPeriod({ startDate: today, endDate: null }), t('periods.startedToday'));

  return { isOpen: open !== undefined, press };
}
