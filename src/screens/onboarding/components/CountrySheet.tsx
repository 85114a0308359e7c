import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  SheetFrame,
  SheetTitle,
  Text,
  TextField,
  Touchable,
  useSheet,
} from '../../../components/ui';
import { useServices } from '../../../hooks/useServices';
import { listCountries, searchCountries } from '../../../i18n/countries';
import { SPACE, themedStyles } from '../../../theme';

export function CountrySheet({ onChoose }: { onChoose(code: string): void }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'onboarding.ageRegion' });
  const styles = useStyles();
  const { close } = useSheet();
  const { region } = useServices().locale;
  const paddingBottom = useSafeAreaInsets().bottom;
  const [countries] = useState(() => listCountries(region));
  const [query, setQuery] = useState('');

  function choose(code: string) {
    onChoose(code);
    close();
  }

  return (
    <SheetFrame
      tall
      title={t('country')}
      header={
        <>
          <SheetTitle title={t('country')} onClose={close} />
          <TextField
            label={t('search')}
            glyph={Search}
            value={query}
            onChangeText={setQuery}
            autoCorrect={false}
          />
        </>
      }
    >
      <FlatList
        data={searchCountries(countries, query)}
        keyExtractor={country => country.code}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={16}
        contentContainerStyle={[styles.list, { paddingBottom }]}
        ListEmptyComponent={<Text color="muted">{t('noMatch')}</Text>}
        renderItem={({ item }) => (
          <Touchable label={item.name} onPress={() => choose(item.code)} style={styles.country}>
            <Text>{item.name}</Text>
          </Touchable>
        )}
      />
    </SheetFrame>
  );
}

const useStyles = themedStyles(colors => ({
  list: { paddingHorizontal: SPACE.lg },
  country: { paddingVertical: SPACE.md, borderBottomWidth: 1, borderColor: colors.border },
}));
