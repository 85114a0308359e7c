import { useNavigation } from '@react-navigation/native';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import { useTranslation } from 'react-i18next';
import { LinkRow } from '../../components/ui';
import { useHealth } from '../../health/useHealth';

export function HealthRow() {
  const { t } = useTranslation(undefined, { keyPrefix: 'health' });
  const navigation = useNavigation();
  const typeNames = useHealth().typesOn.map(type => t(`types.${type}`));
  return (
    <LinkRow
      glyph={HeartPulse}
      label={t('title')}
      hint={typeNames.join(', ') || t('notConnected')}
      onPress={() => navigation.navigate('Health')}
    />
  );
}
