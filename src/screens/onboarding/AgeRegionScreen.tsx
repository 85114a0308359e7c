import { profileSchema, yearOf, type Profile } from '@tidewren/core';
import Cake from 'lucide-react-native/icons/cake';
import Globe from 'lucide-react-native/icons/globe';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ErrorText,
  LinkRow,
  ListCard,
  Screen,
  Section,
  TextField,
  useOpenSheet,
} from '../../components/ui';
import { useBackButton } from '../../hooks/useBackButton';
import { useToday } from '../../hooks/useStores';
import { countryName } from '../../i18n/countries';
import { CountrySheet } from './components/CountrySheet';
import { Question } from './components/Question';

export type AgeAndRegion = Pick<Profile, 'birthYear' | 'region'>;

interface Props {
  initial?: AgeAndRegion;
  onSubmit(answers: AgeAndRegion): void;
  onBack(): void;
}

export function AgeRegionScreen({ initial, onSubmit, onBack }: Props) {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const thisYear = yearOf(useToday());
  const [typedYear, setTypedYear] = useState(String(initial?.birthYear ?? ''));
  const [region, setRegion] = useState(initial?.region);
  const [hasTried, setTried] = useState(false);
  useBackButton(onBack);

  const birthYear = profileSchema.shape.birthYear.max(thisYear).safeParse(Number(typedYear)).data;
  function submit() {
    setTried(true);
    if (birthYear && region) {
      onSubmit({ birthYear, region });
    }
  }

  return (
    <Screen onBack={onBack} footer={<Button label={t('common.continue')} onPress={submit} />}>
      <Question title={t('onboarding.ageRegion.title')} hint={t('onboarding.ageRegion.intro')} />
      <Section title={t('onboarding.ageRegion.birthYear')}>
        <TextField
          label={t('onboarding.ageRegion.birthYear')}
          placeholder={t('onboarding.ageRegion.birthYearFormat')}
          glyph={Cake}
          value={typedYear}
          error={hasTried && !birthYear ? t('onboarding.ageRegion.birthYearInvalid') : undefined}
          onChangeText={setTypedYear}
          inputMode="numeric"
          maxLength={4}
        />
      </Section>
      <Section title={t('onboarding.ageRegion.country')}>
        <ListCard>
          <LinkRow
            glyph={Globe}
            label={region ? countryName(region) : t('onboarding.ageRegion.chooseCountry')}
            onPress={() => openSheet(<CountrySheet onChoose={setRegion} />)}
          />
        </ListCard>
        {hasTried && !region && <ErrorText>{t('onboarding.ageRegion.countryMissing')}</ErrorText>}
      </Section>
    </Screen>
  );
}
