import CloudDownload from 'lucide-react-native/icons/cloud-download';
import { useTranslation } from 'react-i18next';
import { Card, Statement } from '../../components/ui';

/** For a new phone, where an empty history only means that it has not arrived yet. */
export function Downloading() {
  const { t } = useTranslation(undefined, { keyPrefix: 'insights.downloading' });
  return (
    <Card>
      <Statement glyph={CloudDownload} title={t('title')} message={t('message')} />
    </Card>
  );
}
