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
import { SymptomChips } from './SymptomChips';

/** Offered first until the user has symptoms of their own. */
const STARTERS: SymptomId[] = ['cramps', 'bloating', 'tired', 'headache', 'happy'];

export function SymptomPicker() {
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
        <SearchResults query={query.trim()} />
      ) : (
        <>
          <Section title={t(usual.length > 0 ? 'log.usual' : 'log.starters')}>
            <SymptomChips ids={usual.length > 0 ? usual : STARTERS} />
          </Section>
          {SYMPTOM_CATEGORIES.map(category => (
            <SymptomCategorySection key={category} category={category} />
          ))}
        </>
      )}
    </>
  );
}

function SearchResults({ query }: { query: string }) {
  const { t } = useTranslation();
  const matches = searchSymptoms(query);
  return matches.length > 0 ? (
    <SymptomChips ids={matches} />
  ) : (
    <Text color="muted">{t('log.noMatch', { query })}</Text>
  );
}
