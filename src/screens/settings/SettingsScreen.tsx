import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListCard, Screen, Section, Stack } from '../../components/ui';
import { useSync } from '../../hooks/useAccount';
import { LockRow } from '../lock/LockRow';
import { useServices } from '../../hooks/useServices';
import { HealthRow } from '../health/HealthRow';
import { ImportRow } from '../import/ImportRow';
import { DeletionBanner } from '../sync/DeletionBanner';
import { AboutSection } from './components/AboutSection';
import { AccountSection } from './components/AccountSection';
import { AppearanceSection } from './components/AppearanceSection';
import { CycleSection } from './components/CycleSection';
import { EmergencySection } from './components/EmergencySection';
import { ExportRow } from './components/ExportRow';
import { LeaveCard } from './components/LeaveCard';
import { RemindersRow } from './reminders/RemindersRow';

export function SettingsScreen() {
  const { t } = useTranslation(undefined, { keyPrefix: 'settings' });
  const navigation = useNavigation();
  const { health } = useServices();
  const deletion = useSync(sync => sync.deletion);
  return (
    // Deleting starts at the bottom. The new key returns to the top, where its banner is.
    <Screen key={deletion} title={t('title')} onBack={navigation.goBack}>
      <DeletionBanner />
      <Stack gap="xl">
        <AccountSection />
        <CycleSection />
        <Section title={t('sections.phone')}>
          <ListCard>
            <RemindersRow />
            <LockRow />
          </ListCard>
        </Section>
        <AppearanceSection />
        <Section title={t('sections.data')}>
          <ListCard>
            {health && <HealthRow />}
            <ImportRow onPress={() => navigation.navigate('Import')} />
            <ExportRow />
          </ListCard>
        </Section>
        <AboutSection />
        <EmergencySection />
        <LeaveCard />
      </Stack>
    </Screen>
  );
}
