import { hasEntries, markMonth, monthOf, type Day, type Month } from '@tidewren/core';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MonthView } from '../../../components/calendar/MonthView';
import { EstimateReminder } from '../../../components/EstimateReminder';
import { Button, Card, Stack, useOpenSheet } from '../../../components/ui';
import { useRecords } from '../../../hooks/useAccount';
import { useOverview } from '../../../hooks/useOverview';
import { logOn } from '../../../store';
import { LogSheet } from '../../log/LogSheet';
import { Legend } from './Legend';

export function MonthCard() {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const overview = useOverview();
  const logs = useRecords(records => records.logs);

  // Until the user pages, the month follows today, also over midnight.
  const [pagedMonth, setPagedMonth] = useState<Month | null>(null);
  const thisMonth = monthOf(overview.history.today);
  const month = pagedMonth ?? thisMonth;

  const marks = markMonth(month, overview);
  const lookOf = (day: Day) => {
    const log = logOn({ logs }, day);
    return { mark: marks[day], hasLog: log !== undefined && hasEntries(log) };
  };
  const openLog = useCallback((day: Day) => openSheet(<LogSheet date={day} />), [openSheet]);

  return (
    <Card>
      <MonthView month={month} onMonthChange={setPagedMonth} lookOf={lookOf} onPressDay={openLog} />
      <Stack gap="xs">
        <Legend />
        <EstimateReminder />
      </Stack>
      {month !== thisMonth && (
        <Button
          compact
          kind="outline"
          glyph={Undo2}
          label={t('calendar.backToToday')}
          onPress={() => setPagedMonth(null)}
        />
      )}
    </Card>
  );
}
