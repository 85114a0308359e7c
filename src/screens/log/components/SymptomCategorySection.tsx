import { SYMPTOMS, type SymptomCategory } from '@tidewren/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { Section, Text, Touchable } from '../../../components/ui';
import { useDraft } from '../draft';
import { SymptomChips } from './SymptomChips';

const SHOWN_AT_FIRST = 6;

export function SymptomCategorySection({ category }: { category: SymptomCategory }) {
  const { t } = useTranslation();
  const [isExpanded, setExpanded] = useState(false);
  const title = t(`catalog.categories.${category}`);
  const all = SYMPTOMS.filter(symptom => symptom.category === category).map(symptom => symptom.id);
  // Saved symptoms stay in view when unticked, so that a slip can be undone.
  const draft = useDraft();
  const alwaysShown = isExpanded
    ? all
    : [...all.slice(0, SHOWN_AT_FIRST), ...draft.getInitialState().symptomIds];
  const shown = useStore(
    draft,
    useShallow(({ symptomIds }) =>
      all.filter(id => alwaysShown.includes(id) || symptomIds.includes(id)),
    ),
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
      <SymptomChips ids={shown} />
    </Section>
  );
}

const styles = StyleSheet.create({
  // A full-size target that does not make its heading taller than the others.
  showAll: { marginVertical: -10 },
});
