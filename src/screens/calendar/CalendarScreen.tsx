import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { Deferred, IconButton, Screen } from '../../components/ui';
import { useDates } from '../../hooks/useDates';
import { useOverview } from '../../hooks/useOverview';
import { useAddPeriod } from '../periods/useAddPeriod';
import { MonthCard } from './components/MonthCard';
import { PeriodList } from './components/PeriodList';

export function CalendarScreen() {
  const { t } = useTranslation();
  const addPeriod = useAddPeriod();
  const dates = useDates();
  const { estimate, history } = useOverview();
  return (
    <Screen
      eyebrow={
        estimate ? t('common.cycleDay', { day: estimate.cycleDay }) : dates.full(history.today)
      }
      title={t('common.tabs.Calendar')}
      action={<IconButton glyph={Plus} label={t('periods.add')} onPress={addPeriod} />}
    >
      <MonthCard />
      <Deferred>
        <PeriodList />
      </Deferred>
    </Screen>
  );
}
