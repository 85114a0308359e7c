import { addDays, daysBetween, latestPeriod, type Day } from '@tidewren/core';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { IconButton, SheetTitle } from '../../../components/ui';
import { useDates } from '../../../hooks/useDates';
import { useDayName } from '../../../hooks/useDayName';
import { useOverview } from '../../../hooks/useOverview';

interface Props {
  date: Day;
  /** Missing when the day cannot be changed. */
  onGoToDay?(day: Day): void;
  onClose(): void;
}

export function LogHeader({ date, onGoToDay, onClose }: Props) {
  const { t } = useTranslation();
  const { history, estimate } = useOverview();
  const period =
    estimate && date <= history.today ? latestPeriod(history.periods, date) : undefined;
  const cycleDay = period && t('common.cycleDay', { day: daysBetween(period.startDate, date) + 1 });
  const subtitle = [useDates().short(date), cycleDay].filter(Boolean).join(' · ');

  return (
    <SheetTitle title={useDayName(date)} subtitle={subtitle} onClose={onClose}>
      {onGoToDay && (
        <>
          <IconButton
            glyph={ChevronLeft}
            label={t('log.previousDay')}
            onPress={() => onGoToDay(addDays(date, -1))}
          />
          <IconButton
            glyph={ChevronRight}
            label={t('log.nextDay')}
            onPress={() => onGoToDay(addDays(date, 1))}
          />
        </>
      )}
    </SheetTitle>
  );
}
