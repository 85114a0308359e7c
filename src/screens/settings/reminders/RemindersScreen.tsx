import { useNavigation } from '@react-navigation/native';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';
import { EstimateReminder } from '../../../components/EstimateReminder';
import { Notice, Screen, Stack } from '../../../components/ui';
import { useServices } from '../../../hooks/useServices';
import { useNotificationPermission } from '../../../reminders/useNotificationPermission';
import { LockScreenPreview } from './LockScreenPreview';
import { BeforePeriodCard, DailyCard } from './ReminderCards';

export function RemindersScreen() {
  const { t } = useTranslation(undefined, { keyPrefix: 'reminders' });
  const navigation = useNavigation();
  const { links } = useServices();
  const { isDenied } = useNotificationPermission();
  return (
    <Screen title={t('title')} onBack={navigation.goBack}>
      {isDenied && (
        <Notice
          glyph={BellOff}
          tone="warning"
          title={t('notAllowed')}
          message={t('denied.message')}
          actions={[{ label: t('denied.action'), onPress: links.openSystemSettings }]}
        />
      )}
      <Stack gap="xs">
        <BeforePeriodCard />
        <EstimateReminder />
      </Stack>
      <DailyCard />
      <LockScreenPreview />
    </Screen>
  );
}
