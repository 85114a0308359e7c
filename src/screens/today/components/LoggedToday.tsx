import { useTranslation } from 'react-i18next';
import { describeEntries } from '../../../components/entries/describeEntries';
import { Chip, Row, Section, Text, useOpenSheet } from '../../../components/ui';
import { useRecords } from '../../../hooks/useAccount';
import { useToday } from '../../../hooks/useStores';
import { logOn } from '../../../store';
import { useWorkouts } from '../../health/useWorkouts';
import { LogSheet } from '../../log/LogSheet';

export function LoggedToday() {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const today = useToday();
  const log = useRecords(records => logOn(records, today));
  const workouts = useWorkouts(today);
  const entries = [log ?? {}, { exercise: workouts }].flatMap(part => describeEntries(part, t));

  return (
    <Section title={t('today.logged')}>
      {entries.length > 0 ? (
        <Row wrap>
          {entries.map((entry, index) => (
            <Chip key={index} {...entry} onPress={() => openSheet(<LogSheet date={today} />)} />
          ))}
        </Row>
      ) : (
        <Text color="muted">{t('today.nothingLogged')}</Text>
      )}
    </Section>
  );
}
