import { LIMITS } from '@tidewren/core';
import Utensils from 'lucide-react-native/icons/utensils';
import { useTranslation } from 'react-i18next';
import { Section, TextField } from '../../../components/ui';
import { useEntry } from '../draft';

/** Each meal is a field, and a blank one follows, so there is no Add button to forget. */
export function MealsSection() {
  const { t } = useTranslation();
  const [meals, setMeals] = useEntry('meals');
  const needsBlank = meals.at(-1) !== '' && meals.length < LIMITS.itemsPerDay;
  const fields = needsBlank ? [...meals, ''] : meals;
  return (
    <Section title={t('log.meals')}>
      {fields.map((meal, index) => (
        <TextField
          key={index}
          label={t('log.meal', { number: index + 1 })}
          placeholder={t('log.addMeal')}
          glyph={Utensils}
          maxLength={LIMITS.labelLength}
          enterKeyHint="done"
          value={meal}
          onChangeText={text => setMeals(fields.map((other, at) => (at === index ? text : other)))}
        />
      ))}
    </Section>
  );
}
