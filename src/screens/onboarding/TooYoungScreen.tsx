import Sprout from 'lucide-react-native/icons/sprout';
import { useTranslation } from 'react-i18next';
import { StatementScreen } from '../../components/ui';

export function TooYoungScreen({ minimumAge, onDone }: { minimumAge: number; onDone(): void }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'onboarding.blocked' });
  return (
    <StatementScreen
      glyph={Sprout}
      title={t('title')}
      message={t('message', { age: minimumAge })}
      action={{ label: t('done'), onPress: onDone }}
    />
  );
}
