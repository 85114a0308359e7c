import HardDrive from 'lucide-react-native/icons/hard-drive';
import { useTranslation } from 'react-i18next';
import { StatementScreen } from '../../components/ui';
import { useSession, useStores } from '../../hooks/useStores';

export function UnreadableScreen() {
  const { t } = useTranslation();
  const { start } = useStores();
  const reason = useSession(session => session.unreadableBecause) ?? 'readFailed';
  return (
    <StatementScreen
      glyph={HardDrive}
      tone="warning"
      title={t('common.unreadable.title')}
      message={t(`common.unreadable.${reason}`)}
      action={{ label: t('common.tryAgain'), onPress: start }}
    />
  );
}
