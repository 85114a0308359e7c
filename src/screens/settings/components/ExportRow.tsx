import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { LinkRow } from '../../../components/ui';
import { useExport } from '../useExport';

export function ExportRow() {
  const { t } = useTranslation(undefined, { keyPrefix: 'settings.export' });
  const { start, isSharing } = useExport();
  return (
    <LinkRow
      glyph={Share}
      label={t('title')}
      hint={t('hint')}
      disabled={isSharing}
      onPress={start}
    />
  );
}
