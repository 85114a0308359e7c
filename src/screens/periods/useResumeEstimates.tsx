import { periodBeforeBreak } from '@tidewren/core';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, useOpenSheet, useToast } from '../../components/ui';
import { useAccount } from '../../hooks/useAccount';
import { useDates } from '../../hooks/useDates';
import { useOverview } from '../../hooks/useOverview';
import { ownedByUser } from './ownPeriod';

/** Ends a pause, and offers to keep its months from counting as a late period or an odd cycle. */
export function useResumeEstimates() {
  const { t } = useTranslation(undefined, { keyPrefix: 'settings.pause' });
  const account = useAccount();
  const dates = useDates();
  const openSheet = useOpenSheet();
  const toast = useToast();
  const { history } = useOverview();

  return () => {
    account.changeSettings({ pauseReason: null });
    toast({ message: t('resumed') });
    const period = periodBeforeBreak(history);
    if (period) {
      openSheet(
        <ConfirmSheet
          glyph={CalendarOff}
          title={t('break.title')}
          message={t('break.message', { start: dates.short(period.startDate) })}
          confirmLabel={t('break.confirm')}
          cancelLabel={t('break.cancel')}
          onConfirm={() => account.savePeriod({ ...ownedByUser(period), cycleLeftOut: true })}
        />,
      );
    }
  };
}
