import type { Day } from '@tidewren/core';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import { useTranslation } from 'react-i18next';
import { ListCard, ListRow, Section } from '../../components/ui';
import { useWorkouts } from './useWorkouts';

export function HealthWorkouts({ day }: { day: Day }) {
  const { t } = useTranslation();
  const workouts = useWorkouts(day);
  if (workouts.length === 0) {
    return null;
  }
  return (
    <Section title={t('health.workouts')}>
      <ListCard>
        {workouts.map(({ type, minutes }, index) => (
          <ListRow
            key={index}
            glyph={HeartPulse}
            label={type}
            hint={t('common.minutes', { count: minutes })}
          />
        ))}
      </ListCard>
    </Section>
  );
}
