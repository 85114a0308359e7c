import FileInput from 'lucide-react-native/icons/file-input';
import { useTranslation } from 'react-i18next';
import { LinkRow } from '../../components/ui';

export function ImportRow(props: { onPress(): void; disabled?: boolean }) {
  const { t } = useTranslation();
  return (
    <LinkRow
      glyph={FileInput}
      label={t('importing.open')}
      hint={t('importing.openHint')}
      {...props}
    />
  );
}
