import {
  autoClosedPeriod,
  daySchema,
  daysBetween,
  findLongGaps,
  keepOpen,
  lastHeldDay,
  periodExtent,
} from '@tidewren/core';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useStore } from 'zustand';
import { Notice, useOpenSheet } from '../../../components/ui';
import { useAccount } from '../../../hooks/useAccount';
import { useDates } from '../../../hooks/useDates';
import { useOverview } from '../../../hooks/useOverview';
import { PeriodSheet } from '../../periods/PeriodSheet';
import { useAddPeriod } from '../../periods/useAddPeriod';
import { useSavePeriod } from '../../periods/useSavePeriod';

/** Questions about gaps in the history. Nothing in it changes without an answer. */
export function HistoryPrompts() {
  return (
    <>
      <OutOfDatePrompt />
      <AutoClosedPrompt />
      <MissedPeriodPrompt />
    </>
  );
}

function OutOfDatePrompt() {
  const { t } = useTranslation();
  const dates = useDates();
  const addPeriod = useAddPeriod();
  const { estimate } = useOverview();
  if (estimate?.status !== 'outOfDate') {
    return null;
  }
  return (
    <Notice
      glyph={CalendarPlus}
      title={t('today.outOfDate.title')}
      message={t('today.outOfDate.message', { day: dates.short(estimate.lastStart) })}
      actions={[{ label: t('periods.add'), onPress: addPeriod }]}
    />
  );
}

/** Any later, and bleeding today is more likely the next period. */
const DAYS_IT_COULD_STILL_GO_ON = 11;

function AutoClosedPrompt() {
  const { t } = useTranslation(undefined, { keyPrefix: 'today.autoClosed' });
  const dates = useDates();
  const openSheet = useOpenSheet();
  const savePeriod = useSavePeriod();
  const { history } = useOverview();
  const period = autoClosedPeriod(history);
  if (!period) {
    return null;
  }

  const guessedEnd = periodExtent(period, history).lastDay;
  const actions = [
    { label: t('accept'), onPress: () => savePeriod({ ...period, endDate: guessedEnd }) },
    {
      label: t('correct'),
      onPress: () => openSheet(<PeriodSheet period={period} picking="end" />),
    },
  ];
  const daysUnanswered = daysBetween(lastHeldDay(period), history.today);
  if (period === history.periods.at(-1) && daysUnanswered <= DAYS_IT_COULD_STILL_GO_ON) {
    actions.push({
      label: t('stillBleeding'),
      onPress: () => savePeriod(keepOpen(period, history.today)),
    });
  }
  return (
    <Notice
      glyph={CalendarClock}
      tone="menstrual"
      title={t('title')}
      message={t('message', { start: dates.short(period.startDate), end: dates.short(guessedEnd) })}
      actions={actions}
    />
  );
}

const cycleStartsSchema = z.object({ starts: z.array(daySchema) });

function MissedPeriodPrompt() {
  const { t } = useTranslation(undefined, { keyPrefix: 'today.missed' });
  const dates = useDates();
  const addPeriod = useAddPeriod();
  const { history, estimate } = useOverview();
  const longCycles = useAccount().persisted('confirmedLongCycles', cycleStartsSchema, {
    starts: [],
  });
  const { starts } = useStore(longCycles);
  const gap = estimate && findLongGaps(history).find(({ cycle }) => !starts.includes(cycle.start));
  if (!gap) {
    return null;
  }

  const { start, nextStart, length } = gap.cycle;
  return (
    <Notice
      glyph={CalendarSearch}
      title={t('title')}
      message={t('message', { length, start: dates.short(start), next: dates.short(nextStart) })}
      actions={[
        { label: t('add'), onPress: () => addPeriod(gap.midpoint) },
        { label: t('no'), onPress: () => longCycles.setState({ starts: [...starts, start] }) },
      ]}
    />
  );
}
