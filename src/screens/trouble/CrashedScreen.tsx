import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { StatementScreen } from '../../components/ui';

export function CrashedScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  return (
    <StatementScreen
      glyph={TriangleAlert}
      tone="warning"
      title={t('common.crashed.title')}
      message={t('common.crashed.message')}
      action={{ label: t('common.tryAgain'), onPress: resetErrorBoundary }}
    />
  );
}
