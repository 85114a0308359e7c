import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Screen, Text } from '../../components/ui';

export function SettingsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen title={t('today.settings')} onBack={navigation.goBack}>
      <Text variant="caption" color="muted">
        {t('common.disclaimer')}
      </Text>
    </Screen>
  );
}
