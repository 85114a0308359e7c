import { useNavigation } from '@react-navigation/native';
import { REMINDER_KINDS } from '@tidewren/core';
import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import { LinkRow } from '../../../components/ui';
import { useNotificationPermission } from '../../../reminders/useNotificationPermission';
import { useReminderSettings } from '../../../reminders/useReminderSettings';

export function RemindersRow() {
  const { t } = useTranslation(undefined, { keyPrefix: 'reminders' });
  const navigation = useNavigation();
  const [settings] = useReminderSettings();
  const { isDenied } = useNotificationPermission();
  const turnedOn = REMINDER_KINDS.filter(kind => settings[kind]).map(kind => t(kind));
  return (
    <LinkRow
      glyph={Bell}
      tone={isDenied ? 'warning' : 'brand'}
      label={t('title')}
      hint={isDenied ? t('notAllowed') : turnedOn.join(' · ') || t('off')}
      onPress={() => navigation.navigate('Reminders')}
    />
  );
}
