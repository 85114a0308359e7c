import {
  searchSymptoms,
  SYMPTOM_CATEGORIES,
  usualSymptomsNow,
  type SymptomId,
} from '@tidewren/core';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Section, Text, TextField } from '../../../components/ui';
import { useOverview } from '../../../hooks/useOverview';
import { SymptomCategorySection } from './SymptomCategorySection';
import { SymptomChips, type SymptomChoice } from './SymptomChips';

/** Offered first until the user has symptoms of their own. */
const STARTERS: SymptomId[] = ['cramps', 'bloating', 'tired', 'headache', 'happy'];

export function SymptomPicker({ saved, ...choice }: SymptomChoice & { saved: SymptomId[] }) {
  const { t } = useTranslation();
  const overview = useOverview();
  const [usual] = useState(() => usualSymptomsNow(overview));
  const [query, setQuery] = useState('');

  return (
    <>
      <TextField
        label={t('log.search')}
        glyph={Search}
        value={query}
        onChangeText={setQuery}
        autoCorrect={false}
        enterKeyHint="done"
        clearButtonMode="while-editing"
      />
      {query.trim() ? (
        <SearchResults query={query.trim()} {...choice} />
      ) : (
        <>
          <Section title={t(usual.length > 0 ? 'log.usual' : 'log.starters')}>
            <SymptomChips ids={usual.length > 0 ? usual : STARTERS} {...choice} />
          </Section>
          {SYMPTOM_CATEGORIES.map(category => (
            <SymptomCategorySection key={category} category={category} saved={saved} {...choice} />
          ))}
        </>
      )}
    </>
  );
}

function SearchResults({ query, ...choice }: SymptomChoice & { query: string }) {
  const { t } = useTranslation();
  const matches = searchSymptoms(query);
  return matches.length > 0 ? (
    <SymptomChips ids={matches} {...choice} />
  ) : (
    <Text color="muted">{t('log.noMatch', { query })}</Text>
  );
}
