import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ListCard, Notice, Section } from '../../../components/ui';
import { useRecords } from '../../../hooks/useAccount';
import { useAddPeriod } from '../../periods/useAddPeriod';
import { PeriodRow } from './PeriodRow';

const PAGE_SIZE = 12;

export function PeriodList() {
  const { t } = useTranslation();
  const addPeriod = useAddPeriod();
  const periods = useRecords(records => records.periods);
  const [countShown, setCountShown] = useState(PAGE_SIZE);
  const newestFirst = periods.slice(-countShown).reverse();

  return (
    <Section title={t('calendar.periods')}>
      {periods.length === 0 ? (
        <Notice
          glyph={CalendarPlus}
          title={t('calendar.noPeriods.title')}
          message={t('calendar.noPeriods.message')}
          actions={[{ label: t('calendar.noPeriods.add'), onPress: addPeriod }]}
        />
      ) : (
        <ListCard>
          {newestFirst.map((period, index) => (
            <PeriodRow
              key={period.id}
              period={period}
              nextStart={newestFirst[index - 1]?.startDate}
            />
          ))}
        </ListCard>
      )}
      {countShown < periods.length && (
        <Button
          kind="plain"
          label={t('calendar.showOlder')}
          onPress={() => setCountShown(countShown + PAGE_SIZE)}
        />
      )}
    </Section>
  );
}
