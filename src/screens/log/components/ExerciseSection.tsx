import { EXERCISE_TYPES, LIMITS, type Exercise } from '@tidewren/core';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { Chip, IconButton, ListCard, ListRow, Row, Section, Stepper } from '../../../components/ui';
import { useEntry } from '../draft';

const USUAL_MINUTES = 30;
const MINUTES = { min: 0, max: LIMITS.exerciseMinutes };

export function ExerciseSection() {
  const { t } = useTranslation();
  const [exercise, setExercise] = useEntry('exercise');
  const replaceAt = (index: number, replacement: Exercise[]) =>
    setExercise([...exercise.slice(0, index), ...replacement, ...exercise.slice(index + 1)]);

  return (
    <Section title={t('log.exercise')}>
      <Row wrap>
        {EXERCISE_TYPES.map(type => (
          <Chip
            key={type}
            label={type}
            glyph={Plus}
            disabled={exercise.length >= LIMITS.itemsPerDay}
            onPress={() => setExercise([...exercise, { type, minutes: USUAL_MINUTES }])}
          />
        ))}
      </Row>
      {exercise.length > 0 && (
        <ListCard>
          {exercise.map(({ type, minutes }, index) => (
            <ListRow key={index} label={type}>
              <Row gap="xs">
                <Stepper
                  label={t('log.minutesOf', { type })}
                  value={minutes}
                  range={MINUTES}
                  step={5}
                  spell={count => t('common.minutes', { count })}
                  onChange={changed => replaceAt(index, [{ type, minutes: changed }])}
                />
                <IconButton
                  kind="plain"
                  glyph={X}
                  label={t('log.remove', { item: type })}
                  onPress={() => replaceAt(index, [])}
                />
              </Row>
            </ListRow>
          ))}
        </ListCard>
      )}
    </Section>
  );
}
