import { SYMPTOMS, type SymptomCategory, type SymptomId } from '@tidewren/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Section, Text, Touchable } from '../../../components/ui';
import { SymptomChips, type SymptomChoice } from './SymptomChips';

const SHOWN_AT_FIRST = 6;

interface Props extends SymptomChoice {
  category: SymptomCategory;
  /** These stay in view when unticked, so that a slip can be undone. */
  saved: SymptomId[];
}

export function SymptomCategorySection({ category, saved, ...choice }: Props) {
  const { t } = useTranslation();
  const [isExpanded, setExpanded] = useState(false);
  const title = t(`catalog.categories.${category}`);
  const all = SYMPTOMS.filter(symptom => symptom.category === category).map(symptom => symptom.id);
  const shown = all.filter(
    (id, index) =>
      isExpanded || index < SHOWN_AT_FIRST || saved.includes(id) || choice.chosen.includes(id),
  );

  const showAll = (
    <Touchable
      label={t('log.showAllOf', { count: all.length, category: title })}
      onPress={() => setExpanded(true)}
      style={styles.showAll}
    >
      <Text variant="label" weight="semibold" color="brand">
        {t('log.showAll', { count: all.length })}
      </Text>
    </Touchable>
  );
  return (
    <Section title={title} aside={shown.length < all.length && showAll}>
      <SymptomChips ids={shown} {...choice} />
    </Section>
  );
}

const styles = StyleSheet.create({
  // A full-size target that does not make its heading taller than the others.
  showAll: { marginVertical: -10 },
});
